import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordsFrom } from '../records/recordSet.js';
import { findBookings, searchWithReferences, similarBookings } from './findBookings.js';
import { referenceOf } from './reference.js';

const TODAY = '2027-05-09';

const booking = (id, event_date, customer_id, fields) => ({ id, event_date, customer_id, headcount: 100, ...fields });

const records = recordsFrom({
    customer: [
        { id: 'patil', name: 'सुनीता पाटील', phone: '9100000001', alt_phone: '9200000002' },
        { id: 'joshi', name: 'Anil Joshi', phone: '9300009822' },
        { id: 'patel', name: 'Kiran Patel', phone: '9822000004' },
    ],
    booking: [
        booking('last year', '2026-05-09', 'patil', { status: 'completed', venue: 'Shubham Hall' }),
        booking('wedding', '2027-06-02', 'patil', { occasion_id: 'wedding', venue: 'Green Lawns' }),
        booking('dinner', TODAY, 'joshi', { start_time: '19:30', status: 'confirmed', venue: 'शुभम हॉल' }),
        booking('yesterday', '2027-05-08', 'joshi', { status: 'cancelled' }),
        booking('haldi', '2027-06-01', 'patil', { occasion_id: 'wedding', function_name: 'Haldi' }),
        booking('lunch', TODAY, 'joshi', { start_time: '12:00' }),
        booking('called off', '2027-07-01', 'joshi', { status: 'cancelled' }),
        booking('old balance', TODAY, 'joshi', { status: 'completed', old_balance: true }),
        booking('patel', '2027-08-01', 'patel'),
        booking('deleted', TODAY, 'joshi', { deleted_at: '2027-05-01T00:00:00Z' }),
    ],
    customer_payment: [{ id: 'advance', booking_id: 'wedding', date: TODAY, amount: 5000 }],
});

function found(filters) {
    const { upcoming, past, cancelled } = findBookings(records, TODAY, filters);
    return [upcoming, past, ...(cancelled.length ? [cancelled] : [])].map((list) => list.map(({ id }) => id));
}

const PATIL = [['haldi', 'wedding'], ['last year']];

test("upcoming bookings start with today's, and hold nothing cancelled; an old balance is in no list", () => {
    assert.deepEqual(found(), [
        ['lunch', 'dinner', 'haldi', 'wedding', 'patel'],
        ['last year'],
        ['called off', 'yesterday'],
    ]);
});

test('a name or a venue is found in either script', () => {
    for (const query of ['patil', 'पाटील', ' Sunita  PATIL ']) assert.deepEqual(found({ query }), PATIL, query);
    for (const query of ['shubham', 'शुभम']) assert.deepEqual(found({ query }), [['dinner'], ['last year']], query);
    assert.deepEqual(found({ query: 'जोशी' }), [['lunch', 'dinner'], [], ['called off', 'yesterday']]);
    assert.deepEqual(found({ query: 'haldi' }), [['haldi'], []]);
    assert.deepEqual(found({ query: 'patil shubham' }), [[], ['last year']]);
    assert.deepEqual(found({ query: 'kulkarni' }), [[], []]);
});

test('either phone is found however it is typed', () => {
    const spellings = [
        '9100000001',
        '+91 91000 00001',
        '091000-00001',
        '९१०००००००१',
        '+91 92000 00002',
        '92000',
        '0002',
    ];
    for (const query of spellings) assert.deepEqual(found({ query }), PATIL, query);
});

test("a paper's reference finds every function of its occasion", () => {
    const reference = referenceOf('wedding');
    const spellings = [reference, reference.toLowerCase().replace('-', ' '), reference.slice(0, 6), reference.slice(4)];
    for (const query of spellings) assert.deepEqual(found({ query }), [['haldi', 'wedding'], []], query);
});

test('an enquiry that has been paid for is found as confirmed', () => {
    assert.deepEqual(found({ status: 'confirmed' }), [['dinner', 'wedding'], []]);
    assert.deepEqual(found({ status: 'enquiry' }), [['lunch', 'haldi', 'patel'], []]);
    assert.deepEqual(found({ status: 'cancelled' }), [[], [], ['called off', 'yesterday']]);
});

test('a date range includes both its ends, and either may be left open', () => {
    assert.deepEqual(found({ from: '2027-05-08', to: TODAY }), [['lunch', 'dinner'], [], ['yesterday']]);
    assert.deepEqual(found({ from: '2027-06-02' }), [['wedding', 'patel'], [], ['called off']]);
    assert.deepEqual(found({ to: '2026-05-09' }), [[], ['last year']]);
    assert.deepEqual(found({ from: TODAY, to: '2027-05-08' }), [[], []]);
});

test('the search, the status and the range narrow together', () => {
    assert.deepEqual(found({ query: 'patil', status: 'enquiry', from: TODAY }), [['haldi'], []]);
});

test('the last digits of a number find it, also when they start with a zero', () => {
    assert.deepEqual(found({ query: '09822', status: 'confirmed' }), [['dinner'], []]);
    assert.deepEqual(found({ query: '09822' }).flat().includes('patel'), false);
});

test('a true match in one list keeps loose ones out of the others', () => {
    assert.deepEqual(found({ query: 'पाटील', from: '2026-05-09' }), PATIL);
    const onlyPast = records.withRows({
        booking: ['haldi', 'wedding'].map((id) => ({ id, deleted_at: '2027-05-01T00:00:00Z' })),
    });
    const { upcoming, past } = findBookings(onlyPast, TODAY, { query: 'पाटील' });
    assert.deepEqual([upcoming.length, past.length], [0, 1]);
});

test('similar names stay out of the groups, and keep to the filters', () => {
    const similar = (filters) => similarBookings(records, TODAY, filters).map(({ id }) => id);
    assert.deepEqual(similar({ query: 'पाटील' }), ['patel']);
    assert.deepEqual(similar({ query: 'पाटील', to: '2027-07-31' }), []);
});

test('a reference is found among things that hold a booking, as dues do', () => {
    const entries = ['wedding', 'dinner'].map((id) => ({ booking: records.get('booking', id) }));
    const search = (query) =>
        searchWithReferences(
            entries,
            query,
            () => [],
            (entry) => entry.booking,
        );
    assert.deepEqual(search(referenceOf('dinner')), [entries[1]]);
});
