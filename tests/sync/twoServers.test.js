import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn, signOut, signUp } from '../../frontend/app/commands/session.js';
import { amountsOn, OWNER, signInAgain, standingsOn, twoPhones } from '../support/family.js';
import { serverOnDisk } from '../support/serverOnDisk.js';

const OTHER = 'https://other.example';

test('a second server hears nothing of the first, which gets its queue and sign-out when the phone returns', async (t) => {
    const { server, a, b, pay, syncAll } = await twoPhones(t);
    const other = await serverOnDisk();
    t.after(other.close);
    const heard = [];
    a.intercept = (request) => (request.server === OTHER ? heard.push(request) && other : server).send(request);
    await pay(a);
    const { ownerId, token } = await a.vault.read();
    const [{ id: changeId }] = a.outbox;
    await a.run(signOut());

    await a.run(signUp({ ...OWNER, server: OTHER }));
    await a.restart();
    assert.deepEqual([await a.sync(), a.gate, a.outbox, standingsOn(a)], [true, null, [], ['leaving']]);
    await a.run(signOut()).then(a.sync);
    await a.run(signIn({ ...OWNER, server: OTHER })).then(a.sync);
    assert.doesNotMatch(JSON.stringify(heard), new RegExp([ownerId, token, changeId].join('|')));

    await signInAgain(a);
    await syncAll();
    assert.deepEqual(amountsOn(b), [5000]);
    assert.equal((await server.send({ method: 'get', url: '/sync', token })).status, 401);
});
