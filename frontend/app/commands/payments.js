import Refusal from '@catering/domain/records/Refusal.js';
import { derivedId } from '@catering/domain/records/derivedId.js';
import { bookingsOf } from '@catering/domain/rules/customers.js';
import { balanceOf, functionsOf, leftOutSoFar, payableOn } from '@catering/domain/rules/occasion.js';
import { paymentsLike, whyNotPaidOn } from '@catering/domain/rules/payments.js';
import { debtsOf, isGoodwillByDefault, spreadPayment, sumOfDebts } from '@catering/domain/rules/settling.js';
import { isPaidFor } from '@catering/domain/rules/status.js';
import { subtractMoney } from '@catering/domain/values/money.js';
import { needAmount, needWithinDue, writeAdjustment } from './adjustments.js';
import { liveBooking, log } from './bookingHistory.js';
import { command } from './command.js';

// A payment or refund is `{ id?, amount, date?, mode?, note? }`, its amount positive. The form passes `id`, so that a
// double tap saves once. Two refusals are questions, which a flag answers: `more_than_balance` by `overpay`, and
// `same_payment` by `repeats`. `field` and `dateField` name the form's fields in a refusal.

export function needDayOfPayment(day, today, field = 'date') {
    const code = whyNotPaidOn(day, today);
    if (code) throw new Refusal(code, { field });
}

export function askIfOver(amount, due, { overpay, field = 'amount' }) {
    if (amount > due && !overpay)
        throw new Refusal('more_than_balance', { field, values: { due, extra: subtractMoney(amount, due) } });
}

/** Whether these bookings already have such an entry, and the owner has said that a second is meant. */
export function askIfRepeated(records, bookings, { amount, date, repeats, field = 'amount' }) {
    const isRepeated = paymentsLike(records, bookings, { amount, date }).length > 0;
    if (isRepeated && !repeats)
        throw new Refusal('same_payment', { field, values: { amount: Math.abs(amount), date } });
    return isRepeated;
}

export const logRepeatMeant = (context, { id, booking_id }) => log(context, booking_id, 'repeat_meant', { to: id });

function checkedEntry({ today, newId }, { id = newId(), amount, date, mode, note, field, dateField }) {
    needAmount(amount, field);
    needDayOfPayment(date ?? today, today, dateField);
    return { id, date: date ?? today, mode: mode ?? 'cash', note: note ?? null };
}

function putEntry(context, { id, ...fields }, isRepeated) {
    context.change.put('customer_payment', id, fields);
    const { booking_id, amount, note } = fields;
    log(context, booking_id, amount < 0 ? 'refund' : 'payment', { to: Math.abs(amount), note });
    if (isRepeated) logRepeatMeant(context, { id, booking_id });
}

/** Notes that a payment confirms a function, or keeps it confirmed should an earlier payment be voided. */
export const logPaidFor = (context, records, booking, paymentId) =>
    log(context, booking.id, 'confirmed_by_payment', {
        from: isPaidFor(records, booking) ? 'confirmed' : null,
        to: paymentId,
    });

/** From now on, each enquiry that this phone knows in the occasion is confirmed only by name. */
export function stopFollowing({ change }, records, booking) {
    for (const one of functionsOf(records, booking))
        if (one.follows_others && !isPaidFor(records, one)) change.put('booking', one.id, { follows_others: false });
}

function confirmFunctions(context, records, booking, paymentId, leaveOut) {
    stopFollowing(context, records, booking);
    for (const other of functionsOf(records, booking)) {
        const isWanted = !leaveOut.includes(other.id) || isPaidFor(records, other);
        if (other.id !== booking.id && other.status === 'enquiry' && isWanted)
            logPaidFor(context, records, other, paymentId);
    }
}

