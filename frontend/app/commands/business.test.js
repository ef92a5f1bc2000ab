import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editDraft } from '@catering/domain/rules/bookingDraft.js';
import { bookingProfit, insightsOf, lastSixMonths, monthFigures, spendingOf } from '@catering/domain/rules/reports.js';
import { confirmedBetween, kiranaOf, requirementOf, usesStockByDefault } from '@catering/domain/rules/requirements.js';
import { clashesOf } from '@catering/domain/rules/staffing.js';
import { godownOf, stockOf } from '@catering/domain/rules/stock.js';
import { ledgerOf, payablesOf } from '@catering/domain/rules/vendors.js';
import { startPhone } from '../../../tests/support/phone.js';
import { saveBooking } from './bookings.js';
import { completeBooking } from './bookingStatus.js';
import { voidPayment } from './payments.js';
import { saveRecipe } from './recipes.js';
import { deleteRecord } from './records.js';
import { assignStaff, unassignStaff } from './staff.js';
import { deleteMove, postStockUse, recordMove, recordPurchases, saveIngredient, setReorderLevel } from './stock.js';

const [customer_id, category_id, dish, plainDish, rice, cook, gupta, dairy, gas] = Array.from({ length: 9 }, () =>
    randomUUID(),
);
const withIds = (rows = []) => rows.map((row) => ({ id: randomUUID(), ...row }));

/** A caterer with one dish of rice, the day after the events in `bookings`, each of which serves that dish. */
async function caterer({ per100 = 12, stock = 30, bookings = [{}], more = () => ({}) } = {}) {
    const booking = withIds(
        bookings.map((one) => ({ customer_id, event_date: '2027-05-09', headcount: 350, status: 'confirmed', ...one })),
    );
    const rows = {
        customer: [{ id: customer_id, name: 'Patil', phone: '9100000001' }],
        category: [{ id: category_id, name_en: 'Rice' }],
        menu_item: [dish, plainDish].map((id) => ({ id, category_id, name_en: id })),
        ingredient: [{ id: rice, name_en: 'Rice', unit: 'kg' }],
        recipe_line: [{ menu_item_id: dish, ingredient_id: rice, qty_per_100: per100 }],
        stock_move: [{ ingredient_id: rice, type: 'purchase', qty: stock, date: '2027-05-01' }],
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
    return { phone, run: phone.run, id: booking[0].id, at, inStock: () => stockOf(phone.records, rice) };
}

test('a requirement is exact, follows the headcount, and is rounded up to 0.1', async () => {
    for (const [per100, headcount, needed] of [
        [12, 350, 42],
        [12, 425, 51],
        [2.2, 350, 7.7],
        [0.001, 1, 0.1],
        [1.234, 333, 4.2],
    ]) {
        const { phone, at } = await caterer({ per100, bookings: [{ headcount }] });
        assert.equal(requirementOf(phone.records, [at()]).lines[0].needed, needed);
    }
});

test('a dish with no recipe is named, and a cancelled booking needs nothing', async () => {
    const { phone, at } = await caterer({
        bookings: [{}, { status: 'cancelled' }],
        more: (ids) => ({ booking_item: ids.map((booking_id) => ({ booking_id, menu_item_id: plainDish })) }),
    });
    const { toBuy, missing } = kiranaOf(phone.records, [at(0), at(1)]);
    assert.deepEqual([toBuy[0].shortfall, missing.map((one) => [one.dish.id, one.plates])], [12, [[plainDish, 350]]]);
    assert.deepEqual(requirementOf(phone.records, [at(1)]), { lines: [], missing: [] });
});

test('a date range adds its confirmed events, rounds once and deducts the godown once', async () => {
    const others = [{ status: 'enquiry' }, { status: 'completed' }, { event_date: '2027-05-10' }];
    const toBuy = async (per100, stock, counts) => {
        const { phone } = await caterer({
            per100,
            stock,
            bookings: [...counts.map((headcount) => ({ headcount })), ...others],
        });
        return kiranaOf(phone.records, confirmedBetween(phone.records, '2027-05-09', '2027-05-09')).toBuy.map(
            (line) => line.shortfall,
        );
    };
    assert.deepEqual(await toBuy(10, 50, [400, 300, 200]), [40]);
    assert.deepEqual(await toBuy(10, 50, [400]), []);
    assert.deepEqual(await toBuy(0.01, 0, [100, 100, 100]), [0.1]);
    assert.deepEqual(await toBuy(10, -12, [100]), [22]);
});

test('completing asks before stock goes negative, and posts its use once', async () => {
    const { run, id, at, inStock } = await caterer();
    await assert.rejects(run(completeBooking({ id, usesStock: true })), { code: 'stock_goes_negative' });
    assert.deepEqual([at().status, inStock()], ['confirmed', 30]);
    await run(completeBooking({ id, usesStock: true, allowNegative: true }));
    await run(postStockUse({ id, allowNegative: true }));
    assert.deepEqual([at().status, inStock()], ['completed', -12]);
    assert.deepEqual(
        ['2027-05-10', '2027-12-01'].map((today) => usesStockByDefault(at(), today)),
        [true, false],
    );
});

test('the four kinds of move add up, and low stock is what is below its reorder level', async () => {
    const { phone, run, inStock } = await caterer();
    const move = (type, qty) => run(recordMove({ ingredient_id: rice, type, qty, date: '2027-05-10' }));
    for (const [type, qty, after] of [
        ['purchase', 0.1, 30.1],
        ['used', 10.2, 19.9],
        ['wastage', 0.9, 19],
        ['adjust', 21.5, 21.5],
    ]) {
        await move(type, qty);
        assert.equal(inStock(), after);
    }
    await assert.rejects(move('wastage', 22), { code: 'stock_goes_negative' });
    await assert.rejects(move('adjust', 21.5), { code: 'stock_unchanged' });
    await assert.rejects(run(deleteMove(phone.records.all('stock_move').find(({ qty }) => qty === 30))), {
        code: 'stock_goes_negative',
    });
    await run(setReorderLevel({ ingredient_id: rice, reorder_level: 25 }));
    assert.equal(godownOf(phone.records)[0].isLow, true);
    await run(recordPurchases({ [rice]: 3.5 }));
    assert.deepEqual([inStock(), godownOf(phone.records)[0].isLow], [25, false]);
});

test('a unit is fixed while a recipe or a move uses the ingredient', async () => {
    const { phone, run } = await caterer();
    const toGrams = () => run(saveIngredient({ id: rice, fields: { unit: 'g' } }));
    await assert.rejects(toGrams(), { code: 'unit_in_use' });
    await run(saveRecipe({ dishId: dish, lines: [] }));
    await assert.rejects(toGrams(), { code: 'unit_in_use' });
    await run(deleteMove(phone.records.all('stock_move')[0]));
    await toGrams();
    assert.equal(phone.records.get('ingredient', rice).unit, 'g');
});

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
