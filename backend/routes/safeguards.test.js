import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { it } from 'node:test';
import { readSettings } from '../settings.js';
import { startServer } from '../startServer.js';
import { change, vendor } from '../testing/changes.js';
import { call, logIn, newOwner, ownerOn, PASSWORD, scratchFolder, startTestServer } from '../testing/testServer.js';

async function serverWith(test, options) {
    const server = await startTestServer(options);
    test.after(server.close);
    return server;
}

const viaProxy = (address) => ({ 'x-forwarded-proto': 'https', 'x-forwarded-for': address });
const signUp = (server, email, headers) =>
    call(server, 'POST', '/auth/signup', { body: { email, password: PASSWORD }, headers });
const statusesOf = (owners) => Promise.all(owners.map(async (owner) => (await owner.send('GET', '/sync')).status));

it('signs out other phones on request, and when the password changes', async (test) => {
    const server = await serverWith(test);
    const owner = await newOwner(server);
    const otherPhone = async () => ownerOn(server, (await logIn(server, owner)).body);

    const first = await otherPhone();
    await owner.send('POST', '/auth/logout-others');
    assert.deepEqual(await statusesOf([owner, first]), [200, 401]);

    const second = await otherPhone();
    const changePassword = async (password, new_password) =>
        (await owner.send('POST', '/account/password', { password, new_password })).body;
    assert.deepEqual(await changePassword('a wrong one', 'masale bhat'), {
        error: 'wrong_password',
        field: 'password',
    });
    assert.deepEqual(await changePassword(PASSWORD, 'short'), { error: 'password_too_short', field: 'new_password' });
    await changePassword(PASSWORD, 'masale bhat');
    assert.deepEqual(await statusesOf([owner, second]), [200, 401]);
    assert.deepEqual(
        [(await logIn(server, owner)).status, (await logIn(server, owner, 'masale bhat')).status],
        [401, 200],
    );
});

it('replaces the recovery code', async (test) => {
    const server = await serverWith(test);
    const owner = await newOwner(server);
    const renewed = (await owner.send('POST', '/account/recovery-code', { password: PASSWORD })).body;
    const recover = async ({ recovery_code }) =>
        (
            await call(server, 'POST', '/auth/recover', {
                body: { email: owner.email, recovery_code, password: PASSWORD },
            })
        ).status;
    assert.deepEqual([await recover(owner), await recover(renewed)], [401, 200]);
});

it('slows wrong passwords after ten, and still lets the owner in', async (test) => {
    const server = await serverWith(test, { trustProxy: 'loopback', guessStepMs: 500 });
    const owner = { email: 'asha@example.com' };
    const [stranger, home] = [viaProxy('192.0.2.1'), viaProxy('192.0.2.2')];
    await signUp(server, owner.email, home);

    const burst = Promise.all(Array.from({ length: 40 }, () => logIn(server, owner, 'a wrong one', stranger)));
    assert.equal((await logIn(server, owner, PASSWORD, home)).status, 200);
    const statuses = (await burst).map(({ status }) => status);
    const checked = statuses.filter((status) => status === 401).length;
    assert.ok(checked > 10 && checked < 20, `${checked} guesses were checked`);
    assert.equal(statuses.filter((status) => status === 429).length, 40 - checked);
    assert.equal((await logIn(server, owner, PASSWORD, stranger)).status, 200);
});

it('limits sign-ups from one address, exactly', async (test) => {
    const server = await serverWith(test, { trustProxy: 'loopback', signUpsPerHour: 20 });
    const burst = await Promise.all(
        Array.from({ length: 25 }, (_, at) => signUp(server, `${at}@example.com`, viaProxy('192.0.2.1'))),
    );
    assert.deepEqual(
        burst.filter(({ status }) => status !== 201),
        Array(5).fill({ status: 429, body: { error: 'too_many_attempts' } }),
    );
    assert.equal((await signUp(server, 'other@example.com', viaProxy('192.0.2.2'))).status, 201);
});

it('refuses changes to a full account, which can still be read', async (test) => {
    const server = await serverWith(test, { recordBytesPerAccount: 2000 });
    const owner = await newOwner(server);
    const filling = change(0, ...Array.from({ length: 10 }, () => vendor()));
    assert.deepEqual(await owner.outcomes(filling), [200]);
    assert.deepEqual(await owner.outcomes(filling, change(1, vendor())), [200, 'account_full']);
    assert.equal((await owner.pull()).records.vendor.length, 10);
    assert.deepEqual(await (await newOwner(server)).outcomes(change(1, vendor())), [200]);
});

it('stores no secret as typed, and keeps no byte of a deleted account', async (test) => {
    const dataDir = scratchFolder(test);
    const server = await startServer({ dataDir, backupDir: scratchFolder(test), port: 0 });
    test.after(server.close);
    const onDisk = (texts) => {
        const files = Buffer.concat(readdirSync(dataDir).map((file) => readFileSync(path.join(dataDir, file))));
        return texts.filter((text) => files.includes(text));
    };
    const owner = await newOwner(server);
    await owner.push(change(0, ...Array.from({ length: 200 }, () => vendor('Gupta Kirana'))));
    await logIn(server, owner, 'a wrong one');
    const personal = [owner.email, owner.owner_id, 'Gupta Kirana'];
    assert.deepEqual(onDisk([...personal, PASSWORD, owner.token, owner.recovery_code]), personal);
    await owner.send('DELETE', '/account', { password: PASSWORD });
    assert.deepEqual(onDisk(personal), []);
});

it('does not listen beyond loopback unencrypted, nor serve what bypassed its proxy', async (test) => {
    await assert.rejects(startServer({ inMemory: true, port: 0, host: '0.0.0.0' }), /TLS_CERT/);
    assert.throws(() => readSettings({ TLS_CERT: 'cert.pem' }), /TLS_KEY/);
    const server = await serverWith(test, { trustProxy: 'loopback' });
    assert.deepEqual(await signUp(server, 'asha@example.com'), { status: 403, body: { error: 'https_required' } });
    assert.equal((await call(server, 'GET', '/health')).status, 200);
});

it('does TLS itself', async (test) => {
    const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => path.join(scratchFolder(test), name));
    const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...request.split(' '), '-out', certFile, '-keyout', keyFile], { stdio: 'ignore' });
    const server = await startServer({ inMemory: true, port: 0, tls: { certFile, keyFile } });
    test.after(server.close);
    const [reply] = await once(
        https.get(`${server.url}/health`, { ca: readFileSync(certFile), agent: false }),
        'response',
    );
    reply.resume();
    assert.equal(reply.statusCode, 200);
    assert.match(reply.headers['strict-transport-security'], /max-age/);
});
