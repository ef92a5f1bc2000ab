import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editDraft } from '@catering/domain/rules/bookingDraft.js';
import { bookingProfit, insightsOf, lastSixMonths, monthFigures, spendingOf } from '@catering/domain/rules/reports.js';
import { clashesOf } from '@catering/domain/rules/staffing.js';
import { ledgerOf, payablesOf } from '@catering/domain/rules/vendors.js';
import { startPhone } from '../../../tests/support/phone.js';
import { saveBooking } from './bookings.js';
import { completeBooking } from './bookingStatus.js';
import { voidPayment } from './paymentCorrections.js';
import { deleteRecord } from './records.js';
import { assignStaff, unassignStaff } from './staff.js';

const [customer_id, category_id, dish, plainDish, cook, gupta, dairy, gas] = Array.from({ length: 8 }, () =>
    randomUUID(),
);
const withIds = (rows = []) => rows.map((row) => ({ id: randomUUID(), ...row }));

/** A caterer with one dish of rice, the day after the events in `bookings`, each of which serves that dish. */
async function caterer({ bookings = [{}], more = () => ({}) } = {}) {
    const booking = withIds(
        bookings.map((one) => ({ customer_id, event_date: '2027-05-09', headcount: 350, status: 'confirmed', ...one })),
    );
    const rows = {
        customer: [{ id: customer_id, name: 'Patil', phone: '9100000001' }],
        category: [{ id: category_id, name_en: 'Rice' }],
        menu_item: [dish, plainDish].map((id) => ({ id, category_id, name_en: id })),
        staff: [{ id: cook, name: 'Ramesh' }],
        vendor: [gupta, dairy].map((id) => ({ id, name: id })),
        booking,
        booking_item: booking.map(({ id }) => ({ booking_id: id, menu_item_id: dish, price_per_plate: 250 })),
    };
    const extra = more(booking.map(({ id }) => id));
    const tables = new Set([...Object.keys(rows), ...Object.keys(extra)]);
    const phone = await startPhone({
        today: '2027-05-10',
        rows: Object.fromEntries(
            [...tables].map((table) => [table, withIds([...(rows[table] ?? []), ...(extra[table] ?? [])])]),
        ),
    });
    const at = (index = 0) => phone.records.get('booking', booking[index].id);
    return { phone, run: phone.run, id: booking[0].id, at };
}

test("wages post on the event's day, and follow the assignment and the date", async () => {
    const { phone, run, id, at } = await caterer({ bookings: [{}, {}, { event_date: '2027-05-08' }] });
    const wages = () => phone.records.all('expense').map(({ date, amount }) => [date, amount]);
    const assign = (booking_id, pay) => run(assignStaff({ booking_id, staff_id: cook, pay }));
    await assign(id, 1500);
    assert.deepEqual(
        [1, 2].map((other) => clashesOf(phone.records, cook, at(other)).length),
        [1, 0],
    );
    assert.deepEqual([wages(), phone.records.all('expense_category')], [[], []]);

    await run(completeBooking({ id }));
    assert.deepEqual([wages(), phone.records.all('expense_category')[0].name], [[['2027-05-09', 1500]], 'Staff wages']);
    await assign(id, 1800);
    await run(saveBooking({ ...editDraft(phone.records, at()), event_date: '2027-04-30' }));
    assert.deepEqual(wages(), [['2027-04-30', 1800]]);
    for (const [table, linked] of [
        ['staff', cook],
        ['expense_category', phone.records.all('expense')[0].category_id],
        ['category', category_id],
    ]) {
        await assert.rejects(run(deleteRecord({ table, id: linked })), { code: 'still_linked' });
    }
    await assign(id, 0);
    assert.deepEqual(wages(), []);
    await assign(id, 900);
    await run(unassignStaff(phone.records.all('staff_assignment')[0]));
    assert.deepEqual(wages(), []);
});

const accounts = ([booking_id]) => ({
    customer_payment: [
        { booking_id, date: '2027-05-31', amount: 10000 },
        { booking_id, date: '2027-04-30', amount: 500 },
    ],
    expense_category: [{ id: gas, name: 'Gas' }],
    expense: [{ category_id: gas, booking_id, date: '2027-05-01', amount: 2000 }],
    vendor_entry: [
        { vendor_id: gupta, booking_id, type: 'bill', date: '2027-05-02', amount: 8000 },
        { vendor_id: gupta, booking_id, type: 'payment', date: '2027-05-03', amount: 5000 },
        { vendor_id: dairy, type: 'payment', date: '2027-05-03', amount: 1000 },
    ],
});

