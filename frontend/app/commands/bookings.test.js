import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editDraft, functionDraft, newDraft, withDish } from '@catering/domain/rules/bookingDraft.js';
import { historyOf } from '@catering/domain/rules/bookingLog.js';
import { duesOf } from '@catering/domain/rules/dues.js';
import { balanceOf, quotationOf } from '@catering/domain/rules/occasion.js';
import { dishesOf, totalOf } from '@catering/domain/rules/bill.js';
import { readDraft } from '@catering/domain/rules/readDraft.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { startPhone } from '../../../tests/support/phone.js';
import { updateToTodaysPrices } from './bookingDishes.js';
import { saveBooking } from './bookings.js';
import {
    cancelBooking,
    completeBooking,
    confirmBooking,
    deleteBooking,
    postponeBooking,
    reopenBooking,
} from './bookingStatus.js';
import { saveCustomer } from './customers.js';
import { correctPayment, voidPayment } from './paymentCorrections.js';
import { recordPayment, recordRefund } from './payments.js';
import { savePackage } from './menu.js';
import { saveRecord } from './records.js';

const [category_id, thali, dal, sweet, package_id] = Array.from({ length: 5 }, () => randomUUID());
const TODAY = '2027-05-01';
const rows = {
    category: [{ id: category_id, name_en: 'Mains' }],
    menu_item: [
        [thali, 250],
        [dal, 30],
        [sweet, 40],
    ].map(([id, price_per_plate]) => ({ id, category_id, name_en: id, price_per_plate })),
    package: [{ id: package_id, name: 'Gold', price_per_plate: 400 }],
    package_item: [thali, dal].map((menu_item_id) => ({ id: randomUUID(), package_id, menu_item_id })),
};
const FILLED = {
    customer_name: 'Patil',
    customer_phone: '9100000001',
    event_date: '2027-05-09',
    headcount: '200',
    added_ids: [thali],
};

async function book(typed) {
    const phone = await startPhone({ today: TODAY, rows });
    const draft = { ...newDraft(randomUUID()), ...FILLED, ...typed };
    const [id] = await Promise.all([phone.run(saveBooking(draft)), phone.run(saveBooking(draft))]);
    const ask = (rule, of = id) => rule(phone.records, phone.records.get('booking', of));
    return { phone, id, ask, run: phone.run };
}

test('a double tap saves one booking and one advance, which confirms it until it is voided', async () => {
    const { phone, ask, run } = await book({ extra_charges: '1,000', discount: '२०००', advance: '10000' });
    assert.deepEqual(
        [ask(totalOf), ask(balanceOf).due, ask(statusOf), phone.outbox.length],
        [49000, 39000, 'confirmed', 1],
    );
    await run(voidPayment({ id: phone.records.all('customer_payment')[0].id, reason: 'Wrong booking' }));
    assert.equal(ask(statusOf), 'enquiry');
    await assert.rejects(run(saveCustomer({ fields: { name: 'B', phone: '9100000001' } })), { code: 'phone_taken' });
});

test('a blank form gives every error at once', async () => {
    const { records } = await startPhone({ rows });
    const { errors } = readDraft(records, newDraft(randomUUID()), TODAY);
    assert.deepEqual(Object.keys(errors), ['customer_name', 'customer_phone', 'event_date', 'dishes', 'headcount']);
});

test("agreed prices stay until they are updated, and the owner's swap outlasts that", async () => {
    const { phone, id, ask, run } = await book({
        package_id,
        headcount: '500',
        added_ids: [sweet],
        dropped_ids: [dal],
    });
    await run(saveRecord({ table: 'package', id: package_id, fields: { price_per_plate: 450 } }));
    const { price, uncharged } = readDraft(phone.records, ask(editDraft), TODAY);
    assert.deepEqual([price.total, uncharged.perPlate, uncharged.rate], [200000, 10, 410]);
    await run(updateToTodaysPrices({ id }));
    assert.deepEqual([ask(totalOf), ask(dishesOf).length], [225000, 2]);
    await run(saveBooking(withDish(phone.records, ask(editDraft), dal, true)));
    assert.equal(ask(dishesOf).length, 3);
});

test('the morning after, an edit keeps what changed while its form was open', async () => {
    const { phone, id, ask, run } = await book({ headcount: '350' });
    await run(confirmBooking({ id }));
    await assert.rejects(run(completeBooking({ id })), { code: 'not_passed_yet' });
    phone.setToday('2027-05-10');
    const open = ask(editDraft);
    await run(saveBooking({ ...open, venue: 'Hall' }));
    await run(saveBooking({ ...open, headcount: '380' }));
    await run(completeBooking({ id }));
    assert.deepEqual([ask(totalOf), ask(editDraft).venue, ask(statusOf)], [95000, 'Hall', 'completed']);
});

test('a cancellation keeps what is not refunded, and nothing takes that below zero', async () => {
    const { phone, id, ask, run } = await book({ manual_total: '200000', advance: '50000' });
    const [advance] = phone.records.all('customer_payment');
    await assert.rejects(run(cancelBooking({ id, reason: ' ' })), { code: 'reason_needed' });
    await run(cancelBooking({ id, reason: 'Called off', refund: { amount: 30000 } }));
    assert.deepEqual([ask(balanceOf).kept, ask(balanceOf).due], [20000, 0]);
    await assert.rejects(run(recordRefund({ bookingId: id, amount: 25000 })), { code: 'refund_too_large' });
    await assert.rejects(run(voidPayment({ id: advance.id, reason: 'No' })), { code: 'void_refund_first' });
    await assert.rejects(run(correctPayment({ id: advance.id, amount: 100 })), { values: { amount: 30000 } });
    await assert.rejects(run(deleteBooking({ id })), { code: 'booking_has_accounts' });
});

