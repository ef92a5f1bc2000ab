import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { startServer } from '../startServer.js';
import { change, vendor } from '../testing/changes.js';
import { syncSuite } from '../testing/syncSuite.js';
import { call, newOwner, PASSWORD, scratchFolder } from '../testing/testServer.js';

describe('accounts', () => {
    const suite = syncSuite();
    const post = (route, body) => call(suite.server, 'POST', `/auth/${route}`, { body });
    const statusWith = async (token) => (await call(suite.server, 'GET', '/sync', { token })).status;

    it('compares an email without case or outer spaces', async () => {
        const typed = { email: ` ${suite.owner.email.toUpperCase()} `, password: PASSWORD };
        assert.deepEqual(await post('signup', typed), { status: 409, body: { error: 'email_taken', field: 'email' } });
        assert.equal((await post('login', typed)).body.owner_id, suite.owner.owner_id);
    });

    it('names what is wrong with a sign-up', async () => {
        const errorOf = async (email, password) => (await post('signup', { email, password })).body.error;
        assert.equal(await errorOf('patil', PASSWORD), 'invalid_email');
        assert.equal(await errorOf('a@example.com', '1234567'), 'password_too_short');
        assert.equal(await errorOf('a@example.com', 'x'.repeat(201)), 'password_too_long');
        assert.equal(await errorOf('a@example.com', 12345678), 'bad_request');
    });

    it('answers a wrong password and an unknown email alike', async () => {
        for (const email of [suite.owner.email, 'nobody@example.com', 'a\0@example.com']) {
            const refusal = { status: 401, body: { error: 'wrong_credentials' } };
            assert.deepEqual(await post('login', { email, password: 'not the one' }), refusal);
        }
    });

    it('needs a token on every private route', async () => {
        for (const route of ['GET /sync', 'POST /sync', 'POST /auth/logout', 'DELETE /account']) {
            assert.equal((await call(suite.server, ...route.split(' '))).status, 401);
        }
    });

    it('kills only the token that logs out', async () => {
        const { owner } = suite;
        const other = await post('login', { email: owner.email, password: PASSWORD });
        assert.equal((await owner.send('POST', '/auth/logout')).status, 204);
        assert.deepEqual([await statusWith(owner.token), await statusWith(other.body.token)], [401, 200]);
    });

    it('recovers once with a code as people type it, and kills older tokens', async () => {
        const { email, recovery_code, token } = suite.owner;
        const typed = {
            email,
            password: 'नवीन पासवर्ड',
            recovery_code: recovery_code.toLowerCase().replaceAll('-', ' '),
        };
        const [won, lost] = (await Promise.all([post('recover', typed), post('recover', typed)])).sort(
            (a, b) => a.status - b.status,
        );
        assert.deepEqual([won.status, lost.status], [200, 401]);
        assert.deepEqual([await statusWith(token), await statusWith(won.body.token)], [401, 200]);
        assert.equal((await post('login', typed)).status, 200);
        assert.equal((await post('recover', { ...typed, recovery_code: won.body.recovery_code })).status, 200);
    });

    it('deletes one account, given its password', async () => {
        const { server, owner } = suite;
        const other = await newOwner(server);
        assert.equal((await owner.send('DELETE', '/account', { password: 'not the one' })).status, 403);
        assert.equal((await owner.send('DELETE', '/account', { password: PASSWORD })).status, 204);
        assert.deepEqual([await statusWith(owner.token), await statusWith(other.token)], [401, 200]);
        assert.deepEqual((await (await newOwner(server, owner.email)).pull()).records, {});
    });
});

it('keeps no secret in the SQLite files, and nothing of a deleted account', async (test) => {
    const dataDir = scratchFolder(test);
    const server = await startServer({ dataDir, backupDir: scratchFolder(test), port: 0 });
    test.after(server.close);
    const foundOnDisk = (...texts) =>
        texts.filter((text) =>
            readdirSync(dataDir).some((file) => readFileSync(path.join(dataDir, file)).includes(text)),
        );
    const owner = await newOwner(server);
    await owner.push(change(1, vendor('Gupta Kirana')));
    assert.deepEqual(foundOnDisk('Gupta Kirana', PASSWORD, owner.token, owner.recovery_code), ['Gupta Kirana']);
    await owner.send('DELETE', '/account', { password: PASSWORD });
    assert.deepEqual(foundOnDisk('Gupta Kirana', owner.email, owner.owner_id), []);
});
