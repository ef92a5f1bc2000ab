import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { lockAccount } from '../../database/accounts.js';
import * as media from '../../database/media.js';
import ApiError from '../ApiError.js';
import { cleanJpeg } from './cleanJpeg.js';

// The record that names a photo may wait long in a phone's queue.
const DAYS_UNNAMED = 90;
// Long enough to try the same menu again after the daily limit has reset.
const DAYS_AFTER_READING = 2;
const REVIEWED_AT_ONCE = 1000;

const inDays = (days, now = new Date()) => addDays(now, days).toISOString();

/** Resolves to the new photo's key. */
export async function savePhoto(sql, ownerId, upload, { photoBytesPerAccount }) {
    const bytes = await cleanJpeg(upload);
    return sql.transaction().execute(async (transaction) => {
        if (!(await lockAccount(transaction, ownerId))) throw new ApiError('unauthorized');
        const used = await media.photoBytesUsed(transaction, ownerId);
        if (used + bytes.length > photoBytesPerAccount) throw new ApiError('photo_space_full');
        const key = randomUUID();
        await media.addPhoto(transaction, { key, owner_id: ownerId, bytes, review_at: inDays(DAYS_UNNAMED) });
        return key;
    });
}

export async function loadPhoto(sql, ownerId, key) {
    const bytes = await media.photoBytes(sql, ownerId, key);
    if (!bytes) throw new ApiError('not_found');
    return bytes;
}

/** Marks a photo as a job's input, to be deleted soon unless a record names it. */
export async function claimForJob(sql, ownerId, key) {
    const found = await media.setReview(sql, ownerId, key, inDays(DAYS_AFTER_READING));
    if (!found) throw new ApiError('not_found', 'input_key');
}

const photoKeysOf = (record) =>
    Object.keys(record).flatMap((field) => (field.endsWith('_key') && record[field] ? [record[field]] : []));

/** Deletes the photos that a push's records, `[{ before, after }]`, have let go of, unless another record names them. */
export async function freePhotos(transaction, ownerId, edits) {
    const dropped = edits.flatMap(({ before, after }) => {
        if (after.deleted_at) return [...photoKeysOf(before ?? {}), ...photoKeysOf(after)];
        return before ? photoKeysOf(before).filter((key) => !photoKeysOf(after).includes(key)) : [];
    });
    if (dropped.length === 0) return;
    const named = await media.keysInRecords(transaction, ownerId);
    const unused = [...new Set(dropped)].filter((key) => !named.has(key));
    for (const key of unused) await media.removePhoto(transaction, ownerId, key);
}

export async function removeUnusedPhotos(sql, now) {
    const due = await media.photosToReview(sql, now.toISOString(), REVIEWED_AT_ONCE);
    const namedBy = new Map();
    for (const { owner_id, key } of due) {
        if (!namedBy.has(owner_id)) namedBy.set(owner_id, await media.keysInRecords(sql, owner_id));
        if (namedBy.get(owner_id).has(key)) await media.setReview(sql, owner_id, key, inDays(DAYS_UNNAMED, now));
        else await media.removeReviewedPhoto(sql, owner_id, key, now.toISOString());
    }
}
