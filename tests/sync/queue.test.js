import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as turn } from 'node:timers/promises';
import Refusal from '#domain/records/Refusal.js';
import { LIMITS } from '#domain/values/limits.js';
import { discardChange, retryChange } from '../../frontend/app/commands/outbox.js';
import { deleteRecord } from '../../frontend/app/commands/records.js';
import { dependentsOf } from '../../frontend/app/store/dependents.js';
import { amountsOn, refusalsOn, save, twoPhones } from '../support/family.js';
import { startPhone } from '../support/phone.js';

const isPush = ({ method, url }) => method === 'post' && url === '/sync';

const PAUSES = {
    ...Object.fromEntries([401, 403, 404, 408, 429, 500, 502, 503].map((status) => [`a ${status}`, { status }])),
    'a Wi-Fi login page': { status: 200, data: '<html>' },
    'an empty reply': { status: 200, data: null },
};
for (const [name, reply] of Object.entries(PAUSES)) {
    test(`${name} pauses the queue and fails nothing`, async (t) => {
        const { server, a, b, pay, syncAll } = await twoPhones(t);
        await pay(a);
        for (const isHit of [isPush, (request) => !isPush(request)]) {
            a.intercept = async (request) => (isHit(request) ? reply : server.send(request));
            assert.equal(await a.sync(), false);
            assert.deepEqual([a.status.waiting, a.status.refused, amountsOn(a)], [1, 0, [5000]]);
        }
        a.intercept = server.send;
        await syncAll();
        assert.deepEqual([a.outbox, amountsOn(b)], [[], [5000]]);
    });
}

test('failures back off from a second to a minute, a change wakes the loop, and success resets it', async (t) => {
    const phone = await startPhone();
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    t.mock.method(Math, 'random', () => 0);
    const { next, epoch } = phone.state.replica.cursor;
    const seconds = [];
    let isDown = true;
    phone.goOnline();
    phone.intercept = async (request) => {
        seconds.push(Date.now() / 1000);
        if (isDown) throw new Refusal('needs_internet');
        const results = request.data?.changes.map(({ id }) => ({ id, status: 200 }));
        return { status: 200, data: isPush(request) ? { results, epoch, seen: next } : { records: {}, next, epoch } };
    };
    async function triesIn(duration) {
        for (let second = 0; second < duration; second++) await turn().then(() => t.mock.timers.tick(1000));
        await turn();
        return seconds.splice(0);
    }

    phone.loop.start();
    assert.deepEqual(await triesIn(200), [0, 1, 3, 7, 15, 31, 63, 123, 183]);
    isDown = false;
    await save(phone, 'vendor', { name: 'Gupta' });
    assert.deepEqual(await triesIn(45), [200, 200, 220, 240]);
    isDown = true;
    assert.deepEqual(await triesIn(19), [260, 261, 263]);
    phone.loop.stop();
    assert.deepEqual(await triesIn(200), []);
});

test('a long queue goes in order, in batches that fit, and carries on where it broke off', async (t) => {
    const { server, a, b, syncAll } = await twoPhones(t);
    for (let count = 0; count < 1200; count++)
        await save(a, 'vendor', { name: 'Gupta', supplies: count < 1100 ? null : 'त'.repeat(LIMITS.note) });
    const queued = a.outbox.map(({ id }) => id);
    const batches = [];
    let pushes = 0;
    a.intercept = (request) => {
        if (isPush(request) && ++pushes === 2) throw new Refusal('needs_internet');
        if (isPush(request)) batches.push(request.data.changes);
        return server.send(request);
    };
    await syncAll();
    assert.deepEqual(
        batches.flat().map(({ id }) => id),
        queued,
    );
    assert.equal(Math.max(...batches.map((batch) => batch.length)), LIMITS.changesPerPush);
    for (const batch of batches) assert.ok(Buffer.byteLength(JSON.stringify(batch)) <= 256 * 1024);
    assert.equal(b.records.all('vendor').length, 1200);
});

