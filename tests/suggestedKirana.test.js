import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kiranaOf } from '#domain/rules/kirana.js';
import { kiranaRequest, suggestedList, whatIsAsked } from '#domain/rules/proposals.js';
import kiranaEngine from '../backend/services/ai/engines/kirana.js';
import { recordPurchases } from '../frontend/app/commands/purchases.js';
import { save } from './support/family.js';
import { kitchen, plainDish, rice } from './support/kitchen.js';

async function askedKitchen(ingredient = []) {
    const { phone, run, id, at } = await kitchen({
        stock: 29.7,
        more: ([booking_id]) => ({ ingredient, booking_item: [{ booking_id, menu_item_id: plainDish }] }),
    });
    await save(phone, 'menu_item', { name_en: 'Batata bhaji' }, plainDish);
    const kirana = () => kiranaOf(phone.records, [at()]);
    const { lines } = kiranaEngine(kiranaRequest(kirana()));
    const lineOf = (name, changes) =>
        suggestedList(phone.records, kirana(), lines, changes).find((line) => line.ingredient.name_en === name);
    const buy = ({ ingredient: { id: ingredient_id }, fresh }, qty) =>
        run(recordPurchases([{ ingredient_id, fresh, qty }]));
    return { phone, id, kirana, lineOf, buy };
}

test("a suggested list takes the owner's changes, and shrinks as its lines are bought", async () => {
    const { phone, id, kirana, lineOf, buy } = await askedKitchen();
    const asked = whatIsAsked(kirana());
    assert.deepEqual(
        [undefined, { [rice]: 25 }, { [rice]: 0 }].map((changes) => lineOf('Rice', changes)?.buy),
        [13, 25, undefined],
    );
    const potato = lineOf('Potato');
    await buy(lineOf('Rice'), 13);
    await buy(potato, potato.buy - 2);
    assert.deepEqual([lineOf('Rice'), lineOf('Potato').buy], [undefined, 2]);
    await buy(lineOf('Potato'), 2);
    assert.deepEqual([lineOf('Potato'), phone.records.all('ingredient').length], [undefined, 2]);

    assert.equal(whatIsAsked(kirana()), asked);
    await save(phone, 'booking', { headcount: 400 }, id);
    assert.notEqual(whatIsAsked(kirana()), asked);
});

test('oil that is kept in kg is not bought again, and oil that is kept in tins keeps its estimate', async () => {
    const inKilos = await askedKitchen([{ name_en: 'Oil', unit: 'kg' }]);
    const oil = inKilos.lineOf('Oil');
    assert.deepEqual([oil.ingredient.unit, oil.fresh, oil.estimated > 0], ['kg', undefined, true]);
    await inKilos.buy(oil, 15);
    assert.equal(inKilos.lineOf('Oil'), undefined);

    const { ingredient, buy, unconverted } = (await askedKitchen([{ name_en: 'Oil', unit: 'pcs' }])).lineOf('Oil');
    assert.deepEqual([ingredient.unit, buy, unconverted.unit], ['pcs', 0, 'L']);
});
