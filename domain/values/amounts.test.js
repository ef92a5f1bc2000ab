import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { multiplyMoney, subtractMoney, sumMoney } from './money.js';
import { neededQuantity, subtractQuantity, sumQuantity } from './quantity.js';

const SEEDED = { seed: 2027, numRuns: 500 };

test('money is exact where floats are not', () => {
    assert.equal(multiplyMoney(99.99, 333), 33296.67);
    assert.equal(multiplyMoney(450, 2500), 1125000);
    assert.equal(sumMoney([0.1, 0.2]), 0.3);
    assert.equal(multiplyMoney(-5, 0), 0);
});

test('money agrees with whole paise up to the largest amount and headcount', () => {
    const paise = fc.integer({ min: 0, max: 99_999_999_999 });
    const agrees = (a, b, plates) => {
        assert.equal(sumMoney([a / 100, b / 100]), (a + b) / 100);
        assert.equal(subtractMoney(a / 100, b / 100), (a - b) / 100);
        assert.equal(multiplyMoney(a / 100, plates), (a * plates) / 100);
    };
    fc.assert(fc.property(paise, paise, fc.integer({ min: 1, max: 10_000 }), agrees), SEEDED);
});

test('quantities are exact, and a need is rounded up once', () => {
    assert.equal(neededQuantity([{ qtyPer100: 2.2, plates: 350 }]), 7.7);
    assert.equal(neededQuantity([{ qtyPer100: 12, plates: 425 }]), 51);
    assert.equal(neededQuantity([{ qtyPer100: 0.001, plates: 1 }], 'kg'), 0.001);
    assert.equal(neededQuantity(Array(3).fill({ qtyPer100: 0.11, plates: 100 }), 'kg'), 0.4);
    assert.equal(sumQuantity([0.1, 0.2]), 0.3);
    assert.equal(subtractQuantity(30, 42.001), -12.001);
});
