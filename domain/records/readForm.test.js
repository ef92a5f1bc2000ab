import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { devanagariDigits } from '../values/digits.js';
import { money, name, phone, quantity, required, whole } from './fields.js';
import { readForm, typedFrom } from './readForm.js';
import { TABLES } from './tables.js';

const SEEDED = { seed: 2027, numRuns: 300 };

function assertReads(field, expected, typings) {
    for (const typed of typings) {
        const { values, errors } = readForm({ field }, { field: typed });
        assert.equal(errors.field?.code ?? values.field, expected, typed);
    }
}

test('an amount is one amount however it is typed', () => {
    assertReads(money(), 125000, ['1,25,000', '₹ 125000', 'Rs. 1,25,000/-', '125,000.00', 'रु. १,२५,०००', '1 25 000']);
    assertReads(money(), 125000, ['125000 rs', '\u202a125000\u202c', 'INR125000.', '१२५००० रुपये']);
    const reads = (paise, locale) => {
        const text = (paise / 100).toLocaleString(locale);
        assertReads(money(), paise / 100, [text, `Rs.${text}/-`, devanagariDigits(`₹ ${text}`)]);
    };
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), fc.constantFrom('en-IN', 'en-US'), reads),
        SEEDED,
    );
});

test('what cannot be read is refused with its cause', () => {
    assertReads(money(), 'unclear_grouping', ['12,5', '12,50', '0,500', '1,2345', ',500', '250 300 4']);
    assertReads(money(), 'not_a_number', ['1e5', '50k', '0x10', '1.2.3', '₹', '.', 'Infinity', '200-250', '1/2']);
    assertReads(money(), 'too_many_decimals', ['10.005', '1.250']);
    assertReads(money(), 'too_small', ['-5', '−₹5']);
    assertReads(money(), 'too_large', ['1000000000', '9'.repeat(400)]);
    assertReads(quantity(), 10.005, ['10.005']);
    assertReads(whole(1, 10_000), 350, ['३५०', '350.0', ' 350 ']);
    assertReads(whole(1, 10_000), 'not_whole', ['350.5', '1.000']);
    assertReads(required(name()), 'required', ['', '  ', undefined]);
    assertReads(name(), 'too_long', ['x'.repeat(201)]);
    assert.deepEqual(readForm({ n: whole(1, 10_000) }, { n: '0' }).errors.n.values, { min: 1, max: 10_000 });
});

test('a phone is its 10 digits however it is typed or pasted', () => {
    const reads = (number) => {
        const digits = String(number);
        const [head, tail] = [digits.slice(0, 5), digits.slice(5)];
        const spellings = [`+91 ${head} ${tail}`, `0${head}-${tail}`, `91${digits}`, `Mob. \u202a${digits}\u202c`];
        assertReads(phone(), digits, [digits, devanagariDigits(digits), ...spellings]);
    };
    const examples = [[9100000001], [9191919191], [9122345678]];
    fc.assert(fc.property(fc.integer({ min: 6e9, max: 1e10 - 1 }), reads), { ...SEEDED, examples });
    assertReads(phone(), '2024451234', ['020-2445 1234', '(020) 24451234', '+91 20 24451234']);
    assertReads(phone(), 'invalid_phone', ['24451234', '910000000', '+1 212 555 0100', '9100000001 / 9100000002']);
});

test('a record comes back unchanged from its form, where null and a default zero are blank', () => {
    const { fields, defaults } = TABLES.booking;
    const customer_id = '6f1d2c0e-8b5a-4c37-9e42-7a3b1d5f9c60';
    const booking = {
        ...defaults,
        customer_id,
        event_date: '2027-05-09',
        headcount: 9,
        rate_per_plate: 0,
        discount: 9.5,
    };
    const typed = typedFrom(fields, booking);
    assert.deepEqual(
        [typed.manual_total, typed.extra_charges, typed.rate_per_plate, typed.discount],
        ['', '', '0', '9.50'],
    );
    assert.deepEqual(readForm(fields, typed), { values: booking, errors: {} });
});
