import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { change, vendor } from './testing/changes.js';
import { spawnServer } from './testing/serverProcess.js';
import { emptyDatabase, newOwner, ownerOn } from './testing/testServer.js';

const KILLS = 50;
const WRITES_A_CHANGE = 5;

async function pullVendors(owner, since) {
    const vendors = [];
    for (let page = { next: since, more: true }; ;) {
        page = await owner.pull(page.next);
        vendors.push(...(page.records.vendor ?? []));
        if (!page.more) return { vendors, next: page.next };
    }
}

it(`loses nothing acknowledged and leaves no half change over ${KILLS} kills mid-write`, async (test) => {
    const env = await emptyDatabase(test);
    const acknowledged = [];
    let account;
    let cutShort = 0;

    async function writeUntilKilled(owner) {
        for (;;) {
            const name = `change ${Math.random()}`;
            const writes = Array.from({ length: WRITES_A_CHANGE }, () => vendor(name));
            const results = await owner.push(change(1, ...writes)).catch(() => null);
            if (!results) return cutShort++;
            assert.equal(results[0].status, 200);
            acknowledged.push(name);
        }
    }

    for (let kill = 0; kill < KILLS; kill++) {
        const server = await spawnServer(test, env);
        account ??= await newOwner(server);
        const owner = ownerOn(server, account);
        await owner.pull();
        const writers = [1, 2, 3].map(() => writeUntilKilled(owner));
        await sleep(30 + kill * 2);
        await server.stop('SIGKILL');
        await Promise.all(writers);
    }

    const rowsByChange = new Map();
    const { vendors } = await pullVendors(ownerOn(await spawnServer(test, env), account));
    for (const { name } of vendors) rowsByChange.set(name, (rowsByChange.get(name) ?? 0) + 1);
    test.diagnostic(`${acknowledged.length} changes acknowledged, ${cutShort} cut short`);
    assert.deepEqual(new Set(rowsByChange.values()), new Set([WRITES_A_CHANGE]));
    assert.deepEqual(
        acknowledged.filter((name) => !rowsByChange.has(name)),
        [],
    );
});

it('lets a reader miss no row while four writers use two servers on one database', async (test) => {
    const env = await emptyDatabase(test);
    const servers = [await spawnServer(test, env), await spawnServer(test, env)];
    const account = await newOwner(servers[0]);
    const owners = servers.map((server) => ownerOn(server, account));

    let isWriting = true;
    const writing = Promise.all(
        [0, 1, 0, 1].map(async (at) => {
            for (let count = 0; count < 500; count++)
                assert.deepEqual(await owners[at].outcomes(change(1, vendor())), [200]);
        }),
    ).finally(() => (isWriting = false));

    const seen = new Set();
    for (let round = 0, next, isLast = false; !isLast; round++) {
        isLast = !isWriting;
        const pulled = await pullVendors(owners[round % 2], next);
        for (const { id } of pulled.vendors) seen.add(id);
        next = pulled.next;
    }
    await writing;
    assert.equal(seen.size, 2000);
});

it('shuts down cleanly, having logged nothing about its users', async (test) => {
    const server = await spawnServer(test, await emptyDatabase(test));
    const owner = await newOwner(server);
    await owner.push(change(1, vendor()));
    await owner.send('POST', '/sync', '{ "changes": "Gupta');
    await owner.send('DELETE', '/account', { password: 'a wrong one' });
    assert.equal(await server.stop('SIGTERM'), 0);
    assert.equal(server.output(), `Catering Business Manager is running at ${server.url}\n`);
});