test('a cancelled enquiry reopens as an enquiry, and can be deleted', async () => {
    const { phone, id, ask, run } = await book();
    await run(cancelBooking({ id, reason: 'Undecided' }));
    await run(reopenBooking({ id }));
    assert.equal(ask(statusOf), 'enquiry');
    await run(deleteBooking({ id }));
    assert.deepEqual(phone.records.all('booking_item'), []);
});

test('an occasion has one balance, and a payment confirms its enquiries without writing a status', async () => {
    const { phone, id, ask, run } = await book({ manual_total: '30000' });
    const added = functionDraft(phone.records, phone.records.get('booking', id), randomUUID());
    const second = await run(saveBooking({ ...added, ...FILLED, manual_total: '200000' }));
    await run(recordPayment({ bookingId: id, amount: 100000 }));
    assert.deepEqual([ask(balanceOf).due, ask(balanceOf, second).due], [130000, 130000]);
    assert.equal(phone.records.get('booking', second).status, 'enquiry');
    await run(cancelBooking({ id, reason: 'No haldi' }));
    assert.equal(ask(balanceOf, second).due, 100000);
});

test("an old event's money is dated on its own day", async () => {
    await assert.rejects(book({ event_date: '2026-05-09' }), { code: 'date_in_past' });
    const { phone } = await book({
        event_date: '2026-05-09',
        status: 'completed',
        manual_total: '80000',
        advance: '80000',
    });
    assert.equal(phone.records.all('customer_payment')[0].date, '2026-05-09');
});

test('totals are exact for typed figures in either kind of digit', async () => {
    const cases = [
        ['३५०', '२५०', 87500],
        ['333', '99.99', 33296.67],
        ['2,500', '₹ 450/-', 1125000],
    ];
    for (const [headcount, rate_per_plate, total] of cases)
        assert.equal((await book({ headcount, rate_per_plate })).ask(totalOf), total);
});

test('a dearer dish changes neither a saved booking nor its edit', async () => {
    const { ask, run } = await book();
    await run(saveRecord({ table: 'menu_item', id: thali, fields: { price_per_plate: 300 } }));
    await run(saveBooking({ ...ask(editDraft), venue: 'Hall' }));
    assert.equal(ask(totalOf), 50000);
});

test('a dish that leaves the package stays on a booking until its prices are updated', async () => {
    const { id, ask, run } = await book({ package_id, added_ids: [] });
    await run(savePackage({ id: package_id, fields: {}, dishIds: [thali, sweet] }));
    const menu = () =>
        ask(dishesOf)
            .map((dish) => dish.menu_item_id)
            .sort();
    assert.deepEqual(menu(), [thali, dal].sort());
    await run(updateToTodaysPrices({ id }));
    assert.deepEqual(menu(), [thali, sweet].sort());
});

test('a total that drops below what was paid is a refund due, until it is refunded', async () => {
    const { id, ask, run } = await book({ headcount: '240', advance: '60000' });
    await run(saveBooking({ ...ask(editDraft), headcount: '216' }));
    assert.deepEqual([ask(totalOf), ask(balanceOf).refundDue, ask(balanceOf).due], [54000, 6000, 0]);
    await run(recordRefund({ bookingId: id, amount: 6000 }));
    assert.deepEqual([ask(balanceOf).refundDue, ask(balanceOf).due], [0, 0]);
});

test('an enquiry beside confirmed functions changes only the quotation', async () => {
    const { phone, id, ask, run } = await book({ manual_total: '30000' });
    const addFunction = (manual_total) =>
        run(
            saveBooking({
                ...functionDraft(phone.records, phone.records.get('booking', id), randomUUID()),
                ...FILLED,
                manual_total,
                is_undecided: true,
            }),
        );
    await run(confirmBooking({ id: await addFunction('200000') }));
    await run(recordPayment({ bookingId: id, amount: 100000 }));
    const enquiry = await addFunction('80000');
    assert.deepEqual([ask(balanceOf, enquiry).due, ask(quotationOf).total], [130000, 310000]);
    assert.deepEqual(
        duesOf(phone.records, TODAY).entries.map((entry) => entry.due),
        [130000],
    );
});

test('postponing needs a coming day, and the history keeps each change', async () => {
    const { id, ask, run } = await book();
    await assert.rejects(run(postponeBooking({ id, event_date: '2027-04-30' })), { code: 'date_in_past' });
    await run(postponeBooking({ id, event_date: '2027-06-09' }));
    await run(saveBooking({ ...ask(editDraft), headcount: '220' }));
    const changeOf = (kind) =>
        ask((records, booking) => historyOf(records, booking, kind)).map((row) => [row.from, row.to]);
    assert.deepEqual(['date', 'headcount', 'total'].map(changeOf), [
        [['2027-05-09', '2027-06-09']],
        [[200, 220]],
        [[50000, 55000]],
    ]);
});
