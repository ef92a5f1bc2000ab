import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkWrite } from './checkWrite.js';

const CASES = [
    ['amount', -999_999_999.99, undefined],
    ['amount', 1_000_000_000, 'too_large'],
    ['amount', 10.005, 'too_many_decimals'],
    ['amount', '10', 'invalid_value'],
    ['amount', null, 'required'],
    ['date', '2027-02-29', 'invalid_date'],
    ['mode', 'card', 'invalid_value'],
    ['note', 'लग्न 🎉', undefined],
    ['note', 'half \ud83c', 'invalid_value'],
    ['note', 'x'.repeat(2001), 'too_long'],
    ['voided_at', '2027-05-09T07:30:00+05:30', 'invalid_value'],
    ['voided_at', '2027-04-31T07:30:00Z', 'invalid_value'],
    ['booking_id', 'ABCDEF00-0000-9000-0000-000000000000', undefined],
    ['constructor', 1, 'unknown_field'],
];

for (const [field, value, error] of CASES) {
    it(`finds a payment's ${field} of ${JSON.stringify(value).slice(0, 30)} ${error ?? 'good'}`, () => {
        const expected = error ? { error, field } : null;
        assert.deepEqual(checkWrite('customer_payment', { [field]: value }, { isNew: false }), expected);
    });
}

it('needs a new record’s required fields, and a name in either language', () => {
    const checkNew = (table, fields) => checkWrite(table, fields, { isNew: true });
    assert.deepEqual(checkNew('customer', { name: 'Patil' }), { error: 'required', field: 'phone' });
    assert.deepEqual(checkNew('category', { name_en: ' ' }), { error: 'required', field: 'name_en' });
    assert.equal(checkNew('category', { name_mr: 'गोड' }), null);
});
