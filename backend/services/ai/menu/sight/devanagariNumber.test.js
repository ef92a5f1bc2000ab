import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreedNumber } from './devanagariNumber.js';

test('a Devanagari price is what both models bear out, or none', () => {
    for (const [readings, text, confidence, expected] of [
        ['१००/ १००/ १००/', '900/', 0.99, '१००'],
        ['९१०/ ९१०/ ४९१०/', '290/', 0.97, '२१०'],
        ['२९१०/ २९१०/ २९१०/ २१०/ २१०/', '290/', 0.96, '२१०'],
        ['3६०/ 3६०/ 8६०/', '30/', 0.67, '३६०'],
        ['२४० २४० ९४० ९४०', '280', 0.7, undefined],
        ['२80/- २80/- 280/-', '280/-', 1, undefined],
    ]) {
        assert.equal(agreedNumber(readings.split(' '), { text, confidence }), expected, readings);
    }
});
