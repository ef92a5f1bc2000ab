import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namesIn } from '#domain/rules/menuImport/names.js';
import { partsOf } from './readText.js';

const LINES = [
    ['Misal Pav 80', 'Misal Pav', 80],
    ['12. Misal Pav ....... Rs. 80/-', 'Misal Pav', 80],
    ['• Misal Pav - ₹1,250.50', 'Misal Pav', 1250.5],
    ['Misal Pav 80 / 150', 'Misal Pav', 80],
    ['Misal Pav 1OO', 'Misal Pav', 100],
    ['Misal Pav 80 Vada Pav 25', 'Misal Pav', 80, 'Vada Pav', 25],
    ['३) मिसळ पाव रु. ८० प्रति प्लेट', 'मिसळ पाव', 80],
    ['Chicken 65', 'Chicken 65'],
    ['Chicken 65 180', 'Chicken 65', 180],
    ['Paneer 65 ... 190/-', 'Paneer 65', 190],
    ['Pneer 65 190/-', 'Pneer 65', 190],
    ['Paneer 65/पनीर ६५ 190', 'Paneer 65/पनीर ६५', 190],
    ['Paneer 65/-', 'Paneer', 65],
    ['Lassi 65 120', 'Lassi', 65],
    ...['1 10', '1 1 0/-', '11 0', 'I10', '1l0/-', 'l1O', '1107-', '१ १०'].map((price) => [
        `Dosa ${price}`,
        'Dosa',
        110,
    ]),
    ['Gulab Jamun (2 pcs) 40', 'Gulab Jamun (2 pcs)', 40],
    ['Lassi 250 ml 50', 'Lassi 250 ml', 50],
    ['DAL+RICE', 'DAL + RICE'],
    ['..... 120/-', 120],
    ['र्'],
];
for (const [line, ...parts] of LINES) {
    test(`takes apart "${line}"`, () =>
        assert.deepEqual(
            partsOf(line).map(({ text, price }) => text ?? price),
            parts,
        ));
}

test('parts a name that is printed in both scripts', () => {
    for (const text of [
        'Puran Poli / पुरणपोळी',
        'पुरणपोळी (Puran Poli)',
        'Puran Poli (पुरणपोळी)',
        'पुरणपोळी - Puran Poli',
    ]) {
        assert.deepEqual(namesIn(text), { name_en: 'Puran Poli', name_mr: 'पुरणपोळी' });
    }
});
