import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { takenFor, usesStockByDefault } from '@catering/domain/rules/requirements.js';
import { godownOf, stockHistory, stockOf } from '@catering/domain/rules/stock.js';
import { save, twoPhones } from '../../../tests/support/family.js';
import { cancelBooking, completeBooking, undoCompletion } from './bookingStatus.js';
import { dish, kitchen, rice, TODAY } from '../../../tests/support/kitchen.js';
import { recordPurchases } from './purchases.js';
import { deleteRecord } from './records.js';
import { deleteMove, postStockUse, recordMove, saveIngredient, setReorderLevel } from './stock.js';

const YESTERDAY = '2027-05-09';

test('the four kinds of move add up, and low stock is what is below its reorder level', async () => {
    const { phone, run, move, inStock } = await kitchen();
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
    await run(setReorderLevel({ ingredient_id: rice, reorder_level: 25 }));
    assert.equal(godownOf(phone.records)[0].isLow, true);
    await run(recordPurchases([{ ingredient_id: rice, qty: 3.5 }]));
    assert.deepEqual([inStock(), godownOf(phone.records)[0].isLow], [25, false]);
});

test('a move needs a quantity and a day that has come, and deleting one asks before stock goes negative', async () => {
    const { phone, run, move } = await kitchen();
    for (const type of ['purchase', 'used', 'wastage', 'adjust'])
        await assert.rejects(move(type, 1, '2027-05-11'), { code: 'stock_date_in_future', field: 'date' });
    await assert.rejects(move('purchase', 0), { code: 'quantity_needed' });
    await assert.rejects(run(recordPurchases([{ ingredient_id: rice, qty: 0 }])), {
        code: 'quantity_needed',
        field: rice,
    });
    const [bought] = phone.records.all('stock_move');
    await move('used', 1);
    await assert.rejects(run(deleteMove(bought)), { code: 'stock_goes_negative' });
});

test("a count stands when an earlier day's moves are entered after it, and later ones add to it", async () => {
    for (const stock of [26, 14, 0.5]) {
        const { run, id, move, inStock } = await kitchen({ stock, bookings: [{ headcount: 100 }] });
        await move('adjust', 14);
        await run(completeBooking({ id, usesStock: true }));
        await move('purchase', 9, YESTERDAY);
        await move('wastage', 99, YESTERDAY);
        assert.equal(inStock(), 14);
        await move('purchase', 1);
        assert.equal(inStock(), 15);
    }
});

test('a count for an earlier day keeps the moves after it, and yields to a later count until that is deleted', async () => {
    const { phone, run, move, inStock } = await kitchen();
    await move('purchase', 50);
    await move('adjust', 4, YESTERDAY);
    assert.equal(inStock(), 54);
    await move('adjust', 0);
    await move('adjust', 7, YESTERDAY);
    assert.equal(inStock(), 0);
    await run(deleteMove(stockHistory(phone.records, rice)[0]));
    assert.equal(inStock(), 57);
});

test("a count on an event's own day holds its use only when the event had begun", async () => {
    for (const [start_time, countedOn, left] of [
        ['08:00', YESTERDAY, 20],
        ['19:00', YESTERDAY, 8],
        [null, YESTERDAY, 8],
        [null, TODAY, 20],
    ]) {
        const { phone, run, id, move, inStock } = await kitchen({ bookings: [{ headcount: 100, start_time }] });
        phone.setToday(countedOn);
        await move('adjust', 20, YESTERDAY);
        phone.setToday(TODAY);
        await run(completeBooking({ id, usesStock: true }));
        assert.equal(inStock(), left);
    }
});

test('an adjustment with no count is the difference that it always was', async () => {
    const old = (type, qty, date) => ({ ingredient_id: rice, type, qty, date });
    const { inStock } = await kitchen({
        more: () => ({ stock_move: [old('adjust', -16, TODAY), old('used', -12, YESTERDAY)] }),
    });
    assert.equal(inStock(), 2);
});

test('completing asks before stock goes negative, and posts its use once', async () => {
    const { run, id, at, inStock } = await kitchen();
    await assert.rejects(run(completeBooking({ id, usesStock: true })), { code: 'stock_goes_negative' });
    assert.deepEqual([at().status, inStock()], ['confirmed', 30]);
    await run(completeBooking({ id, usesStock: true, allowNegative: true }));
    await run(postStockUse({ id }));
    assert.deepEqual([at().status, inStock()], ['completed', -12]);
    assert.deepEqual(
        [TODAY, '2027-12-01'].map((today) => usesStockByDefault(at(), today)),
        [true, false],
    );
});

