import { planDelete } from '@catering/domain/records/deletePlan.js';
import Refusal from '@catering/domain/records/Refusal.js';
import { historyOf } from '@catering/domain/rules/bookingLog.js';
import { clashesOf, dayItTookPlace } from '@catering/domain/rules/clashes.js';
import { movedTogether } from '@catering/domain/rules/moving.js';
import { functionsForStep, whyNot } from '@catering/domain/rules/statusChanges.js';
import { statusBeforeCancelling } from '@catering/domain/rules/status.js';
import { needReason } from './adjustments.js';
import { liveBooking, log, logEdits } from './bookingHistory.js';
import { command } from './command.js';
import { handOverInstalment } from './instalment.js';
import { stopFollowing, writeRefund } from './payments.js';
import { writeWages } from './staff.js';
import { removeStockUse, writeStockUse } from './stock.js';

// Each takes `{ id, ... }`, and is refused with the code that `statusChangesOf` gives when the step is not valid now.
// With `all`, confirming, postponing, cancelling and reopening apply to every function for which they are valid.
const step = (name, write) =>
    command((context, input) => {
        const { records, today } = context;
        const booking = liveBooking(records, input.id);
        const why = whyNot(records, booking, name, today);
        if (why) throw new Refusal(why);
        const functions = input.all ? functionsForStep(records, booking, name, today) : [booking];
        write(context, booking, { ...input, functions });
        return booking.id;
    });

export const confirmBooking = step('confirm', (context, booking, { functions }) => {
    stopFollowing(context, context.records, booking);
    for (const { id } of functions) {
        context.change.put('booking', id, { status: 'confirmed' });
        log(context, id, 'confirmed');
    }
});

/** `{ id, plates_served?, usesStock?, allowNegative? }`. Wages and stock use are in the same change. */
export const completeBooking = step('complete', (context, booking, input) => {
    const { id, plates_served = null, usesStock, allowNegative } = input;
    // The agreed count is not stored a second time, so that it can still be corrected.
    const served = plates_served === booking.headcount ? null : plates_served;
    context.change.put('booking', id, { status: 'completed', plates_served: served });
    log(context, id, 'completed');
    logEdits(context, id);
    writeWages(context, id);
    if (usesStock) writeStockUse(context, booking, allowNegative);
    else removeStockUse(context, booking);
});

function writeUncompleted(context, booking, fields) {
    context.change.put('booking', booking.id, { ...fields, plates_served: null });
    writeWages(context, booking.id);
    removeStockUse(context, booking);
}

/** Back to confirmed, without its served count, wages and stock use. */
export const undoCompletion = step('undo', (context, booking) => {
    writeUncompleted(context, booking, { status: 'confirmed' });
    log(context, booking.id, 'completion_undone');
    logEdits(context, booking.id);
});

/** `{ id, all?, reason, refund? }`, the refund as for `recordRefund`. */
export const cancelBooking = step('cancel', (context, booking, { functions, reason, refund, repeats }) => {
    const note = needReason(reason);
    for (const { id, status } of functions) {
        context.change.put('booking', id, { status: 'cancelled', cancel_reason: note });
        log(context, id, 'cancelled', { from: status, note });
    }
    if (refund?.amount) writeRefund(context, booking, { ...refund, repeats, goodwill: false });
});

function writeDays({ change, today }, booking, functions, event_date) {
    if (!event_date) throw new Refusal('required', { field: 'event_date' });
    if (event_date === booking.event_date) return;
    for (const { booking: one, day } of movedTogether(functions, booking, event_date)) {
        if (day < today)
            throw new Refusal(one.id === booking.id ? 'date_in_past' : 'function_in_past', {
                field: 'event_date',
                values: { day },
            });
        change.put('booking', one.id, { event_date: day });
    }
}

/** `{ id, all?, event_date? }`: on its own day, even a past one, or on one that has not passed. */
export const reopenBooking = step('reopen', (context, booking, { functions, event_date = booking.event_date }) => {
    writeDays(context, booking, functions, event_date);
    for (const one of functions) {
        const status = statusBeforeCancelling(context.records, one);
        context.change.put('booking', one.id, { status, cancel_reason: null, plates_served: null });
        log(context, one.id, 'reopened');
        logEdits(context, one.id);
    }
});

/** `{ id, all?, event_date, start_time? }`. The other functions keep their spacing and their times. */
export const postponeBooking = step('postpone', (context, booking, { functions, event_date, start_time }) => {
    if (event_date < context.today) throw new Refusal('date_in_past', { field: 'event_date' });
    writeDays(context, booking, functions, event_date);
    context.change.put('booking', booking.id, { start_time });
    for (const { id } of functions) logEdits(context, id);
});

/** `{ id, status }`, one of the `statuses` that `clashesOf` offers. */
export const settleClash = command((context, { id, status }) => {
    const { records, change, today } = context;
    const booking = liveBooking(records, id);
    if (!clashesOf(records, booking, today).some(({ statuses }) => statuses?.includes(status)))
        throw new Refusal('clash_gone');
    if (status === 'completed') {
        const event_date = dayItTookPlace(records, booking, today);
        if (!event_date) throw new Refusal('not_passed_yet');
        change.put('booking', id, { status, event_date, cancel_reason: null });
        writeWages(context, id);
    } else {
        const cancel_reason = status === 'cancelled' ? historyOf(records, booking, 'cancelled')[0]?.note : null;
        writeUncompleted(context, booking, { status, cancel_reason });
    }
    log(context, id, 'clash_settled', { to: status });
    logEdits(context, id);
});

/** Its dishes, lines and staff assignments go with it. */
export const deleteBooking = step('delete', (context, booking) => {
    const { records, change } = context;
    const { id } = booking;
    handOverInstalment(context, booking);
    writeWages(context, id);
    for (const part of planDelete(records, 'booking', id).removes) change.remove(part.table, part.id);
});
