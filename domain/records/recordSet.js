import { TABLES } from './tables.js';

/** A read-only view of an account from plain rows, `{ booking: [...] }`; absent fields take their defaults. */
export function recordsFrom(rowsByTable) {
    const rows = (table) => (rowsByTable[table] ?? []).map((row) => ({ ...TABLES[table].defaults, ...row }));
    const all = (table) => rows(table).filter((row) => !row.deleted_at);
    return {
        all,
        get: (table, id) => all(table).find((row) => row.id === id),
        stored: (table, id) => rows(table).find((row) => row.id === id),
        where: (table, field, value) => all(table).filter((row) => row[field] === value),
        inMonth: (table, month) => all(table).filter((row) => row[TABLES[table].dayField].startsWith(month)),
    };
}
