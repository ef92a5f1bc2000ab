import assert from 'node:assert/strict';
import { chmodSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import Sqlite from 'better-sqlite3';
import { samplesOf } from '../tests/upgrade/samples.js';
import { sqliteFileIn } from './database/sqlite.js';
import { restore } from './services/upkeep/backup.js';
import { withDatabase } from './services/upkeep/withDatabase.js';
import { startServer } from './startServer.js';
import { change, vendor } from './testing/changes.js';
import { spawnServer } from './testing/serverProcess.js';
import { call, emptyDatabase, newOwner, scratchFolder } from './testing/testServer.js';

const HOUR = 3_600_000;
const filesIn = (folder) => readdirSync(folder).map((name) => path.join(folder, name));
const modeOf = (file) => statSync(file).mode & 0o777;
const start = (settings) => startServer({ port: 0, passwordCost: { N: 16, r: 1, p: 1 }, ...settings });

function countIn(file, table) {
    const database = new Sqlite(file, { readonly: true });
    const count = database.prepare(`select count(*) from ${table}`).pluck().get();
    database.close();
    return count;
}

it('backs up at start and once a day, and keeps 14 days', async (test) => {
    test.mock.timers.enable({ apis: ['Date', 'setInterval'], now: Date.parse('2027-03-01T10:00:00Z') });
    const dataDir = scratchFolder(test);
    const folder = path.join(dataDir, 'backups');
    const days = () => readdirSync(folder).flatMap((name) => /^catering-2027-03-(\d\d)/.exec(name)?.[1] ?? []);
    const server = await start({ dataDir });
    await (await newOwner(server)).push(change(0, vendor()));
    writeFileSync(path.join(folder, 'by-hand.sqlite'), '');
    test.mock.timers.tick(24 * HOUR);
    await server.close();
    assert.deepEqual(days(), ['01', '02']);

    for (const hours of [23, ...Array(15).fill(24)]) {
        test.mock.timers.tick(hours * HOUR);
        await (await start({ dataDir })).close();
    }
    assert.deepEqual([days().length, days()[0], days().at(-1)], [15, '04', '18']);
    const [byHand, latest] = [filesIn(folder)[0], filesIn(folder).at(-1)];
    assert.equal(path.basename(byHand), 'by-hand.sqlite');
    assert.deepEqual([countIn(latest, 'record'), countIn(latest, 'session'), modeOf(latest)], [1, 0, 0o600]);
    assert.equal((await restore({ dataDir: scratchFolder(test) }, latest)).restored, 1);
});

it('keeps old backups beside a database that was wiped', async (test) => {
    const backupDir = scratchFolder(test);
    writeFileSync(path.join(backupDir, 'catering-2020-01-01T100000.000Z.sqlite'), '');
    await (await start({ dataDir: scratchFolder(test), backupDir })).close();
    assert.equal(readdirSync(backupDir).length, 2);
});

it('backs up the old schema before a migration, and migrates nothing if it cannot', async (test) => {
    const dataDir = samplesOf('1.0.0').dataFolder(test);
    const backupDir = path.join(sqliteFileIn(dataDir), 'under-a-file');
    await assert.rejects(start({ dataDir, backupDir }), /under-a-file/);
    assert.equal(countIn(sqliteFileIn(dataDir), 'kysely_migration'), 4);

    await (await start({ dataDir })).close();
    const [backup, ...others] = filesIn(path.join(dataDir, 'backups'));
    assert.deepEqual([countIn(backup, 'kysely_migration'), countIn(backup, 'record'), others], [4, 25, []]);
});

it("keeps the database's files private, also those that an earlier release left open", async (test) => {
    const [fresh, old] = [path.join(scratchFolder(test), 'by-mkdir'), samplesOf('1.1.0').dataFolder(test)];
    mkdirSync(fresh, { mode: 0o755 });
    chmodSync(sqliteFileIn(old), 0o644);
    for (const dataDir of [fresh, old]) {
        const server = await start({ dataDir });
        const modes = ['', '-wal', '-shm'].map((ending) => modeOf(sqliteFileIn(dataDir) + ending));
        await server.close();
        assert.deepEqual(modes, [0o600, 0o600, 0o600]);
    }
});

it('fails its health check while the database takes no writes', async (test) => {
    const env = await emptyDatabase(test);
    const [healthy, broken] = [await spawnServer(test, env), await spawnServer(test, env)];
    assert.equal((await call(healthy, 'GET', '/health')).status, 200);
    await withDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL }, ({ sql }) =>
        sql.schema.alterTable('attempt').renameTo('out_of_reach').execute(),
    );
    assert.deepEqual(await call(broken, 'GET', '/health'), { status: 500, body: { error: 'server_error' } });
});

it('does not start on a WEB_DIR that holds no app', async (test) => {
    const env = { ...(await emptyDatabase(test)), WEB_DIR: scratchFolder(test) };
    await assert.rejects(spawnServer(test, env), /could not start: WEB_DIR .* has no index.html/);
});

it('reads no large body on a route that has no use for one', async (test) => {
    const server = await spawnServer(test, await emptyDatabase(test));
    const { token } = await newOwner(server);
    for (const route of ['/auth/login', '/auth/signup', '/auth/logout', '/account/password', '/nowhere']) {
        const { status } = await call(server, 'POST', route, { token, body: '['.repeat(9000) });
        assert.equal(status, 413, route);
    }
});
