import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LINE_UNITS } from '@catering/domain/records/choices.js';
import { billOf } from '@catering/domain/rules/bill.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import fc from 'fast-check';
import Papa from 'papaparse';
import { referenceBill } from '../../../tests/support/referenceBill.js';
import { balanceWords } from '../i18n/balanceWords.js';
import { billWords } from '../i18n/billWords.js';
import { customerStatementPaper } from './customerStatement.js';
import { sheetFile } from './exports.js';
import { quotationPaper } from './quotation.js';
import { statementPaper } from './statement.js';
import { lunchAlone, weddingInput } from './wedding.testData.js';

const upTo = (most, places) => fc.integer({ min: 1, max: most * 10 ** places }).map((whole) => whole / 10 ** places);

const order = fc.record({
    terms: fc.record({
        headcount: upTo(10_000, 0),
        plates_served: fc.option(upTo(10_000, 0)),
        rate_per_plate: upTo(5000, 2).map((rate) => Math.max(rate, 100)),
        extra_charges: upTo(50_000, 2),
        discount: upTo(50, 2),
        tax_rate: fc.constantFrom(5, 12, 18, 0.25),
        tax_included: fc.boolean(),
    }),
    lines: fc.array(fc.record({ unit: fc.constantFrom(...LINE_UNITS), qty: upTo(500, 3), rate: upTo(2000, 2) }), {
        maxLength: 40,
        size: 'max',
    }),
    paid: upTo(20, 2),
    tds: upTo(20, 2),
});

const paise = (figure) => Math.round(Number(String(figure).replace(/[₹,]/g, '')) * 100);
const lineOf = ({ label, value }) => `${label}: ${value}`;
const printed = (html) => html.replace(/<\/p><b>/g, ': ').replace(/<[^>]+>/g, '');
const figureAfter = (text, label) => paise(new RegExp(`^\\*?${label}[^:\n]*: (₹[\\d,.]*\\d)`, 'm').exec(text)[1]);

test('the screen, the message, the PDF and the export agree with a reference to the paisa', () => {
    const agree = ({ terms, lines, paid, tds }) => {
        const input = weddingInput({}, lunchAlone, (rows) => {
            const entry = { id: 'entry', booking_id: 'lunch', date: '2027-04-01' };
            Object.assign(rows.booking[0], terms);
            rows.booking_line = lines.map((line, id) => ({
                ...line,
                id: `${id}`,
                booking_id: 'lunch',
                name_en: 'Line',
            }));
            rows.customer_payment = [{ ...entry, amount: paid }];
            rows.booking_adjustment = [{ ...entry, kind: 'tds', amount: tds }];
        });
        const { records, kit, booking, today } = input;
        const { taxable, cgst, sgst, total } = referenceBill(terms, [], lines);
        const bill = { 'Taxable value': paise(taxable), CGST: paise(cgst), SGST: paise(sgst), Total: paise(total) };
        const due = paise(total) - paise(paid) - paise(tds);
        const account = { ...bill, Received: paise(paid), TDS: paise(tds), 'Balance due': due };
        const read = (text, expected) =>
            assert.deepEqual(
                Object.fromEntries(Object.keys(expected).map((label) => [label, figureAfter(text, label)])),
                expected,
            );

        const onScreen = [
            ...billWords(kit, billOf(records, booking)),
            ...balanceWords(kit, balanceOf(records, booking), today),
        ];
        read(onScreen.map(lineOf).join('\n'), account);
        for (const [paper, expected] of [
            [statementPaper(input), account],
            [quotationPaper(input), bill],
            [customerStatementPaper(input), { Total: bill.Total, Received: account.Received, 'Balance due': due }],
        ]) {
            read(paper.text, expected);
            read(printed(paper.html.replaceAll('<div', '\n<div')), expected);
        }
        const [row] = Papa.parse(sheetFile(input, 'bookings').content, { header: true }).data;
        for (const [column, expected] of Object.entries(account)) assert.equal(paise(row[column]), expected, column);
    };
    fc.assert(fc.property(order, agree), { seed: 14, numRuns: 100 });
});
