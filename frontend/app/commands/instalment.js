import Refusal from '@catering/domain/records/Refusal.js';
import { nextInstalmentOf } from '@catering/domain/rules/instalment.js';
import { balanceOf, functionsOf } from '@catering/domain/rules/occasion.js';
import { needWithinDue } from './adjustments.js';
import { liveBooking, log } from './bookingHistory.js';
import { command } from './command.js';

// An occasion has one next instalment, whichever of its functions holds it.
function clearAll({ records, change }, booking) {
    for (const { id } of functionsOf(records, booking))
        change.put('booking', id, { next_due_on: null, next_due_amount: null });
}

/** Leaves what is unpaid of the instalment with another function, before the one that holds it is deleted. */
export function handOverInstalment(context, booking) {
    const { records, change } = context;
    const heir = functionsOf(records, booking).find(({ id }) => id !== booking.id);
    if (!heir || !booking.next_due_on) return;
    const open = nextInstalmentOf(records, booking);
    clearAll(context, booking);
    if (open) change.put('booking', heir.id, { next_due_on: open.on, next_due_amount: open.amount });
}

/** `{ bookingId, on, amount }` */
export const setInstalment = command((context, { bookingId, on, amount }) => {
    const booking = liveBooking(context.records, bookingId);
    needWithinDue(amount, balanceOf(context.records, booking).due, 'amount');
    if (!on || on < context.today) throw new Refusal(on ? 'date_in_past' : 'required', { field: 'on' });
    clearAll(context, booking);
    context.change.put('booking', bookingId, { next_due_on: on, next_due_amount: amount });
    log(context, bookingId, 'instalment_set', { from: on, to: amount });
});

export const clearInstalment = command((context, { bookingId }) => {
    clearAll(context, liveBooking(context.records, bookingId));
    log(context, bookingId, 'instalment_cleared');
});
