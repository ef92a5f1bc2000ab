import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '../records/recordSet.js';
import { inOwnIngredients, menuCandidates } from './suggestions.js';

test("a suggested recipe reuses the owner's ingredients in their units, and makes only the missing ones", () => {
    const records = recordsFrom({
        ingredient: [
            { id: 'rice', name_mr: 'तांदूळ', unit: 'g' },
            { id: 'oil', name_en: ' OIL ', unit: 'L' },
            { id: 'jaggery', name_en: 'Gul', unit: 'kg' },
            { id: 'coconut', name_en: 'Coconut', unit: 'kg' },
            { id: 'sesame', name_en: 'Til', unit: 'kg' },
        ],
    });
    const suggested = [
        { name_en: 'Rice', name_mr: 'तांदूळ', unit: 'kg', qty_per_100: 2.2 },
        { name_en: 'Oil', name_mr: 'तेल', unit: 'ml', qty_per_100: 750 },
        { name_en: 'Jaggery', name_mr: 'गूळ', other_names: ['gul'], unit: 'g', qty_per_100: 300 },
        { name_en: 'Coconut', name_mr: 'नारळ', unit: 'pcs', qty_per_100: 5 },
        { name_en: 'Salt', name_mr: 'मीठ', unit: 'g', qty_per_100: 200 },
    ];
    assert.deepEqual(
        inOwnIngredients(records, suggested, () => 'new'),
        [
            { ingredient_id: 'rice', qty_per_100: 2200 },
            { ingredient_id: 'oil', qty_per_100: 0.75 },
            { ingredient_id: 'jaggery', qty_per_100: 0.3 },
            { ingredient_id: 'coconut', qty_per_100: null },
            { ingredient_id: 'new', qty_per_100: 200, fresh: { name_en: 'Salt', name_mr: 'मीठ', unit: 'g' } },
        ],
    );
});

test('a dish already on the menu starts unticked, and one that only sounds like it stays', () => {
    const records = recordsFrom({ menu_item: [{ name_en: 'Puran Poli' }, { name_mr: 'बटाटा भाजी' }] });
    const items = [{ name_en: 'puranpoli' }, { name_mr: 'बटाटा भजी' }, { name_en: 'Gul Poli' }];
    assert.deepEqual(
        menuCandidates(records, [{ name: 'All', items }]).map(({ isTicked, alike }) => [isTicked, alike?.name_mr]),
        [
            [false, undefined],
            [true, 'बटाटा भाजी'],
            [true, undefined],
        ],
    );
});
