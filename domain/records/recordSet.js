import { differingRows, BucketedRows } from './BucketedRows.js';
import { TABLES } from './tables.js';
import { withDefaults } from './withDefaults.js';

/** An immutable view of an account. Lists hold live records only, in no promised order, and must not be mutated. */
export function recordSet(tables = {}) {
    const tableOf = (name) => tables[name] ?? EMPTY_TABLE;
    const replacing = (entries, replace) => {
        if (entries.length === 0) return records;
        const next = { ...tables };
        for (const [name, rows] of entries) next[name] = replace(tableOf(name), rows, name);
        return recordSet(next);
    };
    const records = {
        tables,
        stored: (table, id) => tableOf(table).stored(id),
        get(table, id) {
            const row = tableOf(table).stored(id);
            return row?.deleted_at ? undefined : row;
        },
        all: (table) => tableOf(table).all(),
        where: (table, field, value) => tableOf(table).lookUp(field, (row) => row[field], value),
        inMonth: (table, month) =>
            tableOf(table).lookUp('#month', (row) => row[TABLES[table].dayField]?.slice(0, 7), month),
        differences: (table, other) => differingRows(tableOf(table), other.tables[table] ?? EMPTY_TABLE),

        /** With rows, `{ booking: [...] }`, stored in the buckets. Tables that this app does not know are kept too. */
        withRows: (rowsByTable) =>
            replacing(
                Object.entries(rowsByTable).filter(([, rows]) => rows.length > 0),
                (table, rows, name) => table.withRows(rows.map((row) => withDefaults(name, row))),
            ),

        /** With unconfirmed rows, a Map of tables to Maps by id, laid over it. Costs nothing per stored record. */
        patched: (patches) => replacing([...patches], (table, rowsById) => table.patched(rowsById)),
    };
    return records;
}

const EMPTY_TABLE = new BucketedRows();

/** A view from plain rows, `{ booking: [...] }`, which may leave out their ids. */
export function recordsFrom(rowsByTable) {
    const withId = (table) => (row, at) => ({ id: `${table}-${at}-row`, ...row });
    const entries = Object.entries(rowsByTable).map(([table, rows]) => [table, rows.map(withId(table))]);
    return recordSet().withRows(Object.fromEntries(entries));
}
