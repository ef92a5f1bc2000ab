import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namesIn } from './bothScripts.js';
import { partsOf } from './readText.js';
import { guessVeg } from './words.js';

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

const VEG_GUESSES = [
    ['Egg Curry', 'Curries', false],
    ['Eggless Cake', 'Desserts', true],
    ['Eggplant Fry', 'Sides', true],
    ['Matar Paneer', 'Mains', true],
    ['Veg Keema', 'Mains', true],
    ['Paneer Chicken Roll', 'Rolls', false],
    ['Tambda Rassa', 'Non-Veg', false],
    ['Paneer Tikka', 'Non-Veg', true],
    ['Spring Roll', 'Veg & Non-Veg', true],
    ['Non Veg Thali', 'Thalis', false],
    ['कोळंबी भात', 'भात', false],
    ['मटणाचा रस्सा', 'इतर', false],
    ['पांढरा रस्सा', 'मांसाहारी', false],
    ['मटकी उसळ', 'भाज्या', true],
];
for (const [name, heading, veg] of VEG_GUESSES) {
    test(`${name} under ${heading} is ${veg ? 'veg' : 'not veg'}`, () => assert.equal(guessVeg(name, heading), veg));
}
