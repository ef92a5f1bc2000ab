import assert from 'node:assert/strict';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { change, remove, vendor, wedding } from './testing/changes.js';
import { download, newPhoto } from './testing/mediaAndJobs.js';
import { operate, spawnServer } from './testing/serverProcess.js';
import { call, emptyDatabase, logIn, newOwner, ownerOn, PASSWORD, scratchFolder } from './testing/testServer.js';

async function backedUpServer(test) {
    const env = await emptyDatabase(test);
    const server = await spawnServer(test, env);
    const owners = [await newOwner(server), await newOwner(server)];
    const { all, customer } = wedding();
    await owners[0].push(change(0, ...all));
    const key = await newPhoto(server, owners[0]);
    const photo = { key, ...(await download(server, owners[0], key)) };
    const file = path.join(scratchFolder(test), 'monday.sqlite');
    await operate(env, 'backup', file);
    return { env, server, owners, customer, photo, file, saved: await owners[0].pull() };
}

const signedIn = async (server, owner, password) => ownerOn(server, (await logIn(server, owner, password)).body);

it('restores a running server under a new epoch, keeping later passwords, deletions and accounts', async (test) => {
    const { env, server, owners, file, saved } = await backedUpServer(test);
    const [owner, leaver] = owners;
    await owner.push(change(1, vendor()));
    await owner.send('POST', '/account/password', { password: PASSWORD, new_password: 'after a lost phone' });
    await leaver.send('DELETE', '/account', { password: PASSWORD });
    const newcomer = await newOwner(server);

    assert.match(await operate(env, 'restore', file), /restored: 1\b/);
    assert.equal((await owner.send('GET', '/sync')).status, 401);
    const restored = await (await signedIn(server, owner, 'after a lost phone')).pull();
    assert.deepEqual(restored.records, saved.records);
    assert.notEqual(restored.epoch, saved.epoch);
    assert.deepEqual([(await logIn(server, leaver)).status, (await logIn(server, newcomer)).status], [401, 200]);
});

it('restores onto a new machine, links and photos included', async (test) => {
    const { owners, customer, photo, file, saved } = await backedUpServer(test);
    const env = await emptyDatabase(test);
    await operate(env, 'restore', file);
    const server = await spawnServer(test, env);
    const owner = await signedIn(server, owners[0]);
    assert.deepEqual({ key: photo.key, ...(await download(server, owner, photo.key)) }, { ...photo, status: 200 });
    assert.deepEqual((await owner.pull()).records, saved.records);
    assert.deepEqual(await owner.outcomes(change(2, remove(customer))), ['still_linked']);
});

it('overwrites no backup, and restores nothing that is not one', async (test) => {
    const { env, owners, file, saved } = await backedUpServer(test);
    await assert.rejects(operate(env, 'backup', file), /already exists. Give another name/);
    assert.deepEqual(readdirSync(path.dirname(file)), ['monday.sqlite']);
    await assert.rejects(operate({ DATA_DIR: scratchFolder(test) }, 'backup', `${file}2`), /There is no database/);
    for (const [content, cause] of [
        ['', /holds no accounts/],
        ['some other file'.repeat(50), /not a database/],
    ]) {
        writeFileSync(file, content);
        await assert.rejects(operate(env, 'restore', file), cause);
    }
    assert.deepEqual(await owners[0].pull(), saved);
    await assert.rejects(operate(env, 'restore'), /Usage/);
});

it('names an account whose email was taken again, and restores it once that one is deleted', async (test) => {
    const { owners, file, saved } = await backedUpServer(test);
    const env = await emptyDatabase(test);
    const server = await spawnServer(test, env);
    const again = await newOwner(server, owners[0].email);
    await again.push(change(0, vendor()));
    const printed = await operate(env, 'restore', file);
    assert.match(printed, new RegExp(`restored: 1\\b[^]*Not restored: ${again.email}.*Delete my data`));
    const kept = await signedIn(server, again);
    assert.deepEqual(Object.keys((await kept.pull()).records), ['vendor']);

    await kept.send('DELETE', '/account', { password: PASSWORD });
    assert.doesNotMatch(await operate(env, 'restore', file), /Not restored/);
    assert.deepEqual((await (await signedIn(server, again)).pull()).records, saved.records);
});

it('makes a missing backup folder, backs up twice in a day, and restores into no mistyped folder', async (test) => {
    const { env, file } = await backedUpServer(test);
    const BACKUP_DIR = path.join(scratchFolder(test), 'not', 'there');
    for (const words of [[path.join(BACKUP_DIR, 'named.sqlite')], [], []])
        await operate({ ...env, BACKUP_DIR }, 'backup', ...words);
    assert.equal(readdirSync(BACKUP_DIR).length, 3);

    const DATA_DIR = path.join(scratchFolder(test), 'caterign');
    await assert.rejects(operate({ DATA_DIR }, 'restore', file), /no folder .*caterign\. Check DATA_DIR/);
    assert.equal(existsSync(DATA_DIR), false);
    await assert.rejects(operate(env, 'restore', `${file}2`), /There is no backup at/);
});

it('resets an account so that only the printed code opens it', async (test) => {
    const env = await emptyDatabase(test);
    const server = await spawnServer(test, env);
    const owner = await newOwner(server);
    const recovery_code = (await operate(env, 'reset', owner.email.toUpperCase())).trim().split(' ').at(-1);
    assert.deepEqual([(await owner.send('GET', '/sync')).status, (await logIn(server, owner)).status], [401, 401]);
    const body = { email: owner.email, recovery_code, password: 'a new password' };
    assert.equal((await call(server, 'POST', '/auth/recover', { body })).status, 200);
    await assert.rejects(operate(env, 'reset', 'nobody@example.com'), /No account/);
});

if (process.env.TEST_DATABASE_URL) {
    it('moves a SQLite install to PostgreSQL whole, and only into an empty database', async (test) => {
        const sqlite = { DATA_DIR: scratchFolder(test) };
        const owner = await newOwner(await spawnServer(test, sqlite));
        const sent = change(0, ...wedding().all);
        await owner.push(sent);
        const both = { ...sqlite, ...(await emptyDatabase(test)) };
        await operate(both, 'move-to-postgres');

        const moved = ownerOn(await spawnServer(test, both), owner);
        await moved.push(sent);
        const [before, after] = [await owner.pull(), await moved.pull()];
        assert.deepEqual([after.records, after.next], [before.records, before.next]);
        await assert.rejects(operate(both, 'move-to-postgres'), /already has accounts/);
    });
}
