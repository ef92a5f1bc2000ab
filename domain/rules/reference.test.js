import assert from 'node:assert/strict';
import { test } from 'node:test';
import { derivedId } from '../records/derivedId.js';
import { referenceOf } from './reference.js';

test('references are short, and tell a thousand bookings apart', () => {
    const references = Array.from({ length: 1000 }, (_, index) => referenceOf(derivedId('booking', index)));
    for (const reference of references) assert.match(reference, /^[A-Z]{3}-\d{4}$/);
    assert.equal(new Set(references).size, 1000);
});
