import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { STATUSES } from '../records/choices.js';
import { recordSet, recordsFrom } from '../records/recordSet.js';
import { TABLES } from '../records/tables.js';
import { changedOccasions } from './changedOccasions.js';
import { followDues } from './dues.js';
import { nextInstalmentOf } from './instalment.js';
import { balanceOf, onePerOccasion } from './occasion.js';

const TODAY = '2027-05-09';

// 01 and 41 share a bucket.
const anId = fc.constantFrom('01', '41', '02');
const anAmount = fc.integer({ min: 1, max: 50 });
const maybe = (value) => fc.option(value, { freq: 2 });
const rarely = fc.constantFrom(null, null, null, `${TODAY}T00:00:00.000Z`);

const FIELDS = {
    booking: {
        occasion_id: maybe(fc.constantFrom('01', '02')),
        status: fc.constantFrom('enquiry', ...STATUSES),
        event_date: fc.constantFrom('2027-05-01', '2027-05-20'),
        headcount: anAmount,
        package_id: maybe(anId),
    },
    booking_item: { booking_id: anId, price_per_plate: anAmount },
    booking_line: { booking_id: anId, qty: anAmount, rate: anAmount },
    booking_adjustment: { booking_id: anId, kind: fc.constantFrom('tds', 'let_go'), amount: anAmount },
    booking_log: { booking_id: anId, kind: fc.constant('confirmed_by_payment'), to: anId },
    customer_payment: { booking_id: anId, amount: fc.integer({ min: -20, max: 200 }), voided_at: rarely },
    package: { price_per_plate: anAmount },
};

const aStep = fc.oneof(
    ...Object.entries(FIELDS).map(([table, fields]) =>
        fc.record({
            table: fc.constant(table),
            row: fc.record({ id: anId, deleted_at: rarely, ...fields }),
            isPulled: fc.boolean(),
        }),
    ),
);

const summary = (balances) => balances.map(({ functions, due }) => `${functions.map(({ id }) => id)}: ${due}`).sort();

test('dues follow every kind of change, queued, dropped or pulled, as if worked out afresh', () => {
    const follows = (steps) => {
        const duesOf = followDues();
        let confirmed = recordSet();
        let records = confirmed;
        for (const { table, row: fields, isPulled } of steps) {
            const row = { ...TABLES[table].defaults, ...fields };
            if (isPulled) confirmed = confirmed.withRows({ [table]: [row] });
            records = isPulled ? confirmed : records.patched(new Map([[table, new Map([[row.id, row]])]]));
            const afresh = onePerOccasion(records.all('booking'))
                .map((booking) => balanceOf(records, booking))
                .filter(({ stage, due }) => stage === 'firm' && due > 0);
            assert.deepEqual(summary(duesOf(records, TODAY).entries), summary(afresh));
        }
    };
    fc.assert(fc.property(fc.array(aStep, { minLength: 60, maxLength: 80 }), follows), { numRuns: 300 });
});

test("one account's dues never reach the next one's, whether it is small or large", () => {
    const duesOf = followDues();
    const accountOf = (count, manual_total) =>
        recordsFrom({
            booking: Array.from({ length: count }, (_, at) => ({
                id: `${manual_total}-${at.toString(16).padStart(2, '0')}`,
                status: 'confirmed',
                event_date: TODAY,
                manual_total,
            })),
        });
    const accounts = [accountOf(200, 1000), accountOf(2, 7), accountOf(3, 10), accountOf(200, 5), recordSet()];
    assert.deepEqual(
        accounts.map((records) => duesOf(records, TODAY).total),
        [200_000, 14, 30, 1000, 0],
    );
});

test('a balance reads only tables whose changes the dues follow: bookings and their neighbours', () => {
    const records = recordsFrom({
        booking: [{ id: '01', occasion_id: '01', package_id: '02', headcount: 10, next_due_on: TODAY }],
    });
    const read = new Set();
    const noting = (method) => [method, (table, ...rest) => read.add(table) && records[method](table, ...rest)];
    const watched = Object.fromEntries(['get', 'stored', 'all', 'where', 'inMonth'].map(noting));
    nextInstalmentOf(watched, records.get('booking', '01'));
    const followed = new Set();
    changedOccasions({ differences: (table) => followed.add(table) && [] });
    assert.ok(read.has('booking_line') && read.has('package'));
    assert.deepEqual(
        [...read].filter((table) => !followed.has(table)),
        [],
    );
});
