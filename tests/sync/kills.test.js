import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { takeLostRecords } from '../../frontend/app/commands/lostRecords.js';
import { discardChange } from '../../frontend/app/commands/outbox.js';
import { signIn, signOut, signUp } from '../../frontend/app/commands/session.js';
import { isCacheKey } from '../../frontend/app/store/diskFormat.js';
import { amountsOn, OWNER, save, signInAgain, twoPhones } from '../support/family.js';
import { liveValues } from './simulation/checks.js';

/**
 * Plays a scene again and again, killing phone `a` one stored key later each time, until the job gets to its end.
 * `stage(family)` resolves to `{ job, afterKill }`.
 */
function killAtEachWrite(name, stage) {
    test(`a kill at each write of ${name}`, async (t) => {
        let keys = 0;
        for (; ; keys++) {
            const family = await twoPhones(t);
            const { job, afterKill } = await stage(family);
            const wasKilled = await family.a.killAfter(keys, job);
            if (!wasKilled) await family.a.restart();
            await afterKill(wasKilled);
            if (!wasKilled) break;
        }
        assert.ok(keys > 0);
        t.diagnostic(`${keys} kills`);
    });
}

async function assertAllHold({ a, b, syncAll }, amounts) {
    await syncAll();
    await a.restart();
    assert.deepEqual([amountsOn(a), a.outbox], [amounts, []]);
    assert.deepEqual(liveValues(a.records), liveValues(b.records));
    assert.equal(a.records.all('booking_log').length, amounts.length);
}

const bucketsStored = ({ storage }) =>
    [...storage.values.keys()].filter((key) => key.includes('/records/')).map((key) => key.replace(/\/\d+$/, ''));

killAtEachWrite('three payments', (family) => {
    const acknowledged = [];
    return {
        async job() {
            for (const amount of [1, 2, 3]) await family.pay(family.a, amount).then(() => acknowledged.push(amount));
        },
        async afterKill() {
            assert.deepEqual(amountsOn(family.a), acknowledged);
            await assertAllHold(family, acknowledged);
        },
    };
});

killAtEachWrite('a round of sync', async (family) => {
    const { a, b, pay, edit } = family;
    await pay(b, 1);
    await edit(b, { venue: 'Shubham Hall' });
    await b.sync();
    for (const amount of [2, 3]) await pay(a, amount);
    const before = liveValues(a.records);
    return {
        job: a.sync,
        async afterKill() {
            await b.sync();
            const shown = liveValues(a.records);
            assert.ok([before, liveValues(b.records)].some((whole) => isDeepStrictEqual(shown, whole)));
            await pay(a, 4);
            await assertAllHold(family, [1, 2, 3, 4]);
            assert.equal(new Set(bucketsStored(a)).size, bucketsStored(a).length, 'an old edition was left behind');
        },
    };
});

killAtEachWrite('a sign-out', async (family) => {
    const { a, pay } = family;
    await pay(a, 1);
    return {
        job: () => a.run(signOut()).then(a.sync),
        async afterKill() {
            if (a.signIn.status === 'signedIn') assert.deepEqual(amountsOn(a), [1]);
            else {
                await a.sync();
                assert.deepEqual([[...a.storage.values.keys()].filter(isCacheKey), await a.vault.read()], [[], null]);
            }
            await signInAgain(a);
            await assertAllHold(family, [1]);
        },
    };
});

killAtEachWrite('a sign-in and first sync', async (family) => {
    const { a, pay } = family;
    await pay(a, 1);
    await a.run(signOut());
    return {
        job: () => a.run(signIn(OWNER)).then(a.sync),
        async afterKill() {
            const counts = ['customer', 'booking', 'customer_payment'].map((table) => a.records.all(table).length);
            assert.deepEqual(counts, a.status.lastSyncedAt ? [1, 1, 1] : [0, 0, 0]);
            await a.run(signIn(OWNER));
            await assertAllHold(family, [1]);
        },
    };
});

killAtEachWrite('sending back after a restore', async (family) => {
    const { a, server, pay, edit } = family;
    const restore = await server.backUp();
    await pay(a, 1);
    await edit(a, { venue: 'Shubham Hall' });
    await a.sync();
    await pay(a, 2);
    await restore();
    await a.run(signIn(OWNER));
    const before = liveValues(a.records);
    return {
        job: a.sync,
        async afterKill() {
            assert.deepEqual(liveValues(a.records), before);
            await assertAllHold(family, [1, 2]);
        },
    };
});

killAtEachWrite('giving lost records to a new account', async (family) => {
    const { a, server, pay, newPhone } = family;
    await pay(a, 1).then(a.sync);
    await pay(a, 2);
    await server.wipe();
    await a.sync();
    await a.run(signUp(OWNER));
    return {
        job: () => a.run(takeLostRecords()),
        async afterKill() {
            if (a.gate) await a.run(takeLostRecords());
            await a.sync();
            const other = await newPhone();
            await other.sync();
            assert.deepEqual([amountsOn(other), a.outbox], [[1, 2], []]);
        },
    };
});

killAtEachWrite('a discard', async (family) => {
    const { a, pay } = family;
    await save(a, 'vendor', { name: 'Unwanted' });
    await pay(a, 1);
    return {
        job: () => a.run(discardChange(a.outbox[0].id)),
        async afterKill(wasKilled) {
            await assertAllHold(family, [1]);
            assert.equal(a.records.all('vendor').length, wasKilled ? 1 : 0);
        },
    };
});
