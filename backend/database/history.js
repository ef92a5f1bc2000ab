/** Where an account's records stand, with the `epoch` of the installation, which a restore changes. */
export const headOf = (sql, ownerId) =>
    sql
        .selectFrom(['account', 'installation'])
        .select(['id', 'last_stamp', 'format', 'rewind', 'epoch'])
        .where('id', '=', ownerId)
        .executeTakeFirst();

export const addIssued = (sql, ownerId, { first, last }) =>
    sql.insertInto('issued').values({ owner_id: ownerId, first_stamp: first, last_stamp: last }).execute();

export async function wasIssued(sql, ownerId, stamp) {
    const range = await sql
        .selectFrom('issued')
        .select('first_stamp')
        .where('owner_id', '=', ownerId)
        .where('last_stamp', '>=', stamp)
        .orderBy('last_stamp')
        .limit(1)
        .executeTakeFirst();
    return range !== undefined && Number(range.first_stamp) <= stamp;
}
