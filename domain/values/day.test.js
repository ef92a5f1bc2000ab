import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMonths, dateOf, dayOf, daysBetween, monthGrid, timeOf } from './day.js';

test('a day entered just after midnight in India stays that day wherever it is read', () => {
    process.env.TZ = 'Asia/Kolkata';
    const entered = new Date('2027-05-31T19:00:00Z');
    assert.deepEqual([dayOf(entered), timeOf(entered)], ['2027-06-01', '00:30']);
    for (const zone of ['Asia/Kolkata', 'America/New_York', 'Pacific/Kiritimati', 'America/Santiago']) {
        process.env.TZ = zone;
        let day = '2027-01-01';
        for (let count = 0; count < 365; count += 1, day = addDays(day, 1)) {
            assert.equal(day, new Date(Date.UTC(2027, 0, 1 + count)).toISOString().slice(0, 10));
            assert.equal(dayOf(dateOf(day)), day);
            assert.equal(daysBetween('2027-01-01', day), count);
        }
    }
});

test('months cross years, and their grid starts on Sunday', () => {
    assert.deepEqual([addMonths('2027-01', -1), addMonths('2027-12', 2)], ['2026-12', '2028-02']);
    assert.deepEqual(monthGrid('2027-05')[0], [...Array(6).fill(null), '2027-05-01']);
    assert.deepEqual(monthGrid('2027-05')[5], ['2027-05-30', '2027-05-31', ...Array(5).fill(null)]);
    assert.equal(monthGrid('2026-02').length, 4);
    assert.equal(monthGrid('2028-02').flat().filter(Boolean).length, 29);
});
