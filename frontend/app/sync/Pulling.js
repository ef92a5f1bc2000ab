import { FORMAT } from '@catering/domain/records/format.js';
import { LIMITS } from '@catering/domain/values/limits.js';
import { createInbox } from '../store/inbox.js';

// A whole pull starts with a small page, and sizes the rest by how long the last took.
const FIRST_PAGE_RECORDS = 250;
const FEWEST_RECORDS = 50;
const PAGE_MS = 10_000;

// A pull that ends sooner than this would only be slowed by storing its pages twice.
const STORE_EVERY_MS = 3000;

const countOf = (records) => Object.values(records).reduce((count, rows) => count + rows.length, 0);

/** A pull in progress, from the cursor `from`. A whole one keeps its pages on the disk, so that it outlives a restart. */
export default class Pulling {
    count = 0;
    total = null;
    #limit;
    #unstored = [];
    #parts = [];
    #storedAt;
    #world;

    /** With no `since`, the pull is whole, and carries on from stored pages if they are of that `epoch`. */
    static async start(world, { from, epoch, since }) {
        const pulling = new Pulling(world, { from, epoch, since });
        const stored = pulling.isWhole && (await world.disk.readIncoming(world.ownerId));
        if (stored && (!epoch || stored.epoch === epoch)) pulling.#resume(stored);
        return pulling;
    }

    constructor(world, { from, epoch, since }) {
        Object.assign(this, { from, epoch, since, isWhole: !since, inbox: createInbox(!since) });
        this.#world = world;
        this.#storedAt = world.clock.now();
        if (this.isWhole) this.#limit = FIRST_PAGE_RECORDS;
    }

    #resume({ epoch, since, total, parts, pages }) {
        Object.assign(this, { epoch, since, total });
        this.#parts = parts;
        for (const records of pages) {
            this.inbox.add(records);
            this.count += countOf(records);
        }
    }

    /** What to ask the server for next. */
    get query() {
        return { since: this.since, limit: this.#limit, format: FORMAT };
    }

    add({ records, next, epoch, more, left }, tookMs) {
        const count = countOf(records);
        this.inbox.add(records);
        Object.assign(this, { since: next, epoch, count: this.count + count });
        if (!this.isWhole || !more) return;
        if (left !== undefined) this.total = this.count + left;
        const fitting = Math.max(FEWEST_RECORDS, Math.floor((count * PAGE_MS) / Math.max(tookMs, 1)));
        this.#limit = fitting < LIMITS.recordsPerPage ? fitting : undefined;
        this.#unstored.push(records);
        if (this.#world.clock.now() - this.#storedAt >= STORE_EVERY_MS) this.store();
    }

    /** Stores the pages that the disk lacks. If it cannot, a restart fetches them again. */
    store() {
        const { clock, disk, ownerId } = this.#world;
        if (this.#unstored.length === 0) return;
        this.#storedAt = clock.now();
        const { epoch, since, total } = this;
        const mark = { epoch, since, total, parts: this.#parts };
        const { parts, stored } = disk.writeIncoming(ownerId, mark, this.#unstored.splice(0));
        this.#parts = parts;
        return stored;
    }
}
