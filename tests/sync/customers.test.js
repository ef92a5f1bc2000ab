import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { editDraft, functionDraft, newDraft } from '#domain/rules/bookingDraft.js';
import { accountOf, allCustomers, customerOf, customerWithPhone, twinOf } from '#domain/rules/customers.js';
import { debtsOf } from '#domain/rules/settling.js';
import { saveBooking } from '../../frontend/app/commands/bookings.js';
import {
    deleteCustomer,
    mergeCustomers,
    saveCustomer,
    separateCustomer,
} from '../../frontend/app/commands/customers.js';
import { save, twoPhones } from '../support/family.js';

async function family(t) {
    const phones = await twoPhones(t);
    const { a, b, id, syncAll } = phones;
    const package_id = await save(a, 'package', { name: 'Plain', price_per_plate: 100 });
    await syncAll();
    return {
        ...phones,
        asha: a.records.get('booking', id).customer_id,
        book: (phone, who) =>
            phone.run(
                saveBooking({
                    ...newDraft(randomUUID(), {
                        event_date: '2099-05-09',
                        headcount: 100,
                        package_id,
                        status: 'confirmed',
                    }),
                    ...who,
                }),
            ),
        holders: (...ids) =>
            [a, b].map(({ records }) => ids.map((one) => customerOf(records, records.get('booking', one)).name)),
        names: () =>
            [a, b].map(({ records }) =>
                allCustomers(records)
                    .map(({ name }) => name)
                    .sort(),
            ),
    };
}

const onBoth = (value) => [value, value];

test('a mistyped number that is corrected never hands a booking to the person who has it', async (t) => {
    const { a, b, book, holders, syncAll } = await family(t);
    const first = await book(a, { customer_name: 'Ramesh', customer_phone: '9200000002' });
    await a.run(saveCustomer({ id: a.records.get('booking', first).customer_id, fields: { phone: '9200000003' } }));
    const second = await book(b, { customer_name: 'Suresh', customer_phone: '9200000002' });
    await syncAll();
    assert.deepEqual(holders(first, second), onBoth(['Ramesh', 'Suresh']));
    assert.equal(customerWithPhone(b.records, '9200000003').name, 'Ramesh');
});

test('one person entered on two phones is offered for merging, and then has one account', async (t) => {
    const { a, b, book, names, syncAll } = await family(t);
    const first = await book(a, { customer_name: 'Ramesh', customer_phone: '9200000002' });
    await book(b, { customer_name: 'रमेश', customer_phone: '9200000002', advance: '4000' });
    await syncAll();
    const kept = customerOf(a.records, a.records.get('booking', first));
    await a.run(mergeCustomers({ keepId: kept.id, dropId: twinOf(a.records, kept).id }));
    await syncAll();
    assert.deepEqual(names(), onBoth(['Asha', 'Ramesh']));
    const { bookings, total, paid, due } = accountOf(b.records, kept.id);
    assert.deepEqual([bookings.length, total, paid, due, twinOf(b.records, kept)], [2, 20000, 4000, 16000, undefined]);
});

test('a merge takes in what another phone books meanwhile, and leaves what it gave to someone else', async (t) => {
    const { a, b, asha, book, holders, syncAll } = await family(t);
    const twin = await save(a, 'customer', {
        name: 'Asha tai',
        phone: '9200000002',
        notes: 'No garlic',
        language: 'mr',
    });
    const other = await save(a, 'customer', { name: 'Vijay', phone: '9300000003' });
    const given = await book(a, { customer_id: twin });
    await syncAll();
    const late = await book(b, { customer_id: twin });
    await save(b, 'booking', { customer_id: other }, given);
    await a.run(mergeCustomers({ keepId: asha, dropId: twin }));
    await b.sync();
    await syncAll();
    assert.deepEqual(holders(late, given), onBoth(['Asha', 'Vijay']));
    assert.deepEqual([a.outbox, b.outbox], [[], []]);
    const { alt_phone, notes, language } = b.records.get('customer', asha);
    assert.deepEqual([alt_phone, notes, language], ['9200000002', 'No garlic', 'mr']);
});

test('two phones that merge a pair in opposite ways end with one customer, who can be separated again', async (t) => {
    const { a, b, id, asha, book, holders, names, syncAll } = await family(t);
    const twin = await save(a, 'customer', { name: 'Asha tai', phone: '9200000002' });
    const second = await book(a, { customer_id: twin });
    await syncAll();
    await a.run(mergeCustomers({ keepId: asha, dropId: twin }));
    await b.run(mergeCustomers({ keepId: twin, dropId: asha }));
    await syncAll();
    const [kept] = allCustomers(a.records);
    assert.deepEqual([names(), holders(id, second)], [onBoth([kept.name]), onBoth([kept.name, kept.name])]);
    assert.equal(accountOf(b.records, kept.id).bookings.length, 2);

    await b.run(separateCustomer({ id: kept.id === asha ? twin : asha }));
    await syncAll();
    assert.deepEqual(holders(id, second), onBoth(['Asha', 'Asha tai']));
    assert.deepEqual(
        allCustomers(a.records).map(({ alt_phone }) => alt_phone),
        [null, null],
    );
});

test('a mistyped number can be left out of a merge, and a merged record’s bookings block a delete', async (t) => {
    const { a, asha } = await family(t);
    const right = await save(a, 'customer', { name: 'Asha More', phone: '9200000002' });
    await a.run(mergeCustomers({ keepId: right, dropId: asha, keepsNumber: false }));
    assert.equal(customerWithPhone(a.records, '9100000001'), undefined);
    await assert.rejects(a.run(deleteCustomer({ id: right })), { code: 'still_linked' });
});

test("either record of a merged customer leads to all of the person's debts", async (t) => {
    const { a, book } = await family(t);
    const bookings = [
        await book(a, { customer_name: 'Ramesh', customer_phone: '9200000002' }),
        await book(a, { customer_name: 'Rameshrao', customer_phone: '9200000003' }),
    ];
    const [keepId, dropId] = bookings.map((id) => a.records.get('booking', id).customer_id);
    await a.run(mergeCustomers({ keepId, dropId }));
    for (const id of [keepId, dropId])
        assert.deepEqual(
            debtsOf(a.records, id).map(({ due }) => due),
            [10000, 10000],
        );
});

test('a function added on one phone follows its wedding to the customer that another phone gave it to', async (t) => {
    const { a, b, asha, book, holders, syncAll } = await family(t);
    const wedding = await book(a, { customer_name: 'Ramesh', customer_phone: '9200000002' });
    await syncAll();
    const booking = a.records.get('booking', wedding);
    await a.run(saveBooking({ ...editDraft(a.records, booking), customer_id: asha }));
    const haldi = await book(b, {
        ...functionDraft(b.records, booking, randomUUID()),
        event_date: '2099-05-08',
        headcount: '50',
        package_id: booking.package_id,
    });
    await syncAll();
    assert.deepEqual(holders(wedding, haldi), onBoth(['Asha', 'Asha']));
    const [right, wrong] = [asha, booking.customer_id].map((id) => accountOf(a.records, id));
    assert.deepEqual([right.due, right.bookings.length, wrong.due, wrong.bookings], [15000, 3, 0, []]);
    assert.equal(editDraft(a.records, a.records.get('booking', haldi)).customer_id, asha);
});
