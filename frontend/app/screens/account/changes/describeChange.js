import { customerOf } from '@catering/domain/rules/customers.js';

// What an owner would call the action, most telling first; a booking's dishes and history only come along with it.
const MAIN_TABLES = ['customer_payment', 'booking', 'package', 'menu_item', 'expense'];

const rank = ({ table }) => (MAIN_TABLES.includes(table) ? MAIN_TABLES.indexOf(table) : MAIN_TABLES.length);

/** `{ title, detail }` for a queued change, from its main write. A refused one may name records that do not exist. */
export default function describeChange(records, change, { t, format }) {
    if (change.writes.length === 0) return { title: t('sync.unreadableChange'), detail: '' };
    const { table, id, fields } = change.writes.reduce((main, write) => (rank(write) < rank(main) ? write : main));
    const record = { ...records.stored(table, id), ...fields };
    const booking = records.stored('booking', record.booking_id) ?? record;
    const subject =
        customerOf(records, booking) ??
        records.stored('vendor', record.vendor_id) ??
        records.stored('ingredient', record.ingredient_id) ??
        record;
    const day = record.date ?? record.event_date;
    const facts = [format.name(subject), record.amount && format.money(record.amount), day && format.day(day)];
    const kind = t(`table.${table}`);

    return {
        title: fields.deleted_at ? t('sync.deletion', { kind }) : kind,
        detail: facts.filter(Boolean).join(' · '),
    };
}
