import { TABLE_NAMES, TABLES } from './tables.js';

const MARKED_FIELDS = Object.fromEntries(
    TABLE_NAMES.map((table) => [table, Object.entries(TABLES[table].fields).filter(([, field]) => field.format)]),
);

/** The latest format that tables.js marks, which is the one that this release understands. */
export const FORMAT = Math.max(
    ...TABLE_NAMES.flatMap((table) => [TABLES[table], ...Object.values(TABLES[table].fields)]).map(
        ({ format = 1 }) => format,
    ),
);

/** The earliest format whose app shows the right figures with this record in the account. */
export function formatOf(table, record) {
    if (record.deleted_at) return 1;
    const { format = 1, defaults } = TABLES[table];
    const inUse = MARKED_FIELDS[table].filter(([name]) => record[name] !== defaults[name]);
    return Math.max(format, ...inUse.map(([, field]) => field.format));
}
