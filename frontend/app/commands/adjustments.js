import Refusal from '@catering/domain/records/Refusal.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { liveBooking, log } from './bookingHistory.js';
import { command } from './command.js';

// An adjustment closes part of a balance with no money: its `kind` is 'let_go' or 'tds'.

export function needAmount(amount, field = 'amount') {
    if (!(amount > 0)) throw new Refusal('amount_needed', { field });
}

export function needReason(reason) {
    const text = reason?.trim();
    if (!text) throw new Refusal('reason_needed', { field: 'reason' });
    return text;
}

export function needWithinDue(amount, due, field) {
    needAmount(amount, field);
    if (amount > due) throw new Refusal('settles_too_much', { field, values: { amount: due } });
}

export function writeAdjustment(context, booking, { id = context.newId(), ...fields }) {
    context.change.put('booking_adjustment', id, { ...fields, booking_id: booking.id });
    log(context, booking.id, fields.kind, { to: fields.amount, note: fields.note });
    return id;
}

export function writeVoidedAdjustment(context, { id, booking_id, kind, amount }, note) {
    context.change.put('booking_adjustment', id, { voided_at: context.now });
    log(context, booking_id, `${kind}_voided`, { from: amount, note });
}

/** `{ id?, bookingId, kind, amount, note? }` → id, for what is left of a balance after its payments. */
export const settleBalance = command((context, { id, bookingId, kind, amount, note }) => {
    const { records, today } = context;
    if (id && records.stored('booking_adjustment', id)) return id;
    const booking = liveBooking(records, bookingId);
    const { stage, due } = balanceOf(records, booking);
    if (stage === 'quoted') throw new Refusal('confirm_first');
    needWithinDue(amount, due, 'amount');
    return writeAdjustment(context, booking, { id, kind, amount, note, date: today });
});

/** `{ id, reason }` */
export const voidAdjustment = command((context, { id, reason }) => {
    const adjustment = context.records.get('booking_adjustment', id);
    if (!adjustment || adjustment.voided_at) throw new Refusal('payment_not_standing');
    writeVoidedAdjustment(context, adjustment, needReason(reason));
});
