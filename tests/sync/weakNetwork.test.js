import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { FORMAT } from '#domain/records/format.js';
import Refusal from '#domain/records/Refusal.js';
import { changePassword, renewRecoveryCode, signOutOtherPhones } from '../../frontend/app/commands/account.js';
import { deleteAccount, recoverAccount, signIn, signUp } from '../../frontend/app/commands/session.js';
import { createSender } from '../../frontend/app/services/api.js';
import { KEYS } from '../../frontend/app/store/diskFormat.js';
import { amountsOn, OWNER, save, twoPhones } from '../support/family.js';

const calling =
    (method, ...args) =>
    (dispatch, getState, { api }) =>
        api[method](...args);

const CALLS = {
    signUp: signUp(OWNER),
    signIn: signIn(OWNER),
    recover: recoverAccount({ ...OWNER, recovery_code: 'code' }),
    changePassword: changePassword({ ...OWNER, new_password: 'another long one' }),
    renewCode: renewRecoveryCode(OWNER),
    signOutOthers: signOutOtherPhones(),
    deleteAccount: deleteAccount({ password: 'a wrong one' }),
    upload: calling('post', '/media', new ArrayBuffer(1)),
    download: calling('get', '/media/key'),
    startJob: calling('post', '/ai/jobs', {}),
    readJob: calling('get', '/ai/jobs/id'),
};
const PAGE = '<html>Back soon</html>';
const FOREIGN_REPLIES = [
    ...[200, 201, 202, 302, 400, 401, 426].map((status) => ({ status, data: PAGE })),
    ...[{}, { status: 'ok' }, '', Buffer.from(PAGE)].map((data) => ({ status: 200, data })),
    { status: 401, data: { error: 'Proxy sign-in needed' } },
];

test("no call takes a proxy's page for success, a lock-out or the time", async (t) => {
    const { a, pay } = await twoPhones(t);
    await pay(a);
    const stored = new Map(a.storage.values);
    for (const reply of FOREIGN_REPLIES) {
        a.intercept = async () => ({ ...reply, date: Date.UTC(2001, 0) });
        for (const [name, call] of Object.entries(CALLS))
            await assert.rejects(a.run(call), { code: 'server_error' }, name);
        assert.deepEqual([await a.sync(), a.status.syncFault, a.status.waiting], [false, 'server_error', 1]);
    }
    assert.deepEqual([a.signIn.status, a.storage.values], ['signedIn', stored]);
});

async function withVendors(t, count) {
    const family = await twoPhones(t);
    for (let made = 0; made < count; made++) await save(family.a, 'vendor', { name: `Gupta ${made}` });
    await family.a.sync();
    return family;
}

/** Each page takes 20 seconds by the phone's clock. `asked` fills with the pages' sizes. */
function slowPages(phone, server, afterPage = () => {}) {
    const asked = [];
    phone.intercept = async (request) => {
        const reply = await server.send(request);
        if (request.method !== 'get') return reply;
        await afterPage(asked.length);
        asked.push(Object.values(reply.data.records).flat().length);
        phone.clockError += 20_000;
        return reply;
    };
    return asked;
}

test('a slow first sync shows its progress and no record, and carries on after a kill', async (t) => {
    const { server, newPhone } = await withVendors(t, 498);
    const phone = await newPhone();
    const { promise: hasStalled, resolve: stall } = withResolvers();
    const first = slowPages(phone, server, (pages) => pages === 2 && new Promise(() => stall()));
    phone.sync();
    await hasStalled;
    await sleep(10);
    const count = first[0] + first[1];
    assert.ok(first[1] <= first[0] / 2, 'a slow page is followed by a smaller one');
    assert.deepEqual(phone.status.fetched, { count, total: 500 });
    assert.deepEqual([phone.gate, phone.records.all('vendor')], ['firstSync', []]);

    await phone.restart();
    const second = slowPages(phone, server);
    await phone.sync();
    await phone.restart();
    assert.deepEqual([second, phone.gate, phone.records.all('vendor').length], [[500 - count], null, 498]);
    assert.ok(![...phone.storage.values.keys()].some((key) => key.includes('/incoming/')));
});

function withResolvers() {
    let resolve;
    return { promise: new Promise((given) => (resolve = given)), resolve };
}

const SPOILERS = {
    'a stored page is missing': ({ storage }) =>
        storage.values.delete([...storage.values.keys()].find((key) => key.includes('/incoming/'))),
    'the server has gone back': (phone, goBack) => goBack(),
};
for (const [name, spoil] of Object.entries(SPOILERS)) {
    test(`a first sync starts again when ${name}`, async (t) => {
        const { server, a, newPhone } = await twoPhones(t);
        const phone = await newPhone();
        const goBack = await server.snapshot();
        for (let made = 0; made < 300; made++) await save(a, 'vendor', { name: 'Gupta' });
        await a.sync();
        slowPages(phone, server, (pages) => pages === 1 && Promise.reject(new Refusal('needs_internet')));
        assert.equal(await phone.sync(), false);
        await spoil(phone, goBack);
        await phone.restart();
        phone.intercept = server.send;
        await phone.sync();
        const counts = ['vendor', 'booking'].map((table) => phone.records.all(table).length);
        assert.deepEqual(counts, [name.includes('server') ? 0 : 300, 1]);
    });
}

test('a push that goes silent is sent again in smaller batches', async (t) => {
    const { server, a } = await twoPhones(t);
    for (let made = 0; made < 100; made++) await save(a, 'vendor', { name: 'Gupta', supplies: 'x'.repeat(2000) });
    a.intercept = (request) => {
        if (JSON.stringify(request).length < 20_000) return server.send(request);
        throw Object.assign(new Refusal('needs_internet'), { wentSilent: true });
    };
    assert.deepEqual([await a.sync(), await a.sync(), await a.sync(), a.outbox], [false, false, true, []]);
});

test('a request is given up on only when nothing comes', async (t) => {
    const server = createServer(async (request, response) => {
        for (let part = 0; part < 12; part++) await sleep(250).then(() => response.write('x'));
        if (request.url === '/slow') response.end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => server.close().closeAllConnections());
    const send = createSender(() => `http://127.0.0.1:${server.address().port}`, 2000);
    const [slow] = await Promise.all([
        send({ url: '/slow' }),
        assert.rejects(send({ url: '/stalled' }), { code: 'needs_internet', wentSilent: true }),
    ]);
    assert.equal(slow.data.length, 12);
});

test('an app too old for the account shows no figures, also offline, and goes on sending its queue', async (t) => {
    const { server, a, b, edit, pay } = await twoPhones(t);
    await edit(a, { tax_rate: 5 }).then(a.sync);
    await pay(b);
    b.intercept = (request) => server.send({ ...request, params: { ...request.params, format: 1 } });
    assert.equal(await b.sync(), false);
    b.goOffline();
    await b.restart();
    await a.sync();
    assert.deepEqual([b.gate, amountsOn(a)], ['update', [5000]]);

    // The update: the note on the disk is then of an earlier format than the app's.
    const session = JSON.parse(b.storage.values.get(KEYS.session));
    b.storage.values.set(KEYS.session, JSON.stringify({ ...session, tooOldAt: FORMAT - 1 }));
    await b.restart();
    assert.equal(b.gate, null);
});
