import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '../records/recordSet.js';
import { duesOf } from './dues.js';
import { busyDays, earlierVenues, eventsOn, eventsToComplete, nextEvents } from './schedule.js';

const TODAY = '2027-05-09';

const records = recordsFrom({
    booking: [
        ['next year', '2028-05-01', 'confirmed', 'Home'],
        ['dinner', TODAY, 'confirmed', 'Shubham Hall', '19:30'],
        ['lunch', TODAY, 'enquiry', '', '12:00'],
        ['called off', TODAY, 'cancelled', ''],
        ['yesterday', '2027-05-08', 'confirmed', 'shubham  hall'],
        ['paid enquiry', '2027-04-02', 'enquiry', ''],
        ['lapsed enquiry', '2027-04-01', 'enquiry', ''],
        ['done', '2027-03-01', 'completed', ''],
    ].map(([id, event_date, status, venue, start_time = null]) => ({
        id,
        event_date,
        status,
        venue,
        start_time,
        headcount: 100,
        manual_total: 1000,
    })),
    customer_payment: [{ booking_id: 'paid enquiry', amount: 400 }],
});

const ids = (bookings) => bookings.map(({ id }) => id);

test('a day lists its events by time, and cancelled ones only when asked', () => {
    const day = eventsOn(records, TODAY);
    assert.deepEqual(
        [ids(day.bookings), day.plates, day.statuses],
        [['lunch', 'dinner'], 200, ['enquiry', 'confirmed']],
    );
    assert.equal(eventsOn(records, TODAY, { exceptId: 'lunch' }).plates, 100);
    assert.deepEqual(Object.keys(busyDays(records, '2027-05')).sort(), ['2027-05-08', TODAY]);
    const cancelled = busyDays(records, '2027-05', { statuses: ['cancelled'] })[TODAY];
    assert.deepEqual([ids(cancelled.bookings), cancelled.plates], [['called off'], 0]);
});

test("today's events are still to come, and earlier confirmed ones wait to be completed", () => {
    assert.deepEqual(ids(nextEvents(records, TODAY)), ['lunch', 'dinner', 'next year']);
    assert.deepEqual(ids(eventsToComplete(records, TODAY)), ['paid enquiry', 'yesterday']);
});

test('dues come oldest first, with their sum', () => {
    const { entries, total, overdueTotal } = duesOf(records, TODAY);
    assert.deepEqual(ids(entries.map(({ booking }) => booking)), [
        'done',
        'paid enquiry',
        'yesterday',
        'dinner',
        'next year',
    ]);
    assert.deepEqual([total, overdueTotal], [4600, 2600]);
});

test('venues come most used first, each once', () =>
    assert.deepEqual(earlierVenues(records), ['Shubham Hall', 'Home']));
