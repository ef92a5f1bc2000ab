import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNITS } from '#domain/records/choices.js';
import { checkWrite } from '#domain/records/checkWrite.js';
import BASES from './data/bases.js';
import { BULK } from './data/words.js';
import { namesOf } from '#domain/values/sameName.js';
import { ingredientNamed, INGREDIENTS, isMeat } from './ingredients.js';
import { proposeRecipe } from './proposeRecipe.js';
import { DISHES } from './recipeBase.js';
import { MAINS } from './vocabulary.js';

// Raw grams a plate, without water. Sweets run high where milk is boiled down.
const GRAMS_A_PLATE = {
    relish: [8, 90],
    side: [25, 190],
    soup: [20, 130],
    drink: [20, 280],
    bread: [45, 130],
    rice: [55, 140],
    snack: [40, 200],
    sweet: [35, 300],
    meal: [120, 360],
};
const MOST_SPICE_GRAMS = 4;
const MOST_SALT_GRAMS = 3.2;

const gramsAPlate = (parts) => parts.reduce((sum, { key, qty }) => sum + qty * INGREDIENTS.get(key).grams, 0) / 100;
const everyDish = (check) => DISHES.forEach((dish) => assert.ok(check(dish), dish.name_en));

test('every ingredient has both names, a unit and a pack, and is found by each of its names', () => {
    for (const ingredient of INGREDIENTS.values()) {
        const { key, name_en, name_mr, unit, pack, grams } = ingredient;
        assert.ok(/^[A-Z]/.test(name_en) && /^[\u0900-\u097f ]+$/.test(name_mr), key);
        assert.ok(UNITS.includes(unit) && pack > 0 && grams > 0, key);
        for (const name of namesOf(ingredient)) assert.equal(ingredientNamed({ name_en: name }), ingredient, name);
    }
    for (const key of [...MAINS, ...Object.keys(BULK)]) assert.ok(INGREDIENTS.has(key) || key in BASES, key);
});

test('there are at least 170 dishes, named in both languages, of known ingredients', () => {
    assert.ok(DISHES.length >= 170);
    everyDish(({ name_en, name_mr }) => /^[A-Z]/.test(name_en) && /^[\u0900-\u097f\d ]+$/.test(name_mr));
    everyDish(({ parts }) => parts.length && parts.every(({ key, qty }) => INGREDIENTS.has(key) && qty > 0));
});

test('a plate of each dish has a plausible weight, and plausible salt and spices', () => {
    everyDish(({ course, parts }) => {
        const [least, most] = GRAMS_A_PLATE[course];
        return gramsAPlate(parts) >= least && gramsAPlate(parts) <= most;
    });
    everyDish(({ parts }) => gramsAPlate(parts.filter(({ key }) => key === 'salt')) <= MOST_SALT_GRAMS);
    const isSpice = ({ key }) => INGREDIENTS.get(key).group === 'spices';
    everyDish(({ parts }) => parts.filter(isSpice).every((part) => gramsAPlate([part]) <= MOST_SPICE_GRAMS));
    // An amount meant as kilograms, written against an ingredient that is counted in grams.
    everyDish(({ parts }) => parts.every(({ key, qty }) => INGREDIENTS.get(key).grams > 1 || qty >= 1));
});

test('no veg dish holds meat, fish or egg, and every other dish does', () => {
    assert.ok(['chicken', 'mutton', 'keema', 'fish', 'prawns', 'egg'].every(isMeat));
    everyDish(({ veg, parts }) => veg !== parts.some(({ key }) => isMeat(key)));
});

test('every name of a dish leads to that dish, with lines that the app can save', () => {
    for (const dish of DISHES) {
        for (const name of namesOf(dish)) {
            const { based_on, estimate } = proposeRecipe({ name_en: name });
            assert.deepEqual([name, based_on, estimate], [name, dish.name_en, false]);
        }
        for (const { name_en, name_mr, unit, qty_per_100 } of proposeRecipe(dish).lines) {
            assert.equal(checkWrite('ingredient', { name_en, name_mr, unit }, { isNew: true }), null);
            assert.equal(checkWrite('recipe_line', { qty_per_100 }, { isNew: false }), null);
        }
    }
});
