import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '../../records/recordSet.js';
import { menuCandidates, withRemarks } from './candidates.js';

const records = recordsFrom({ menu_item: [{ id: 'bhaji', name_mr: 'बटाटा भाजी' }] });
const listed = (...items) =>
    menuCandidates(records, [{ name: 'All', items: items.map((item) => ({ veg: true, ...item })) }]);

test('only the same name counts as on the menu, and one that sounds alike is pointed out', () => {
    const candidates = listed({ name_mr: 'बटाटाभाजी' }, { name_mr: 'बटाटा भजी' }, { name_en: 'Upma' });
    assert.deepEqual(
        candidates.map(({ isTicked, isKnown, alike }) => [isTicked, isKnown, alike?.name_mr]),
        [
            [false, true, undefined],
            [true, false, 'बटाटा भाजी'],
            [true, false, undefined],
        ],
    );
});

test('a dish that is listed twice becomes one, with all that either said', () => {
    const [only, ...rest] = listed(
        { name_mr: 'पुरणपोळी', veg: false, veg_unsure: true },
        { name_en: 'Puran Poli', name_mr: 'पुरण पोळी', price_per_plate: 45 },
        { name_en: 'PURANPOLI', price_per_plate: 45 },
    );
    assert.deepEqual(
        [only.name_en, only.name_mr, only.price_per_plate, only.veg, only.isTicked, rest],
        ['Puran Poli', 'पुरणपोळी', 45, true, true, []],
    );
});

test('a second one with another price or mark waits unticked, and so does one corrected into a repeat', () => {
    const soup = { name_en: 'Manchow soup', price_per_plate: 90 };
    const candidates = listed(
        soup,
        { ...soup, price_per_plate: 120 },
        { ...soup, veg: false },
        { name_en: 'Manchov soup' },
    );
    const ticks = (list) => list.map(({ isTicked }) => isTicked);
    assert.deepEqual(ticks(candidates), [true, false, false, true]);
    const [first, second, third, fourth] = candidates;
    const edited = [first, { ...second, isTicked: true }, third, { ...fourth, ...soup }];
    assert.deepEqual(ticks(withRemarks(records, edited)), [true, true, false, false]);
});
