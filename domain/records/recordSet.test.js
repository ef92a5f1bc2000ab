import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { recordSet } from './recordSet.js';
import { withDefaults } from './withDefaults.js';

const TABLE = 'customer_payment';
// Many ids share each of a few buckets.
const IDS = Array.from({ length: 24 }, (_, at) => `id-${at}-0${at % 3}`);
const BOOKINGS = ['a', 'b', null];
const MONTHS = ['2027-05', '2027-06'];

const anyRow = fc
    .record({
        id: fc.constantFrom(...IDS),
        booking_id: fc.constantFrom(...BOOKINGS),
        date: fc.constantFrom(...MONTHS).map((month) => `${month}-09`),
        deleted_at: fc.constantFrom(null, null, '2027-05-09T00:00:00.000Z'),
    })
    .map((row) => withDefaults(TABLE, row));
const anyStep = fc.record({
    from: fc.nat(),
    isPatch: fc.boolean(),
    // The long list is past the size at which indexes are built afresh.
    rows: fc.oneof({ weight: 9, arbitrary: fc.array(anyRow) }, fc.array(anyRow, { minLength: 201, maxLength: 201 })),
    check: fc.nat(),
});

const sorted = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));

function assertMatches({ records, plain }) {
    const live = sorted(plain.values()).filter((row) => !row.deleted_at);
    const assertList = (found, isWanted) => assert.deepEqual(sorted(found), live.filter(isWanted));
    assertList(records.all(TABLE), () => true);
    assert.equal(records.all(TABLE), records.all(TABLE));
    for (const id of BOOKINGS) assertList(records.where(TABLE, 'booking_id', id), (row) => row.booking_id === id);
    for (const month of MONTHS) assertList(records.inMonth(TABLE, month), (row) => row.date.startsWith(month));
    for (const id of IDS) {
        assert.equal(records.stored(TABLE, id), plain.get(id));
        assert.equal(records.get(TABLE, id), plain.get(id)?.deleted_at ? undefined : plain.get(id));
    }
}

it('answers as a plain list would, in every version, whichever is read or changed next', () => {
    fc.assert(
        fc.property(fc.array(anyStep, { maxLength: 20, size: 'max' }), (steps) => {
            const versions = [{ records: recordSet(), plain: new Map(), isPatched: false }];
            for (const { from, isPatch, rows, check } of steps) {
                const { records, plain, isPatched: wasPatched } = versions[from % versions.length];
                const byId = new Map(rows.map((row) => [row.id, row]));
                const isPatched = isPatch || wasPatched;
                versions.push({
                    records: isPatched
                        ? records.patched(new Map([[TABLE, byId]]))
                        : records.withRows({ [TABLE]: rows }),
                    plain: new Map([...plain, ...byId]),
                    isPatched,
                });
                assertMatches(versions[check % versions.length]);
            }
            versions.forEach(assertMatches);
        }),
        { numRuns: 300 },
    );
});

it("files a table's first rows by their own day, whichever empty table was asked before", () => {
    const empty = recordSet();
    assert.deepEqual(empty.inMonth('expense', '2027-05'), []);
    const records = empty.withRows({ booking: [{ id: 'b-01', event_date: '2027-05-09' }] });
    assert.equal(records.inMonth('booking', '2027-05').length, 1);
});
