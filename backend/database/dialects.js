import { sql as raw, SqliteAdapter } from 'kysely';

// A list travels as one parameter, so a statement costs the same to build and to plan however long the list is.
const SQLITE = {
    isAmong: (column, values) => raw`${raw.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
    valuesOf: (rows) => raw`jsonb_each(${JSON.stringify(rows)})`,
    joined: (column) => raw`cast(string_agg(${raw.ref(column)}, ',') as blob)`,
};
const POSTGRES = {
    isAmong: (column, values) => raw`${raw.ref(column)} = any(${values})`,
    valuesOf: (rows) => raw`jsonb_array_elements(${JSON.stringify(rows)})`,
    joined: (column) => raw`string_agg(${raw.ref(column)}, ',')`,
};

export const isSqlite = (sql) => sql.getExecutor().adapter instanceof SqliteAdapter;

/**
 * `isAmong(column, values)` is a condition, and `valuesOf(rows)` a table whose `value` is one of the rows, as JSON.
 * `joined(column)` puts commas between a group's texts, and arrives as bytes or a string, whichever is quicker.
 */
export const listsIn = (sql) => (isSqlite(sql) ? SQLITE : POSTGRES);
