import Refusal from '@catering/domain/records/Refusal.js';
import { customerWithPhone } from '@catering/domain/rules/customers.js';
import { needAmount } from './adjustments.js';
import { liveBooking, log, logEdits } from './bookingHistory.js';
import { command } from './command.js';
import { writeCustomer } from './customers.js';

// An old balance is a completed booking with a total and no menu, so that it takes payments and papers like any other.

function termsOf({ amount, date, notes }, today) {
    if (amount !== undefined) needAmount(amount);
    if (date > today) throw new Refusal('old_balance_ahead', { field: 'date' });
    return { manual_total: amount, event_date: date, notes };
}

/** `{ id, amount, date, notes? }` with a `customerId`, or a `name` and a `phone` → id */
export const addOldBalance = command((context, { id, customerId, name, phone, ...terms }) => {
    const { records, change, today } = context;
    if (records.stored('booking', id)) return id;
    const customer_id =
        customerId ??
        customerWithPhone(records, phone)?.id ??
        writeCustomer(context, { customer_name: name, customer_phone: phone });
    const fields = { customer_id, old_balance: true, status: 'completed', headcount: 1 };
    change.put('booking', id, { ...fields, ...termsOf(terms, today) });
    log(context, id, 'quoted', { to: terms.amount });
    return id;
});

/** `{ id, amount?, date?, notes? }` → id */
export const correctOldBalance = command((context, { id, ...terms }) => {
    context.change.put('booking', liveBooking(context.records, id).id, termsOf(terms, context.today));
    logEdits(context, id);
    return id;
});