// `among` are the bookings whose payments this one might repeat, and `leaveOut` the enquiries that it does not confirm.
function writeSpread(context, { debts, among, leaveOut }, payment) {
    const { records } = context.change;
    const { id, ...entry } = checkedEntry(context, payment);
    const { amount, settle } = payment;
    const isRepeated = askIfRepeated(records, among, { ...payment, date: entry.date });
    askIfOver(amount, sumOfDebts(debts), payment);
    const shortfall = subtractMoney(sumOfDebts(debts), amount);
    const settled = settle && shortfall > 0 ? (payment.settled ?? shortfall) : 0;
    if (settle && shortfall > 0) needWithinDue(settled, shortfall, 'settled');

    const shares = spreadPayment(debts, { amount, settle, settled });
    const paidShares = shares.filter(({ paid }) => paid > 0);
    const batch_id = shares.filter((one) => one.paid > 0 || one.settled > 0).length > 1 ? id : null;
    paidShares.forEach(({ booking, paid }, at) => {
        const partId = at === 0 ? id : derivedId('customer_payment', id, booking.id);
        putEntry(context, { ...entry, id: partId, booking_id: booking.id, amount: paid, batch_id }, isRepeated);
        confirmFunctions(context, records, booking, partId, leaveOut);
    });
    for (const share of shares.filter((one) => one.settled > 0))
        writeAdjustment(context, share.booking, {
            kind: settle,
            amount: share.settled,
            date: entry.date,
            payment_id: id,
        });
    return id;
}

/** Adds a payment to the change. It confirms the occasion's other enquiries, but for the ids in `leaveOut`. */
export function writePayment(context, booking, payment) {
    const { records } = context.change;
    const { leaveOut = leftOutSoFar(records, booking) } = payment;
    const debts = [{ booking, due: payableOn(records, booking, leaveOut) }];
    return writeSpread(context, { debts, among: functionsOf(records, booking), leaveOut }, payment);
}

/** Adds a refund to the change. With `goodwill`, what it would make due again is let go; a settled account's default. */
export function writeRefund(context, booking, refund) {
    const { change } = context;
    const entry = checkedEntry(context, refund);
    const balance = balanceOf(change.records, booking);
    const { paid, due } = balance;
    const { amount, goodwill = isGoodwillByDefault(balance) } = refund;
    if (amount > paid)
        throw new Refusal('refund_too_large', { field: 'amount', values: { amount: Math.max(0, paid) } });
    const like = { amount: -amount, date: entry.date, repeats: refund.repeats };
    const isRepeated = askIfRepeated(change.records, functionsOf(change.records, booking), like);
    putEntry(context, { ...entry, booking_id: booking.id, amount: -amount }, isRepeated);
    const dueAgain = subtractMoney(balanceOf(change.records, booking).due, due);
    if (goodwill && dueAgain > 0)
        writeAdjustment(context, booking, { kind: 'let_go', amount: dueAgain, date: entry.date, payment_id: entry.id });
    return entry.id;
}

const once = (write) =>
    command((context, input) =>
        input.id && context.records.stored('customer_payment', input.id) ? input.id : write(context, input),
    );

/** `{ bookingId, ...payment, leaveOut?, settle?, settled? }` → id. `settle` closes what is short, or `settled` of it. */
export const recordPayment = once((context, input) =>
    writePayment(context, liveBooking(context.records, input.bookingId), input),
);

/** `{ customerId, ...payment, settle?, settled? }` → id. It covers what the customer owes, oldest first. */
export const recordCustomerPayment = once((context, input) => {
    const debts = debtsOf(context.records, input.customerId);
    if (debts.length === 0) throw new Refusal('nothing_owed');
    const among = bookingsOf(context.records, input.customerId);
    return writeSpread(context, { debts, among, leaveOut: among.map(({ id }) => id) }, input);
});

/** `{ bookingId, ...refund, goodwill? }` → id */
export const recordRefund = once((context, input) =>
    writeRefund(context, liveBooking(context.records, input.bookingId), input),
);
