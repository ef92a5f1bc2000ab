import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSays } from '../../../tests/support/assertSays.js';
import { customerStatementPaper } from './customerStatement.js';
import { companyLunches, weddingInput } from './wedding.testData.js';

const statement = (period, ...edits) =>
    customerStatementPaper({ ...weddingInput({}, ...edits), period: { from: null, to: null, ...period } })?.text;

test("a month's statement brings the earlier balance forward, and shows one payment as one", () => {
    assertSays(
        statement({ from: '2027-04-01', to: '2027-04-30' }, companyLunches),
        '1 April 2027 to 30 April 2027',
        'Earlier balance: ₹10,500\nTotal of bookings: ₹31,500\nReceived: ₹41,400\nTDS deducted: ₹600',
        '*Balance at the end of the period: ₹0*',
        'Includes CGST ₹750 and SGST ₹750 on a taxable value of ₹30,000.',
        '1 April 2027 (Cheque): ₹10,500\n8 April 2027 (Bank transfer): ₹30,900\n8 April 2027 (TDS deducted): ₹600',
    );
    assertSays(statement({ to: '2027-03-31' }, companyLunches), 'period: ₹10,500*', 'as on 10 April 2027: ₹0');
    assert.equal(statement({ from: '2027-05-01' }, companyLunches), undefined);
});

test('an enquiry is not charged, and a period that ends before the wedding still says what is due', () => {
    assertSays(statement({}), 'Total of bookings: ₹2,30,000\nReceived: ₹1,00,000\n*Balance due: ₹1,30,000*');
    assert.doesNotMatch(statement({}), /as on|7,777/);
    assertSays(statement({ to: '2027-04-30' }), '*Paid in advance: ₹1,00,000*', 'as on 10 April 2027: ₹1,30,000');
});

test('a cancellation is charged only what was kept, and a write-off only what it closes', () => {
    const cancelled = statement({}, (rows) => {
        rows.booking.forEach((booking) => (booking.status = 'cancelled'));
        rows.customer_payment.push({ id: 'back', booking_id: 'haldi', date: '2027-04-05', amount: -80000 });
    });
    assertSays(cancelled, 'Kept on cancelling', 'Total of bookings: ₹20,000\nReceived: ₹20,000\n*Balance due: ₹0*');
    const lowered = statement({}, companyLunches, (rows) => (rows.booking[3].headcount = 49));
    assertSays(lowered, 'TDS deducted: ₹390\n*Balance due: ₹0*', '(TDS deducted): ₹390');
});
