import assert from 'node:assert/strict';
import { randomUUID, scryptSync } from 'node:crypto';
import { describe, it } from 'node:test';
import { Kysely, Migrator } from 'kysely';
import { addAccount } from '../database/accounts.js';
import * as first from '../database/migrations/001-accounts.js';
import { postgresEngine } from '../database/postgres.js';
import { sqliteEngine } from '../database/sqlite.js';
import { startServer } from '../startServer.js';
import { syncSuite } from '../testing/syncSuite.js';
import { call, emptyDatabase, logIn, PASSWORD } from '../testing/testServer.js';

const DAY_MS = 86_400_000;

describe('signing in', () => {
    const suite = syncSuite();
    const post = (route, body) => call(suite.server, 'POST', route, { body });

    it('takes digits in either script, in the email and the password', async () => {
        const { body } = await post('/auth/signup', { email: 'asha१२@example.com', password: 'पुरणपोळी१2' });
        for (const digits of ['12', '१२', '1२']) {
            const reply = await logIn(suite.server, { email: `asha${digits}@example.com` }, `पुरणपोळी${digits}`);
            assert.equal(reply.body.owner_id, body.owner_id);
        }
        assert.equal((await post('/auth/signup', { email: 'asha12@example.com', password: PASSWORD })).status, 409);
    });

    it('ends a token that was unused for 180 days, and no other', async (test) => {
        const { owner } = suite;
        const start = Date.now();
        test.mock.timers.enable({ apis: ['Date'], now: start });
        const statusOn = async (day) => {
            test.mock.timers.setTime(start + day * DAY_MS);
            return (await owner.send('GET', '/sync')).status;
        };
        assert.deepEqual([await statusOn(179), await statusOn(358), await statusOn(538)], [200, 200, 401]);
    });

    it('tells a deleted account from one that it never knew', async () => {
        const { owner } = suite;
        const standingOf = async (owner_id) => (await post('/auth/standing', { owner_id })).body.standing;
        assert.deepEqual([await standingOf(owner.owner_id), await standingOf(randomUUID())], ['open', 'unknown']);
        await owner.send('DELETE', '/account', { password: PASSWORD });
        assert.equal(await standingOf(owner.owner_id), 'deleted');
    });

    it('replaces the recovery code with the password, when asked to', async () => {
        const { owner } = suite;
        const change = { password: PASSWORD, new_password: PASSWORD, new_recovery_code: true };
        const { body } = await owner.send('POST', '/account/password', change);
        const recover = async ({ recovery_code }) =>
            (await post('/auth/recover', { email: owner.email, recovery_code, password: PASSWORD })).status;
        assert.deepEqual([await recover(owner), await recover(body)], [401, 200]);
    });
});

it('opens accounts that were made when digits counted as typed', async (test) => {
    const { DATABASE_URL: databaseUrl, DATA_DIR: dataDir } = await emptyDatabase(test);
    const sql = new Kysely((databaseUrl ? postgresEngine : sqliteEngine)({ databaseUrl, dataDir }));
    await new Migrator({
        db: sql,
        provider: { getMigrations: async () => ({ '001-accounts': first }) },
    }).migrateToLatest();
    const old = { 'a१२@example.com': 'password१२', 'b१२@example.com': 'password१2', 'b12@example.com': 'password34' };
    for (const [email, password] of Object.entries(old)) {
        const key = scryptSync(password, 'salt', 32, { N: 16, r: 1, p: 1 }).toString('base64url');
        await addAccount(sql, { id: email, email, password_hash: `scrypt$16$1$1$salt$${key}`, recovery_hash: '' });
    }
    await sql.destroy();

    const server = await startServer({ databaseUrl, dataDir, port: 0 });
    try {
        const ownerOf = async (email, password) => (await logIn(server, { email }, password)).body.owner_id;
        const twoPhones = await Promise.all([1, 2].map(() => ownerOf('b१२@example.com', 'password१2')));
        assert.deepEqual(twoPhones, ['b१२@example.com', 'b१२@example.com']);
        for (const digits of ['12', '१२', '1२'])
            assert.equal(await ownerOf('b१२@example.com', `password${digits}`), 'b१२@example.com');
        assert.equal(await ownerOf('b१२@example.com', 'password१3'), undefined);
        for (const [email, password] of Object.entries(old)) assert.equal(await ownerOf(email, password), email);
        assert.equal(await ownerOf('a12@example.com', 'password12'), 'a१२@example.com');
        assert.equal(await ownerOf('b12@example.com', 'password३४'), 'b12@example.com');
        assert.equal(await ownerOf('a12@example.com', 'password13'), undefined);
    } finally {
        await server.close();
    }
});
