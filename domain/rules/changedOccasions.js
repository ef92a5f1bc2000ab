import { TABLE_NAMES, TABLES } from '../records/tables.js';
import { occasionIdOf } from './occasion.js';

// An occasion's figures come from its bookings, the rows that link to them and the rows that they link to.
const NEIGHBOURS = [
    { table: 'booking', bookingsOf: (row) => [row] },
    ...TABLE_NAMES.flatMap((table) =>
        TABLES[table].links
            .filter((link) => link.table === 'booking')
            .map(({ field }) => ({ table, bookingsOf: (row, records) => [records.stored('booking', row[field])] })),
    ),
    ...TABLES.booking.links.map(({ table, field }) => ({
        table,
        bookingsOf: (row, records) => records.where('booking', field, row.id),
    })),
];

/** The ids of the occasions whose balance may differ between two states of an account, or null where any may. */
export function changedOccasions(records, earlier) {
    const ids = new Set();
    for (const { table, bookingsOf } of NEIGHBOURS) {
        const rows = records.differences(table, earlier);
        if (!rows) return null;
        for (const booking of rows.flatMap((row) => bookingsOf(row, records)))
            if (booking) ids.add(occasionIdOf(booking));
    }
    return ids;
}
