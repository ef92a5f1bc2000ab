/** A real write, since SQLite skips one that changes nothing. The row expires like any other attempt. */
export const writeHeartbeat = (sql, now) =>
    sql
        .insertInto('attempt')
        .values({ key: 'heartbeat', count: 0, last_at: now, expires_at: now })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ last_at: now }))
        .execute();
