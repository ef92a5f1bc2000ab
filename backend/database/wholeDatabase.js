import { randomUUID } from 'node:crypto';

// Queries for backing up, restoring and moving. They alone are not scoped by owner.

/** The schema's tables, each after those that it refers to. Ask a SQLite database, which holds no one else's. */
export async function tableNames(sqlite) {
    const rows = await sqlite
        .selectFrom('sqlite_master')
        .select('name')
        .where('type', '=', 'table')
        .orderBy('rowid')
        .execute();
    return rows.map(({ name }) => name).filter((name) => !/^(kysely|sqlite)_/.test(name));
}

export const allRows = (sql, table) => sql.selectFrom(table).selectAll().execute();

export const removeAllRows = (sql, table) => sql.deleteFrom(table).execute();

export const addRows = (sql, table, rows) => sql.insertInto(table).values(rows).execute();

export const startNewEpoch = (sql) => sql.updateTable('installation').set({ epoch: randomUUID() }).execute();

export async function hasHadAccounts(sql) {
    const anyRow = (table) => sql.selectFrom(table).selectAll().limit(1).executeTakeFirst();
    return Boolean((await anyRow('account')) ?? (await anyRow('deleted_account')));
}
