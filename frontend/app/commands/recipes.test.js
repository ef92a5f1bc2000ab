import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inOwnIngredients } from '@catering/domain/rules/proposals.js';
import { recipeOf } from '@catering/domain/rules/requirements.js';
import { save, twoPhones } from '../../../tests/support/family.js';
import { dish, kitchen, plainDish } from '../../../tests/support/kitchen.js';
import { saveRecipe } from './recipes.js';

const ONION = { name_en: 'Onion', name_mr: 'कांदा', unit: 'kg', qty_per_100: 3 };
const SALT = { name_en: 'Salt', name_mr: 'मीठ', unit: 'kg', qty_per_100: 0.2 };

const namesOn = ({ records }) =>
    records
        .all('ingredient')
        .map((row) => row.name_en ?? row.name_mr)
        .sort();
const recipeOn = ({ records }, dishId) =>
    Object.fromEntries(
        recipeOf(records, dishId).map((line) => {
            const { name_en, name_mr } = records.get('ingredient', line.ingredient_id);
            return [name_en ?? name_mr, line.qty_per_100];
        }),
    );

test('two unsaved proposals make each new ingredient once', async () => {
    const { phone, run } = await kitchen();
    const first = inOwnIngredients(phone.records, [ONION, SALT]);
    // As an earlier release's draft holds it, with ids of its own.
    const second = first.map((line, at) => ({ ...line, ingredient_id: `draft ${at}` }));
    await run(saveRecipe({ dishId: dish, lines: first }));
    await run(saveRecipe({ dishId: plainDish, lines: second }));
    assert.deepEqual(namesOn(phone), ['Onion', 'Rice', 'Salt']);
    assert.deepEqual(recipeOn(phone, plainDish), { Onion: 3, Salt: 0.2 });
});

test('a proposal uses what the owner added meanwhile, in its unit, and never one that was renamed', async () => {
    const { phone, run } = await kitchen();
    const lines = inOwnIngredients(phone.records, [ONION, SALT]);
    await save(phone, 'ingredient', { name_mr: 'मिठ', unit: 'g' });
    await save(phone, 'ingredient', { name_en: 'Garlic', unit: 'kg' }, lines[0].ingredient_id);
    const onion = await save(phone, 'ingredient', { name_en: 'onion', unit: 'pcs' });
    await assert.rejects(run(saveRecipe({ dishId: dish, lines })), { code: 'kept_in_other_unit' });
    await save(phone, 'ingredient', { name_en: 'Lemon' }, onion);
    await run(saveRecipe({ dishId: dish, lines }));
    assert.deepEqual(recipeOn(phone, dish), { Onion: 3, मिठ: 200 });
});

test("two offline phones keep each other's lines, and make a proposed ingredient once", async (t) => {
    const { a, b, syncAll } = await twoPhones(t);
    const category_id = await save(a, 'category', { name_en: 'Mains' });
    const dishId = await save(a, 'menu_item', { category_id, name_en: 'Bhat' });
    const ingredient_id = await save(a, 'ingredient', { name_en: 'Rice', unit: 'kg' });
    await a.run(saveRecipe({ dishId, lines: [{ ingredient_id, qty_per_100: 10 }] }));
    await syncAll();
    for (const [phone, qty_per_100, proposed] of [
        [a, 12, [ONION, SALT]],
        [b, 10, [ONION]],
    ]) {
        const lines = [{ ingredient_id, qty_per_100 }, ...inOwnIngredients(phone.records, proposed)];
        await phone.run(saveRecipe({ dishId, lines }));
    }
    await syncAll();
    for (const phone of [a, b]) {
        assert.deepEqual(namesOn(phone), ['Onion', 'Rice', 'Salt']);
        assert.deepEqual(recipeOn(phone, dishId), { Rice: 12, Onion: 3, Salt: 0.2 });
    }
});
