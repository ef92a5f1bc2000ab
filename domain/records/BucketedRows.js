import { groupBy } from '../values/collections.js';

/** Part of the phone's stored format. */
const BUCKET_COUNT = 64;

// Past this many changed rows, building an index afresh is cheaper than mending it.
const SMALL_CHANGE = 200;
const NONE = Object.freeze([]);

export const bucketOf = (id) => parseInt(id.slice(-2), 16) & (BUCKET_COUNT - 1);
const isLive = (row) => !row.deleted_at;

/**
 * Some of a table's rows. `load` runs at first use, so a table that no screen reads is never parsed, and one that is
 * only listed is never indexed by id.
 */
export function lazyBucket(load) {
    let rows;
    let byId;
    const bucket = {
        rows() {
            rows ??= load();
            load = null;
            return rows;
        },
        byId() {
            if (!byId) {
                byId = new Map();
                for (const row of bucket.rows()) byId.set(row.id, row);
            }
            return byId;
        },
    };
    return bucket;
}

const bucketFrom = (byId) => ({ rows: () => [...byId.values()], byId: () => byId });

/** An immutable table in hashed buckets. A change copies only the buckets that it touches. */
export class BucketedRows {
    constructor(buckets = []) {
        this.buckets = buckets;
        this.indexes = new Map();
    }

    stored(id) {
        return typeof id === 'string' ? this.buckets[bucketOf(id)]?.byId().get(id) : undefined;
    }

    everyRow() {
        return [].concat(...this.buckets.filter(Boolean).map((bucket) => bucket.rows()));
    }

    all() {
        return (this.live ??= this.everyRow().filter(isLive));
    }

    lookUp(name, keyOf, key) {
        // All empty tables are one object, whose index would be handed to whichever of them is filled first.
        if (this.buckets.length === 0) return NONE;
        let index = this.indexes.get(name);
        if (!index) this.indexes.set(name, (index = { keyOf, groups: groupBy(this.all(), keyOf) }));
        return index.groups.get(key) ?? NONE;
    }

    withRows(rows) {
        const copies = [];
        for (const row of rows) {
            const at = bucketOf(row.id);
            (copies[at] ??= new Map(this.buckets[at]?.byId())).set(row.id, row);
        }
        const next = new BucketedRows(this.buckets.slice());
        copies.forEach((copy, at) => (next.buckets[at] = bucketFrom(copy)));
        if (rows.length <= SMALL_CHANGE) this.handIndexesTo(next, new Set(rows.map((row) => row.id)));
        return next;
    }

    // The indexes move rather than being copied; this table, now outdated, builds its own again if it is ever asked.
    handIndexesTo(next, changedIds) {
        for (const { keyOf, groups } of this.indexes.values()) {
            for (const id of changedIds) {
                const [before, after] = [this.stored(id), next.stored(id)];
                if (before && isLive(before)) {
                    const others = groups.get(keyOf(before)).filter((row) => row !== before);
                    groups.set(keyOf(before), others);
                }
                if (isLive(after)) groups.set(keyOf(after), [...(groups.get(keyOf(after)) ?? NONE), after]);
            }
        }
        [next.indexes, this.indexes] = [this.indexes, next.indexes];
    }

    patched(rowsById) {
        return new PatchedRows(this, rowsById);
    }
}

/** A few rows laid over a table, whose buckets and indexes it goes on using. */
class PatchedRows {
    constructor(base, patch) {
        this.base = base;
        this.patch = patch;
        this.indexes = new Map();
    }

    stored(id) {
        return this.patch.get(id) ?? this.base.stored(id);
    }

    // An untouched list keeps its identity, so what the rules have worked out from it stays cached.
    over(baseRows, patchRows) {
        if (patchRows.length === 0 && !baseRows.some((row) => this.patch.has(row.id))) return baseRows;
        return baseRows.filter((row) => !this.patch.has(row.id)).concat(patchRows);
    }

    everyRow() {
        return this.over(this.base.everyRow(), [...this.patch.values()]);
    }

    livePatch() {
        return [...this.patch.values()].filter(isLive);
    }

    all() {
        return (this.live ??= this.over(this.base.all(), this.livePatch()));
    }

    lookUp(name, keyOf, key) {
        if (!this.indexes.has(name)) this.indexes.set(name, groupBy(this.livePatch(), keyOf));
        return this.over(this.base.lookUp(name, keyOf, key), this.indexes.get(name).get(key) ?? NONE);
    }

    patched(rowsById) {
        return new PatchedRows(this.base, new Map([...this.patch, ...rowsById]));
    }
}

/** Both versions of each row that differs between two states of a table, or null where too much does to be worth listing. */
export function differingRows(one, other) {
    if (one === other) return [];
    const unshared = (table, beside) =>
        (table.base ?? table).buckets.filter((bucket, at) => bucket !== (beside.base ?? beside).buckets[at]);
    const buckets = [...unshared(one, other), ...unshared(other, one)];
    if (buckets.length >= BUCKET_COUNT) return null;
    const ids = new Set([...(one.patch?.keys() ?? []), ...(other.patch?.keys() ?? [])]);
    for (const bucket of buckets) for (const { id } of bucket.rows()) ids.add(id);
    return [...ids]
        .filter((id) => one.stored(id) !== other.stored(id))
        .flatMap((id) => [one.stored(id), other.stored(id)].filter(Boolean));
}
