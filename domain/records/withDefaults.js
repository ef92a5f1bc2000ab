import { TABLES } from './tables.js';

const FIELD_NAMES = new Map(Object.entries(TABLES).map(([table, { defaults }]) => [table, Object.keys(defaults)]));

/** A stored row with the defaults of the fields that were added after it was written. A whole row is given back as is. */
export const withDefaults = (table, row) =>
    FIELD_NAMES.get(table)?.some((name) => row[name] === undefined) ? { ...TABLES[table].defaults, ...row } : row;
