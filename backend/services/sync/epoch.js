import { derivedId } from '#domain/records/derivedId.js';
import { headOf, wasIssued } from '../../database/history.js';
import ApiError from '../ApiError.js';
import { stampFromText } from './stamp.js';

/** `{ ownerId, lastStamp, format, epoch }`. The epoch changes whenever the account may have lost what it once held. */
export async function readHead(sql, ownerId) {
    const head = await headOf(sql, ownerId);
    if (!head) throw new ApiError('unauthorized');
    const epoch = head.rewind ? derivedId('epoch', head.epoch, head.rewind) : head.epoch;
    return { ownerId, lastStamp: Number(head.last_stamp), format: head.format, epoch };
}

/** Whether a client has `seen`, in this very epoch, a stamp that was never issued: an older copy of the data is back. */
export async function hasGoneBack(sql, head, { epoch, seen }) {
    if (!seen || epoch !== head.epoch) return false;
    const stamp = stampFromText(seen);
    return stamp !== 0 && stamp !== head.lastStamp && !(await wasIssued(sql, head.ownerId, stamp));
}
