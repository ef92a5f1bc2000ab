import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { deleteRecord } from '../../frontend/app/commands/records.js';
import { signIn } from '../../frontend/app/commands/session.js';
import { saveSettings } from '../../frontend/app/commands/settings.js';
import { amountsOn, OWNER, save, twoPhones } from '../support/family.js';

const remove = (phone, table, id) => phone.run(deleteRecord({ table, id }));

async function backedUp(t) {
    const family = await twoPhones(t);
    return { ...family, restore: await family.server.backUp() };
}

async function addDish(phone, booking_id) {
    const category_id = await save(phone, 'category', { name_en: 'Mains' });
    const menu_item_id = await save(phone, 'menu_item', { category_id, name_en: 'Dal' });
    return save(phone, 'booking_item', { booking_id, menu_item_id });
}

test('a queued delete of a record that the restore took away stays a delete', async (t) => {
    const { a, b, restore, syncAll } = await backedUp(t);
    const vendor = await save(a, 'vendor', { name: 'Gone' });
    await syncAll();
    await remove(a, 'vendor', vendor);
    await restore();
    await syncAll();
    assert.deepEqual([a.records.all('vendor'), b.records.all('vendor'), a.outbox], [[], [], []]);
});

test('each field goes back under its own time, so the phone that synced last does not win', async (t) => {
    const { a, b, edit, pay, restore, syncAll, onBoth } = await backedUp(t);
    await edit(a, { venue: 'Earlier', headcount: 300 });
    await syncAll();
    await edit(a, { venue: 'Later' });
    await pay(a);
    await a.sync();
    const before = a.records.all('booking');
    await restore();
    await syncAll();
    assert.deepEqual(onBoth('venue'), ['Later', 'Later']);
    assert.deepEqual([b.records.all('booking'), amountsOn(b)], [before, [5000]]);
});

test('a booking that is sent back deleted returns with its dishes, but not one dropped earlier', async (t) => {
    const { a, b, id, pay, restore, syncAll } = await backedUp(t);
    const [kept, dropped] = [await addDish(a, id), await addDish(a, id)];
    await remove(a, 'booking_item', dropped);
    await b.sync();
    await pay(b);
    await remove(a, 'booking', id);
    await a.sync();
    await restore();
    await syncAll();
    assert.deepEqual(amountsOn(a), [5000]);
    assert.deepEqual(
        a.records.all('booking_item').map((row) => row.id),
        [kept],
    );
});

test('deletes go back whatever links the backup held', async (t) => {
    const { a, b, id, edit, restore, syncAll } = await backedUp(t);
    const [first] = a.records.all('customer');
    const second = await save(a, 'customer', { name: 'Patil', phone: '9100000002' });
    await edit(a, { customer_id: second });
    await remove(a, 'customer', first.id);
    await remove(a, 'booking', id);
    await remove(a, 'customer', second);
    await syncAll();
    await restore();
    await syncAll();
    assert.deepEqual([b.records.all('customer'), b.records.all('booking'), a.outbox, b.outbox], [[], [], [], []]);
    assert.equal(b.records.stored('booking', id).customer_id, second);
});

test('a derived record made afresh after a restore takes back what the lost one held', async (t) => {
    const { a, b, restore, syncAll } = await backedUp(t);
    await a.run(saveSettings({ business_name: 'Joshi Caterers' }));
    await a.sync();
    await restore();
    await sleep(5);
    await b.run(signIn(OWNER));
    await b.run(saveSettings({ terms: 'Half in advance' }));
    await b.sync();
    await syncAll();
    const [{ business_name, terms }] = b.records.all('settings');
    assert.deepEqual([business_name, terms], ['Joshi Caterers', 'Half in advance']);
});

test('a second restore in the middle of sending back loses nothing', async (t) => {
    const { server, a, b, pay, restore, syncAll } = await backedUp(t);
    await pay(a, 1);
    await a.sync();
    const restoreLater = await server.backUp();
    await pay(a, 2);
    await a.sync();
    await restoreLater();
    await a.run(signIn(OWNER));
    a.intercept = (request) => (request.method === 'post' ? { status: 503 } : server.send(request));
    assert.equal(await a.sync(), false);
    await restore();
    a.intercept = server.send;
    await syncAll();
    assert.deepEqual([amountsOn(b), a.outbox], [[1, 2], []]);
});

test('a delete that is sent back too late leaves the booking its dishes', async (t) => {
    const { a, b, id, pay, server, syncAll } = await twoPhones(t);
    await addDish(a, id);
    await syncAll();
    const putBack = await server.snapshot();
    await remove(a, 'booking', id);
    await a.sync();
    await putBack();
    await pay(b);
    await b.sync();
    await syncAll();
    for (const phone of [a, b])
        assert.deepEqual([amountsOn(phone), phone.records.all('booking_item').length], [[5000], 1]);
});
