import { recordsFrom } from '@catering/domain/records/recordSet.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../../tests/support/newId.js';
import { mergeLines, restoreDraft, storedKey, withBefore } from './draftRules.js';

const [KEPT, DELETED] = [newId(), newId()];
const records = recordsFrom({ menu_item: [{ id: KEPT }, { id: DELETED, deleted_at: '2027-05-01T00:00:00.000Z' }] });
const line = (ingredient_id, qty) => ({ ingredient_id, qty });

test('a draft gives way to a field that has changed since, and keeps the rest', () => {
    const draft = { event_date: '2027-05-12', discount: '500', before: { event_date: '2027-05-10', discount: '' } };
    assert.deepEqual(restoreDraft(records, draft, { event_date: '2027-05-20', discount: '', venue: 'Hall' }), {
        edits: { discount: '500' },
        isOutdated: true,
    });
});

test('a draft that was saved just before a kill adds nothing, and is not called outdated', () => {
    const draft = { venue: 'Lawn', before: { venue: 'Hall' } };
    assert.deepEqual(restoreDraft(records, draft, { venue: 'Lawn' }), { edits: {}, isOutdated: false });
});

test('a draft’s list keeps what another phone added, changed or removed since', () => {
    const draft = {
        lines: [line('rice', '13'), line('oil', '3'), line('salt', '1'), line('peas', '4')],
        before: { lines: [line('rice', '12'), line('oil', '2'), line('salt', '1'), line('ghee', '1')] },
    };
    const now = [line('rice', '12'), line('oil', '5'), line('ghee', '1'), line('onion', '6')];
    assert.deepEqual(restoreDraft(records, draft, { lines: now }), {
        edits: { lines: [line('rice', '13'), line('oil', '5'), line('peas', '4'), line('onion', '6')] },
        isOutdated: true,
    });
});

test('a draft never names a deleted record: as a link, in a list of ids, or in a line', () => {
    const draft = { menu_item_id: DELETED, ids: [KEPT, DELETED], lines: [{ id: 'a', menu_item_id: DELETED }] };
    assert.deepEqual(restoreDraft(records, draft, { menu_item_id: '', ids: [], lines: [] }), {
        edits: { ids: [KEPT] },
        isOutdated: true,
    });
});

test('a draft as 1.1.0 stored it opens, and erases no line', () => {
    const draft = { id: newId(), name: 'Half typed', lines: [line('rice', '13')] };
    const opening = { name: 'Old', lines: [line('rice', '12'), line('oil', '2')] };
    const { edits } = restoreDraft(records, withBefore(draft, opening), opening);
    assert.deepEqual(edits, { name: 'Half typed', lines: [line('rice', '13'), line('oil', '2')] });
});

test('an unfinished booking’s lists come back as they were left, whatever its form would start with today', () => {
    const draft = { added_ids: [], lines: [{ id: 'first opening', qty: '2' }], before: {} };
    const opening = { added_ids: [KEPT], lines: [{ id: 'second opening', qty: '1' }] };
    assert.deepEqual(restoreDraft(records, draft, opening), {
        edits: { added_ids: [], lines: draft.lines },
        isOutdated: false,
    });
});

test('at saving, the owner’s change to a line wins and the other phone’s other lines stay', () => {
    const before = [line('rice', '12'), line('salt', '1')];
    const mine = [line('rice', '13'), line('salt', '1')];
    const theirs = [line('rice', '14'), line('oil', '2')];
    assert.deepEqual(mergeLines(before, mine, theirs, { mineWins: true }), [line('rice', '13'), line('oil', '2')]);
});

test('a new entry’s draft is found on a later day, but not from another vendor’s form', () => {
    const keyOn = (vendor_id, date) => `vendor_entry/${JSON.stringify({ vendor_id, date })}`;
    const drafts = { [keyOn('a', '2027-05-09')]: { amount: '5' }, [keyOn('b', '2027-05-09')]: undefined };
    assert.equal(storedKey(drafts, keyOn('a', '2027-05-10')), keyOn('a', '2027-05-09'));
    assert.equal(storedKey(drafts, keyOn('b', '2027-05-10')), keyOn('b', '2027-05-10'));
});
