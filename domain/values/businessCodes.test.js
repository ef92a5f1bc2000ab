import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkWrite } from '../records/checkWrite.js';
import { readForm } from '../records/readForm.js';
import { TABLES } from '../records/tables.js';

const SAMPLE = '27AAPFU0939F1ZV';

function read(name, typed) {
    const { values, errors } = readForm({ [name]: TABLES.settings.fields[name] }, { [name]: typed });
    return errors[name]?.code ?? values[name];
}

function assertReads(name, expected, ...typings) {
    for (const typed of typings) assert.equal(read(name, typed), expected, typed);
}

test('a GSTIN is read however it is typed or pasted', () => {
    assertReads('gstin', SAMPLE, SAMPLE, ' 27 aapfu 0939 f1zv\n', '२७-AAPFU-०९३९-F1ZV', '\u200e27AAPFU0939F1ZV');
    assertReads('gstin', SAMPLE, `GSTIN: ${SAMPLE}`, `GST No. ${SAMPLE}`, `जीएसटी क्रमांक: ${SAMPLE}`);
    assertReads('gstin', 'invalid_gstin', 'AAPFU0939F', SAMPLE.slice(1), `${SAMPLE}1`, 'GSTIN:');
    assertReads('gstin', null, '', '  ');
});

test('any one wrong character in a GSTIN is caught, on the server too', () => {
    for (let at = 0; at < SAMPLE.length; at++) {
        for (const sign of '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.replace(SAMPLE[at], ''))
            assert.match(read('gstin', SAMPLE.slice(0, at) + sign + SAMPLE.slice(at + 1)), /_gstin$/);
    }
    assert.deepEqual(checkWrite('customer', { gstin: '27AAPFU0993F1ZV' }, { isNew: false }), {
        error: 'mistyped_gstin',
        field: 'gstin',
    });
});

test('an FSSAI number is its 14 digits', () => {
    assertReads('fssai', '11521000000123', '1152 1000 0001 23', 'FSSAI Lic. No. 11521000000123', '११५२१००००००१२३');
    assertReads('fssai', 'invalid_fssai', '1152100000012', '1.15210E+13');
});

test('a UPI ID is read from a phone keyboard, a chat or a QR link, and an email address is refused', () => {
    const id = 'shree.caterers@okbank';
    assertReads('upi_id', id, 'Shree. Caterers @okbank ', `UPI ID: ${id}`, `UPI ID - ${id}`, `upi://pay?pa=${id}&pn=S`);
    assertReads('upi_id', '9100000009@bank', '९१००० ००००९@bank');
    assertReads('upi_id', 'upi.shree@bank', 'upi.shree@bank');
    assertReads('upi_id', 'invalid_upi_id', 'shree@example.com', '9100000009', 'shree@bank&am=1');
});
