import assert from 'node:assert/strict';
import { it } from 'node:test';
import { TABLE_NAMES, TABLES } from './tables.js';

// Records are sent back to a restored server table by table, and it refuses a link to one that it does not have yet.
it('lists every table after those that it links to', () => {
    const forward = TABLE_NAMES.flatMap((table, at) =>
        TABLES[table].links
            .filter((link) => TABLE_NAMES.indexOf(link.table) >= at)
            .map(({ field }) => `${table}.${field}`),
    );
    assert.deepEqual(forward, []);
});
