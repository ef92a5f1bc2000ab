import { voidAdjustment } from '../../../frontend/app/commands/adjustments.js';
import { deleteCustomer, mergeCustomers, saveCustomer } from '../../../frontend/app/commands/customers.js';
import { correctPayment, voidPayment } from '../../../frontend/app/commands/paymentCorrections.js';
import { recordPayment, recordRefund } from '../../../frontend/app/commands/payments.js';
import { deleteRecord, saveRecord } from '../../../frontend/app/commands/records.js';
import { saveSettings } from '../../../frontend/app/commands/settings.js';
import { assignStaff, unassignStaff } from '../../../frontend/app/commands/staff.js';
import { recordMove } from '../../../frontend/app/commands/stock.js';
import { BOOKING_ACTIONS } from './bookingActions.js';
import { PACKAGES } from './business.js';

// What an owner does, as `name: [weight, tables, action]`. An action is given one live record of each of its tables,
// runs the app's own command, and notes in the `ledger` what the app called saved.

const remove = (table) => [1, [table], ({ run }, { id }) => run(deleteRecord({ table, id }))];

async function pay({ run, chance, ledger }, booking, command, sign, input) {
    const [id, amount] = [chance.newId(), 1 + chance.below(sign > 0 ? 50_000 : 5000)];
    const payment = { bookingId: booking.id, amounts: [sign * amount], isSaved: false, isVoided: false };
    ledger.payments.set(id, payment);
    await run(command({ id, bookingId: booking.id, amount, note: id, overpay: true, ...input }));
    payment.isSaved = true;
}

export const OWNER_ACTIONS = {
    ...BOOKING_ACTIONS,
    pay: [
        8,
        ['booking'],
        (context, booking) => {
            const { chance } = context;
            const leaveOut = chance.oneIn(3) ? [chance.pick(context.records.all('booking')).id] : [];
            const settle = chance.pick([null, null, null, 'let_go', 'tds']);
            return pay(context, booking, recordPayment, 1, { leaveOut, settle, settled: chance.pick([null, 650]) });
        },
    ],
    refund: [1, ['booking'], (context, booking) => pay(context, booking, recordRefund, -1)],
    voidAdjustment: [1, ['booking_adjustment'], ({ run }, { id }) => run(voidAdjustment({ id, reason: 'Mistake' }))],
    assignStaff: [
        5,
        ['booking', 'staff'],
        ({ run, chance }, booking, member) =>
            run(assignStaff({ booking_id: booking.id, staff_id: member.id, pay: 500 * chance.below(5) })),
    ],
    unassignStaff: [1, ['staff_assignment'], ({ run }, assignment) => run(unassignStaff(assignment))],
    moveStock: [
        3,
        ['ingredient'],
        ({ run, chance }, { id }) => {
            const [type, date] = [chance.pick(['purchase', 'adjust']), chance.pick(['2027-04-15', '2027-04-25'])];
            return run(recordMove({ ingredient_id: id, type, date, qty: 1 + chance.below(50), allowNegative: true }));
        },
    ],
    raisePackagePrice: [
        1,
        ['package'],
        ({ run, chance }, { id, name }) =>
            run(
                saveRecord({
                    table: 'package',
                    id,
                    fields: { price_per_plate: PACKAGES[name].price + chance.below(10) },
                }),
            ),
    ],
    correctNumber: [
        2,
        ['customer'],
        ({ run, chance }, { id }) => run(saveCustomer({ id, fields: { phone: `910000000${chance.below(8)}` } })),
    ],
    mergeCustomers: [
        1,
        ['customer', 'customer'],
        ({ run }, kept, dropped) => run(mergeCustomers({ keepId: kept.id, dropId: dropped.id })),
    ],
    correctPayment: [
        1,
        ['customer_payment'],
        ({ run, chance, ledger }, { id, amount: before }) => {
            const amount = 1 + chance.below(50_000);
            ledger.payments.get(id).amounts.push(Math.sign(before) * amount);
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
    deleteCustomer: [1, ['customer'], ({ run }, { id }) => run(deleteCustomer({ id }))],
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
