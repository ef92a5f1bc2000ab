import { subtractMoney, sumMoney } from '../values/money.js';
import { byEventTime } from './sorting.js';
import { adjustedOn, hasReceipt, paidOn } from './payments.js';
import { totalOf } from './bill.js';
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

/** The ids of the enquiries that a payment leaves out unless asked: those that the owner has kept out of an earlier one. */
export function leftOutSoFar(records, booking) {
    const functions = functionsOf(records, booking);
    if (!functions.some((one) => hasReceipt(records, one))) return [];
    return functions.filter((one) => statusOf(records, one) === 'enquiry').map(({ id }) => id);
}

const sumTotals = (records, bookings) => sumMoney(bookings, (booking) => totalOf(records, booking));

/** `{ functions, total }` of the occasion's one quotation: all that is not cancelled. */
export function quotationOf(records, booking) {
    const functions = functionsOf(records, booking).filter(({ status }) => status !== 'cancelled');
    return { functions, total: sumTotals(records, functions) };
}

const atLeastZero = (amount) => Math.max(0, amount);

// What was deducted or let go only closes a gap: when the total drops later, it never turns into money to give back.
function closing(records, functions, gap) {
    if (gap <= 0) return { tds: 0, letGo: 0, due: 0 };
    const { tds, letGo } = adjustedOn(records, functions);
    const deducted = Math.min(tds, gap);
    const left = subtractMoney(gap, deducted);
    const waived = Math.min(letGo, left);
    return { tds: deducted, letGo: waived, due: subtractMoney(left, waived) };
}

function rowsOf(balance) {
    const { stage, quoted, total, paid, ahead, tds, letGo, undecided } = balance;
    const outcome = outcomeOf(balance);
    if (stage === 'cancelled') return [outcome];
    return [
        undecided.length > 0 && { kind: 'allFunctions', amount: quoted },
        { kind: 'total', amount: total },
        { kind: 'received', amount: paid },
        ahead > 0 && { kind: 'ahead', amount: ahead },
        tds > 0 && { kind: 'tds', amount: tds },
        letGo > 0 && { kind: 'letGo', amount: letGo },
        outcome,
    ].filter(Boolean);
}

/**
 * The figures of the one account of a booking's occasion.
 *   stage       'firm' once a function is confirmed, 'quoted' until then (nothing is owed yet), or 'cancelled'
 *   functions   those whose totals make up `total`
 *   undecided   the enquiries beside confirmed functions, which count only in `quoted`
 *   paid        payments less refunds, on every function; also the most that can be refunded
 *   ahead       the part of `paid` beyond `total` that stands towards the undecided functions
 *   tds, letGo  as far as they close the balance
 *   due, refundDue, kept   never negative, and at most one of them is above zero
 * `confirming` lists ids of enquiries to count as confirmed.
 */
export function figuresOf(records, booking, confirming = []) {
    const all = functionsOf(records, booking);
    const standing = all.filter(({ status }) => status !== 'cancelled');
    const firm = standing.filter((one) => isFirm(statusOf(records, one)) || confirming.includes(one.id));
    const functions = firm.length > 0 ? firm : standing;
    const undecided = standing.filter((one) => !functions.includes(one));
    const total = sumTotals(records, functions);
    const quoted = undecided.length > 0 ? sumTotals(records, standing) : total;
    const paid = paidOn(records, all);
    const isCancelled = standing.length === 0;
    const beyondAll = atLeastZero(subtractMoney(paid, quoted));
    const { tds, letGo, due } = closing(records, all, isCancelled ? 0 : subtractMoney(total, paid));
    return {
        stage: isCancelled ? 'cancelled' : firm.length > 0 ? 'firm' : 'quoted',
        functions,
        undecided,
        quoted,
        total,
        paid,
        ahead: atLeastZero(subtractMoney(Math.min(paid, quoted), total)),
        tds,
        letGo,
        due,
        refundDue: isCancelled ? 0 : beyondAll,
        kept: isCancelled ? beyondAll : 0,
    };
}

/** `figuresOf`, with the `rows` that explain them: `[{ kind, amount }]`, to be drawn in order. The last is the outcome. */
export function balanceOf(records, booking, confirming) {
    const figures = figuresOf(records, booking, confirming);
    return Object.assign(figures, { rows: rowsOf(figures) });
}

/** Every function with its part in the account: `[{ booking, status, total, isCounted }]`. */
export function sharesOf(records, booking) {
    const counted = figuresOf(records, booking).functions.map(({ id }) => id);
    return functionsOf(records, booking).map((one) => ({
        booking: one,
        status: statusOf(records, one),
        total: totalOf(records, one),
        isCounted: counted.includes(one.id),
    }));
}

/** What a balance comes to, as `{ kind, amount }`. Without `today`, nothing is overdue. */
export function outcomeOf({ stage, functions, total, due, refundDue, kept }, today) {
    if (stage === 'cancelled') return { kind: 'kept', amount: kept };
    if (refundDue > 0) return { kind: 'refundDue', amount: refundDue };
    if (stage === 'quoted') return { kind: 'quoted', amount: due };
    if (due === 0) return { kind: total > 0 ? 'paid' : 'due', amount: 0 };
    return { kind: today && hasPassed(functions.at(-1), today) ? 'overdue' : 'due', amount: due };
}

/** The account as a payment on this booking finds it: with its enquiries confirmed, but for the ids in `leaveOut`. */
export function balanceOnPaying(records, booking, leaveOut = leftOutSoFar(records, booking)) {
    const others = otherEnquiries(records, booking).filter(({ id }) => !leaveOut.includes(id));
    return balanceOf(records, booking, [booking.id, ...others.map(({ id }) => id)]);
}

/** What "pay the balance" takes on this booking. */
export const payableOn = (records, booking, leaveOut) => balanceOnPaying(records, booking, leaveOut).due;

/** One of the given bookings for each occasion among them. */
export function onePerOccasion(bookings) {
    const seen = new Set();
    return bookings.filter(({ occasion_id: id }) => !id || (!seen.has(id) && seen.add(id)));
}
