import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '../records/recordSet.js';
import { menuCandidates } from './suggestions.js';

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
