import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keepDraft } from '../../frontend/app/commands/drafts.js';
import { takeLostRecords } from '../../frontend/app/commands/lostRecords.js';
import { deleteAccount, signIn, signOut, signUp } from '../../frontend/app/commands/session.js';
import { saveSettings } from '../../frontend/app/commands/settings.js';
import { isCacheKey } from '../../frontend/app/store/diskFormat.js';
import { amountsOn, OWNER, signInAgain, standingsOn, twoPhones } from '../support/family.js';
import { liveValues } from './simulation/checks.js';

const holdsRecords = ({ storage }) => [...storage.values.keys()].some(isCacheKey);
const withoutOwner = (records) => JSON.parse(JSON.stringify(liveValues(records)).replace(/"owner_id":"[^"]+",/g, ''));

async function signOutAndRest(phone) {
    await phone.run(signOut());
    await phone.sync();
    await phone.restart();
}

test('a sign-out erases the records once the server confirms them, and keeps drafts', async (t) => {
    const { a } = await twoPhones(t);
    await a.run(keepDraft('vendor', { name: 'Gupta' }));
    a.goOffline();
    await signOutAndRest(a);
    assert.deepEqual([holdsRecords(a), standingsOn(a), a.records.all('booking')], [true, ['unconfirmed'], []]);
    a.goOnline();
    await a.sync();
    assert.deepEqual([holdsRecords(a), standingsOn(a)], [false, []]);
    await a.run(signIn(OWNER));
    assert.deepEqual(a.state.replica.drafts, { vendor: { name: 'Gupta' } });
});

const SETBACKS = { 'a restore': (server) => server.backUp(), 'an older data folder': (server) => server.snapshot() };
for (const [name, prepare] of Object.entries(SETBACKS)) {
    test(`a sign-out after ${name} keeps the newer records, and the next sign-in sends them`, async (t) => {
        const { server, a, b, pay, syncAll } = await twoPhones(t);
        const goBack = await prepare(server);
        await pay(a);
        await a.sync();
        await goBack();
        await signOutAndRest(a);
        assert.ok(holdsRecords(a));
        await a.run(signIn(OWNER));
        await syncAll();
        assert.deepEqual([amountsOn(b), a.outbox], [[5000], []]);
    });
}

for (const otherWrites of [false, true]) {
    test(`an older data folder is noticed${otherWrites ? ', though another phone has written since' : ''}`, async (t) => {
        const { server, a, b, pay, syncAll } = await twoPhones(t);
        const goBack = await server.snapshot();
        await pay(a, 1);
        await a.sync();
        await goBack();
        if (otherWrites) await pay(b, 2).then(b.sync);
        await syncAll();
        await a.restart();
        const amounts = otherWrites ? [1, 2] : [1];
        assert.deepEqual([amountsOn(a), amountsOn(b), a.outbox], [amounts, amounts, []]);
    });
}

test('an older data folder that returns between a push and its pull loses nothing', async (t) => {
    const { server, a, b, pay, syncAll } = await twoPhones(t);
    const goBack = await server.snapshot();
    await pay(a);
    a.intercept = async (request) => {
        const reply = await server.send(request);
        a.intercept = server.send;
        await goBack();
        return reply;
    };
    await syncAll();
    assert.deepEqual(amountsOn(b), [5000]);
});

test('the same older folder, put back again while a phone is noticing it, loses nothing', async (t) => {
    const { server, a, b, pay, syncAll } = await twoPhones(t);
    const goBack = await server.snapshot();
    await pay(a).then(a.sync);
    await goBack();
    a.intercept = async (request) => {
        const reply = await server.send(request);
        a.intercept = server.send;
        await goBack();
        return reply;
    };
    await syncAll();
    assert.deepEqual(amountsOn(b), [5000]);
});

test('after a wipe, both phones give all that they hold to a new account', async (t) => {
    const { server, a, b, pay, edit, newPhone } = await twoPhones(t);
    await a.run(saveSettings({ language: 'mr', business_name: 'Joshi Caterers' }));
    await edit(a, { venue: 'Shubham Hall' });
    await pay(a, 1).then(a.sync);
    await pay(a, 2);
    await a.run(keepDraft('vendor', { name: 'Gupta' }));
    await pay(b, 3).then(b.sync);
    const before = withoutOwner(a.records);
    await server.wipe();
    await signOutAndRest(b);
    assert.equal(await a.sync(), false);
    assert.deepEqual([standingsOn(a), standingsOn(b)], [['lost'], ['lost']]);

    await a.run(signUp(OWNER));
    assert.equal(a.gate, 'gift');
    await a.run(takeLostRecords());
    await a.sync();
    await a.restart();
    assert.deepEqual([withoutOwner(a.records), a.outbox, a.gate], [before, [], null]);
    assert.deepEqual(a.state.replica.drafts, { vendor: { name: 'Gupta' } });

    await b.run(signIn(OWNER));
    await b.sync();
    await b.run(takeLostRecords());
    await b.sync();
    const third = await newPhone();
    await third.sync();
    assert.deepEqual([amountsOn(third), b.outbox], [[1, 2, 3], []]);
});

test('a server that was started on the wrong folder costs a sign-in and nothing else', async (t) => {
    const { server, a, b, pay, syncAll } = await twoPhones(t);
    const mend = await server.snapshot();
    await pay(a);
    await server.wipe();
    await a.sync();
    await mend();
    await signInAgain(a);
    await syncAll();
    assert.deepEqual(amountsOn(b), [5000]);
});

test('a deleted account is erased from the other phone, which says why', async (t) => {
    const { a, b, pay } = await twoPhones(t);
    await pay(b);
    await b.run(keepDraft('vendor', { name: 'Gupta' }));
    const { ownerId } = b.signIn;
    await a.run(deleteAccount(OWNER));
    await b.sync();
    await b.restart();
    for (const phone of [a, b])
        assert.doesNotMatch(JSON.stringify([[...phone.storage.values], await phone.vault.read()]), new RegExp(ownerId));
    assert.deepEqual([a.state.phone.wasDeleted, b.state.phone.wasDeleted], [false, true]);
});
