import { subtractMoney, sumMoney } from '../values/money.js';
import { byEventTime } from './sorting.js';
import { paidOn } from './payments.js';
import { totalOf } from './pricing.js';
import { referenceOf } from './reference.js';
import { hasPassed, isFirm, statusOf } from './status.js';

/** An occasion takes the id of its first booking, so two phones that each add a function agree on it. */
export const occasionIdOf = (booking) => booking.occasion_id ?? booking.id;

/** All the functions of an occasion share one reference. */
export const bookingReference = (booking) => referenceOf(occasionIdOf(booking));

/** Every function of a booking's occasion, cancelled ones too, by day and time. A lone booking is its own. */
export const functionsOf = (records, booking) =>
    booking.occasion_id
        ? [...records.where('booking', 'occasion_id', booking.occasion_id)].sort(byEventTime)
        : [booking];

/** The functions that a payment on this booking offers to confirm. */
export const otherEnquiries = (records, booking) =>
    functionsOf(records, booking).filter((other) => other.id !== booking.id && statusOf(records, other) === 'enquiry');

const sumTotals = (records, bookings) => sumMoney(bookings, (booking) => totalOf(records, booking));

/** `{ functions, total }` of the occasion's one quotation: all that is not cancelled. */
export function quotationOf(records, booking) {
    const functions = functionsOf(records, booking).filter(({ status }) => status !== 'cancelled');
    return { functions, total: sumTotals(records, functions) };
}

/**
 * The one balance of a booking's occasion.
 *   stage       'firm' once a function is confirmed, 'quoted' until then (nothing is owed yet), or 'cancelled'
 *   functions   those whose totals make up `total`
 *   paid        payments less refunds, on every function; also the most that can be refunded
 *   due, refundDue, kept   never negative, and at most one of them is above zero
 * `confirming` lists ids of enquiries to count as confirmed.
 */
export function balanceOf(records, booking, confirming = []) {
    const all = functionsOf(records, booking);
    const paid = paidOn(records, all);
    const standing = all.filter(({ status }) => status !== 'cancelled');
    if (standing.length === 0)
        return { stage: 'cancelled', functions: [], total: 0, paid, due: 0, refundDue: 0, kept: Math.max(0, paid) };
    const firm = standing.filter((one) => isFirm(statusOf(records, one)) || confirming.includes(one.id));
    const functions = firm.length > 0 ? firm : standing;
    const total = sumTotals(records, functions);
    const left = subtractMoney(total, paid);
    const stage = firm.length > 0 ? 'firm' : 'quoted';
    return { stage, functions, total, paid, due: Math.max(0, left), refundDue: Math.max(0, -left), kept: 0 };
}

/** What a balance comes to, as `{ kind, amount }`. Without `today`, nothing is overdue. */
export function outcomeOf({ stage, functions, total, due, refundDue, kept }, today) {
    if (stage === 'cancelled') return { kind: 'kept', amount: kept };
    if (refundDue > 0) return { kind: 'refundDue', amount: refundDue };
    if (stage === 'quoted') return { kind: 'quoted', amount: due };
    if (due === 0) return { kind: total > 0 ? 'paid' : 'due', amount: 0 };
    return { kind: today && hasPassed(functions.at(-1), today) ? 'overdue' : 'due', amount: due };
}

/** What "pay the balance" takes on this booking, counting the enquiries that the payment would itself confirm. */
export function payableOn(records, booking, { confirmOthers = false } = {}) {
    const confirming = [booking, ...(confirmOthers ? otherEnquiries(records, booking) : [])];
    return balanceOf(
        records,
        booking,
        confirming.map(({ id }) => id),
    ).due;
}

/** One of the given bookings for each occasion among them. */
export function onePerOccasion(bookings) {
    const seen = new Set();
    return bookings.filter(({ occasion_id: id }) => !id || (!seen.has(id) && seen.add(id)));
}
