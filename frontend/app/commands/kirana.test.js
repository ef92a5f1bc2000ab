import assert from 'node:assert/strict';
import { test } from 'node:test';
import { confirmedBetween, kiranaOf } from '@catering/domain/rules/kirana.js';
import { requirementOf } from '@catering/domain/rules/requirements.js';
import { completeBooking } from './bookingStatus.js';
import { dish, kitchen, plainDish, rice } from '../../../tests/support/kitchen.js';

const on = (day, headcount, fields) => ({ event_date: `2027-05-${day}`, headcount, ...fields });
const shortfalls = (records, from, to) =>
    kiranaOf(records, confirmedBetween(records, from, to)).toBuy.map((line) => line.shortfall);

test('a requirement is exact, and is rounded up to 0.1, to a whole piece, or for a tiny amount to a gram', async () => {
    for (const [per100, unit, headcount, needed] of [
        [12, 'kg', 350, 42],
        [12, 'kg', 425, 51],
        [2.2, 'kg', 350, 7.7],
        [1.234, 'L', 333, 4.2],
        [75, 'pcs', 350, 263],
        [0.1, 'pcs', 1, 1],
        [0.002, 'kg', 250, 0.005],
        [0.001, 'L', 1, 0.001],
        [0.099, 'kg', 100, 0.099],
        [0.101, 'kg', 100, 0.2],
        [1.5, 'g', 350, 5.3],
    ]) {
        const { phone, at } = await kitchen({ per100, unit, bookings: [{ headcount }] });
        assert.equal(requirementOf(phone.records, [at()]).lines[0].needed, needed);
    }
});

test('only a tiny amount leaves the godown, and only whole pieces are bought', async () => {
    const { run, id, inStock } = await kitchen({ per100: 0.002, stock: 0.02, bookings: [{ headcount: 250 }] });
    await run(completeBooking({ id, usesStock: true }));
    assert.equal(inStock(), 0.015);
    assert.equal((await kitchen({ per100: 75, unit: 'pcs', stock: 37.5 })).toBuy(0), 226);
});

test('a dish with no recipe is named, and a cancelled booking needs nothing', async () => {
    const { phone, at } = await kitchen({
        bookings: [{}, { status: 'cancelled' }],
        more: (ids) => ({ booking_item: ids.map((booking_id) => ({ booking_id, menu_item_id: plainDish })) }),
    });
    const { toBuy, missing } = kiranaOf(phone.records, [at(0), at(1)]);
    assert.deepEqual([toBuy[0].shortfall, missing.map((one) => [one.dish.id, one.plates])], [12, [[plainDish, 350]]]);
    assert.deepEqual(requirementOf(phone.records, [at(1)]), { lines: [], missing: [], uncounted: [] });
});

test('a date range adds its confirmed events, rounds once and deducts the godown once', async () => {
    const others = [{ status: 'enquiry' }, { status: 'completed' }, { event_date: '2027-05-10' }];
    const toBuy = async (per100, stock, counts) => {
        const bookings = [...counts.map((headcount) => ({ headcount })), ...others];
        return shortfalls((await kitchen({ per100, stock, bookings })).phone.records, '2027-05-09', '2027-05-09');
    };
    assert.deepEqual(await toBuy(10, 50, [400, 300, 200]), [40]);
    assert.deepEqual(await toBuy(10, 50, [400]), []);
    assert.deepEqual(await toBuy(0.11, 0, [100, 100, 100]), [0.4]);
    assert.deepEqual(await toBuy(10, -12, [100]), [22]);
});

