import { formatOf } from '#domain/records/format.js';
import { withDefaults } from '#domain/records/withDefaults.js';
import { heldBy } from './links.js';
import { stampAfter } from './stamp.js';

// One Marathi letter would make a whole page a two-byte string, which is slower to join, encode and parse.
const asciiJson = (record) =>
    JSON.stringify(record).replace(
        /[\u0080-\uffff]/g,
        (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );

function addTo(setsByName, name, key) {
    if (!setsByName.has(name)) setsByName.set(name, new Set());
    setsByName.get(name).add(key);
}

const addCount = (counts, key, change) => counts.set(key, (counts.get(key) ?? 0) + change);

/** Reads the keys that `known` lacks. One that the account never had stays there as undefined. */
async function fill(known, keys, read, valueOf) {
    const unread = keys.filter((key) => !known.has(key) && known.set(key, undefined));
    for (const row of await read(unread)) known.set(row.key, valueOf(row));
}

/**
 * The part of an account that one push touches, held in memory so that the push reads and writes in a few statements.
 * An entry is `{ table, record, deletedIn }`, where `deletedIn` is the `deletion` of the write that deleted the record.
 * Entries are put in a draft, which each change either keeps or drops.
 */
export default class WorkingSet {
    #queries;
    #stored = new Map();
    #storedDeletions = new Map();
    #kept = new Map();
    #draft = new Map();
    // How many live records link to a key, and what the kept and the drafted entries add to that.
    #storedHolds = new Map();
    #keptHolds = new Map();
    #draftHolds = new Map();
    // This only grows, so it lists candidates, which are checked against the entries when asked for.
    #deletedTogether = new Map();

    constructor(queries) {
        this.#queries = queries;
    }

    load(keys) {
        return fill(this.#stored, keys, this.#queries.byKeys, ({ table_name, deleted_in, body }) => ({
            table: table_name,
            record: withDefaults(table_name, JSON.parse(body)),
            deletedIn: deleted_in,
            bytes: body.length,
        }));
    }

    /** Enough for `deletionOf`, which is all that is asked of a record that is only linked to. */
    loadDeletions(keys) {
        return fill(this.#storedDeletions, keys, this.#queries.deletionsOf, (row) => row.deleted_in);
    }

    async loadHoldsOn(keys) {
        for (const { key, holders } of await this.#queries.holdsOn(keys)) this.#storedHolds.set(key, holders);
    }

    /** A loaded record's entry, or undefined if the account never had it. */
    get(key) {
        return this.#draft.get(key) ?? this.#kept.get(key) ?? this.#stored.get(key);
    }

    /** A record's `deletedIn`: null while it is live, and undefined if the account never had it. */
    deletionOf(key) {
        const entry = this.get(key);
        return entry ? entry.deletedIn : this.#storedDeletions.get(key);
    }

    put(key, entry) {
        const before = this.get(key);
        if (before) for (const target of heldBy(before)) addCount(this.#draftHolds, target, -1);
        for (const target of heldBy(entry)) addCount(this.#draftHolds, target, 1);
        this.#draft.set(key, entry);
        if (entry.deletedIn) addTo(this.#deletedTogether, entry.deletedIn, key);
    }

    drafted() {
        return [...this.#draft];
    }

    /** Whether a drafted record may link to a deleted one: it does, or the one that it links to is not loaded. */
    mayHoldDeleted() {
        for (const key of this.#draftHolds.keys()) if (this.deletionOf(key) !== null) return true;
        return false;
    }

    keepDraft() {
        for (const [key, entry] of this.#draft) this.#kept.set(key, entry);
        for (const [key, change] of this.#draftHolds) addCount(this.#keptHolds, key, change);
        this.dropDraft();
    }

    dropDraft() {
        this.#draft.clear();
        this.#draftHolds.clear();
    }

    /** Whether a live record links to this one, whose holds must have been loaded. */
    isHeld(key) {
        const counts = [this.#storedHolds, this.#keptHolds, this.#draftHolds];
        return counts.reduce((holders, holds) => holders + (holds.get(key) ?? 0), 0) > 0;
    }

    /** Loads the records that a change deleted and that are deleted still, and resolves to their keys. */
    async loadDeletedIn(changeId) {
        for (const { key } of await this.#queries.deletedIn(changeId)) addTo(this.#deletedTogether, changeId, key);
        const candidates = [...this.#deletedTogether.get(changeId)];
        await this.load(candidates);
        return candidates.filter((key) => this.get(key)?.deletedIn === changeId);
    }

    /** Each kept record of these tables as `{ before, after }`. A new one has no `before`. */
    editsIn(tables) {
        const edits = [];
        for (const [key, { table, record }] of this.#kept)
            if (tables.includes(table)) edits.push({ before: this.#stored.get(key)?.record, after: record });
        return edits;
    }

    /** Writes what was kept, each record under a new stamp, and resolves to `{ first, last, addedBytes, format }`. */
    async save(lastStamp, now) {
        const rows = [];
        const first = stampAfter(lastStamp, now);
        let addedBytes = 0;
        let format = 1;
        for (const [key, entry] of this.#kept) {
            const body = asciiJson(entry.record);
            rows.push([key, entry.table, first + rows.length, entry.deletedIn, body]);
            addedBytes += body.length - (this.#stored.get(key)?.bytes ?? 0);
            format = Math.max(format, formatOf(entry.table, entry.record));
        }
        await this.#queries.save(rows);
        await this.#queries.addHolders([...this.#keptHolds].filter(([, change]) => change !== 0));
        return { first: rows[0]?.[2], last: rows.at(-1)?.[2] ?? lastStamp, addedBytes, format };
    }
}