test('what was taken stays as it was, until it is brought into line with a corrected booking', async () => {
    const { phone, run, id, at, inStock } = await kitchen({ stock: 100 });
    const figures = () => takenFor(phone.records, at()).map(({ taken, needed }) => [taken, needed]);
    await run(completeBooking({ id, usesStock: true }));
    await save(phone, 'booking', { headcount: 380 }, id);
    assert.deepEqual([figures(), inStock()], [[[42, 45.6]], 58]);
    await run(postStockUse({ id }));
    assert.deepEqual([figures(), inStock()], [[[45.6, 45.6]], 54.4]);
    await run(
        deleteRecord({ table: 'recipe_line', id: phone.records.where('recipe_line', 'menu_item_id', dish)[0].id }),
    );
    assert.deepEqual(figures(), [[45.6, 0]]);
    await run(postStockUse({ id }));
    assert.deepEqual([figures(), inStock()], [[], 100]);
});

test("use follows its booking: undone, redone, moved to another day, or left to the party's kirana", async () => {
    const { phone, run, id, move, inStock } = await kitchen({ stock: 100 });
    await run(completeBooking({ id, usesStock: true }));
    await run(undoCompletion({ id }));
    await save(phone, 'booking', { headcount: 400 }, id);
    assert.deepEqual([inStock(), phone.records.all('stock_move').length], [100, 1]);
    await run(completeBooking({ id, usesStock: true }));
    assert.equal(inStock(), 52);
    await save(phone, 'booking', { party_brings_kirana: true }, id);
    assert.equal(inStock(), 100);
    await save(phone, 'booking', { party_brings_kirana: false }, id);
    await move('adjust', 60, '2027-05-05');
    assert.equal(inStock(), 12);
    await save(phone, 'booking', { event_date: '2027-05-03' }, id);
    assert.equal(inStock(), 60);
});

test('a unit is fixed while a recipe or a move uses the ingredient', async () => {
    const { phone, run } = await kitchen();
    const toGrams = () => run(saveIngredient({ id: rice, fields: { unit: 'g' } }));
    await assert.rejects(toGrams(), { code: 'unit_in_use' });
    await run(deleteRecord({ table: 'recipe_line', id: phone.records.all('recipe_line')[0].id }));
    await assert.rejects(toGrams(), { code: 'unit_in_use' });
    await run(deleteMove(phone.records.all('stock_move')[0]));
    await toGrams();
    assert.equal(phone.records.get('ingredient', rice).unit, 'g');
});

async function sharedGodown(t) {
    const family = await twoPhones(t);
    const { a, b, id, edit, syncAll } = family;
    const ingredient_id = await save(a, 'ingredient', { name_en: 'Rice', unit: 'kg' });
    const category_id = await save(a, 'category', { name_en: 'Mains' });
    const menu_item_id = await save(a, 'menu_item', { category_id, name_en: 'Bhat' });
    await save(a, 'recipe_line', { menu_item_id, ingredient_id, qty_per_100: 10 });
    await save(a, 'booking_item', { booking_id: id, menu_item_id, price_per_plate: 30 });
    await save(a, 'stock_move', { ingredient_id, type: 'purchase', qty: 45, date: '2020-01-01' });
    await edit(a, { status: 'confirmed', event_date: '2020-01-02' });
    await syncAll();
    async function settled() {
        await syncAll();
        return [a, b].map(({ records }) => stockOf(records, ingredient_id));
    }
    return { ...family, ingredient_id, settled };
}

test('two phones that each count 30 of 45 leave 30', async (t) => {
    const { a, b, ingredient_id, settled } = await sharedGodown(t);
    for (const phone of [a, b])
        await phone.run(recordMove({ ingredient_id, type: 'adjust', qty: 30, date: '2020-01-05' }));
    assert.deepEqual(await settled(), [30, 30]);
});

test('when one phone completes and the other cancels, stock follows the status that wins', async (t) => {
    for (const steps of [
        [completeBooking, cancelBooking],
        [cancelBooking, completeBooking],
        [completeBooking, completeBooking],
    ]) {
        const { a, b, id, onBoth, settled } = await sharedGodown(t);
        await a.run(steps[0]({ id, usesStock: true, reason: 'Rain' }));
        await sleep(5);
        await b.run(steps[1]({ id, usesStock: true, reason: 'Rain' }));
        const stocks = await settled();
        assert.deepEqual(stocks, onBoth('status')[0] === 'completed' ? [25, 25] : [45, 45]);
    }
});

test("a corrected use outlives another phone's later completion", async (t) => {
    const { a, b, id, edit, settled } = await sharedGodown(t);
    await a.run(completeBooking({ id, usesStock: true }));
    await edit(a, { headcount: 300 });
    await a.run(postStockUse({ id }));
    await sleep(5);
    await b.run(completeBooking({ id, usesStock: true }));
    assert.deepEqual(await settled(), [15, 15]);
    await b.run(undoCompletion({ id }));
    assert.deepEqual([await settled(), a.records.all('stock_move').length], [[45, 45], 1]);
});
