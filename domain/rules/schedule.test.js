import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '../records/recordSet.js';
import { duesOf } from './dues.js';
import { busyDays, earlierVenues, enquiriesToFollowUp, eventsOn, eventsToComplete, homeAgenda } from './schedule.js';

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
    const { days, next } = homeAgenda(records, TODAY);
    assert.deepEqual(
        [...days[0].events, ...next].map(({ booking }) => booking.id),
        ['lunch', 'dinner', 'next year'],
    );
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

const accountOf = (rows, more) =>
    recordsFrom({
        booking: rows.map(([id, event_date, status, occasion_id = null, fields]) => ({
            id,
            event_date,
            status,
            occasion_id,
            headcount: 100,
            manual_total: 1000,
            ...fields,
        })),
        ...more,
    });

const WEDDING = [
    ['haldi', '2027-05-20', 'confirmed', 'haldi'],
    ['wedding', '2027-05-21', 'confirmed', 'haldi'],
    ['dropped', '2027-05-22', 'cancelled', 'haldi'],
    ['reception', '2027-06-01', 'enquiry', 'haldi'],
];
const brief = (events) => events.map(({ booking, showsMoney, later }) => [booking.id, showsMoney, ids(later)]);

test('a wedding is one of the next five events, and names its later functions', () => {
    const others = [22, 23, 24, 25, 26].map((day) => [`on ${day}`, `2027-05-${day}`, 'confirmed']);
    const { days, next } = homeAgenda(accountOf([...WEDDING, ...others]), TODAY);
    assert.deepEqual(days, []);
    assert.deepEqual(brief(next)[0], ['haldi', true, ['wedding', 'reception']]);
    assert.deepEqual(ids(next.map(({ booking }) => booking)), ['haldi', 'on 22', 'on 23', 'on 24', 'on 25']);
});

test('a wedding that has begun shows each day’s work, its balance once, and nothing again below', () => {
    const { days, next } = homeAgenda(accountOf(WEDDING), '2027-05-20');
    assert.deepEqual(
        days.map(({ events }) => brief(events)),
        [[['haldi', true, []]], [['wedding', false, ['reception']]]],
    );
    assert.deepEqual(next, []);
});

test('a day’s plates count children and those served, and an old balance is no event', () => {
    const account = accountOf(
        [
            ['served', TODAY, 'completed', null, { plates_served: 140 }],
            ['with children', TODAY, 'confirmed'],
            ['old', TODAY, 'completed', null, { old_balance: true }],
        ],
        { booking_line: [{ booking_id: 'with children', unit: 'guest', qty: 30, rate: 225 }] },
    );
    for (const day of [eventsOn(account, TODAY), busyDays(account, '2027-05')[TODAY]])
        assert.deepEqual([ids(day.bookings), day.plates], [['served', 'with children'], 270]);
});

test('enquiries are raised from a week ahead, and stay raised once past', () => {
    assert.deepEqual(ids(enquiriesToFollowUp(records, TODAY)), ['lunch', 'lapsed enquiry']);
    const asked = accountOf(WEDDING.map(([id, day, , occasion]) => [id, day, 'enquiry', occasion]));
    assert.deepEqual(ids(enquiriesToFollowUp(asked, '2027-05-12')), []);
    assert.deepEqual(ids(enquiriesToFollowUp(asked, '2027-05-13')), ['haldi']);
    assert.deepEqual(ids(enquiriesToFollowUp(asked, '2027-05-21')), ['wedding']);
});
