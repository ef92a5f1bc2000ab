export const removeExpiredAttempts = (sql, now) => sql.deleteFrom('attempt').where('expires_at', '<', now).execute();

/** Reads a key's tally, starting one if need be, and holds it until the transaction ends. */
export async function lockAttempts(transaction, key, expiresAt) {
    const row = await transaction
        .insertInto('attempt')
        .values({ key, count: 0, last_at: 0, expires_at: expiresAt })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
        .returningAll()
        .executeTakeFirstOrThrow();
    return { count: row.count, lastAt: Number(row.last_at) };
}

export const updateAttempts = (sql, key, columns) =>
    sql.updateTable('attempt').set(columns).where('key', '=', key).execute();

export const removeAttempts = (sql, key) => sql.deleteFrom('attempt').where('key', '=', key).execute();
