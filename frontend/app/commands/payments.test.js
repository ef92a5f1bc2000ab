import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { storyOf } from '@catering/domain/rules/bookingLog.js';
import { duesOf } from '@catering/domain/rules/dues.js';
import { nextInstalmentOf } from '@catering/domain/rules/instalment.js';
import { balanceOf, payableOn } from '@catering/domain/rules/occasion.js';
import { payersOf } from '@catering/domain/rules/payers.js';
import { insightsOf, monthFigures } from '@catering/domain/rules/reports.js';
import { phoneWith, TODAY } from '../../../tests/support/weddings.js';
import { settleBalance, voidAdjustment } from './adjustments.js';
import { cancelBooking, deleteBooking } from './bookingStatus.js';
import { clearInstalment, setInstalment } from './instalment.js';
import { addOldBalance, correctOldBalance } from './oldBalance.js';
import { correctPayment, voidPayment } from './paymentCorrections.js';
import { recordCustomerPayment, recordPayment, recordRefund } from './payments.js';
import { saveRecord } from './records.js';

const ALL_CONFIRMED = ['confirmed', 'confirmed', 'confirmed'];
const reason = 'Entered by mistake';
const confirmed = (manual_total) => ({ manual_total, status: 'confirmed' });

test('an advance confirms every function, and what is beyond the confirmed ones is never a refund', async () => {
    const whole = await phoneWith([34000, 204000]);
    await whole.run(recordPayment({ bookingId: whole.ids[0], amount: 50000 }));
    assert.deepEqual(whole.rows(), { total: 238000, received: 50000, due: 188000 });

    const { run, ids, rows, statuses } = await phoneWith([34000, 204000]);
    const advance = { bookingId: ids[0], amount: 50000, leaveOut: [ids[1]], overpay: true };
    await run(recordPayment(advance));
    assert.deepEqual(statuses(), ['confirmed', 'enquiry']);
    assert.deepEqual(rows(), { allFunctions: 238000, total: 34000, received: 50000, ahead: 16000, paid: 0 });
    await run(cancelBooking({ id: ids[1], reason }));
    assert.deepEqual(rows(), { total: 34000, received: 50000, refundDue: 16000 });
});

for (const voided of [0, 1]) {
    test(`a payment entered twice asks first, and voiding entry ${voided + 1} changes no status`, async () => {
        const { run, ids, ask, dues, statuses, clashes } = await phoneWith([200000, 40000, 120000]);
        const payment = { bookingId: ids[0], amount: 100000 };
        const entries = [await run(recordPayment(payment))];
        await assert.rejects(run(recordPayment({ ...payment, bookingId: ids[1] })), { code: 'same_payment' });
        entries.push(await run(recordPayment({ ...payment, bookingId: ids[1], repeats: true })));
        assert.deepEqual(clashes(), []);
        await run(voidPayment({ id: entries[voided], reason }));
        assert.deepEqual([statuses(), dues()[0]], [ALL_CONFIRMED, 260000]);
        assert.equal(ask(storyOf, ids[2]).length, 1);

        await run(voidPayment({ id: entries[1 - voided], reason }));
        await run(recordPayment({ bookingId: ids[2], amount: 500, leaveOut: ids }));
        assert.deepEqual(statuses(), ['enquiry', 'enquiry', 'confirmed']);
    });
}

test('a function stays confirmed when its payment is voided and an older one, which left it out, stands', async () => {
    const { run, ids, statuses } = await phoneWith([200000, 40000, 120000]);
    await run(recordPayment({ bookingId: ids[0], amount: 1000, leaveOut: ids }));
    await run(voidPayment({ id: await run(recordPayment({ bookingId: ids[1], amount: 2000, leaveOut: [] })), reason }));
    assert.deepEqual(statuses(), ALL_CONFIRMED);
});

test('a wedding is one payer, for the amount that its payment form will ask', async () => {
    const { phone, run, ids, ask } = await phoneWith([34000, 204000, 80000]);
    const payers = () =>
        payersOf(phone.records, duesOf(phone.records, TODAY), TODAY).map(({ id, functions }) => [
            functions.length,
            ask(payableOn, id),
        ]);
    assert.deepEqual(payers(), [[3, 318000]]);
    await run(recordPayment({ bookingId: ids[0], amount: 30000, leaveOut: ids }));
    assert.deepEqual(payers(), [[1, 4000]]);
    await run(recordPayment({ bookingId: ids[0], amount: 4000 }));
    assert.deepEqual(payers(), [[1, 204000]]);
});

test('no payment, refund or correction can be dated after today', async () => {
    const { run, ids, customerId } = await phoneWith([50000]);
    const [bookingId] = ids;
    const id = await run(recordPayment({ bookingId, amount: 10000 }));
    const late = { amount: 100, date: '2027-05-02' };
    for (const command of [
        recordPayment({ bookingId, ...late }),
        recordCustomerPayment({ customerId, ...late }),
        recordRefund({ bookingId, ...late }),
        correctPayment({ id, ...late }),
        cancelBooking({ id: bookingId, reason, refund: late }),
    ])
        await assert.rejects(run(command), { code: 'paid_in_future', field: 'date' });
});

