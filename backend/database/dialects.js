import { sql as raw, SqliteAdapter } from 'kysely';

const listOf = (length, textAt) => Array.from({ length }, (_, at) => textAt(at)).join();

// A list to look up travels as one parameter, so a statement costs the same to build and to plan however long the list is.
const SQLITE = {
    isAmong: (column, values) => raw`${raw.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
    slotsFor: (rows, width) =>
        Array(rows)
            .fill(`(${listOf(width, () => '?')})`)
            .join(),
    joined: (column) => raw`cast(string_agg(${raw.ref(column)}, ',') as blob)`,
};
const POSTGRES = {
    isAmong: (column, values) => raw`${raw.ref(column)} = any(${values})`,
    slotsFor: (rows, width) => listOf(rows, (row) => `(${listOf(width, (at) => `$${row * width + at + 1}`)})`),
    joined: (column) => raw`string_agg(${raw.ref(column)}, ',')`,
};

export const isSqlite = (sql) => sql.getExecutor().adapter instanceof SqliteAdapter;

/**
 * `isAmong(column, values)` is a condition, and `slotsFor(rows, width)` the placeholders of an insert's values.
 * `joined(column)` puts commas between a group's texts, and arrives as bytes or a string, whichever is quicker.
 */
export const listsIn = (sql) => (isSqlite(sql) ? SQLITE : POSTGRES);
