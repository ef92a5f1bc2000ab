import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertSays } from '../../../tests/support/assertSays.js';
import { daySheetPaper, sheetPaper } from './sheet.js';
import { mixedOrder, weddingInput } from './wedding.testData.js';

function withCrew(rows) {
    Object.assign(rows.booking[1], { kitchen_note: 'Less chilli', venue: 'Shubham Hall' });
    rows.staff = [{ id: 'cook', name: 'Ganpat More', role: 'आचारी', phone: '9100000004', daily_rate: 1777 }];
    rows.staff_assignment = [{ id: 'duty', booking_id: 'lunch', staff_id: 'cook', pay: 1777 }];
}

test('a function sheet has what the crew needs, and no money or private note', () => {
    const { text, html } = sheetPaper(weddingInput({}, mixedOrder, withCrew));
    assertSays(
        text,
        '*Wedding: 330 plates*\nSunday, 9 May 2027, 12:35 PM\nVenue: Shubham Hall\nCall: Sunil Patil, 91000 00001',
        'For the kitchen: Less chilli',
        'Guests: 300 plates\nChildren: 30 plates',
        '• Mains: Mutton (non-veg), Paneer masala',
        'Mutton: 80 plates\nBiryani: 2.5 kg\nTransport\n',
        'Ganpat More (Cook): 91000 00004',
    );
    assert.doesNotMatch(text + html, /₹|Rupees|1,?777|Private|Half in advance|annapurna@bank/);
});

test("a day's sheet has its confirmed events in order, an untimed breakfast first", () => {
    const input = weddingInput({}, mixedOrder, (rows) => {
        Object.assign(rows.booking[0], { function_name: 'Breakfast', event_date: '2027-05-09' });
        rows.booking[2].event_date = '2027-05-09';
    });
    const { text } = daySheetPaper(input);
    assertSays(text, 'Events: 2\nPlates in all: 430');
    assert.deepEqual(text.match(/^\*\w+: .*\*$/gm), ['*Breakfast: 100 plates*', '*Wedding: 330 plates*']);
    assert.equal(daySheetPaper({ ...input, day: '2027-05-11' }), null);
    assertSays(sheetPaper({ ...input, booking: input.records.get('booking', 'reception') }).text, 'Not confirmed yet');
});
