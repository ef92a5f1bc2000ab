import { TABLES } from '@catering/domain/records/tables.js';
import { namesOfLine } from '@catering/domain/rules/bill.js';
import { LOG_KINDS } from '@catering/domain/rules/bookingLog.js';

function shown({ t, format }, records, type, value) {
    if (type === 'status') return t(`status.${value}`);
    if (type === 'mode') return t(`mode.${value}`);
    if (!TABLES[type]) return value;
    const record = records.stored(type, value);
    return (record && format.name(type === 'booking_line' ? namesOfLine(records, record) : record)) || t(`table.${type}`);
}

/** A `booking_log` row as a whole sentence. */
export default function historySentence(kit, records, row) {
    const sides = Object.entries(LOG_KINDS[row.kind]).map(([side, type]) => [
        side,
        shown(kit, records, type, row[side]),
    ]);
    return kit.t(`history.${row.kind}`, Object.fromEntries(sides));
}
