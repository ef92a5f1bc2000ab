import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Refusal from '#domain/records/Refusal.js';
import { deleteRecord, saveRecord } from '../../frontend/app/commands/records.js';
import { signIn, signOut, signUp } from '../../frontend/app/commands/session.js';
import { startPhone } from '../support/phone.js';
import { startStandIn } from '../support/standIn.js';

const OWNER = { email: 'owner@example.com', password: 'a long password' };
const save = (phone, table, fields, id) => phone.run(saveRecord({ table, id, fields }));

async function twoPhones(t) {
    const server = await startStandIn();
    t.after(() => server.close());
    const [a, b] = [await startPhone(server), await startPhone(server)];
    await a.run(signUp(OWNER));
    await b.run(signIn(OWNER));
    const customer_id = await save(a, 'customer', { name: 'Asha', phone: '9100000001' });
    const id = await save(a, 'booking', { customer_id, event_date: '2027-05-09', headcount: 200 });
    const syncAll = async () => {
        for (const phone of [a, b, a]) assert.equal(await phone.sync(), true);
    };
    await syncAll();
    return {
        a,
        b,
        id,
        syncAll,
        edit: (phone, fields) => save(phone, 'booking', fields, id),
        pay: (phone) => save(phone, 'customer_payment', { booking_id: id, date: '2027-05-01', amount: 5000 }),
        onBoth: (field) => [a, b].map((phone) => phone.records.get('booking', id)[field]),
    };
}

test('edits merge field by field, and price fields go together', async (t) => {
    const { a, b, edit, syncAll, onBoth } = await twoPhones(t);
    await edit(b, { venue: 'Earlier', headcount: 300, manual_total: 90000 });
    a.clockError = 500;
    await edit(a, { venue: 'Later', rate_per_plate: 250 });
    await syncAll();
    assert.deepEqual(onBoth('venue'), ['Later', 'Later']);
    assert.deepEqual(onBoth('headcount'), [300, 300]);
    assert.deepEqual(onBoth('manual_total'), [null, null]);
});

test('a lost reply and a kill neither lose nor double a payment, nor undo a cancellation', async (t) => {
    const { a, b, edit, pay, syncAll, onBoth } = await twoPhones(t);
    await edit(b, { status: 'cancelled' });
    await pay(a);
    a.intercept = (request, send) => send(request).then(() => Promise.reject(new Refusal('needs_internet')));
    assert.equal(await a.sync(), false);
    await a.restart();
    assert.equal(a.status.waiting, 1);
    a.intercept = (request, send) => send(request);
    await syncAll();
    await a.restart();
    assert.equal(a.status.waiting, 0);
    for (const phone of [a, b]) assert.equal(phone.records.all('customer_payment').length, 1);
    assert.deepEqual(onBoth('status'), ['cancelled', 'cancelled']);
});

test('a refused change is kept with its reason while later ones go on', async (t) => {
    const { a, b, id, pay, syncAll } = await twoPhones(t);
    await pay(a);
    await b.run(deleteRecord({ table: 'booking', id }));
    await save(b, 'vendor', { name: 'Kirana' });
    await syncAll();
    assert.deepEqual(
        b.outbox.map((change) => change.refusal.error),
        ['still_linked'],
    );
    assert.ok(b.records.get('booking', id));
    assert.equal(a.records.all('vendor').length, 1);
});

test('a phone a day slow keeps its edit', async (t) => {
    const { b, edit, syncAll, onBoth } = await twoPhones(t);
    b.clockError = -86_400_000;
    await edit(b, { venue: 'Shubham Hall' });
    await syncAll();
    assert.deepEqual(onBoth('venue'), ['Shubham Hall', 'Shubham Hall']);
});

test('queued changes wait for their own owner after a sign-out', async (t) => {
    const { a, b, pay, syncAll } = await twoPhones(t);
    await pay(a);
    await a.run(signOut());
    await a.run(signUp({ ...OWNER, email: 'other@example.com' }));
    await a.sync();
    assert.deepEqual([a.outbox, a.records.all('customer_payment')], [[], []]);
    await a.run(signIn(OWNER));
    await syncAll();
    assert.equal(b.records.all('customer_payment').length, 1);
});

test('a full disk or a failed read is reported and wipes nothing', async (t) => {
    const { a, pay } = await twoPhones(t);
    await pay(a);
    a.storage.writesLeft = 0;
    await assert.rejects(pay(a), { code: 'storage_full' });
    Object.assign(a.storage, { writesLeft: Infinity, failReads: true });
    await a.restart();
    assert.equal(a.status.storageFault, 'storage_unreadable');
    a.storage.failReads = false;
    await a.sync();
    assert.equal(a.records.all('customer_payment').length, 1);
});

test('a server with a new epoch gets back what it lacks', async (t) => {
    const { a, id, edit, pay, syncAll } = await twoPhones(t);
    await edit(a, { venue: 'Shubham Hall' });
    await a.run(deleteRecord({ table: 'vendor', id: await save(a, 'vendor', { name: 'Gone' }, randomUUID()) }));
    await syncAll();
    await pay(a);
    const emptied = await startStandIn();
    t.after(() => emptied.close());
    const c = await startPhone(emptied);
    await c.run(signUp(OWNER));
    const { token } = await c.vault.read();
    a.intercept = (request, send) => send({ ...request, baseURL: emptied.url, token });
    await a.sync();
    await c.sync();
    assert.deepEqual(a.outbox, []);
    assert.equal(c.records.get('booking', id).venue, 'Shubham Hall');
    assert.deepEqual([c.records.all('customer_payment').length, c.records.all('vendor').length], [1, 0]);
});
