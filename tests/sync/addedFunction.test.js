import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { functionDraft } from '#domain/rules/bookingDraft.js';
import { balanceOf } from '#domain/rules/occasion.js';
import { saveBooking } from '../../frontend/app/commands/bookings.js';
import { confirmBooking } from '../../frontend/app/commands/bookingStatus.js';
import { recordPayment } from '../../frontend/app/commands/payments.js';
import { save, twoPhones } from '../support/family.js';

/** A wedding enquiry of 2,04,000, to which phone A has added a haldi of 34,000. */
async function wedding(t) {
    const family = await twoPhones(t);
    const { a, id, edit, syncAll } = family;
    await edit(a, { manual_total: 204_000, event_date: '2099-05-09' });
    const category_id = await save(a, 'category', { name_en: 'Mains' });
    const added_ids = [await save(a, 'menu_item', { category_id, name_en: 'Dal' })];
    await syncAll();
    const typed = { event_date: '2099-05-08', headcount: '100', manual_total: '34000', added_ids };
    const haldi = await a.run(
        saveBooking({ ...functionDraft(a.records, a.records.get('booking', id), randomUUID()), ...typed }),
    );
    async function dues() {
        await syncAll();
        return [a, family.b].map(({ records }) => balanceOf(records, records.get('booking', id)).due);
    }
    return { ...family, haldi, dues };
}

test('a function added on one phone is confirmed by the advance, or the word, that another phone takes', async (t) => {
    for (const [confirm, due] of [
        [({ id }) => recordPayment({ bookingId: id, amount: 50_000 }), 188_000],
        [({ id }) => confirmBooking({ id, all: true }), 238_000],
    ]) {
        const family = await wedding(t);
        await family.b.run(confirm(family));
        assert.deepEqual(await family.dues(), [due, due]);
    }
});

test('a phone that knows the function can still leave it out', async (t) => {
    for (const [confirm, due] of [
        [({ id, haldi }) => recordPayment({ bookingId: id, amount: 50_000, leaveOut: [haldi] }), 154_000],
        [({ id }) => confirmBooking({ id }), 204_000],
    ]) {
        const family = await wedding(t);
        await family.syncAll();
        await family.b.run(confirm(family));
        assert.deepEqual(await family.dues(), [due, due]);
    }
});
