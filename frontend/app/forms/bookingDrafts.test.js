import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { linesOf, totalOf } from '@catering/domain/rules/bill.js';
import { editDraft, newDraft, withDish } from '@catering/domain/rules/bookingDraft.js';
import { startLine, withLine, withLineStepped } from '@catering/domain/rules/bookingLines.js';
import { pick } from '@catering/domain/values/collections.js';
import { dishNamesOf, ID, MENU } from '../../../tests/support/orders.js';
import { startPhone } from '../../../tests/support/phone.js';
import { saveBooking } from '../commands/bookings.js';
import { editsBetween, restoreDraft } from './draftRules.js';

const DRAFT_OF_1_1_0 = {
    customer_name: 'Patil',
    customer_phone: '9100000001',
    event_date: '2027-05-09',
    headcount: '200',
    package_id: ID.Thali,
    added_ids: [ID.Modak],
    dropped_ids: [ID.Jalebi],
    advance: '5000',
    confirmOthers: true,
};

async function bookFromOldDraft() {
    const phone = await startPhone({ today: '2027-05-01', rows: MENU });
    const save = (draft) => phone.run(saveBooking(draft));
    const resume = (stored, opening) => save({ ...opening, ...restoreDraft(phone.records, stored, opening).edits });
    const id = await resume(DRAFT_OF_1_1_0, newDraft(randomUUID()));
    return { phone, save, resume, ask: (rule) => rule(phone.records, phone.records.get('booking', id)) };
}

test('a booking that 1.1.0 left half typed saves as it would have', async () => {
    const { phone, ask } = await bookFromOldDraft();
    assert.deepEqual([ask(totalOf), ask(dishNamesOf)], [60000, ['Dal', 'Modak']]);
    assert.equal(phone.records.all('customer_payment')[0].amount, 5000);
});

test('a restored edit overwrites no field, and revives no dish or line, that has changed since', async () => {
    const { phone, save, resume, ask } = await bookFromOldDraft();
    const line = { ...startLine(phone.records, randomUUID(), { name_en: 'Gas' }), rate: 900 };
    await save({ ...ask(editDraft), lines: withLine([], line) });

    const opening = ask(editDraft);
    const edits = editsBetween(opening, {
        ...withDish(phone.records, opening, ID.Paneer, true),
        headcount: '250',
        discount: '1000',
        lines: withLineStepped(opening.lines, line.id, 1),
    });
    await save({ ...withDish(phone.records, opening, ID.Modak, false), headcount: '300', lines: [] });
    await resume({ ...edits, before: pick(opening, Object.keys(edits)) }, ask(editDraft));
    assert.deepEqual([ask(totalOf), ask(dishNamesOf), ask(linesOf)], [89000, ['Dal', 'Paneer'], []]);
});
