import assert from 'node:assert/strict';
import { test } from 'node:test';
import { proposeRecipe } from './proposeRecipe.js';
import { SPELLINGS } from './spellings.testData.js';

const propose = (name) => proposeRecipe({ name_en: name });
const amountsIn = (name) => Object.fromEntries(propose(name).lines.map((line) => [line.name_en, line.qty_per_100]));

test('loose spellings in either script find the dish itself', () => {
    const missed = SPELLINGS.filter(({ name, dish }) => propose(name)?.based_on !== dish || propose(name).estimate);
    assert.deepEqual(missed, []);
});

test('either name is enough, and an exact one beats an estimate', () => {
    assert.equal(proposeRecipe({ name_mr: 'पुरणपोळी' }).based_on, 'Puran poli');
    assert.equal(proposeRecipe({ name_en: 'House special rice', name_mr: 'मसाले भात' }).based_on, 'Masale bhat');
});

test('a near miss says what it was made from', () => {
    for (const [name, basis] of Object.entries({
        'mushroom butter masala': 'Paneer butter masala',
        'मशरूम बटर मसाला': 'Paneer butter masala',
        'paneer lababdar': 'Paneer masala',
        'aloo palak': 'Palak paneer',
        'पालक भजी': 'Mix pakoda',
        'mini samosa': 'Samosa',
        'mango kulfi': 'Kulfi',
        'varan bhat': 'Varan + Steamed rice',
        'ghee rice + dal curry + chicken kabab': 'Ghee rice + Dal fry + Chicken tikka',
    })) {
        assert.deepEqual([name, propose(name).based_on, propose(name).estimate], [name, basis, true]);
    }
});

test('a swap changes the main ingredient alone, by its bulk', () => {
    const { Paneer, ...gravy } = amountsIn('paneer butter masala');
    assert.deepEqual(amountsIn('mushroom butter masala'), { ...gravy, Mushroom: Paneer });
    assert.deepEqual(amountsIn('soya butter masala'), { ...gravy, 'Soya chunks': 1.75 });
});

test('an unknown name gets no guess', () => {
    const names =
        'sushi, chicken pizza, tea cake, pan masala, masala, paneer, crab biryani, non veg biryani, खुर्च्या, 42, ?!';
    for (const name of names.split(', ')) assert.equal(propose(name), undefined, name);
});
