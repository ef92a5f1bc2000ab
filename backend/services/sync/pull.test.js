import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS } from '#domain/values/limits.js';
import { change, create, remove, vendor } from '../../testing/changes.js';
import { syncSuite } from '../../testing/syncSuite.js';
import { stampAfter, stampFromText, stampToText } from './stamp.js';

const idsIn = (page) => (page.records.vendor ?? []).map(({ id }) => id);

describe('a pull', () => {
    const suite = syncSuite();

    it('gives a late upload and a delete to a phone that synced before them', async () => {
        const { owner, item } = suite;
        const first = await owner.pull();
        assert.match(first.next, /^\d{4}-.*\.\d{6}Z$/);
        assert.match(first.epoch, /^[0-9a-f-]{36}$/);
        assert.deepEqual(await owner.pull(first.next), { ...first, records: {} });
        await owner.push(change(1, vendor(), remove(item)));
        const second = await owner.pull(first.next);
        assert.deepEqual(Object.keys(second.records).sort(), ['booking_item', 'vendor']);
        assert.ok(second.records.booking_item[0].deleted_at && second.next > first.next);
    });

    const longRecord = () => create('vendor', { name: 'A', supplies: 'x'.repeat(2000) });
    for (const [kind, make, count] of [
        ['many', vendor, LIMITS.recordsPerPage + 1000],
        ['long', longRecord, 2000],
    ]) {
        it(`pages ${kind} records, each once`, async () => {
            const { owner } = suite;
            for (let sent = 0; sent < count; sent += 1000) {
                await owner.push(change(1, ...Array.from({ length: 1000 }, () => make())));
            }
            const first = await owner.pull();
            const second = await owner.pull(first.next);
            const ids = [...idsIn(first), ...idsIn(second)];
            assert.deepEqual([first.more, second.more, ids.length, new Set(ids).size], [true, false, count, count]);
        });
    }

    it('misses no row while four phones write', async () => {
        const { owner } = suite;
        let writing = 4;
        const writers = Array.from({ length: writing }, async () => {
            for (let count = 0; count < 25; count++) await owner.push(change(1, vendor()));
            writing--;
        });
        const ids = [];
        for (let since, isLast = false; !isLast;) {
            isLast = writing === 0;
            const page = await owner.pull(since);
            ids.push(...idsIn(page));
            since = page.next;
        }
        await Promise.all(writers);
        assert.equal(ids.length, 100);
    });

    it('refuses a malformed since', async () => {
        for (const since of ['yesterday', '5', '2024-02-30T00:00:00Z', '2024-05-09']) {
            assert.deepEqual(await suite.owner.pull(since), { error: 'bad_request', field: 'since' });
        }
    });
});

it('raises a stamp by a microsecond when the clock stands still or goes back', () => {
    const previous = stampFromText('2027-05-09T07:30:01.000999Z');
    assert.equal(stampToText(stampAfter(previous, '2020-01-01T00:00:00.000Z')), '2027-05-09T07:30:01.001000Z');
    assert.equal(stampToText(stampAfter(previous, '2027-05-09T07:30:02.000Z')), '2027-05-09T07:30:02.000000Z');
});
