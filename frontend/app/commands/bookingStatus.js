import { planDelete } from '@catering/domain/records/deletePlan.js';
import Refusal from '@catering/domain/records/Refusal.js';
import { whyNot, whyNotOn } from '@catering/domain/rules/statusChanges.js';
import { statusBeforeCancelling } from '@catering/domain/rules/status.js';
import { liveBooking, log, logEdits } from './bookingHistory.js';
import { command } from './command.js';
import { writeRefund } from './payments.js';
import { writeWages } from './staff.js';
import { writeStockUse } from './stock.js';

// Each takes `{ id, ... }`, and is refused with the code that `statusChangesOf` gives when the step is not valid now.
const step = (name, write) =>
    command((context, input) => {
        const booking = liveBooking(context.records, input.id);
        const why = whyNot(context.records, booking, name, context.today);
        if (why) throw new Refusal(why);
        write(context, booking, input);
        return booking.id;
    });

function needComingDay(day, today) {
    const code = day ? whyNotOn(day, 'confirmed', today) : 'required';
    if (code) throw new Refusal(code, { field: 'event_date' });
}

export const confirmBooking = step('confirm', (context, { id }) => {
    context.change.put('booking', id, { status: 'confirmed' });
    log(context, id, 'confirmed');
});

/** `{ id, usesStock?, allowNegative? }`. Wages and stock use are in the same change, so all is saved or nothing. */
export const completeBooking = step('complete', (context, booking, { id, usesStock, allowNegative }) => {
    context.change.put('booking', id, { status: 'completed' });
    log(context, id, 'completed');
    writeWages(context, id);
    if (usesStock) writeStockUse(context, booking, allowNegative);
});

/** `{ id, reason, refund? }`, the refund as for `recordRefund`. */
export const cancelBooking = step('cancel', (context, booking, { reason, refund }) => {
    const note = reason?.trim();
    if (!note) throw new Refusal('reason_needed', { field: 'reason' });
    context.change.put('booking', booking.id, { status: 'cancelled', cancel_reason: note });
    log(context, booking.id, 'cancelled', { from: booking.status, note });
    if (refund?.amount) writeRefund(context, booking, refund);
});

/** `{ id, event_date? }`; the date is needed once the booking's own has passed. */
export const reopenBooking = step('reopen', (context, booking, { event_date = booking.event_date }) => {
    needComingDay(event_date, context.today);
    const status = statusBeforeCancelling(context.records, booking);
    context.change.put('booking', booking.id, { status, cancel_reason: null, event_date });
    log(context, booking.id, 'reopened');
    logEdits(context, booking.id);
});

/** `{ id, event_date, start_time? }` */
export const postponeBooking = step('postpone', (context, booking, { event_date, start_time = booking.start_time }) => {
    needComingDay(event_date, context.today);
    context.change.put('booking', booking.id, { event_date, start_time });
    logEdits(context, booking.id);
});

/** Its dishes and staff assignments go with it. */
export const deleteBooking = step('delete', ({ records, change }, { id }) => {
    for (const part of planDelete(records, 'booking', id).removes) change.remove(part.table, part.id);
});