test('earlier confirmed events have the stock first, and what they lack stays on their own lists', async () => {
    for (const [stock, lists] of [
        [80, [0, 0]],
        [50, [0, 20]],
        [40, [0, 30]],
        [25, [15, 30]],
    ]) {
        const ignored = [
            on(11, 900, { status: 'enquiry' }),
            on(11, 900, { status: 'cancelled' }),
            on(11, 900, { party_brings_kirana: true }),
            on(20, 900),
        ];
        const { phone, at, toBuy } = await kitchen({
            per100: 10,
            stock,
            bookings: [on(12, 400), on(14, 300), ...ignored],
        });
        assert.deepEqual([toBuy(0), toBuy(1)], lists);
        assert.deepEqual(shortfalls(phone.records, '2027-05-13', '2027-05-19'), lists.slice(1).filter(Boolean));
        assert.deepEqual(kiranaOf(phone.records, [at(1)]).earlier, [at(0)]);
    }
    const times = ['19:00', '09:00'].map((start_time) => on(12, 300, { start_time }));
    const { toBuy } = await kitchen({ per100: 10, stock: 50, bookings: times });
    assert.deepEqual([toBuy(0), toBuy(1)], [10, 0]);
});

test('an event that was cooked has its share once: until it is completed, or the stock is counted', async () => {
    const start = () => kitchen({ per100: 10, stock: 50, bookings: [on('09', 400), on(14, 300)] });
    const completing = await start();
    assert.equal(completing.toBuy(1), 20);
    await completing.run(completeBooking({ id: completing.id, usesStock: true }));
    assert.equal(completing.toBuy(1), 20);
    const counting = await start();
    await counting.move('adjust', 12);
    assert.equal(counting.toBuy(1), 18);
});

test('an event from long before the godown was kept has no share of it', async () => {
    const { toBuy } = await kitchen({ per100: 10, stock: 50, bookings: [{ event_date: '2027-02-01' }, on(14, 300)] });
    assert.equal(toBuy(1), 0);
});

test('ingredients follow the plates served and each kind of line, and name the lines that they cannot count', async () => {
    for (const [booking, line, needed, isCounted] of [
        [{ plates_served: 340 }, null, 40.8, true],
        [{ plates_served: 280 }, null, 36, true],
        [{}, { unit: 'guest', qty: 30, name_en: 'Children' }, 39.6, true],
        [{}, { unit: 'plate', qty: 80, menu_item_id: dish }, 45.6, true],
        [{}, { unit: 'kg', qty: 2.5, plates: 20, menu_item_id: dish }, 38.4, true],
        [{}, { unit: 'lump', qty: 1, name_en: 'Transport' }, 36, true],
        [{}, { unit: 'kg', qty: 2.5, menu_item_id: dish }, 36, false],
        [{}, { unit: 'pcs', qty: 51, plates: 25, name_en: 'Modak' }, 36, false],
        [{}, { unit: 'plate', qty: 20, name_en: 'Jain plates' }, 36, false],
    ]) {
        const { phone, run, id, at, inStock } = await kitchen({
            stock: 100,
            bookings: [{ headcount: 300, ...booking }],
            more: ([booking_id]) => ({ booking_line: line ? [{ booking_id, rate: 100, ...line }] : [] }),
        });
        const { lines, uncounted } = requirementOf(phone.records, [at()]);
        assert.deepEqual([lines[0].needed, uncounted.length === 0], [needed, isCounted]);
        await run(completeBooking({ id, usesStock: true, plates_served: booking.plates_served }));
        assert.equal(inStock(), (1000 - needed * 10) / 10);
    }
});

test("labour only keeps its full requirement, and is in none of the owner's lists or stock", async () => {
    const { phone, run, id, at, inStock } = await kitchen({ stock: 1, bookings: [{ party_brings_kirana: true }] });
    const [{ ingredient, needed }] = requirementOf(phone.records, [at()]).lines;
    assert.deepEqual([ingredient.id, needed], [rice, 42]);
    assert.deepEqual(shortfalls(phone.records, '2027-05-01', '2027-05-31'), []);
    await run(completeBooking({ id, usesStock: true }));
    assert.deepEqual([inStock(), phone.records.all('stock_move').length], [1, 1]);
});
