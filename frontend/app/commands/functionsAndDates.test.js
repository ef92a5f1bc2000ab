import assert from 'node:assert/strict';
import { test } from 'node:test';
import { customerOf } from '@catering/domain/rules/customers.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { openShop, THALI, TODAY } from '../../../tests/support/shop.js';
import { voidPayment } from './paymentCorrections.js';
import { recordCustomerPayment, recordPayment } from './payments.js';

test('an advance on a new function confirms the others, but for those left out', async () => {
    const { book, join, ask } = await openShop();
    const haldi = await book({ ...THALI, manual_total: '34000' });
    await join(haldi, { ...THALI, manual_total: '204000', advance: '50000' });
    assert.deepEqual([ask(statusOf, haldi), ask(balanceOf, haldi).due], ['confirmed', 188000]);

    const wedding = await book({ ...THALI, manual_total: '204000' });
    await join(wedding, { ...THALI, manual_total: '34000', advance: '50000', leave_out: [wedding], overpay: true });
    const { ahead, refundDue } = ask(balanceOf, wedding);
    assert.deepEqual([ask(statusOf, wedding), ahead, refundDue], ['enquiry', 16000, 0]);
});

test('a function that was left out stays out of later payments, wherever they are taken, until it is asked in', async () => {
    const { phone, book, join, ask } = await openShop();
    const wedding = await book({ ...THALI, advance: '1000' });
    const [haldi, sangeet] = [
        await join(wedding, { ...THALI, is_undecided: true }),
        await join(wedding, { ...THALI, is_undecided: true }),
    ];
    const statuses = () => [haldi, sangeet].map((id) => ask(statusOf, id));
    await join(haldi, { ...THALI, advance: '2000' });
    await phone.run(recordPayment({ bookingId: wedding, amount: 3000 }));
    await phone.run(recordCustomerPayment({ customerId: ask(customerOf, wedding).id, amount: 4000 }));
    assert.deepEqual([statuses(), ask(balanceOf, wedding).due], [['enquiry', 'enquiry'], 110000]);
    await phone.run(recordPayment({ bookingId: haldi, amount: 5000 }));
    assert.deepEqual(statuses(), ['confirmed', 'enquiry']);
    await phone.run(recordPayment({ bookingId: wedding, amount: 6000, leaveOut: [] }));
    assert.deepEqual(statuses(), ['confirmed', 'confirmed']);
});

test('a function added to a confirmed wedding is confirmed as the others are, unless it is undecided', async () => {
    const { phone, book, join, ask } = await openShop();
    const byWord = await book({ ...THALI, status: 'confirmed' });
    const added = [await join(byWord, THALI), await join(byWord, { ...THALI, is_undecided: true })];
    assert.deepEqual(
        added.map((id) => ask(statusOf, id)),
        ['confirmed', 'enquiry'],
    );
    assert.equal(ask(statusOf, await join(await book(THALI), THALI)), 'enquiry');

    const byPayment = await book({ ...THALI, advance: '1000' });
    await phone.run(recordPayment({ bookingId: byPayment, amount: 2000 }));
    const reception = await join(byPayment, THALI);
    const statuses = [ask(statusOf, reception)];
    for (const { id } of phone.records.all('customer_payment')) {
        await phone.run(voidPayment({ id, reason: 'Wrong booking' }));
        statuses.push(ask(statusOf, reception));
    }
    assert.deepEqual(statuses, ['confirmed', 'confirmed', 'enquiry']);
});

test('an advance is dated today, and never later', async () => {
    const { phone, book } = await openShop();
    const late = { ...THALI, advance: '500', advance_date: '2027-05-02' };
    await assert.rejects(book(late), { code: 'paid_in_future', field: 'advance_date' });
    await book({ ...late, advance: '' });
    await book({ ...late, advance_date: '' });
    assert.deepEqual(
        phone.records.all('customer_payment').map(({ date }) => date),
        [TODAY],
    );
});

test('only a day that has passed can be corrected to another that has', async () => {
    const { phone, book, edit } = await openShop();
    const id = await book({ ...THALI, status: 'confirmed' });
    await assert.rejects(edit(id, { event_date: '2027-04-30' }), { code: 'date_in_past' });
    phone.setToday('2027-05-20');
    await edit(id, { event_date: '2027-05-08' });
    assert.equal(phone.records.get('booking', id).event_date, '2027-05-08');
});
