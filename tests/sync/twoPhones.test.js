import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { derivedId } from '#domain/records/derivedId.js';
import Refusal from '#domain/records/Refusal.js';
import { totalOf } from '#domain/rules/bill.js';
import { currentSettings } from '#domain/rules/settings.js';
import { statusOf } from '#domain/rules/status.js';
import { stockOf } from '#domain/rules/stock.js';
import { deleteRecord } from '../../frontend/app/commands/records.js';
import { signIn, signOut, signUp } from '../../frontend/app/commands/session.js';
import { saveSettings } from '../../frontend/app/commands/settings.js';
import { amountsOn, OWNER, save, twoPhones } from '../support/family.js';

const DAY_MS = 86_400_000;

test('edits merge field by field', async (t) => {
    const { a, b, edit, syncAll, onBoth } = await twoPhones(t);
    await edit(b, { venue: 'Earlier', headcount: 300, manual_total: 90000 });
    await sleep(5);
    await edit(a, { venue: 'Later', rate_per_plate: 250 });
    await syncAll();
    assert.deepEqual(onBoth('venue'), ['Later', 'Later']);
    assert.deepEqual(onBoth('headcount'), [300, 300]);
    assert.deepEqual(onBoth('manual_total'), [90000, 90000]);
    assert.deepEqual(onBoth('rate_per_plate'), [250, 250]);
});

test('a dish that one phone dropped is charged once the other adds it back', async (t) => {
    const { a, b, id, syncAll } = await twoPhones(t);
    const category_id = await save(a, 'category', { name_en: 'Mains' });
    const menu_item_id = await save(a, 'menu_item', { category_id, name_en: 'Dal' });
    await syncAll();
    const item = derivedId('booking_item', id, menu_item_id);
    const add = (phone) => save(phone, 'booking_item', { booking_id: id, menu_item_id, price_per_plate: 30 }, item);
    await add(a);
    await a.run(deleteRecord({ table: 'booking_item', id: item }));
    await a.sync();
    await sleep(5);
    await add(b);
    await syncAll();
    for (const { records } of [a, b]) assert.equal(totalOf(records, records.get('booking', id)), 6000);
});

test('a new phone that saves a setting before its first sync leaves the business name alone', async (t) => {
    const { a, newPhone } = await twoPhones(t);
    await a.run(saveSettings({ business_name: 'Joshi Caterers' }));
    await a.sync();
    const fresh = await newPhone();
    await fresh.run(saveSettings({ language: 'mr', business_name: null }));
    await fresh.sync();
    const { business_name, language } = currentSettings(fresh.records);
    assert.deepEqual([business_name, language], ['Joshi Caterers', 'mr']);
});

test('a late upload reaches a phone that has synced since it was written', async (t) => {
    const { a, b, edit, pay } = await twoPhones(t);
    await pay(a);
    await sleep(5);
    await edit(b, { venue: 'Shubham Hall' });
    for (const phone of [b, a, b]) await phone.sync();
    assert.deepEqual(amountsOn(b), [5000]);
});

for (const status of ['cancelled', 'completed']) {
    test(`a lost reply and a kill neither lose nor double a payment, and the booking stays ${status}`, async (t) => {
        const { server, a, b, id, edit, pay, syncAll } = await twoPhones(t);
        await edit(b, { status });
        await b.sync();
        await pay(a);
        a.intercept = (request) => server.send(request).then(() => Promise.reject(new Refusal('needs_internet')));
        assert.equal(await a.sync(), false);
        await a.restart();
        assert.equal(a.status.waiting, 1);
        a.intercept = server.send;
        await syncAll();
        await a.restart();
        assert.deepEqual([amountsOn(a), amountsOn(b), a.outbox], [[5000], [5000], []]);
        for (const { records } of [a, b]) assert.equal(statusOf(records, records.get('booking', id)), status);
    });
}

test('two offline phones use 10 and 5 kg of 30, and both then show 15', async (t) => {
    const { a, b, syncAll } = await twoPhones(t);
    const ingredient_id = await save(a, 'ingredient', { name_en: 'Rice', unit: 'kg' });
    const move = (phone, type, qty) => save(phone, 'stock_move', { ingredient_id, type, qty, date: '2027-05-01' });
    await move(a, 'purchase', 30);
    await syncAll();
    await move(a, 'used', -10);
    await move(b, 'used', -5);
    await syncAll();
    for (const { records } of [a, b]) assert.equal(stockOf(records, ingredient_id), 15);
});

test('a phone a day slow keeps its edit to what it has just pulled', async (t) => {
    const { a, b, edit, syncAll, onBoth } = await twoPhones(t);
    await edit(a, { venue: 'Earlier' });
    await syncAll();
    b.clockError = -DAY_MS;
    await edit(b, { venue: 'Shubham Hall' });
    await syncAll();
    assert.deepEqual(onBoth('venue'), ['Shubham Hall', 'Shubham Hall']);
});

test('a phone a day fast keeps its edits in order, and loses to a later one', async (t) => {
    const { a, b, edit, syncAll, onBoth } = await twoPhones(t);
    b.clockError = DAY_MS;
    for (const venue of ['First', 'Second']) await edit(b, { venue });
    await syncAll();
    assert.deepEqual(onBoth('venue'), ['Second', 'Second']);
    await edit(a, { venue: 'Third' });
    await syncAll();
    assert.deepEqual(onBoth('venue'), ['Third', 'Third']);
});

for (const [name, clockError] of Object.entries({ fast: DAY_MS, slow: -DAY_MS })) {
    test(`a ${name} phone stamps by the server's time once it has heard it, also after a restart`, async (t) => {
        const { b, edit } = await twoPhones(t);
        b.clockError = clockError;
        await b.sync();
        await b.restart();
        await save(b, 'vendor', { name: 'Gupta' });
        await edit(b, { venue: 'Hall' });
        for (const { updated_at } of b.outbox) assert.ok(Math.abs(Date.parse(updated_at) - Date.now()) < 60_000);
    });
}

test('queued changes wait for their own owner after a sign-out', async (t) => {
    const { a, b, pay, syncAll } = await twoPhones(t);
    await pay(a);
    await a.run(signOut());
    await a.run(signUp({ ...OWNER, email: 'other@example.com' }));
    await a.sync();
    await a.restart();
    assert.deepEqual([a.outbox, amountsOn(a)], [[], []]);
    await a.run(signIn(OWNER));
    await syncAll();
    assert.deepEqual(amountsOn(b), [5000]);
});

test('a change of owner in the middle of a round carries nothing across', async (t) => {
    const { server, a, pay } = await twoPhones(t);
    await pay(a);
    a.intercept = async (request) => {
        const reply = await server.send(request);
        if (request.method !== 'get') return reply;
        a.intercept = server.send;
        await a.run(signUp({ ...OWNER, email: 'other@example.com' }));
        return reply;
    };
    await a.sync();
    await a.sync();
    await a.restart();
    assert.deepEqual([a.signIn.email, a.outbox, amountsOn(a)], ['other@example.com', [], []]);
});
