import assert from 'node:assert/strict';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { recordSet } from '@catering/domain/records/recordSet.js';
import { createInbox, takeText } from './inbox.js';

const vendor = (id, name) => ({ id, name, phone: null, supplies: null, deleted_at: null });
const before = recordSet().withRows({ vendor: [vendor('z-01', 'Old')] });
const stored = (records) => records.tables.vendor.buckets.flatMap((bucket) => [JSON.parse(takeText(bucket))]);

it('stores each record of a whole pull once, as it last came, however its pages were timed', async () => {
    const inbox = createInbox(true);
    inbox.add({ vendor: [vendor('a-01', 'Kale'), vendor('b-02', 'More')] });
    await sleep(5);
    inbox.add({ vendor: [vendor('c-01', 'पाटील "डेअरी"')] });
    inbox.add({ vendor: [vendor('b-02', 'More and Sons')] });
    const after = inbox.applyTo(before);
    const buckets = [[vendor('a-01', 'Kale'), vendor('c-01', 'पाटील "डेअरी"')], [vendor('b-02', 'More and Sons')]];
    assert.deepEqual(stored(after), buckets);
    assert.deepEqual(stored(after), buckets, 'again, as after a write that failed');
});

it('adds a later pull to what was there', () => {
    const inbox = createInbox(false);
    inbox.add({ vendor: [vendor('a-01', 'Kale')] });
    assert.deepEqual(stored(inbox.applyTo(before)), [[vendor('z-01', 'Old'), vendor('a-01', 'Kale')]]);
});
