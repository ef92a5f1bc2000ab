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

/**
 * `records => entriesAmong(records, every booking)`, for entries that each have a `booking` and rest on its occasion
 * alone. A save touches one occasion among thousands, so the others keep the entries that they had at the last call.
 */
export function followOccasions(entriesAmong) {
    let last = null;
    return (records) => {
        if (last?.records === records) return last.entries;
        const changed = last && changedOccasions(records, last.records);
        const hasChanged = (booking) => !changed || changed.has(occasionIdOf(booking));
        const kept = last?.entries.filter(({ booking }) => !hasChanged(booking)) ?? [];
        last = { records, entries: kept.concat(entriesAmong(records, records.all('booking').filter(hasChanged))) };
        return last.entries;
    };
}
