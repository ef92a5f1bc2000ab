import assert from 'node:assert/strict';
import { TABLE_NAMES, TABLES } from '#domain/records/tables.js';

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
const eachTable = (read) => Object.fromEntries(TABLE_NAMES.map((table) => [table, byId(read(table))]));

export const liveRecords = (records) => eachTable((table) => records.all(table));

/** The owner's own values, without the times that a second upload may shift. */
export const liveValues = (records) =>
    eachTable((table) => records.all(table).map((row) => ({ ...row, created_at: 0, updated_at: 0, stamps: 0 })));

/** No half change: every link leads to a live record, and a payment comes with its one line of history. */
export function checkWhole(records) {
    for (const table of TABLE_NAMES) {
        for (const row of records.all(table)) {
            for (const { field, table: target, weak } of TABLES[table].links)
                assert.ok(weak || !row[field] || records.get(target, row[field]), `${table}.${field} leads nowhere`);
        }
    }
    const logged = ['payment', 'refund']
        .flatMap((kind) => records.where('booking_log', 'kind', kind))
        .map(({ note }) => note);
    const paid = records.all('customer_payment').map(({ id }) => id);
    assert.deepEqual(logged.sort(), paid.sort(), 'payments and their history differ');
}

/** The server holds what the app called saved, once, and no payment that nobody entered. */
export function checkLedger(records, { payments, bookings, deletedVendors }) {
    for (const [id, { isSaved }] of payments)
        assert.ok(!isSaved || records.get('customer_payment', id), `payment ${id} is lost`);
    for (const { id, amount, booking_id, voided_at } of records.all('customer_payment')) {
        const entered = payments.get(id);
        assert.ok(entered?.amounts.includes(amount), `nobody entered payment ${id} of ${amount}`);
        assert.equal(booking_id, entered.bookingId);
        assert.ok(voided_at ? entered.mayBeVoided : !entered.isVoided, `payment ${id} has the wrong standing`);
    }
    for (const [id, { customer_id, name }] of bookings) {
        assert.equal(records.stored('booking', id)?.customer_id, customer_id, `booking ${id} is lost or changed hands`);
        assert.equal(records.stored('customer', customer_id).name, name, `booking ${id} changed hands`);
    }
    for (const id of deletedVendors) assert.ok(!records.get('vendor', id), `deleted vendor ${id} is back`);
}
