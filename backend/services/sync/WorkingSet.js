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

/**
 * The part of an account that one push touches, held in memory so that the push reads and writes in a few statements.
 * An entry is `{ table, record, deletedIn }`, where `deletedIn` is the `deletion` of the write that deleted the record.
 * Entries are put in a draft, which each change either keeps or drops.
 */
export default class WorkingSet {
    #queries;
    #stored = new Map();
    #kept = new Map();
    #draft = new Map();
    // These two only grow, so they list candidates, which are checked against the entries when asked for.
    #holders = new Map();
    #deletedTogether = new Map();

    constructor(queries) {
        this.#queries = queries;
    }

    async load(keys) {
        const unread = [...new Set(keys)].filter((key) => !this.#stored.has(key));
        for (const key of unread) this.#stored.set(key, undefined);
        for (const { key, table_name, deleted_in, body } of await this.#queries.byKeys(unread)) {
            this.#stored.set(key, {
                table: table_name,
                record: JSON.parse(body),
                deletedIn: deleted_in,
                bytes: body.length,
            });
        }
    }

    async loadHoldersOf(keys) {
        const links = await this.#queries.linksTo([...new Set(keys)]);
        for (const { source, target } of links) addTo(this.#holders, target, source);
    }

    /** A loaded record's entry, or undefined if the account never had it. */
    get(key) {
        return this.#draft.get(key) ?? this.#kept.get(key) ?? this.#stored.get(key);
    }

    put(key, entry) {
        this.#draft.set(key, entry);
        for (const target of heldBy(entry)) addTo(this.#holders, target, key);
        if (entry.deletedIn) addTo(this.#deletedTogether, entry.deletedIn, key);
    }

    drafted() {
        return [...this.#draft];
    }

    keepDraft() {
        for (const [key, entry] of this.#draft) this.#kept.set(key, entry);
        this.dropDraft();
    }

    dropDraft() {
        this.#draft.clear();
    }

    /** Whether a live record links to this one, whose holders must have been loaded. */
    isHeld(key) {
        for (const source of this.#holders.get(key) ?? []) {
            const holds = this.get(source) ? heldBy(this.get(source)).includes(key) : !this.#stored.has(source);
            if (holds) return true;
        }
        return false;
    }

    /** Loads the records that a change deleted and that are deleted still, and resolves to their keys. */
    async loadDeletedIn(changeId) {
        for (const { key } of await this.#queries.deletedIn(changeId)) addTo(this.#deletedTogether, changeId, key);
        const candidates = [...this.#deletedTogether.get(changeId)];
        await this.load(candidates);
        return candidates.filter((key) => this.get(key)?.deletedIn === changeId);
    }

    /** Writes what was kept, each record under a new stamp, and resolves to the last stamp and the bytes added. */
    async save(lastStamp, now) {
        const rows = [];
        const unlinked = [];
        const links = [];
        let stamp = lastStamp;
        let addedBytes = 0;
        for (const [key, entry] of this.#kept) {
            stamp = stampAfter(stamp, now);
            const body = asciiJson(entry.record);
            rows.push({ key, table_name: entry.table, stamp, deleted_in: entry.deletedIn, body });
            addedBytes += body.length - (this.#stored.get(key)?.bytes ?? 0);
            const before = this.#stored.get(key) ? heldBy(this.#stored.get(key)) : [];
            const after = heldBy(entry);
            if (before.join() === after.join()) continue;
            if (before.length > 0) unlinked.push(key);
            links.push(...after.map((target) => ({ source: key, target })));
        }
        await this.#queries.save(rows);
        await this.#queries.removeLinksFrom(unlinked);
        await this.#queries.addLinks(links);
        return { stamp, addedBytes };
    }
}