test('a correction asks about a repeat or the balance, but a cancelled booking has no balance', async () => {
    const { run, ids, rows } = await phoneWith([50000]);
    await run(recordPayment({ bookingId: ids[0], amount: 5000 }));
    const id = await run(recordPayment({ bookingId: ids[0], amount: 500 }));
    await assert.rejects(run(correctPayment({ id, amount: 5000 })), { code: 'same_payment' });
    await assert.rejects(run(correctPayment({ id, amount: 45001 })), { code: 'more_than_balance' });
    await run(cancelBooking({ id: ids[0], reason }));
    await run(correctPayment({ id, amount: 15000 }));
    assert.deepEqual(rows(), { kept: 20000 });
});

test('TDS and an amount let go close the balance, are no revenue, and can be voided', async () => {
    const { phone, run, ids, rows } = await phoneWith([162750]);
    const payment = { bookingId: ids[0], amount: 159000, settle: 'tds' };
    await assert.rejects(run(recordPayment({ ...payment, settled: 3751 })), { code: 'settles_too_much' });
    const paid = await run(recordPayment({ ...payment, settled: 3100 }));
    const letGo = await run(settleBalance({ bookingId: ids[0], kind: 'let_go', amount: 650 }));
    assert.deepEqual(rows(), { total: 162750, received: 159000, tds: 3100, letGo: 650, paid: 0 });
    assert.deepEqual([monthFigures(phone.records, '2027-05').revenue, duesOf(phone.records, TODAY).total], [159000, 0]);
    await run(voidAdjustment({ id: letGo, reason }));
    assert.equal(rows().due, 650);
    await run(voidPayment({ id: paid, reason }));
    assert.deepEqual(rows(), { total: 162750, received: 0, quoted: 162750 });
});

test('what was let go shrinks with the gap, and never becomes a refund', async () => {
    const { run, ids, rows } = await phoneWith([10000]);
    const id = await run(recordPayment({ bookingId: ids[0], amount: 9000, settle: 'let_go' }));
    await run(correctPayment({ id, amount: 9500 }));
    assert.deepEqual(rows(), { total: 10000, received: 9500, letGo: 500, paid: 0 });
    await run(correctPayment({ id, amount: 950 }));
    assert.deepEqual(rows(), { total: 10000, received: 950, letGo: 500, due: 8550 });
    await run(saveRecord({ table: 'booking', id: ids[0], fields: { manual_total: 900 } }));
    assert.deepEqual(rows(), { total: 900, received: 950, refundDue: 50 });
});

test('a goodwill refund leaves nothing due, also once corrected or voided', async () => {
    const { run, ids, rows } = await phoneWith([50000]);
    await run(recordPayment({ bookingId: ids[0], amount: 51000, overpay: true }));
    const id = await run(recordRefund({ bookingId: ids[0], amount: 3000 }));
    assert.deepEqual(rows(), { total: 50000, received: 48000, letGo: 2000, paid: 0 });
    await run(correctPayment({ id, amount: 4000 }));
    assert.deepEqual(rows(), { total: 50000, received: 47000, letGo: 3000, paid: 0 });
    await run(voidPayment({ id, reason }));
    await run(recordRefund({ bookingId: ids[0], amount: 11000, goodwill: false }));
    assert.deepEqual(rows(), { total: 50000, received: 40000, due: 10000 });
});

test("one payment covers a customer's bookings oldest first, and is corrected and voided whole", async () => {
    const { phone, run, customerId, dues, statuses } = await phoneWith([...[6000, 4000, 5000].map(confirmed), 9000], {
        isOneOccasion: false,
    });
    const id = await run(recordCustomerPayment({ customerId, amount: 8500 }));
    assert.deepEqual([dues(), statuses()[3]], [[0, 1500, 5000, 9000], 'enquiry']);
    await assert.rejects(run(recordCustomerPayment({ customerId, amount: 8500 })), { code: 'same_payment' });
    await assert.rejects(run(recordCustomerPayment({ customerId, amount: 6501 })), { code: 'more_than_balance' });
    await assert.rejects(run(correctPayment({ id, amount: 8000 })), { code: 'amount_is_spread' });
    await run(correctPayment({ id, mode: 'upi' }));
    assert.deepEqual(
        phone.records.all('customer_payment').map(({ mode, batch_id }) => [mode, batch_id]),
        Array(2).fill(['upi', id]),
    );
    await run(voidPayment({ id, reason }));
    assert.deepEqual(dues(), [6000, 4000, 5000, 9000]);
});

test("a payment that lets another booking's balance go is spread, and no correction moves that between them", async () => {
    const { run, customerId, dues } = await phoneWith([6000, 500].map(confirmed), { isOneOccasion: false });
    const id = await run(recordCustomerPayment({ customerId, amount: 6000, settle: 'let_go' }));
    await assert.rejects(run(correctPayment({ id, amount: 6200 })), { code: 'amount_is_spread' });
    assert.deepEqual(dues(), [0, 0]);
    await run(voidPayment({ id, reason }));
    assert.deepEqual(dues(), [6000, 500]);
});

