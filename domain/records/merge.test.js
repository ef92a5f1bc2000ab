import assert from 'node:assert/strict';
import { it } from 'node:test';
import { mergeWrite } from './merge.js';

const at = (hour) => `2027-05-09T0${hour}:00:00.000Z`;
const merged = (table, ...writes) =>
    writes.reduce((record, [hour, fields]) => mergeWrite(record, { table, id: 'id', fields }, at(hour), 'owner'), null);

it('reads null as the default, and stamps only edits', () => {
    assert.equal(merged('booking', [1, { venue: 'Hall' }]).stamps, undefined);
    const { venue, stamps } = merged('booking', [1, { venue: 'Hall' }], [2, { venue: null }]);
    assert.deepEqual([venue, stamps], ['', { venue: at(2) }]);
});

it('returns the record itself for an outdated or repeated write', () => {
    const record = merged('vendor', [2, { name: 'A' }]);
    assert.equal(mergeWrite(record, { table: 'vendor', fields: { name: 'B', phone: null } }, at(1)), record);
    assert.equal(mergeWrite(record, { table: 'vendor', fields: { name: 'A' } }, at(2)), record);
});

it('lets no automatic default beat the owner’s value', () => {
    assert.equal(merged('settings', [2, { theme: 'leaf' }], [1, { business_name: 'Joshi' }]).business_name, 'Joshi');
    const item = { ingredient_id: 'rice' };
    assert.equal(merged('stock_item', [2, item], [1, { ...item, reorder_level: 5 }]).reorder_level, 5);
});

it('keeps a value that the owner cleared', () => {
    const named = { business_name: 'Joshi' };
    assert.equal(merged('settings', [1, named], [3, { business_name: null }], [2, named]).business_name, null);
});