/** A proxy refuses any push that holds a new booking, so the payment queued on it has nothing to belong to. */
async function withRefusedBooking(t) {
    const family = await twoPhones(t);
    const { server, a, syncAll } = family;
    const [{ id: customer_id }] = a.records.all('customer');
    const booking_id = await save(a, 'booking', { customer_id, event_date: '2027-06-01', headcount: 50 });
    await save(a, 'customer_payment', { booking_id, date: '2027-05-01', amount: 700 });
    await save(a, 'vendor', { name: 'Gupta' });
    const isTooLarge = (request) => isPush(request) && JSON.stringify(request.data).includes('headcount');
    a.intercept = async (request) =>
        isTooLarge(request) ? { status: 413, data: { error: 'request_too_large' } } : server.send(request);
    await syncAll();
    await a.restart();
    a.intercept = server.send;
    return family;
}

test('a refused change and what depends on it are kept with their reasons, and the rest goes on', async (t) => {
    const { a, b } = await withRefusedBooking(t);
    assert.deepEqual(refusalsOn(a), ['request_too_large', 'unknown_link']);
    assert.deepEqual([a.records.all('booking').length, amountsOn(a), b.records.all('vendor').length], [1, [], 1]);
});

test('refused changes go through when retried in order', async (t) => {
    const { a, b, syncAll } = await withRefusedBooking(t);
    const [booking, payment] = a.outbox;
    await a.run(retryChange(payment.id));
    assert.deepEqual(refusalsOn(a), ['request_too_large', 'unknown_link']);
    for (const { id } of [booking, payment]) await a.run(retryChange(id));
    await syncAll();
    assert.deepEqual([a.outbox, amountsOn(b)], [[], [700]]);
});

test('what builds on a discarded change is named and goes with it, and nothing else does', async (t) => {
    const { a, b, id: booking_id, pay, syncAll } = await twoPhones(t);
    const vendor_id = await save(a, 'vendor', { name: 'Gupta' });
    await pay(a);
    const bill = await save(a, 'vendor_entry', { vendor_id, booking_id, type: 'bill', date: '2027-01-01', amount: 9 });
    await save(a, 'vendor', { phone: '9100000002' }, vendor_id);
    await save(a, 'vendor_entry', { amount: 900 }, bill);
    const [vendor, payment, ...built] = a.outbox;
    assert.deepEqual(dependentsOf(a.state.replica, vendor.id), built);
    await a.run(discardChange(vendor.id));
    await a.restart();
    assert.deepEqual(a.outbox, [payment]);
    await syncAll();
    assert.deepEqual([a.outbox, amountsOn(b), b.records.all('vendor_entry')], [[], [5000], []]);
});

test('a discarded change that the server had already applied comes back, once', async (t) => {
    const { server, a, b, pay, syncAll } = await twoPhones(t);
    await pay(a);
    a.intercept = (request) => server.send(request).then(() => ({ status: 502 }));
    await a.sync();
    await a.run(discardChange(a.outbox[0].id));
    assert.deepEqual(amountsOn(a), []);
    a.intercept = server.send;
    await syncAll();
    assert.deepEqual([amountsOn(a), amountsOn(b)], [[5000], [5000]]);
});

test('a change discarded while its batch waits its turn is never sent', async (t) => {
    const { server, a, b, pay, syncAll } = await twoPhones(t);
    for (let count = 0; count < LIMITS.changesPerPush; count++) await save(a, 'vendor', { name: 'Gupta' });
    await pay(a);
    a.intercept = async (request) => {
        a.intercept = server.send;
        await a.run(discardChange(a.outbox.at(-1).id));
        return server.send(request);
    };
    await syncAll();
    assert.deepEqual(amountsOn(b), []);
});

test('a delete gives way to another phone’s payment, even before the server has refused it', async (t) => {
    const { server, a, b, id, pay, syncAll } = await twoPhones(t);
    await pay(b);
    await b.sync();
    a.intercept = async (request) => {
        if (isPush(request)) return { status: 503 };
        await a.run(deleteRecord({ table: 'booking', id }));
        return server.send(request);
    };
    await a.sync();
    assert.deepEqual([a.status.waiting, a.records.all('booking').length, amountsOn(a)], [1, 1, [5000]]);
    a.intercept = server.send;
    await syncAll();
    assert.deepEqual(refusalsOn(a), ['still_linked']);
});
