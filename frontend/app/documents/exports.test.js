import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '@catering/domain/records/recordSet.js';
import { financialYearOf, financialYearPeriod, monthPeriod } from '@catering/domain/values/period.js';
import Papa from 'papaparse';
import { hardAccount } from '../../../tests/support/hardAccount.js';
import { languageKit } from '../i18n/languageKit.js';
import { SHEET_NAMES, sheetFile } from './exports.js';

const today = '2027-05-09';

function sheetOf(rows, sheet, language = 'en', period = undefined) {
    const { content } = sheetFile(
        { records: recordsFrom(rows), kit: languageKit({ language, digits: 'devanagari' }), today },
        sheet,
        period,
    );
    assert.equal(content[0], '\uFEFF');
    const { data, errors } = Papa.parse(content, { header: true });
    assert.deepEqual(errors, []);
    return data;
}

test('each sheet has a row a record, under headings in either language, with Marathi intact', () => {
    const rows = hardAccount(today);
    for (const language of ['en', 'mr']) {
        const sheets = SHEET_NAMES.map((sheet) => sheetOf(rows, sheet, language));
        const [bookings, payments, expenses, ledgers] = sheets.map((sheet) => sheet.length);
        assert.deepEqual(
            [bookings, payments, ledgers],
            [rows.booking, rows.customer_payment, rows.vendor_entry].map(({ length }) => length),
        );
        assert.ok(expenses >= rows.expense.length);
        assert.doesNotMatch(sheets.flatMap(([row]) => Object.keys(row)).join(), /exporting/);
    }
    assert.equal(sheetOf(rows, 'bookings', 'mr')[0].ग्राहक, rows.customer[0].name);
});

test('a refund is a number, and a voided payment is nothing', () => {
    const rows = hardAccount(today);
    Object.assign(rows.customer_payment[1], { voided_at: '2027-05-09T00:00:00.000Z' });
    Object.assign(rows.customer_payment[3], { amount: -500 });
    assert.deepEqual(
        sheetOf(rows, 'payments')
            .map((row) => row.Amount)
            .sort(),
        ['-500', '0', '12345678.5', '12345678.5'],
    );
    assert.equal(sheetOf(rows, 'ledgers').at(-1)['To pay'], '87765432.25');
});

const order = (id, fields) => ({
    id,
    customer_id: 'c-01',
    event_date: '2027-05-01',
    headcount: 100,
    status: 'confirmed',
    ...fields,
});
const customer = [{ id: 'c-01', name: 'Patil', phone: '9100000001' }];
const paying = (amounts) =>
    Object.entries(amounts).map(([booking_id, amount]) => ({ booking_id, amount, date: today }));

test('in every row of the bookings, the total less what came in or was settled is the balance', () => {
    const day = (date) => ({ event_date: `2027-05-${date}` });
    const rows = {
        customer,
        booking: [
            order('a-01', { ...day('01'), manual_total: 34_000, occasion_id: 'a-01' }),
            order('a-02', { ...day('02'), manual_total: 204_000, occasion_id: 'a-01' }),
            order('b-03', { ...day('03'), manual_total: 34_000, occasion_id: 'b-03' }),
            order('b-04', { ...day('04'), manual_total: 204_000, occasion_id: 'b-03', status: 'enquiry' }),
            order('c-05', { ...day('05'), manual_total: 200_000, status: 'cancelled', tax_rate: 5 }),
            order('d-06', { ...day('06'), manual_total: 155_000, tax_rate: 5 }),
            order('e-07', { ...day('07'), manual_total: 54_000 }),
        ],
        customer_payment: paying({ 'a-02': 50_000, 'b-03': 50_000, 'c-05': 20_000, 'd-06': 159_000, 'e-07': 60_000 }),
        booking_adjustment: [
            { booking_id: 'd-06', date: today, kind: 'tds', amount: 3100 },
            { booking_id: 'd-06', date: today, kind: 'let_go', amount: 650 },
        ],
    };
    const columns = ['Quoted', 'CGST', 'Total', 'Received', 'TDS', 'Let go', 'Balance due'];
    assert.deepEqual(
        sheetOf(rows, 'bookings').map((row) => columns.map((column) => Number(row[column]))),
        [
            [34_000, 0, 34_000, 34_000, 0, 0, 0],
            [204_000, 0, 204_000, 16_000, 0, 0, 188_000],
            [34_000, 0, 34_000, 34_000, 0, 0, 0],
            [204_000, 0, 0, 16_000, 0, 0, -16_000],
            [210_000, 0, 20_000, 20_000, 0, 0, 0],
            [162_750, 3875, 162_750, 159_000, 3100, 650, 0],
            [54_000, 0, 54_000, 60_000, 0, 0, -6000],
        ],
    );
});

test('each sheet takes a month, an April-to-March year or a range, and a ledger brings its balance forward', () => {
    const days = ['2026-03-31', '2026-04-01', '2027-02-28', '2027-03-31', '2027-04-01'];
    const each = (fields) => days.map((date) => ({ date, amount: 100, ...fields }));
    const rows = {
        customer,
        booking: days.map((event_date, at) => order(`b-0${at}`, { event_date })),
        customer_payment: each({ booking_id: 'b-00' }),
        expense: each({ category_id: 'x-01' }),
        vendor: [{ id: 'v-01', name: 'Gupta' }],
        vendor_entry: each({ vendor_id: 'v-01', type: 'bill' }),
    };
    for (const [period, expected] of [
        [monthPeriod('2027-02'), [days[2]]],
        [financialYearPeriod(financialYearOf('2027-03-31')), days.slice(1, 4)],
        [financialYearPeriod(financialYearOf('2027-04-01')), [days[4]]],
        [{ from: null, to: days[1] }, days.slice(0, 2)],
    ]) {
        for (const sheet of SHEET_NAMES) {
            const entries = sheetOf(rows, sheet, 'en', period).filter((row) => row.Note !== 'Brought forward');
            assert.deepEqual(
                entries.map((row) => row.Date),
                expected,
                sheet,
            );
        }
    }
    assert.deepEqual(
        sheetOf(rows, 'ledgers', 'en', monthPeriod('2027-02')).map((row) => row['To pay']),
        ['200', '300'],
    );
});

test('a Marathi file uses 0-9 throughout', () => {
    const rows = hardAccount(today);
    rows.expense[0].note = '२ टेम्पो';
    for (const sheet of SHEET_NAMES) assert.doesNotMatch(JSON.stringify(sheetOf(rows, sheet, 'mr')), /[०-९]/);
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
