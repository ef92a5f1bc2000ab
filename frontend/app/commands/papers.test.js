import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { historyOf } from '@catering/domain/rules/bookingLog.js';
import { changeSinceQuotation } from '@catering/domain/rules/quotation.js';
import { translationOf } from '@catering/domain/rules/translations.js';
import { startPhone } from '../../../tests/support/phone.js';
import { cancelBooking } from './bookingStatus.js';
import { notePaperSent, saveTranslations } from './papers.js';

const [customerId, haldi, lunch] = Array.from({ length: 3 }, () => randomUUID());

function wedding() {
    const shared = { customer_id: customerId, occasion_id: haldi, event_date: '2027-05-09', headcount: 100 };
    return startPhone({
        today: '2027-04-10',
        rows: {
            customer: [{ id: customerId, name: 'Patil', phone: '9100000001' }],
            booking: [
                { ...shared, id: haldi, manual_total: 30000 },
                { ...shared, id: lunch, manual_total: 200000 },
            ],
        },
    });
}

test('a quotation is noted once a day for a total, and every function says when the total has changed since', async () => {
    const phone = await wedding();
    const booking = (id) => phone.records.get('booking', id);
    const send = (quoted) => phone.run(notePaperSent({ customerId, language: 'mr', bookingId: haldi, quoted }));
    const sent = () => historyOf(phone.records, booking(haldi), 'quotation_sent').map(({ to }) => to);
    const change = () => changeSinceQuotation(phone.records, booking(lunch));

    assert.equal(change(), null);
    await send(230000);
    await send(230000);
    assert.deepEqual([sent(), change()], [[230000], null]);
    await phone.run(cancelBooking({ id: haldi, reason: 'At home instead' }));
    assert.deepEqual([change().sent.to, change().total], [230000, 200000]);
    await send(200000);
    assert.deepEqual([sent(), change()], [[200000, 230000], null]);
});

test("any paper sent sets the customer's language, and only a quotation enters the history", async () => {
    const phone = await wedding();
    for (const language of ['mr', 'en']) {
        await phone.run(notePaperSent({ customerId, language }));
        assert.equal(phone.records.get('customer', customerId).language, language);
    }
    assert.deepEqual(phone.records.all('booking_log'), []);
});

test('a translation is found however its text is spaced, and can be forgotten', async () => {
    const phone = await wedding();
    await phone.run(saveTranslations([{ typed: 'Shubham Hall', other: 'शुभम हॉल' }]));
    assert.equal(translationOf(phone.records, 'shubham  hall'), 'शुभम हॉल');
    await phone.run(saveTranslations([{ typed: 'Shubham Hall', other: null }]));
    assert.equal(translationOf(phone.records, 'Shubham Hall'), null);
});
