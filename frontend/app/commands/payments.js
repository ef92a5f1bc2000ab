import Refusal from '@catering/domain/records/Refusal.js';
import { balanceOf, otherEnquiries, payableOn } from '@catering/domain/rules/occasion.js';
import { subtractMoney, sumMoney } from '@catering/domain/values/money.js';
import { liveBooking, log } from './bookingHistory.js';
import { command } from './command.js';

// A payment or refund is `{ id?, amount, date?, mode?, note? }`, its amount positive. The form passes `id`, so that a
// double tap saves once. More than the balance is refused with `more_than_balance` until `overpay` says it is meant.

function needAmount(amount, field = 'amount') {
    if (!(amount > 0)) throw new Refusal('amount_needed', { field });
}

function putPayment({ change, today, newId }, booking, amount, { id = newId(), date, mode, note }) {
    const fields = { booking_id: booking.id, amount, date: date ?? today, mode: mode ?? 'cash', note: note ?? null };
    change.put('customer_payment', id, fields);
    return id;
}

function askIfOver(amount, due, { overpay, field = 'amount' }) {
    if (amount > due && !overpay)
        throw new Refusal('more_than_balance', { field, values: { due, extra: subtractMoney(amount, due) } });
}

/** Adds a payment to the change. `field` names the form's amount field in a refusal. */
export function writePayment(context, booking, payment) {
    const { records } = context.change;
    const { amount, confirmOthers, note = null } = payment;
    needAmount(amount, payment.field);
    askIfOver(amount, payableOn(records, booking, { confirmOthers }), payment);
    const id = putPayment(context, booking, amount, payment);
    log(context, booking.id, 'payment', { to: amount, note });
    for (const other of confirmOthers ? otherEnquiries(records, booking) : [])
        log(context, other.id, 'confirmed_by_payment', { to: id });
    return id;
}

/** Adds a refund to the change. */
export function writeRefund(context, booking, refund) {
    const { amount, note = null } = refund;
    needAmount(amount);
    const { paid } = balanceOf(context.change.records, booking);
    if (amount > paid)
        throw new Refusal('refund_too_large', { field: 'amount', values: { amount: Math.max(0, paid) } });
    log(context, booking.id, 'refund', { to: amount, note });
    return putPayment(context, booking, -amount, refund);
}

const once = (write) =>
    command((context, { bookingId, ...input }) =>
        input.id && context.records.stored('customer_payment', input.id)
            ? input.id
            : write(context, liveBooking(context.records, bookingId), input),
    );

/** `{ bookingId, ...payment, confirmOthers?, overpay? }` → id */
export const recordPayment = once(writePayment);

/** `{ bookingId, ...refund }` → id */
export const recordRefund = once(writeRefund);

function standingPayment(records, id) {
    const payment = records.get('customer_payment', id);
    if (!payment || payment.voided_at) throw new Refusal('payment_not_standing');
    return { payment, booking: liveBooking(records, payment.booking_id), isRefund: payment.amount < 0 };
}

// Two offline phones can each refund the same money, so a step back towards zero is always allowed.
const fallsBelowZero = (paid, rise) => rise < 0 && sumMoney([paid, rise]) < 0;

/** `{ id, amount?, date?, mode?, note?, overpay? }`, for a payment or a refund. What is left out stays. */
export const correctPayment = command((context, { id, overpay, ...input }) => {
    const { records, change } = context;
    const { payment, booking, isRefund } = standingPayment(records, id);
    const from = Math.abs(payment.amount);
    const { amount: to = from, date = payment.date, mode = payment.mode, note = payment.note } = input;
    needAmount(to);
    const amount = isRefund ? -to : to;
    const rise = subtractMoney(amount, payment.amount);
    const { paid, due } = balanceOf(records, booking);
    if (fallsBelowZero(paid, rise)) {
        const limit = isRefund ? Math.max(from, sumMoney([from, paid])) : Math.min(from, subtractMoney(from, paid));
        throw new Refusal(isRefund ? 'refund_too_large' : 'below_refunds', {
            field: 'amount',
            values: { amount: limit },
        });
    }
    if (!isRefund) askIfOver(to, sumMoney([due, from]), { overpay });
    change.put('customer_payment', id, { amount, date, mode, note });
    if (to !== from) log(context, booking.id, isRefund ? 'refund_corrected' : 'payment_corrected', { from, to });
    if (date !== payment.date) log(context, booking.id, 'payment_date', { from: payment.date, to: date });
    if (mode !== payment.mode) log(context, booking.id, 'payment_mode', { from: payment.mode, to: mode });
    return id;
});

/** `{ id, reason }`, for a payment or a refund. */
export const voidPayment = command((context, { id, reason }) => {
    const { records, change, now } = context;
    const { payment, booking, isRefund } = standingPayment(records, id);
    const note = reason?.trim();
    if (!note) throw new Refusal('reason_needed', { field: 'reason' });
    if (fallsBelowZero(balanceOf(records, booking).paid, -payment.amount)) throw new Refusal('void_refund_first');
    change.put('customer_payment', id, { voided_at: new Date(now).toISOString(), void_reason: note });
    log(context, booking.id, isRefund ? 'refund_voided' : 'payment_voided', { from: Math.abs(payment.amount), note });
    return id;
});
