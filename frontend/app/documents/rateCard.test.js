import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSays } from '../../../tests/support/assertSays.js';
import { rateCardPaper } from './rateCard.js';
import { weddingInput } from './wedding.testData.js';

function withPackages(rows) {
    rows.menu_item[1].price_per_plate = 90;
    rows.menu_item.push(
        { id: 'jalebi', category_id: 'sweets', name_en: 'Jalebi', price_per_plate: 40 },
        { id: 'gone', category_id: 'sweets', name_en: 'Archived', archived: true },
    );
    rows.package = [
        { id: 'gold', name: 'Gold', price_per_plate: 600 },
        { id: 'silver', name: 'Silver', price_per_plate: 250 },
        { id: 'old', name: 'Archived', archived: true },
    ];
    rows.package_item = [{ id: 'fixed', package_id: 'silver', menu_item_id: 'paneer' }];
    rows.package_choice = [{ id: 'sweet', package_id: 'silver', category_id: 'sweets', count: 1 }];
}

test('a rate card lists the packages from the cheapest, with their choices, and the usual GST', () => {
    const taxed = (rows) => Object.assign(rows.settings[0], { gstin: '27AAAAA0000A1Z2', tax_rate: 5 });
    const { text } = rateCardPaper({ ...weddingInput({}, withPackages, taxed), of: 'packages' });
    assertSays(
        text,
        'GST at 5% is extra.',
        '*Silver: ₹250 a plate*\n• Mains: Paneer masala\n• Sweets (any 1): Jalebi, श्रीखंड\n\n*Gold: ₹600 a plate*',
    );
    assert.doesNotMatch(text, /Archived|Sunil/);
    assert.equal(rateCardPaper({ ...weddingInput(), of: 'packages' }), null);
});

test('the whole menu gives each price, and never shows an unpriced dish as free', () => {
    const { text } = rateCardPaper({ ...weddingInput({}, withPackages), of: 'menu' });
    assertSays(text, '*Mains*\nMutton (non-veg)\nPaneer masala: ₹90', 'Jalebi: ₹40');
    assert.doesNotMatch(text, /Archived|₹0|GST/);
});
