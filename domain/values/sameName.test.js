import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alikeFinder, isSameName, nameFinder } from './sameName.js';

test('a name is the same whatever its capitals, spaces, digits, encoding or length of i and u', () => {
    for (const [one, other] of [
        ['Puran Poli', ' puranpoli'],
        ['Chicken-65', 'chicken ६५'],
        ['तूप', 'तुप'],
        ['कांदा भजी', 'कान्दाभजि'],
        ['ॲपल ज्यूस', 'अ\u200dॅपल ज्युस'],
    ]) {
        assert.ok(isSameName(one, other), one);
    }
});

test('names that only sound alike are different names', () => {
    for (const [one, other] of [
        ['बटाटा भजी', 'बटाटा भाजी'],
        ['कढी', 'कडी'],
        ['Tel', 'Til'],
        ['Pack 1.5', 'Pack 15'],
        ['★', '★★'],
    ]) {
        assert.ok(!isSameName(one, other), one);
    }
});

test('the same name finds a record by any of its names, and likeness only suggests one', () => {
    const menu = [{ name_mr: 'बटाटा भाजी' }, { name: 'Gold', name_mr: 'गोल्ड' }];
    assert.equal(nameFinder(menu)({ name_en: 'GOLD' }), menu[1]);
    assert.equal(nameFinder(menu)({ name_mr: 'बटाटा भजी' }), undefined);
    assert.equal(alikeFinder(menu)({ name_mr: 'बटाटा भजी' }), menu[0]);
    assert.equal(alikeFinder(menu)({ name_en: 'Batata Bhaji' }), menu[0]);
});
