import { randomUUID } from 'node:crypto';
import Refusal from '#domain/records/Refusal.js';
import { recordsFrom } from '#domain/records/recordSet.js';
import { createSender } from '../../frontend/app/services/api.js';
import { createDisk } from '../../frontend/app/store/disk.js';
import { KEYS } from '../../frontend/app/store/diskFormat.js';
import * as selectors from '../../frontend/app/store/selectors.js';
import { createSyncedStore } from '../../frontend/app/sync/createSyncedStore.js';
import { memoryStorage, memoryVault } from './memoryStorage.js';
import { newId } from './newId.js';

const LONG_AGO = '2020-01-01T00:00:00.000Z';

async function seedAccount(storage, vault, rows) {
    const ownerId = randomUUID();
    const stamp = (row) => ({ owner_id: ownerId, created_at: LONG_AGO, updated_at: LONG_AGO, ...row });
    const confirmed = recordsFrom(
        Object.fromEntries(Object.entries(rows).map(([table, list]) => [table, list.map(stamp)])),
    );
    const disk = createDisk(storage, { onFault() {} });
    await vault.write({ ownerId, token: 'no server' });
    await disk.write([[KEYS.session, { ownerId, email: 'owner@example.com' }]]);
    await disk.readReplica(ownerId);
    const cursor = { next: LONG_AGO, epoch: randomUUID(), syncedAt: LONG_AGO };
    await disk.saveReplica({ ownerId, confirmed, cursor, settled: [] });
}

/**
 * The app's real store, commands and sync on in-memory storage. With a `url` it starts signed out. Without one it is
 * offline and signed in to an account that holds `rows`, `{ booking: [...] }`. It syncs only on `sync()`, unless
 * `loop.start()` is called. Give two phones one `storage` and `vault` to make them two browser tabs.
 */
export async function startPhone({ url, today, rows = {}, storage, vault = memoryVault(), ...world } = {}) {
    const sendToServer = createSender(() => url);
    let life;
    let daysMovedMs = 0;

    const phone = {
        storage: storage ?? memoryStorage(),
        vault,
        clockError: 0, // milliseconds ahead of the true time
        offline: !url,
        /** Replace it to lose or alter a request or its reply. */
        intercept: (request, send) => send(request),

        run: async (thunk) => phone.store.dispatch(thunk),
        sync: () => phone.loop.now(),
        goOffline: () => void (phone.offline = true),
        goOnline: () => void (phone.offline = false),
        /** Moves this phone's clock, and the server's as this phone hears it. */
        setToday: (day) => void (daysMovedMs = new Date(`${day}T12:00:00`) - Date.now()),

        /** Runs `job`, and restarts the app just before it would write or remove more than `keys` keys. True if it did. */
        async killAfter(keys, job) {
            const death = new Promise((die) => Object.assign(life, { keysLeft: keys, die }));
            const wasKilled = await Promise.race([job().then(() => false), death.then(() => true)]);
            life.keysLeft = Infinity;
            if (wasKilled) await phone.restart();
            return wasKilled;
        },

        /** Kills the app, so that nothing more of it reaches the disk or the server, and opens it again. */
        async restart() {
            phone.loop?.stop();
            const thisLife = (life = { keysLeft: Infinity });
            const isAlive = () => life === thisLife && thisLife.keysLeft >= 0;
            const whileAlive =
                (call) =>
                (...args) =>
                    isAlive() ? call(...args) : new Promise(() => {});
            const mortal = (call) => (value) => {
                if (--thisLife.keysLeft < 0) thisLife.die();
                return whileAlive(call)(value);
            };
            const keyByKey = (call) => async (items) => {
                for (const item of items) await mortal(call)([item]);
            };
            const { store, opened, sync } = createSyncedStore({
                storage: {
                    ...phone.storage,
                    write: keyByKey(phone.storage.write),
                    remove: keyByKey(phone.storage.remove),
                },
                vault: { read: vault.read, write: mortal(vault.write), clear: mortal(vault.clear) },
                newId,
                ...world,
                clock: { now: () => Date.now() + daysMovedMs + phone.clockError },
                send: whileAlive(async (request) => {
                    if (phone.offline) throw new Refusal('needs_internet');
                    const reply = await phone.intercept(request, sendToServer);
                    return { ...reply, date: reply.date + daysMovedMs };
                }),
            });
            Object.assign(phone, { store, loop: sync });
            await opened;
        },
    };
    const views = {
        state: (state) => state,
        records: selectors.selectRecords,
        outbox: selectors.selectOutbox,
        status: selectors.selectSyncStatus,
        signIn: selectors.selectSignIn,
        gate: selectors.selectGate,
        preferences: selectors.selectPreferences,
    };
    for (const [name, select] of Object.entries(views))
        Object.defineProperty(phone, name, { get: () => select(phone.store.getState()) });

    if (today) phone.setToday(today);
    if (!url && !storage) await seedAccount(phone.storage, vault, rows);
    await phone.restart();
    return phone;
}
