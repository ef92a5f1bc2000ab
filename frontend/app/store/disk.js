import Refusal from '@catering/domain/records/Refusal.js';
import { lazyBucket, Table } from '@catering/domain/records/Table.js';
import { recordSet } from '@catering/domain/records/recordSet.js';
import { KEYS, migrateStorage } from './diskFormat.js';
import { takingTurns } from './turns.js';

const asEntries = (pairs) => pairs.map(([key, value]) => [key, JSON.stringify(value)]);

function changedBuckets(ownerId, confirmed, saved) {
    const entries = [];
    for (const [name, table] of Object.entries(confirmed.tables)) {
        table.buckets.forEach((bucket, at) => {
            if (bucket !== saved?.tables[name]?.buckets[at])
                entries.push([KEYS.bucket(ownerId, name, at), [...bucket().values()]]);
        });
    }
    return entries;
}

/**
 * The phone's storage, as the store needs it. Each call runs alone, also among browser tabs; one that fails tells
 * `onFault` and rejects with a Refusal. `onDamage` hears of stored records that turned out to be unreadable.
 */
export function createDisk(storage, { onFault, onDamage }) {
    const inTurn = takingTurns();
    const unremoved = new Set();
    let saved = {}; // the account as this tab last read or wrote it

    const guarded =
        (code, job) =>
        (...args) =>
            inTurn(() => storage.exclusively(() => job(...args))).catch((error) => {
                const refusal = error instanceof Refusal ? error : new Refusal(code);
                onFault(refusal.code);
                throw refusal;
            });
    const reading = (job) => guarded('storage_unreadable', job);
    const writing = (job) => guarded('storage_full', job);

    const readValues = async (keys) => (await storage.read(keys)).map((text) => (text ? JSON.parse(text) : null));
    const keysUnder = async (prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));
    const readOutbox = async (ownerId) => (await readValues(await keysUnder(KEYS.change(ownerId)))).filter(Boolean);

    function parseBucket(text) {
        try {
            return JSON.parse(text);
        } catch {
            onDamage();
            return [];
        }
    }

    async function readConfirmed(ownerId) {
        const keys = await keysUnder(KEYS.buckets(ownerId));
        const tables = {};
        (await storage.read(keys)).forEach((text, index) => {
            const [name, at] = keys[index].split('/').slice(-2);
            (tables[name] ??= new Table()).buckets[at] = lazyBucket(() => parseBucket(text));
        });
        return recordSet(tables);
    }

    async function readDrafts(ownerId) {
        const prefix = KEYS.draft(ownerId);
        const keys = await keysUnder(prefix);
        const values = await readValues(keys);
        return Object.fromEntries(keys.map((key, index) => [key.slice(prefix.length), values[index]]));
    }

    async function writeConfirmed({ ownerId, confirmed, cursor }, onDisk) {
        const whole = onDisk?.epoch !== cursor.epoch || saved.cursor?.epoch !== cursor.epoch;
        // Another tab has stored a later pull; older buckets under its cursor would leave a gap for good.
        if (!whole && onDisk.next > cursor.next) return;
        const buckets = changedBuckets(ownerId, confirmed, whole ? null : saved.confirmed);
        if (buckets.length > 0) await storage.write(asEntries(buckets));
        if (whole) {
            const written = new Set(buckets.map(([key]) => key));
            await storage.remove((await keysUnder(KEYS.buckets(ownerId))).filter((key) => !written.has(key)));
        }
        await storage.write(asEntries([[KEYS.cursor(ownerId), cursor]]));
        saved = { ownerId, confirmed, cursor };
    }

    return {
        readPhone: reading(async () => {
            await migrateStorage(storage);
            const [session, preferences, clockOffset] = await readValues([
                KEYS.session,
                KEYS.preferences,
                KEYS.clockOffset,
            ]);
            return { session, preferences: preferences ?? {}, clockOffset: clockOffset ?? 0 };
        }),

        readOutbox: reading(readOutbox),

        readAccount: reading(async (ownerId) => {
            const [cursor] = await readValues([KEYS.cursor(ownerId)]);
            // Buckets without a cursor are a first sync that was cut short.
            const confirmed = cursor ? await readConfirmed(ownerId) : recordSet();
            const [outbox, drafts] = [await readOutbox(ownerId), await readDrafts(ownerId)];
            saved = { ownerId, confirmed, cursor };
            unremoved.clear();
            return { ...saved, outbox, drafts };
        }),

        write: writing((pairs) => storage.write(asEntries(pairs))),
        remove: writing((keys) => storage.remove(keys)),

        /** Stores what a pull brought: buckets, then the cursor, and only then the removal of confirmed changes. */
        saveAccount: writing(async (account) => {
            const { ownerId, cursor, settled } = account;
            if (!cursor || ownerId !== saved.ownerId || cursor === saved.cursor) return;
            if (settled !== saved.settled) for (const id of settled) unremoved.add(KEYS.change(ownerId, id));
            const [session, onDisk] = await readValues([KEYS.session, KEYS.cursor(ownerId)]);
            if (session?.ownerId !== ownerId) return;
            await writeConfirmed(account, onDisk);
            if (unremoved.size > 0) await storage.remove([...unremoved]);
            unremoved.clear();
            saved = { ...saved, cursor, settled };
            onFault(null);
        }),

        /** The cursor goes first, so that a kill halfway leaves nothing that looks like a whole cache. */
        eraseAccount: writing(async (ownerId, { keepOutbox }) => {
            saved = {};
            await storage.remove([KEYS.cursor(ownerId)]);
            const keys = await keysUnder(KEYS.owner(ownerId));
            await storage.remove(keys.filter((key) => !(keepOutbox && key.startsWith(KEYS.change(ownerId)))));
        }),
    };
}
