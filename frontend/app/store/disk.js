import Refusal from '@catering/domain/records/Refusal.js';
import { recordSet } from '@catering/domain/records/recordSet.js';
import pLimit from 'p-limit';
import { readBuckets, writeBuckets } from './bucketFiles.js';
import { isCacheKey, KEYS, keysUnder, migrateStorage, parseStored } from './diskFormat.js';

// What it held cannot be known, but the owner must hear that something was lost.
const damagedChange = (id) => ({
    id,
    updated_at: new Date(0).toISOString(),
    writes: [],
    order: 0,
    refusal: { error: 'change_damaged' },
});

/**
 * The phone's storage, as the store needs it. Each call runs alone, also among browser tabs; one that fails tells
 * `onFault` and rejects with a Refusal. `onDamage` hears of stored records that turned out to be unreadable.
 */
export function createDisk(storage, { onFault, onDamage }) {
    const inTurn = pLimit(1);
    const unremoved = new Set();
    let saved = {}; // the replica as this tab last read or wrote it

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

    const readValues = async (keys) => (await storage.read(keys)).map(parseStored);

    /** `[name, value]` for each key under a prefix. */
    async function readUnder(prefix) {
        const keys = await keysUnder(storage, prefix);
        return (await readValues(keys)).map((value, index) => [keys[index].slice(prefix.length), value]);
    }

    const readOutbox = async (ownerId) =>
        (await readUnder(KEYS.change(ownerId))).map(([id, change]) => (change?.writes ? change : damagedChange(id)));

    async function writeConfirmed(replica, onDisk) {
        const { epoch, next } = replica.cursor;
        const followsOn = onDisk?.epoch === epoch && saved.cursor?.epoch === epoch;
        // Another tab has stored a later pull; older buckets under its cursor would leave a gap for good.
        if (followsOn && onDisk.next > next) return;
        await writeBuckets(storage, replica, onDisk, followsOn ? saved.confirmed : null);
        saved = { ...saved, confirmed: replica.confirmed };
    }

    /** The cursor goes first, so that a kill halfway leaves nothing that looks like a whole cache. */
    async function erase(isUnwanted) {
        const keys = (await storage.keys()).filter(isUnwanted);
        const isCursor = (key) => key.endsWith('/cursor');
        for (const some of [keys.filter(isCursor), keys.filter((key) => !isCursor(key))])
            if (some.length > 0) await storage.remove(some);
    }

    return {
        readPhone: reading(async () => {
            await migrateStorage(storage);
            const keys = [KEYS.session, KEYS.preferences, KEYS.clockOffset];
            const texts = await storage.read(keys);
            const [session, preferences, clockOffset] = texts.map(parseStored);
            // Finishes a sign-out that was cut short. If it cannot, the next start will.
            if (!texts[0]) await erase(isCacheKey).catch(() => {});
            return { session, preferences: preferences ?? {}, clockOffset: clockOffset ?? 0 };
        }),

        readOutbox: reading(readOutbox),

        readReplica: reading(async (ownerId) => {
            const [stored] = await readValues([KEYS.cursor(ownerId)]);
            const { editions, next, epoch, syncedAt } = stored ?? {};
            const cursor = editions ? { next, epoch, syncedAt } : null;
            const confirmed = cursor ? await readBuckets(storage, ownerId, editions, onDamage) : recordSet();
            const outbox = await readOutbox(ownerId);
            const drafts = Object.fromEntries(
                (await readUnder(KEYS.draft(ownerId))).filter(([, value]) => value !== null),
            );
            saved = { ownerId, confirmed, cursor };
            unremoved.clear();
            return { ...saved, outbox, drafts };
        }),

        write: writing((pairs) => storage.write(pairs.map(([key, value]) => [key, JSON.stringify(value)]))),
        remove: writing((keys) => storage.remove(keys)),

        /** Stores what a pull brought: buckets, then the cursor, and only then the removal of confirmed changes. */
        saveReplica: writing(async (replica) => {
            const { ownerId, cursor, settled } = replica;
            if (!cursor || ownerId !== saved.ownerId || cursor === saved.cursor) return;
            if (settled !== saved.settled) for (const id of settled) unremoved.add(KEYS.change(ownerId, id));
            const [session, onDisk] = await readValues([KEYS.session, KEYS.cursor(ownerId)]);
            if (session?.ownerId !== ownerId) return;
            await writeConfirmed(replica, onDisk?.editions ? onDisk : null);
            if (unremoved.size > 0) await storage.remove([...unremoved]);
            unremoved.clear();
            saved = { ...saved, cursor, settled };
            onFault(null);
        }),

        eraseReplica: writing((ownerId, { keepOutbox }) => {
            saved = {};
            return erase((key) => key.startsWith(KEYS.owner(ownerId)) && (!keepOutbox || isCacheKey(key)));
        }),
    };
}
