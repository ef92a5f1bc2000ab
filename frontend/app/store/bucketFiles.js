import { BucketedRows, lazyBucket } from '@catering/domain/records/BucketedRows.js';
import { recordSet } from '@catering/domain/records/recordSet.js';
import { withDefaults } from '@catering/domain/records/withDefaults.js';
import { KEYS, keysUnder, parseStored } from './diskFormat.js';
import { takeText } from './inbox.js';

// A stored bucket is never overwritten. A pull writes its buckets under a new edition number, and then the cursor,
// whose `editions` names the edition of every bucket. So a kill at any point leaves the old pull or the new, whole.

const keysOf = (ownerId, editions) =>
    Object.entries(editions).map(([name, edition]) => KEYS.bucket(ownerId, name, edition));

/** The records that a stored cursor's `editions` name. A bucket that proves unreadable is empty, and `onDamage` hears. */
export async function readBuckets(storage, ownerId, editions, onDamage) {
    const texts = await storage.read(keysOf(ownerId, editions));
    const tables = {};
    Object.keys(editions).forEach((name, index) => {
        const [table, at] = name.split('/');
        const text = texts[index];
        (tables[table] ??= new BucketedRows()).buckets[at] = lazyBucket(() => {
            const rows = parseStored(text);
            if (Array.isArray(rows)) return rows.map((row) => withDefaults(table, row));
            onDamage();
            return [];
        });
    });
    return recordSet(tables);
}

/**
 * Stores `confirmed` with its `cursor`, in place of the cursor `onDisk`. Given `before`, records that the disk holds
 * already, it writes only the buckets that differ from those.
 */
export async function writeBuckets(storage, { ownerId, confirmed, cursor }, onDisk, before) {
    const edition = (onDisk?.edition ?? 0) + 1;
    const editions = before ? { ...onDisk.editions } : {};
    const entries = [];
    for (const [table, { buckets }] of Object.entries(confirmed.tables)) {
        buckets.forEach((bucket, at) => {
            if (bucket === before?.tables[table]?.buckets[at]) return;
            const name = `${table}/${at}`;
            editions[name] = edition;
            entries.push([KEYS.bucket(ownerId, name, edition), takeText(bucket)]);
        });
    }
    if (entries.length > 0) await storage.write(entries);
    await storage.write([[KEYS.cursor(ownerId), JSON.stringify({ ...cursor, edition, editions })]]);
    if (before && entries.length === 0) return;
    const inUse = new Set(keysOf(ownerId, editions));
    await storage.remove((await keysUnder(storage, KEYS.buckets(ownerId))).filter((key) => !inUse.has(key)));
}
