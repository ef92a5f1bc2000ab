import { recordsFrom } from '@catering/domain/records/recordSet.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import unfinishedBookings from './unfinishedBookings.js';

const records = recordsFrom({
    customer: [{ id: 'asha', name: 'Asha' }],
    booking: [{ id: 'saved', customer_id: 'asha', headcount: 200 }],
});
const listed = (drafts) => unfinishedBookings(records, drafts).map(({ name, day, plates }) => [name, day, plates]);

test('drafts as 1.1.0 stored them are listed with what their form started from, and resume from there', () => {
    const drafts = {
        'booking/new//': { id: 'a', customer_name: 'Ravi', headcount: '५००' },
        'booking/new/2027-05-20/': { id: 'b', advance: '5000' },
        'booking/new//asha': { id: 'c', event_date: '2027-06-01' },
        'booking/copyOf/saved': { id: 'd', venue: 'Hall' },
        'booking/functionOf/gone': { id: 'e', headcount: '80' },
    };
    assert.deepEqual(listed(drafts), [
        ['Ravi', null, '५००'],
        [null, '2027-05-20', null],
        ['Asha', '2027-06-01', null],
        ['Asha', null, '200'],
        [null, null, '80'],
    ]);
    assert.deepEqual(
        unfinishedBookings(records, drafts).map(({ params: { draft, ...start } }) => start),
        [{}, { day: '2027-05-20' }, { customerId: 'asha' }, { copyOf: 'saved' }, {}],
    );
});

test('an edit, another form’s draft and one that was saved before a kill are not unfinished bookings', () => {
    const drafts = {
        'booking/bookingId/saved': { venue: 'Hall' },
        'vendor/{}': { name: 'Half typed' },
        'booking/new///one': { id: 'saved', customer_name: 'Ravi' },
        'booking/new///two': undefined,
    };
    assert.deepEqual(listed(drafts), []);
});
