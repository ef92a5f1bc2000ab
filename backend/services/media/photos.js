import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { TABLE_NAMES, TABLES } from '#domain/records/tables.js';
import { lockAccount } from '../../database/accounts.js';
import * as media from '../../database/media.js';
import ApiError from '../ApiError.js';
import { cleanJpeg } from './cleanJpeg.js';

// The record that names a photo may wait long in a phone's queue.
const DAYS_UNNAMED = 90;
// Long enough to try the same menu again after the daily limit has reset.
const DAYS_AFTER_READING = 2;
// An offline phone may book a dish that another has deleted, which brings it back.
const DAYS_FREED = 30;
const REVIEWED_AT_ONCE = 1000;

const inDays = (days, now = new Date()) => addDays(now, days).toISOString();

/** Resolves to the new photo's key. */
export async function savePhoto(sql, ownerId, upload, { photoBytesPerAccount }) {
    const bytes = await cleanJpeg(upload);
    return sql.transaction().execute(async (transaction) => {
        if (!(await lockAccount(transaction, ownerId))) throw new ApiError('unauthorized');
        const fits = async () =>
            (await media.photoBytesUsed(transaction, ownerId)) + bytes.length <= photoBytesPerAccount;
        if (!(await fits())) await media.removeFreedPhotos(transaction, ownerId);
        if (!(await fits())) throw new ApiError('photo_space_full');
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

const photoFieldsOf = (record) => Object.keys(record).filter((field) => field.endsWith('_key'));
const photoKeysOf = (record) => photoFieldsOf(record).flatMap((field) => record[field] || []);

export const TABLES_WITH_PHOTOS = TABLE_NAMES.filter((table) => photoFieldsOf(TABLES[table].fields).length > 0);

const keysInUse = (record) => (record && !record.deleted_at ? photoKeysOf(record) : []);

/**
 * Frees the photos that a push's records, `[{ before, after }]`, have let go of, unless another record names them.
 * A freed photo is not served and gives way to any upload, but returns if a record names it again in time.
 */
export async function freePhotos(transaction, ownerId, edits) {
    const taken = edits.flatMap(({ before, after }) =>
        keysInUse(after).filter((key) => !keysInUse(before).includes(key)),
    );
    for (const key of taken)
        await media.setFreed(transaction, ownerId, key, { freed_at: null, review_at: inDays(DAYS_UNNAMED) });
    const dropped = edits.flatMap(({ before, after }) => {
        if (after.deleted_at) return [...photoKeysOf(before ?? {}), ...photoKeysOf(after)];
        return before ? photoKeysOf(before).filter((key) => !photoKeysOf(after).includes(key)) : [];
    });
    if (dropped.length === 0) return;
    const named = await media.keysInRecords(transaction, ownerId);
    const unused = [...new Set(dropped)].filter((key) => !named.has(key));
    const times = { freed_at: new Date().toISOString(), review_at: inDays(DAYS_FREED) };
    for (const key of unused) await media.setFreed(transaction, ownerId, key, times);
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
