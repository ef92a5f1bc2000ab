import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { STATUSES } from '../records/choices.js';
import { recordsFrom } from '../records/recordSet.js';
import { accountOf } from './customers.js';
import { duesOf } from './dues.js';
import { statusChangesOf } from './statusChanges.js';
import { balanceOf } from './occasion.js';
import { totalOf } from './bill.js';
import { statusOf } from './status.js';

// The reference works in whole paise, straight from the wording of the rules.

const TODAY = '2027-05-09';
const paise = fc.integer({ min: 0, max: 200_000 });

const anEvent = fc.record({
    headcount: fc.integer({ min: 1, max: 10_000 }),
    manual: fc.option(paise, { freq: 2 }),
    rate: fc.option(paise, { freq: 2 }),
    pack: fc.option(paise, { freq: 2 }),
    dishes: fc.array(paise, { maxLength: 4 }),
    extra: paise,
    discount: paise,
    status: fc.constantFrom(...STATUSES),
    day: fc.constantFrom('2027-04-30', '2027-05-08', TODAY, '2027-05-10'),
    payments: fc.array(fc.record({ amount: fc.integer({ min: -1e6, max: 1e8 }), voided: fc.boolean() }), {
        maxLength: 2,
    }),
});

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const counted = (event) => event.payments.filter(({ voided }) => !voided).map(({ amount }) => amount);
const status = (event) =>
    event.status === 'enquiry' && counted(event).some((n) => n > 0) ? 'confirmed' : event.status;
const total = ({ manual, rate, pack, dishes, headcount, extra, discount }) =>
    Math.max(0, (manual ?? headcount * (rate ?? (pack || sum(dishes)))) + extra - discount);

function occasionOf(events) {
    const rupees = (amount) => (amount === null ? null : amount / 100);
    return recordsFrom({
        booking: events.map((event, id) => ({
            id: String(id),
            customer_id: 'customer',
            occasion_id: events.length > 1 ? 'occasion' : null,
            event_date: event.day,
            status: event.status,
            headcount: event.headcount,
            manual_total: rupees(event.manual),
            rate_per_plate: rupees(event.rate),
            package_id: event.pack === null ? null : 'package',
            package_price: rupees(event.pack),
            extra_charges: rupees(event.extra),
            discount: rupees(event.discount),
        })),
        booking_item: events.flatMap(({ dishes }, id) =>
            dishes.map((n) => ({ booking_id: String(id), price_per_plate: n / 100 })),
        ),
        customer_payment: events.flatMap(({ payments }, id) =>
            payments.map(({ amount, voided }) => ({
                booking_id: String(id),
                amount: amount / 100,
                voided_at: voided || null,
            })),
        ),
    });
}

function holds(check) {
    const occasions = fc.array(anEvent, { minLength: 1, maxLength: 3 });
    const forEachFunction = (events) => {
        const records = occasionOf(events);
        for (const booking of records.all('booking')) check(records, booking, events[booking.id], events);
    };
    fc.assert(fc.property(occasions, forEachFunction), { seed: 2027, numRuns: 500 });
}

test('a total follows the price order', () =>
    holds((records, booking, event) => assert.equal(totalOf(records, booking), total(event) / 100)));

test('every function, the dues and the customer show the same balance', () =>
    holds((records, booking, _, events) => {
        const firm = events.filter((event) => ['confirmed', 'completed'].includes(status(event)));
        const paid = sum(events.flatMap(counted));
        const left = firm.length > 0 ? (sum(firm.map(total)) - paid) / 100 : 0;
        const due = Math.max(0, left);
        const balance = balanceOf(records, booking);
        assert.equal(balance.paid, paid / 100);
        const quoted = sum(events.filter((event) => event.status !== 'cancelled').map(total));
        if (firm.length > 0)
            assert.deepEqual([balance.due, balance.refundDue], [due, Math.max(0, (paid - quoted) / 100)]);
        if (events.every((event) => event.status === 'cancelled'))
            assert.deepEqual([balance.due, balance.refundDue, balance.kept], [0, 0, Math.max(0, paid / 100)]);
        assert.equal(accountOf(records, 'customer').due, due);
        assert.deepEqual(
            duesOf(records, TODAY).entries.map((entry) => [entry.due, entry.overdue]),
            due > 0 ? [[due, firm.every(({ day }) => day < TODAY)]] : [],
        );
    }));

test('only the valid moves are allowed, and the others say why', () =>
    holds((records, booking, event) => {
        const valid = {
            enquiry: ['confirm', 'postpone', 'cancel'],
            confirmed: [...(event.day < TODAY ? ['complete'] : []), 'postpone', 'cancel'],
            completed: ['undo'],
            cancelled: ['reopen'],
        }[status(event)];
        if (event.payments.length === 0) valid.push('delete');
        assert.equal(statusOf(records, booking), status(event));
        for (const [move, { allowed, why }] of Object.entries(statusChangesOf(records, booking, TODAY)))
            assert.deepEqual([allowed, !why], [valid.includes(move), valid.includes(move)], move);
    }));
