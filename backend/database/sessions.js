export function addSession(sql, ownerId, tokenHash) {
    const now = new Date().toISOString();
    return sql
        .insertInto('session')
        .values({ token_hash: tokenHash, owner_id: ownerId, created_at: now, used_at: now })
        .execute();
}

export const sessionOf = (sql, tokenHash) =>
    sql.selectFrom('session').select(['owner_id', 'used_at']).where('token_hash', '=', tokenHash).executeTakeFirst();

export const markUsed = (sql, tokenHash) =>
    sql.updateTable('session').set({ used_at: new Date().toISOString() }).where('token_hash', '=', tokenHash).execute();

export const removeSession = (sql, tokenHash) =>
    sql.deleteFrom('session').where('token_hash', '=', tokenHash).execute();

export const removeSessionsOf = (sql, ownerId, keptTokenHash = '') =>
    sql.deleteFrom('session').where('owner_id', '=', ownerId).where('token_hash', '!=', keptTokenHash).execute();
