import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { referenceBill } from '../../tests/support/referenceBill.js';
import { LINE_UNITS } from '../records/choices.js';
import { recordsFrom } from '../records/recordSet.js';
import { pick } from '../values/collections.js';
import { sumMoney } from '../values/money.js';
import { billOf, platesOf } from './bill.js';

function ask(rule, fields, { dishes = [], lines = [] } = {}) {
    const onBooking = (row, sort) => ({ booking_id: 'b', sort, ...row });
    const records = recordsFrom({
        booking: [{ id: 'b', headcount: 300, ...fields }],
        booking_item: dishes.map(onBooking),
        booking_line: lines.map(onBooking),
    });
    return rule(records, records.get('booking', 'b'));
}

const LINES = [
    { unit: 'guest', qty: 30, rate: 225 },
    { unit: 'plate', qty: 80, rate: 150 },
    { unit: 'kg', qty: 2.5, rate: 900 },
    { unit: 'lump', qty: 1, rate: 3000 },
];
const mixed = (fields) => ask(billOf, { rate_per_plate: 450, discount: 4000, ...fields }, { lines: LINES });
const taxOf = (bill) => [bill.taxable, bill.cgst, bill.sgst, bill.total];

test('the food is charged for the headcount, or for the plates served if more', () => {
    const totalWith = (plates_served) => ask(billOf, { rate_per_plate: 450, plates_served }).total;
    assert.deepEqual([null, 340, 280].map(totalWith), [135000, 153000, 135000]);
    assert.equal(ask(billOf, { manual_total: 100000, plates_served: 340 }).total, 100000);
});

test('lines come on top of the food, and the discount off both', () => {
    const { linesTotal, total, rows } = mixed();
    assert.deepEqual([linesTotal, total], [24000, 155000]);
    assert.deepEqual(
        rows.map(({ amount }) => amount),
        [135000, 6750, 12000, 2250, 3000, -4000],
    );
});

test('GST is added to the total, or taken out of it', () => {
    assert.deepEqual(taxOf(mixed({ tax_rate: 5 })), [155000, 3875, 3875, 162750]);
    assert.deepEqual(taxOf(mixed({ tax_rate: 5, tax_included: true })), [147619.04, 3690.48, 3690.48, 155000]);
    assert.deepEqual(taxOf(mixed({ tax_included: true })), [155000, 0, 0, 155000]);
});

test('half a paisa goes up, in a line and in a tax', () => {
    assert.equal(ask(billOf, {}, { lines: [{ unit: 'kg', qty: 1.005, rate: 1 }] }).total, 1.01);
    assert.equal(ask(billOf, { manual_total: 40.2, tax_rate: 5 }).cgst, 1.01);
});

test('guests on a line are plates to cook, and an order of lines alone has no others', () => {
    assert.equal(ask(platesOf, { rate_per_plate: 450 }, { lines: LINES }), 330);
    assert.equal(ask(platesOf, { rate_per_plate: 450, plates_served: 340 }, { lines: LINES }), 370);
    const parcel = { lines: LINES.slice(2) };
    assert.equal(ask(platesOf, {}, parcel), 0);
    assert.deepEqual(
        ask(billOf, {}, parcel).rows.map(({ kind }) => kind),
        ['line', 'line'],
    );
});

const hundredths = (max) => fc.integer({ min: 0, max }).map((whole) => whole / 100);
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const count = fc.integer({ min: 1, max: 10_000 });

const anOrder = (mostPaise) =>
    fc.record({
        fields: fc.record({
            headcount: count,
            plates_served: sometimes(count),
            manual_total: sometimes(hundredths(mostPaise * 5000)),
            rate_per_plate: sometimes(hundredths(mostPaise)),
            package_id: sometimes(fc.constant('gold')),
            package_price: hundredths(mostPaise),
            extra_charges: hundredths(mostPaise),
            discount: hundredths(mostPaise * 20),
            tax_rate: sometimes(fc.oneof(fc.constantFrom(5, 12, 18), hundredths(10_000))),
            tax_included: fc.boolean(),
        }),
        dishes: fc.array(fc.record({ price_per_plate: hundredths(mostPaise / 10) }), { maxLength: 5 }),
        lines: fc.array(
            fc.record({
                unit: fc.constantFrom(...LINE_UNITS),
                qty: fc.integer({ min: 1, max: 100_000 }).map((whole) => whole / 1000),
                rate: hundredths(mostPaise),
            }),
            { maxLength: 40 },
        ),
    });

for (const [size, mostPaise] of Object.entries({ paise: 100, lakhs: 100_000, crores: 5_000_000 })) {
    test(`any bill in ${size} equals the reference in whole numbers, and its rows add up`, () => {
        const holds = ({ fields, dishes, lines }) => {
            const bill = ask(billOf, fields, { dishes, lines });
            const expected = referenceBill(fields, dishes, lines);
            assert.deepEqual(pick(bill, Object.keys(expected)), expected);
            const adding = bill.rows.filter((row) => row.kind !== 'taxable' && !row.included);
            assert.equal(
                sumMoney(adding, (row) => row.amount),
                bill.total,
            );
        };
        fc.assert(fc.property(anOrder(mostPaise), holds), { seed: 2027, numRuns: 1000 });
    });
}
