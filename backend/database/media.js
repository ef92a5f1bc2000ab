const owned = (query, ownerId, key) => query.where('owner_id', '=', ownerId).where('key', '=', key);

export const addPhoto = (sql, photo) =>
    sql
        .insertInto('media')
        .values({ ...photo, size: photo.bytes.length })
        .execute();

export async function photoBytes(sql, ownerId, key) {
    const row = await owned(sql.selectFrom('media').select('bytes'), ownerId, key)
        .where('freed_at', 'is', null)
        .executeTakeFirst();
    return row?.bytes;
}

/** How many bytes an account's photos take. It reads only an index. */
export async function photoBytesUsed(sql, ownerId) {
    const { used } = await sql
        .selectFrom('media')
        .select(({ fn }) => fn.sum('size').as('used'))
        .where('owner_id', '=', ownerId)
        .executeTakeFirst();
    return Number(used ?? 0);
}

/** Resolves to false when the account has no such photo. */
export async function setReview(sql, ownerId, key, review_at) {
    const { numUpdatedRows } = await owned(
        sql.updateTable('media').set({ review_at }),
        ownerId,
        key,
    ).executeTakeFirst();
    return numUpdatedRows > 0;
}

export const photosToReview = (sql, now, limit) =>
    sql.selectFrom('media').select(['owner_id', 'key']).where('review_at', '<=', now).limit(limit).execute();

export const removeReviewedPhoto = (sql, ownerId, key, now) =>
    owned(sql.deleteFrom('media'), ownerId, key).where('review_at', '<=', now).execute();

/** `times` are `{ freed_at, review_at }`; a null `freed_at` puts the photo back in use. */
export const setFreed = (sql, ownerId, key, times) =>
    owned(sql.updateTable('media').set(times), ownerId, key).execute();

export const removeFreedPhotos = (sql, ownerId) =>
    sql.deleteFrom('media').where('owner_id', '=', ownerId).where('freed_at', 'is not', null).execute();

/** The keys in the `photo_key`, `receipt_key` and the like of an account's live records. */
export async function keysInRecords(sql, ownerId) {
    const rows = await sql
        .selectFrom('record')
        .select('body')
        .where('owner_id', '=', ownerId)
        .where('deleted_in', 'is', null)
        .where('body', 'like', '%_key":"%')
        .execute();
    return new Set(rows.flatMap(({ body }) => Object.values(JSON.parse(body))));
}
