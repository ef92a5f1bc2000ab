import Refusal from '@catering/domain/records/Refusal.js';
import { balanceOf, functionsOf } from '@catering/domain/rules/occasion.js';
import { adjustmentsWith, isReceipt, partsOf, paymentsOn, wholeAmountOf } from '@catering/domain/rules/payments.js';
import { isFirm, isPaidFor } from '@catering/domain/rules/status.js';
import { subtractMoney, sumMoney } from '@catering/domain/values/money.js';
import { needAmount, needReason, writeAdjustment, writeVoidedAdjustment } from './adjustments.js';
import { liveBooking, log } from './bookingHistory.js';
import { command } from './command.js';
import { askIfOver, askIfRepeated, logPaidFor, logRepeatMeant, needDayOfPayment } from './payments.js';

// Each takes the `id` of a payment or a refund, and acts on all of it: its part on every booking that it covered,
// and what was let go or deducted with it.

function standingPayment(records, id) {
    const payment = records.get('customer_payment', id);
    if (!payment || payment.voided_at) throw new Refusal('payment_not_standing');
    return payment;
}

// Two offline phones can each refund the same money, so a step back towards zero is always allowed.
const fallsBelowZero = (paid, rise) => rise < 0 && sumMoney([paid, rise]) < 0;

function correctAmount(context, payment, booking, { amount: to, overpay }) {
    const { records, change } = context;
    needAmount(to);
    if (payment.batch_id) throw new Refusal('amount_is_spread', { field: 'amount' });
    const [from, isRefund] = [Math.abs(payment.amount), payment.amount < 0];
    const amount = isRefund ? -to : to;
    const { stage, paid, due } = balanceOf(records, booking);
    if (fallsBelowZero(paid, subtractMoney(amount, payment.amount))) {
        const limit = isRefund ? Math.max(from, sumMoney([from, paid])) : Math.min(from, subtractMoney(from, paid));
        throw new Refusal(isRefund ? 'refund_too_large' : 'below_refunds', {
            field: 'amount',
            values: { amount: limit },
        });
    }
    const letGo = adjustmentsWith(records, payment).find(({ kind }) => kind === 'let_go');
    if (!isRefund && stage !== 'cancelled') askIfOver(to, sumMoney([due, from, letGo?.amount ?? 0]), { overpay });
    change.put('customer_payment', payment.id, { amount });
    log(context, booking.id, isRefund ? 'refund_corrected' : 'payment_corrected', { from, to });
    // A goodwill refund still leaves nothing due. A payment that was smaller than typed leaves the gap due.
    const gap = letGo && sumMoney([letGo.amount, payment.amount, -amount]);
    if (!letGo || (!isRefund && gap > letGo.amount)) return;
    writeVoidedAdjustment(context, letGo);
    if (gap > 0)
        writeAdjustment(context, booking, { kind: 'let_go', amount: gap, date: letGo.date, payment_id: payment.id });
}

/** `{ id, amount?, date?, mode?, note?, overpay?, repeats? }`. What is left out stays. */
export const correctPayment = command((context, input) => {
    const { records, change, today } = context;
    const payment = standingPayment(records, input.id);
    const booking = liveBooking(records, payment.booking_id);
    const from = Math.abs(wholeAmountOf(records, payment));
    const { amount = from, date = payment.date, mode = payment.mode, note = payment.note, repeats } = input;
    if (date !== payment.date) needDayOfPayment(date, today);
    const like = { amount: Math.sign(payment.amount) * amount, date, repeats };
    const isRepeated =
        (amount !== from || date !== payment.date) && askIfRepeated(records, functionsOf(records, booking), like);
    if (amount !== from) correctAmount(context, payment, booking, input);
    for (const part of partsOf(records, payment)) {
        change.put('customer_payment', part.id, { date, mode, note });
        if (date !== part.date) log(context, part.booking_id, 'payment_date', { from: part.date, to: date });
        if (mode !== part.mode) log(context, part.booking_id, 'payment_mode', { from: part.mode, to: mode });
        if (isRepeated) logRepeatMeant(context, part);
    }
    for (const { id } of adjustmentsWith(change.records, payment)) change.put('booking_adjustment', id, { date });
    return payment.id;
});

// What the voided payment confirmed stays so while the occasion has another.
function keepConfirmed(context, booking) {
    const [before, after] = [context.records, context.change.records];
    const functions = functionsOf(after, booking);
    const lapsed = functions.filter((one) => !isFirm(one.status) && isPaidFor(before, one) && !isPaidFor(after, one));
    for (const receipt of paymentsOn(after, functions).filter(isReceipt))
        for (const one of lapsed) logPaidFor(context, before, one, receipt.id);
}

/** `{ id, reason }` */
export const voidPayment = command((context, { id, reason }) => {
    const { records, change, now } = context;
    const payment = standingPayment(records, id);
    const note = needReason(reason);
    for (const part of partsOf(records, payment).filter((one) => !one.voided_at)) {
        const booking = liveBooking(records, part.booking_id);
        if (fallsBelowZero(balanceOf(records, booking).paid, -part.amount)) throw new Refusal('void_refund_first');
        change.put('customer_payment', part.id, { voided_at: now, void_reason: note });
        const kind = part.amount < 0 ? 'refund_voided' : 'payment_voided';
        log(context, booking.id, kind, { from: Math.abs(part.amount), note });
        keepConfirmed(context, booking);
    }
    for (const adjustment of adjustmentsWith(records, payment)) writeVoidedAdjustment(context, adjustment, note);
    return id;
});

/** `{ id }`: the owner says that a payment which repeats another is a real second one. */
export const keepRepeatedPayment = command((context, { id }) => {
    for (const part of partsOf(context.records, standingPayment(context.records, id))) logRepeatMeant(context, part);
});
