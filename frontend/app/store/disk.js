import Refusal from '@catering/domain/records/Refusal.js';
import { recordSet } from '@catering/domain/records/recordSet.js';
import pLimit from 'p-limit';
import { readBuckets, writeBuckets } from './bucketFiles.js';
import { isCacheKey, KEYS, migrateStorage, parseStored } from './diskFormat.js';
import { partsOf, readIncoming, writeIncoming } from './incomingFiles.js';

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

    const readValue = async (key) => (await readValues([key]))[0];
    const isSignedIn = async (ownerId) => (await readValue(KEYS.session))?.ownerId === ownerId;

    async function update(key, change) {
        const value = change(await readValue(key));
        if (value) await storage.write([[key, JSON.stringify(value)]]);
        return value;
    }

    async function readCursor(ownerId) {
        const cursor = await readValue(KEYS.cursor(ownerId));
        return cursor?.editions ? cursor : null;
    }

    const storeIncoming = writing(async (ownerId, mark, parts) => {
        if (await isSignedIn(ownerId)) await writeIncoming(storage, ownerId, mark, parts);
    });

    /** `[name, value]` for each of the stored keys that is under a prefix. */
    async function readUnder(stored, prefix) {
        const keys = stored.filter((key) => key.startsWith(prefix));
        return (await readValues(keys)).map((value, index) => [keys[index].slice(prefix.length), value]);
    }

    const readOutbox = async (stored, ownerId) =>
        (await readUnder(stored, KEYS.change(ownerId))).map(([id, change]) =>
            change?.writes ? change : damagedChange(id),
        );

    async function readCopy(ownerId, whenDamaged) {
        const { editions, next, epoch, syncedAt } = (await readCursor(ownerId)) ?? {};
        const cursor = editions ? { next, epoch, syncedAt } : null;
        const confirmed = cursor ? await readBuckets(storage, ownerId, editions, whenDamaged) : recordSet();
        const stored = await storage.keys();
        const outbox = await readOutbox(stored, ownerId);
        const drafts = Object.fromEntries(
            (await readUnder(stored, KEYS.draft(ownerId))).filter(([, value]) => value !== null),
        );
        return { ownerId, confirmed, cursor, outbox, drafts };
    }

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
            const keys = [KEYS.session, KEYS.preferences, KEYS.clockOffset, KEYS.server, KEYS.kept, KEYS.wasDeleted];
            const [session, preferences, clockOffset, server, listed, wasDeleted] = await readValues(keys);
            // A kill can leave a copy listed that has been opened again.
            const { [session?.ownerId]: _, ...kept } = listed ?? {};
            return {
                session,
                preferences: preferences ?? {},
                clockOffset: clockOffset ?? 0,
                server,
                kept,
                wasDeleted: !!wasDeleted,
            };
        }),

        /** Ends the stored session, and lists its records as a kept copy. */
        setAside: writing(async (standing) => {
            const { ownerId, email } = (await readValue(KEYS.session)) ?? {};
            if (!ownerId) return;
            const server = await readValue(KEYS.server);
            await update(KEYS.kept, (kept) => ({ ...kept, [ownerId]: { email, server, standing } }));
            await storage.remove([KEYS.session]);
        }),

        needsReview: reading(async (ownerId) => !!(await readValue(KEYS.review(ownerId)))),
        readCursor: reading(readCursor),

        readOutbox: reading(async (ownerId) => readOutbox(await storage.keys(), ownerId)),

        readReplica: reading(async (ownerId) => {
            const replica = await readCopy(ownerId, onDamage);
            saved = { ownerId, confirmed: replica.confirmed, cursor: replica.cursor };
            unremoved.clear();
            return replica;
        }),

        readKeptCopy: reading((ownerId) => readCopy(ownerId, () => {})),

        readIncoming: reading((ownerId) => readIncoming(storage, ownerId).catch(() => null)),

        /** Adds pages to those that `mark` names. Returns the names of all `parts`, and when they are `stored`. */
        writeIncoming(ownerId, mark, pages) {
            const added = partsOf(pages, mark.since);
            const parts = [...mark.parts, ...added.map(([name]) => name)];
            return { parts, stored: storeIncoming(ownerId, { ...mark, parts }, added).catch(() => {}) };
        },

        write: writing((pairs) => storage.write(pairs.map(([key, value]) => [key, JSON.stringify(value)]))),
        remove: writing((keys) => storage.remove(keys)),
        update: writing(update),

        /** Stores what a pull brought: buckets, then the cursor, and only then the removal of confirmed changes. */
        saveReplica: writing(async (replica) => {
            const { ownerId, cursor, settled } = replica;
            if (!cursor || ownerId !== saved.ownerId || cursor === saved.cursor) return;
            if (settled !== saved.settled) for (const id of settled) unremoved.add(KEYS.change(ownerId, id));
            if (!(await isSignedIn(ownerId))) return;
            await writeConfirmed(replica, await readCursor(ownerId));
            if (unremoved.size > 0) await storage.remove([...unremoved]);
            unremoved.clear();
            saved = { ...saved, cursor, settled };
            onFault(null);
        }),

        eraseReplica: writing(async (ownerId, { wholly }) => {
            // Another tab may have opened the copy again.
            if (await isSignedIn(ownerId)) return;
            await erase((key) => key.startsWith(KEYS.owner(ownerId)) && (wholly || isCacheKey(key)));
        }),
    };
}