test('a ledger runs newest first, and an advance does not lessen the payables', async () => {
    const { records } = (await caterer({ more: accounts })).phone;
    assert.deepEqual(
        [gupta, dairy].map((id) => ledgerOf(records, id).map(({ balance }) => balance)),
        [[3000, 8000], [-1000]],
    );
    assert.equal(payablesOf(records), 3000);
});

test("a month's profit is its payments less its expenses and bills, and a void takes a payment out", async () => {
    const { phone, run } = await caterer({ more: accounts });
    assert.deepEqual(monthFigures(phone.records, '2027-05'), {
        month: '2027-05',
        revenue: 10000,
        expenses: 2000,
        purchases: 8000,
        spent: 10000,
        profit: 0,
    });
    assert.deepEqual(spendingOf(phone.records, '2027-05'), {
        byCategory: [{ key: gas, size: 2000 }],
        byVendor: [{ key: gupta, size: 8000 }],
    });
    await run(voidPayment({ id: phone.records.inMonth('customer_payment', '2027-05')[0].id, reason: 'Bounced' }));
    assert.deepEqual(
        lastSixMonths(phone.records, '2027-05').map(({ profit }) => profit),
        [0, 0, 0, 0, 500, -10000],
    );
});

test("a booking's profit starts from its total, or from what was kept", async () => {
    for (const [status, profit] of [
        ['confirmed', 77500],
        ['cancelled', 500],
    ]) {
        const { phone, at } = await caterer({ bookings: [{ status }], more: accounts });
        assert.equal(bookingProfit(phone.records, at()).profit, profit);
        assert.equal(monthFigures(phone.records, '2027-05').revenue, 10000);
    }
});

test("a booking's profit leaves out its GST and what was let go, but not TDS", async () => {
    const { phone, at } = await caterer({
        bookings: [{ headcount: 400, tax_rate: 5 }],
        more: ([booking_id]) => ({
            customer_payment: [{ booking_id, date: '2027-05-09', amount: 102_500 }],
            booking_adjustment: Object.entries({ tds: 2000, let_go: 500 }).map(([kind, amount]) => ({
                booking_id,
                date: '2027-05-09',
                kind,
                amount,
            })),
        }),
    });
    const { income, tax, letGo, profit } = bookingProfit(phone.records, at());
    assert.deepEqual([income, tax, letGo, profit], [105_000, 5000, 500, 99_500]);
});

test('every function of a cancelled wedding gives the one amount that was kept', async () => {
    const cancelled = { status: 'cancelled', occasion_id: randomUUID() };
    const { phone, at } = await caterer({ bookings: [cancelled, cancelled], more: accounts });
    for (const index of [0, 1]) {
        const { income, profit } = bookingProfit(phone.records, at(index));
        assert.deepEqual([income, profit], [10_500, 500]);
    }
});

test('insights follow lines and plates served, and leave out old balances', async () => {
    const { phone } = await caterer({
        bookings: [
            { headcount: 300, plates_served: 340 },
            { old_balance: true, manual_total: 900_000, event_type: 'wedding' },
        ],
        more: ([booking_id]) => ({
            booking_line: [
                { booking_id, name_en: 'Children', unit: 'guest', qty: 30, rate: 100 },
                { booking_id, menu_item_id: plainDish, unit: 'plate', qty: 80, rate: 150 },
            ],
        }),
    });
    assert.deepEqual(insightsOf(phone.records, '2027-05'), {
        count: 1,
        averagePlates: 370,
        topDishes: [
            { key: dish, size: 1, plates: 370 },
            { key: plainDish, size: 1, plates: 80 },
        ],
        bestType: { key: 'other', size: 100_000 },
    });
});

test('insights count firm bookings by event date, and the best type has the highest total', async () => {
    const { phone } = await caterer({
        bookings: [
            { event_type: 'wedding', headcount: 500 },
            { event_type: 'birthday', headcount: 100, status: 'completed' },
            { event_type: 'birthday', headcount: 101 },
            { status: 'enquiry', headcount: 9000 },
            { status: 'cancelled', headcount: 9000 },
            { event_date: '2027-06-01', headcount: 9000 },
        ],
        more: ([booking_id]) => ({ booking_item: [{ booking_id, menu_item_id: plainDish }] }),
    });
    assert.deepEqual(insightsOf(phone.records, '2027-05'), {
        count: 3,
        averagePlates: 234,
        topDishes: [
            { key: dish, size: 3, plates: 701 },
            { key: plainDish, size: 1, plates: 500 },
        ],
        bestType: { key: 'wedding', size: 125000 },
    });
});
