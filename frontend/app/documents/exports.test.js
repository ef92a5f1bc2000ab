import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '@catering/domain/records/recordSet.js';
import Papa from 'papaparse';
import { hardAccount } from '../../../tests/support/hardAccount.js';
import { languageKit } from '../i18n/languageKit.js';
import { recordsFile, SHEET_NAMES, sheetFile } from './exports.js';

const today = '2027-05-09';

function sheetOf(rows, sheet, language = 'en') {
    const { content } = sheetFile({ records: recordsFrom(rows), kit: languageKit({ language }), today }, sheet);
    assert.equal(content[0], '\uFEFF');
    const { data, errors } = Papa.parse(content, { header: true });
    assert.deepEqual(errors, []);
    return data;
}

test('each sheet has a row a record, under headings in either language, with Marathi intact', () => {
    const rows = hardAccount(today);
    for (const language of ['en', 'mr']) {
        const sheets = SHEET_NAMES.map((sheet) => sheetOf(rows, sheet, language));
        assert.deepEqual(
            sheets.map((sheet) => sheet.length),
            [5, 4, 1, 2],
        );
        assert.doesNotMatch(sheets.flatMap(([row]) => Object.keys(row)).join(), /exporting/);
    }
    assert.equal(sheetOf(rows, 'bookings', 'mr')[0].ग्राहक, rows.customer[0].name);
});

test("columns add up: an occasion's balance stands once, a refund is a number, and a voided payment is nothing", () => {
    const rows = hardAccount(today);
    Object.assign(rows.customer_payment[1], { voided_at: '2027-05-09T00:00:00.000Z' });
    Object.assign(rows.customer_payment[3], { amount: -500 });
    assert.deepEqual(
        sheetOf(rows, 'payments')
            .map((row) => row.Amount)
            .sort(),
        ['-500', '0', '12345678.5', '12345678.5'],
    );
    assert.deepEqual(
        sheetOf(rows, 'bookings').map((row) => row['Balance due']),
        ['112529322', '124875000.5', '112529322', '0', '0'],
    );
    assert.equal(sheetOf(rows, 'ledgers').at(-1)['To pay'], '87765432.25');
});

test('no typed text becomes a formula', () => {
    for (const note of [
        '=1+1',
        '+91 call',
        '-2+3',
        '@SUM(A1)',
        '\t=1',
        ' =1',
        '=1+1\nsecond line',
        '=HYPERLINK("x","a,b")',
    ]) {
        const rows = hardAccount(today);
        rows.expense[0].note = note;
        assert.equal(sheetOf(rows, 'expenses')[0].Note, `'${note}`);
    }
});

test('the JSON holds every table', () => {
    const rows = hardAccount(today);
    const { records } = JSON.parse(recordsFile({ records: recordsFrom(rows), today }).content);
    for (const [table, list] of Object.entries(rows)) assert.equal(records[table].length, list.length);
});
