import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { keepDraft } from '../../frontend/app/commands/drafts.js';
import { discardChange, retryChange } from '../../frontend/app/commands/outbox.js';
import { recordPayment } from '../../frontend/app/commands/payments.js';
import { migrateStorage } from '../../frontend/app/store/diskFormat.js';
import { readStorage } from '../../frontend/app/store/opening.js';
import { amountsOn, refusalsOn, save, twoPhones } from '../support/family.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { startPhone } from '../support/phone.js';

const keyWith = ({ storage }, part) => [...storage.values.keys()].find((key) => key.includes(part));

test('2,000 bookings and 5 queued payments are all there after a kill', async () => {
    const customer = { id: randomUUID(), name: 'Asha', phone: '9100000001' };
    const booking = Array.from({ length: 2000 }, () => ({
        id: randomUUID(),
        customer_id: customer.id,
        event_date: '2027-05-09',
        headcount: 200,
        rate_per_plate: 250,
    }));
    const phone = await startPhone({ rows: { customer: [customer], booking } });
    for (const amount of [1, 2, 3, 4, 5]) await phone.run(recordPayment({ bookingId: booking[amount].id, amount }));
    await phone.restart();
    assert.equal(phone.records.all('booking').length, 2000);
    assert.deepEqual([phone.status.waiting, amountsOn(phone)], [5, [1, 2, 3, 4, 5]]);
});

test('a full disk or a failed read is reported and wipes nothing', async (t) => {
    const { a, pay } = await twoPhones(t);
    await pay(a, 1);
    a.storage.writesLeft = 0;
    await assert.rejects(pay(a, 2), { code: 'storage_full' });
    assert.deepEqual([amountsOn(a), a.status.storageFault], [[1], 'storage_full']);
    Object.assign(a.storage, { writesLeft: Infinity, failReads: true });
    const stored = new Map(a.storage.values);
    await a.restart();
    assert.deepEqual([a.status.storageFault, a.storage.values], ['storage_unreadable', stored]);
    a.storage.failReads = false;
    await a.sync();
    assert.deepEqual([amountsOn(a), a.status.storageFault], [[1], null]);
});

test('a pull that a full disk cut short is stored once there is room', async (t) => {
    for (let room = 0; room < 5; room++) {
        const { a, pay } = await twoPhones(t);
        await pay(a);
        a.storage.writesLeft = room;
        await a.sync();
        a.storage.writesLeft = Infinity;
        await a.sync();
        await a.restart();
        assert.deepEqual([amountsOn(a), a.outbox, a.records.all('booking_log').length], [[5000], [], 1]);
    }
});

const DAMAGE = {
    'cut short': (values, key) => values.set(key, values.get(key).slice(0, 20)),
    'not a list': (values, key) => values.set(key, '{}'),
    missing: (values, key) => values.delete(key),
};
for (const [how, damage] of Object.entries(DAMAGE)) {
    test(`a bucket that is ${how} is fetched again, and the queue is kept`, async (t) => {
        const { a, pay } = await twoPhones(t);
        await pay(a);
        damage(a.storage.values, keyWith(a, '/records/customer/'));
        await a.restart();
        assert.deepEqual([a.records.all('customer'), amountsOn(a)], [[], [5000]]);
        await a.sync();
        await a.restart();
        assert.deepEqual([a.records.all('customer').length, amountsOn(a)], [1, [5000]]);
    });
}

test('a pull into a damaged bucket does not store it as whole', async (t) => {
    const { a, b } = await twoPhones(t);
    const [{ id }] = a.records.all('customer');
    const sameBucket = randomUUID().slice(0, -2) + id.slice(-2);
    await save(b, 'customer', { name: 'Patil', phone: '9100000002' }, sameBucket);
    await b.sync();
    a.storage.values.set(keyWith(a, '/records/customer/'), '[{');
    await a.restart();
    await a.sync();
    await a.restart();
    assert.equal(a.records.all('customer').length, 2);
});

test('a damaged draft, cursor or change does not keep the app shut, and the lost change is reported', async (t) => {
    const { a, b, pay, syncAll } = await twoPhones(t);
    await a.run(keepDraft('booking', { venue: 'Hall' }));
    for (const amount of [1, 2]) await pay(a, amount);
    for (const part of ['/draft/', '/cursor', a.outbox[0].id]) a.storage.values.set(keyWith(a, part), '{"');
    await a.restart();
    await a.run(retryChange(a.outbox[0].id));
    await syncAll();
    assert.deepEqual([refusalsOn(a), amountsOn(b), a.state.replica.drafts], [['change_damaged'], [2], {}]);
    await a.run(discardChange(a.outbox[0].id));
    await a.restart();
    assert.deepEqual(a.outbox, []);
});

test('fields and tables from a newer app are kept through an edit and a restart', async (t) => {
    const { server, a, id, edit } = await twoPhones(t);
    const tent = { id: randomUUID(), poles: 12 };
    a.intercept = async (request) => {
        const reply = await server.send(request);
        const { records } = reply.data;
        if (records) Object.assign(records, { tent: [tent] }).booking?.forEach((row) => (row.tent_id = tent.id));
        return reply;
    };
    await edit(a, { venue: 'Hall' });
    await a.sync();
    await edit(a, { headcount: 300 });
    await a.restart();
    const { venue, headcount, tent_id } = a.records.get('booking', id);
    assert.deepEqual([venue, headcount, tent_id, a.records.all('tent')], ['Hall', 300, tent.id, [tent]]);
    assert.deepEqual(a.outbox[0].writes[0].fields, { headcount: 300 });
});

test('a newer app’s storage is left untouched', async (t) => {
    const { a } = await twoPhones(t);
    const stored = new Map(a.storage.values.set('version', '99'));
    await a.restart();
    await a.sync();
    assert.deepEqual([a.status.storageFault, a.storage.values], ['storage_newer', stored]);
});

test('migrations run in order, and carry on from the one that failed', async () => {
    const storage = memoryStorage([['version', '1']]);
    const ran = [];
    const step = (name) => async () => ran.push(name);
    await assert.rejects(migrateStorage(storage, [step('to 2'), () => Promise.reject(new Error('killed'))]));
    await migrateStorage(storage, [step('to 2'), step('to 3')]);
    assert.deepEqual([ran, storage.values.get('version')], [['to 2', 'to 3'], '3']);
});

test('a tab that is offline goes on showing a change that another tab has synced', async (t) => {
    const { a, pay, newPhone } = await twoPhones(t);
    const tab = await newPhone(null, { storage: a.storage, vault: a.vault });
    await pay(tab);
    await a.run(readStorage());
    await a.sync();
    await tab.run(readStorage());
    assert.deepEqual([amountsOn(tab), tab.outbox], [[5000], []]);
});

test('a tab that stores an older pull after a newer one leaves no gap', async (t) => {
    const { server, a, b, pay, newPhone } = await twoPhones(t);
    const tab = await newPhone(null, { storage: a.storage, vault: a.vault });
    await pay(b, 1);
    await b.sync();
    tab.intercept = async (request) => {
        const older = await server.send(request);
        await pay(a, 2);
        await a.sync();
        return older;
    };
    await tab.sync();
    await a.restart();
    assert.deepEqual(amountsOn(a), [1, 2]);
});
