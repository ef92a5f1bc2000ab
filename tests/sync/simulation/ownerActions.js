import { editDraft, newDraft, withDish } from '#domain/rules/bookingDraft.js';
import { saveBooking } from '../../../frontend/app/commands/bookings.js';
import { cancelBooking, deleteBooking, reopenBooking } from '../../../frontend/app/commands/bookingStatus.js';
import { correctPayment, voidPayment } from '../../../frontend/app/commands/paymentCorrections.js';
import { recordPayment } from '../../../frontend/app/commands/payments.js';
import { deleteRecord, saveRecord } from '../../../frontend/app/commands/records.js';
import { saveSettings } from '../../../frontend/app/commands/settings.js';

// What an owner does, as `name: [weight, tables, action]`. An action is given one live record of each of its tables,
// runs the app's own command, and notes in the `ledger` what the app called saved.

const edit = ({ run, records }, booking, alter) => run(saveBooking(alter(editDraft(records, booking))));
const remove = (table) => [1, [table], ({ run }, { id }) => run(deleteRecord({ table, id }))];

export const OWNER_ACTIONS = {
    addBooking: [
        5,
        ['menu_item'],
        async ({ run, chance, ledger }, dish) => {
            const draft = {
                ...newDraft(chance.newId()),
                customer_name: `Patil ${chance.below(100)}`,
                // So few numbers that two phones often make the same customer.
                customer_phone: `910000000${chance.below(4)}`,
                event_date: '2027-11-09',
                headcount: '200',
                added_ids: [dish.id],
            };
            await run(saveBooking(draft));
            ledger.bookings.add(draft.id);
        },
    ],
    editBooking: [
        5,
        ['booking'],
        (context, booking) => {
            const field = context.chance.pick(['venue', 'headcount', 'rate_per_plate', 'manual_total']);
            return edit(context, booking, (draft) => ({ ...draft, [field]: String(1 + context.chance.below(999)) }));
        },
    ],
    addOrDropDish: [
        4,
        ['booking', 'menu_item'],
        (context, booking, { id }) =>
            edit(context, booking, (draft) => withDish(context.records, draft, id, !draft.added_ids.includes(id))),
    ],
    cancel: [1, ['booking'], ({ run }, { id }) => run(cancelBooking({ id, reason: 'Put off' }))],
    reopen: [1, ['booking'], ({ run }, { id }) => run(reopenBooking({ id }))],
    deleteBooking: [5, ['booking'], ({ run }, { id }) => run(deleteBooking({ id }))],
    pay: [
        5,
        ['booking'],
        async ({ run, chance, ledger }, booking) => {
            const [id, amount] = [chance.newId(), 1 + chance.below(50_000)];
            const payment = { bookingId: booking.id, amounts: [amount], isSaved: false, isVoided: false };
            ledger.payments.set(id, payment);
            await run(recordPayment({ id, bookingId: booking.id, amount, note: id, overpay: true }));
            payment.isSaved = true;
        },
    ],
    correctPayment: [
        1,
        ['customer_payment'],
        ({ run, chance, ledger }, { id }) => {
            const amount = 1 + chance.below(50_000);
            ledger.payments.get(id).amounts.push(amount);
            return run(correctPayment({ id, amount, overpay: true }));
        },
    ],
    voidPayment: [
        1,
        ['customer_payment'],
        async ({ run, ledger }, { id }) => {
            ledger.payments.get(id).mayBeVoided = true;
            await run(voidPayment({ id, reason: 'Wrong booking' }));
            ledger.payments.get(id).isVoided = true;
        },
    ],
    addDish: [
        2,
        ['category'],
        ({ run, chance }, { id }) => {
            const fields = { category_id: id, name_mr: 'श्रीखंड', price_per_plate: chance.below(100) };
            return run(saveRecord({ table: 'menu_item', fields }));
        },
    ],
    deleteDish: remove('menu_item'),
    deleteCustomer: remove('customer'),
    addVendor: [2, [], ({ run }) => run(saveRecord({ table: 'vendor', fields: { name: 'Gupta Kirana' } }))],
    // Nothing links to a vendor here, so nothing may bring one back.
    deleteVendor: [
        2,
        ['vendor'],
        async ({ run, ledger }, { id }) => {
            await run(deleteRecord({ table: 'vendor', id }));
            ledger.deletedVendors.add(id);
        },
    ],
    changeSettings: [
        1,
        [],
        ({ run, chance }) => run(saveSettings({ [chance.pick(['business_name', 'terms'])]: `${chance.below(100)}` })),
    ],
};
