export const addSession = (sql, ownerId, tokenHash) =>
    sql
        .insertInto('session')
        .values({ token_hash: tokenHash, owner_id: ownerId, created_at: new Date().toISOString() })
        .execute();

export async function ownerOfSession(sql, tokenHash) {
    const row = await sql
        .selectFrom('session')
        .select('owner_id')
        .where('token_hash', '=', tokenHash)
        .executeTakeFirst();
    return row?.owner_id;
}

export const removeSession = (sql, tokenHash) =>
    sql.deleteFrom('session').where('token_hash', '=', tokenHash).execute();

export const removeSessionsOf = (sql, ownerId, keptTokenHash = '') =>
    sql.deleteFrom('session').where('owner_id', '=', ownerId).where('token_hash', '!=', keptTokenHash).execute();
