import { randomUUID } from 'node:crypto';
import * as drafts from '#domain/rules/bookingDraft.js';
import * as lines from '#domain/rules/bookingLines.js';
import { readDraft } from '#domain/rules/readDraft.js';
import { saveBooking } from '../../frontend/app/commands/bookings.js';
import { saveRecord } from '../../frontend/app/commands/records.js';
import { ID, MENU } from './orders.js';
import { startPhone } from './phone.js';

export const TODAY = '2027-05-01';
export const FILLED = {
    customer_name: 'Patil',
    customer_phone: '9100000001',
    event_date: '2027-05-09',
    headcount: '200',
};
export const THALI = { package_id: ID.Thali };

/** An offline phone that holds MENU and `rows`, with short ways to fill in and save the booking form. */
export async function openShop(rows) {
    const phone = await startPhone({ today: TODAY, rows: { ...MENU, ...rows } });
    const ask = (rule, id, ...rest) => rule(phone.records, phone.records.get('booking', id), ...rest);
    const blank = (typed) => ({ ...drafts.newDraft(randomUUID()), ...FILLED, ...typed });
    const save = (draft) => phone.run(saveBooking(draft));
    return {
        phone,
        ask,
        blank,
        save,
        book: (typed) => save(blank(typed)),
        edit: (id, typed) => save({ ...ask(drafts.editDraft, id), ...typed }),
        join: (id, typed) => save({ ...ask(drafts.functionDraft, id, randomUUID()), ...FILLED, ...typed }),
        read: (draft) => readDraft(phone.records, draft, TODAY),
        set: (table, id, fields) => phone.run(saveRecord({ table, id, fields })),
        toggled: (draft, ...names) =>
            names.reduce((so, name) => drafts.withDishToggled(phone.records, so, ID[name]), draft),
        linesFrom: (...given) =>
            given.reduce(
                (all, [what, typed]) =>
                    lines.withLine(all, { ...lines.startLine(phone.records, randomUUID(), what), ...typed }),
                [],
            ),
    };
}
