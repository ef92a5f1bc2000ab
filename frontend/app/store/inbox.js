import { recordSet } from '@catering/domain/records/recordSet.js';
import { bucketOf } from '@catering/domain/records/BucketedRows.js';
import { groupBy } from '@catering/domain/values/collections.js';

const readyTexts = new WeakMap();

/** A bucket's rows as JSON. A text that an inbox made ready is given once, and then let go. */
export function takeText(bucket) {
    const text = readyTexts.get(bucket) ?? JSON.stringify(bucket.rows());
    readyTexts.delete(bucket);
    return text;
}

/**
 * Holds a pull's pages until the last has come. Those of a whole pull are serialised while the next is on its way,
 * since doing them all at the end would freeze the app.
 */
export function createInbox(isWhole) {
    const rows = {};
    const unserialised = [];
    const pieces = [];

    function serialise() {
        for (const [table, pageRows] of unserialised.splice(0))
            for (const [at, some] of groupBy(pageRows, ({ id }) => bucketOf(id)))
                pieces.push({ table, at, count: some.length, text: JSON.stringify(some).slice(1, -1) });
    }

    return {
        add(page) {
            for (const table in page) rows[table] = (rows[table] ?? []).concat(page[table]);
            if (!isWhole) return;
            unserialised.push(...Object.entries(page));
            setTimeout(serialise);
        },

        /** The account's records after this pull, given those before it. */
        applyTo(before) {
            if (!isWhole) return before.withRows(rows);
            const after = recordSet().withRows(rows);
            serialise();
            for (const [bucket, own] of groupBy(pieces, ({ table, at }) => after.tables[table].buckets[at])) {
                // A record that was edited during the pull comes twice, and only its later version may be stored.
                const hasRepeat = own.reduce((total, { count }) => total + count, 0) > bucket.byId().size;
                if (!hasRepeat) readyTexts.set(bucket, `[${own.map(({ text }) => text).join()}]`);
            }
            return after;
        },
    };
}
