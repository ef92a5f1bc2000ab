import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENT_TYPES, STATUSES } from '#domain/records/choices.js';
import { TABLE_NAMES } from '#domain/records/tables.js';
import { startStandIn } from '../tests/support/standIn.js';
import { pullRecords, pushRecords, signUp } from './api.js';
import { demoRecords } from './demoRecords.js';

const today = '2026-05-09';
const valuesOf = (rows, field) => new Set(rows.map((row) => row[field]));

test('the server takes every demo record, and every table has some', async (t) => {
    const server = await startStandIn();
    t.after(() => server.close());
    const account = await signUp(server.url);
    const rows = demoRecords();
    await pushRecords(account, rows);
    const stored = await pullRecords(account);
    for (const table of TABLE_NAMES) {
        assert.ok(rows[table].length > 0, table);
        assert.equal(stored[table].length, rows[table].length, table);
    }
    await assert.rejects(pushRecords(account, { customer: [{ name: 'No phone' }] }), /"field":"phone"/);
});

test('the seed decides the records', () => {
    assert.deepEqual(demoRecords({ today, seed: 7 }), demoRecords({ today, seed: 7 }));
    assert.notDeepEqual(demoRecords({ today, seed: 7 }).booking, demoRecords({ today, seed: 8 }).booking);
});

test('300 bookings come to about 5,000 records, and 3,000 to about 50,000', () => {
    for (const [bookings, records] of [
        [300, 5000],
        [3000, 50_000],
    ]) {
        const rows = demoRecords({ today, bookings });
        assert.equal(rows.booking.length, bookings);
        assert.ok(Math.abs(Object.values(rows).flat().length / records - 1) < 0.1);
    }
});

test('a season holds every kind of booking, and nothing that the app would refuse', () => {
    for (const seed of [1, 2, 3]) {
        const rows = demoRecords({ today, seed });
        assert.deepEqual(valuesOf(rows.booking, 'status'), new Set(STATUSES));
        assert.deepEqual(valuesOf(rows.booking, 'event_type'), new Set(EVENT_TYPES));
        assert.ok(rows.booking.some((booking) => booking.occasion_id));
        assert.ok(rows.customer_payment.some(({ amount }) => amount < 0));
        assert.ok(rows.booking.every(({ status, event_date }) => status !== 'completed' || event_date < today));
        assert.ok(rows.customer.every(({ phone }) => /^910000\d{4}$/.test(phone)));
        const future = Object.values(rows).flatMap((table) => table.filter(({ date }) => date > today));
        assert.deepEqual(future, []);
    }
});
