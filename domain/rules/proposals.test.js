import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '../records/recordSet.js';
import { inOwnIngredients } from './proposals.js';

const OIL = { name_en: 'Oil', name_mr: 'तेल', unit: 'L' };
const GHEE = { name_en: 'Ghee', name_mr: 'तूप', unit: 'kg' };
const COCONUT = { name_en: 'Coconut', name_mr: 'नारळ', unit: 'pcs', grams: 250 };
const JAGGERY = { name_en: 'Jaggery', name_mr: 'गूळ', other_names: ['gul'], unit: 'kg' };

const lineFor = (own, stuff) =>
    inOwnIngredients(recordsFrom({ ingredient: [{ id: 'own', ...own }] }), [{ ...stuff, qty_per_100: 2 }])[0];

test("a suggestion is in the owner's own ingredient, however that is spelt and measured", () => {
    for (const [own, stuff, qty_per_100] of [
        [{ name_en: ' OIL ', unit: 'ml' }, OIL, 2000],
        [{ name_en: 'Oil', unit: 'kg' }, OIL, 1.82],
        [{ name_en: 'Tel', unit: 'g' }, OIL, 1820],
        [{ name_mr: 'तुप', unit: 'kg' }, GHEE, 2],
        [{ name_en: 'तुप', unit: 'L' }, GHEE, 2.198],
        [{ name_en: 'Gul', unit: 'g' }, JAGGERY, 2000],
        [{ name_en: 'Coconut', unit: 'kg' }, COCONUT, 0.5],
    ])
        assert.deepEqual(lineFor(own, stuff), { ingredient_id: 'own', qty_per_100 });
});

test('a blank comes with what was suggested, and a name that only sounds alike is another ingredient', () => {
    assert.deepEqual(lineFor({ name_en: 'Oil', unit: 'pcs' }, OIL), {
        ingredient_id: 'own',
        qty_per_100: null,
        suggested: { qty: 2, unit: 'L' },
    });
    assert.deepEqual(lineFor({ name_en: 'Til', unit: 'kg' }, OIL).fresh, OIL);
});