test('TDS on a payment for several bookings is the same share of each', async () => {
    const { run, ids, ask, customerId, dues } = await phoneWith([6000, 4000, 5000].map(confirmed), {
        isOneOccasion: false,
    });
    await run(recordCustomerPayment({ customerId, amount: 9800, settle: 'tds', settled: 200 }));
    const shares = ids.map((id) => ask(balanceOf, id)).map(({ paid, tds }) => [paid, tds]);
    assert.deepEqual(shares.flat(), [5880, 120, 3920, 80, 0, 0]);
    assert.deepEqual(dues(), [0, 0, 5000]);
});

test('the next instalment is raised on its day, and what is paid after it was agreed counts towards it', async () => {
    const { phone, run, ids, ask } = await phoneWith([200000, 40000]);
    const [bookingId, other] = ids;
    const agree = (amount, on = '2027-05-03', id = bookingId) => run(setInstalment({ bookingId: id, on, amount }));
    await run(recordPayment({ bookingId, amount: 40000 }));
    await assert.rejects(agree(200001), { code: 'settles_too_much' });
    await assert.rejects(agree(100, '2027-04-30'), { code: 'date_in_past' });
    await agree(50000);
    const raisedOn = (day) => duesOf(phone.records, day).instalments.map(({ instalment }) => instalment.amount);
    assert.deepEqual([raisedOn('2027-05-02'), raisedOn('2027-05-03')], [[], [50000]]);
    await run(recordPayment({ bookingId: other, amount: 20000 }));
    assert.deepEqual(ask(nextInstalmentOf, other), { on: '2027-05-03', amount: 30000 });
    await run(recordPayment({ bookingId, amount: 30000 }));
    assert.equal(ask(nextInstalmentOf), null);
    await agree(50000);
    assert.equal(ask(nextInstalmentOf).amount, 50000);
    await agree(700, '2027-05-05', other);
    assert.equal(ask(nextInstalmentOf).amount, 700);
    await run(clearInstalment({ bookingId }));
    assert.equal(ask(nextInstalmentOf), null);
});

test("a wedding's instalment outlives the function that it was agreed on", async () => {
    const { run, ids, ask } = await phoneWith([confirmed(200000), confirmed(40000), confirmed(10000)]);
    const [wedding, haldi, sangeet] = ids;
    const open = () => ask(nextInstalmentOf, wedding);
    await run(setInstalment({ bookingId: haldi, on: '2027-05-03', amount: 50000 }));
    await run(recordPayment({ bookingId: wedding, amount: 20000 }));
    await run(deleteBooking({ id: haldi }));
    assert.deepEqual(open(), { on: '2027-05-03', amount: 30000 });
    await run(recordPayment({ bookingId: wedding, amount: 5000 }));
    assert.equal(open().amount, 25000);

    await run(setInstalment({ bookingId: sangeet, on: '2027-05-04', amount: 7000 }));
    await run(recordPayment({ bookingId: wedding, amount: 7000 }));
    await run(deleteBooking({ id: sangeet }));
    assert.equal(open(), null);
});

test('an instalment is open again once its payment is voided, and an older payment entered late does not meet it', async () => {
    const { run, ids, ask } = await phoneWith([confirmed(200000)]);
    const [bookingId] = ids;
    const advance = { bookingId, amount: 60000, date: '2027-04-10' };
    const mistyped = await run(recordPayment(advance));
    await run(setInstalment({ bookingId, on: '2027-05-03', amount: 50000 }));
    await run(voidPayment({ id: mistyped, reason }));
    await run(recordPayment(advance));
    assert.equal(ask(nextInstalmentOf).amount, 50000);
    const cheque = await run(recordPayment({ bookingId, amount: 49000, settle: 'tds', settled: 1000 }));
    assert.equal(ask(nextInstalmentOf), null);
    await run(voidPayment({ id: cheque, reason }));
    assert.equal(ask(nextInstalmentOf).amount, 50000);
});

test("an old balance joins its number's customer, is paid first, and is no event", async () => {
    const { phone, run, customerId, rows, clashes } = await phoneWith([confirmed(5000)]);
    const old = { id: randomUUID(), name: 'Patil saheb', phone: '9100000001', amount: 12000, date: TODAY };
    await assert.rejects(run(addOldBalance({ ...old, date: '2027-05-02' })), { code: 'old_balance_ahead' });
    const [id] = await Promise.all([run(addOldBalance(old)), run(addOldBalance(old))]);
    await run(correctOldBalance({ id, amount: 12500 }));
    await run(recordCustomerPayment({ customerId, amount: 2500 }));
    assert.deepEqual([rows(id), clashes(id)], [{ total: 12500, received: 2500, due: 10000 }, []]);
    assert.deepEqual([duesOf(phone.records, TODAY).total, insightsOf(phone.records, '2027-05').count], [15000, 1]);
});
