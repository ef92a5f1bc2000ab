import { historyOf } from './bookingLog.js';
import { followOccasions } from './changedOccasions.js';
import { functionsOf } from './occasion.js';
import { paidOn, paymentsLike, paymentsOn, wholeAmountOf } from './payments.js';
import { byEventTime } from './sorting.js';
import { hasPassed, statusOf } from './status.js';

// Each way for a booking to end, with the step that takes it back.
const ENDINGS = { completed: 'completion_undone', cancelled: 'reopened' };

// One phone cannot leave an ending in the log and the booking in another status, so two phones did.
function statusClashes(records, booking, today) {
    const history = historyOf(records, booking);
    const lastStands = ([ending, undoing]) =>
        history.find(({ kind }) => [ending, undoing, 'clash_settled'].includes(kind))?.kind === ending;
    const lost = Object.entries(ENDINGS)
        .filter(lastStands)
        .map(([ending]) => ending)
        .filter((ending) => ending !== booking.status);
    if (lost.length > 0) return [{ kind: 'status', statuses: [statusOf(records, booking), ...lost] }];
    const isAhead = booking.status === 'completed' && !booking.old_balance && !hasPassed(booking, today);
    return isAhead ? [{ kind: 'completed_ahead', statuses: ['completed', 'confirmed'] }] : [];
}

function doubledPayments(records, functions, payments) {
    const meant = functions.flatMap((one) => historyOf(records, one, 'repeat_meant')).map((row) => row.to);
    return payments.flatMap((payment) => {
        const amount = wholeAmountOf(records, payment);
        const twins = paymentsLike(records, functions, { amount, date: payment.date });
        const unasked = twins.filter(({ id }) => !meant.includes(id));
        return unasked.length > 1 && unasked[0] === payment ? [{ kind: 'same_payment', payment, amount }] : [];
    });
}

/**
 * What offline phones did to a booking that one phone would have refused or asked about. Each has its `kind`:
 *   status           it was ended on one phone and given another status on a second; `statuses` are the owner's choice
 *   completed_ahead  it was completed on one phone and moved to a coming day on another; `statuses` likewise
 *   same_payment     `payment`, of `amount`, repeats another of its day
 *   over_refunded    refunds exceed what was received by `amount`; `payment` is the latest of them
 */
export function clashesOf(records, booking, today) {
    const functions = functionsOf(records, booking);
    const payments = paymentsOn(records, functions).filter((payment) => !payment.voided_at);
    const paid = paidOn(records, functions);
    const refund = payments.find(({ amount }) => amount < 0);
    return [
        ...statusClashes(records, booking, today),
        ...doubledPayments(records, functions, payments),
        ...(paid < 0 ? [{ kind: 'over_refunded', payment: refund, amount: -paid }] : []),
    ];
}

function hasOverruledEnding(records, booking) {
    const isOverruled = ({ kind }) => Object.hasOwn(ENDINGS, kind) && kind !== booking.status;
    return records.where('booking_log', 'booking_id', booking.id).some(isOverruled);
}

// A refund, or two payments on one day.
function hasOddPayment(records, booking) {
    const payments = functionsOf(records, booking).flatMap(({ id }) =>
        records.where('customer_payment', 'booking_id', id),
    );
    return payments.some((one, at) => one.amount < 0 || payments.findIndex(({ date }) => date === one.date) < at);
}

// Reading each booking's history in order would be slow in a large account, so a glance rules out nearly all.
const oddIn = followOccasions((records, bookings) =>
    bookings
        .filter((booking) => hasOverruledEnding(records, booking) || hasOddPayment(records, booking))
        .map((booking) => ({ booking })),
);

const suspectsIn = (records, today) => [
    ...records.all('booking').filter((booking) => booking.status === 'completed' && !hasPassed(booking, today)),
    ...oddIn(records).map(({ booking }) => booking),
];

/** The bookings that have a clash, the latest first. One over money is listed under its payment's function. */
export function bookingsToCheck(records, today) {
    const placesOf = (booking) =>
        clashesOf(records, booking, today).map(({ payment }) => records.get('booking', payment?.booking_id) ?? booking);
    const found = suspectsIn(records, today).flatMap(placesOf);
    return [...new Set(found)].sort(byEventTime).reverse();
}

/** The day on which a booking took place, if it did: its own, or the latest past one that it was moved from. */
export const dayItTookPlace = (records, booking, today) =>
    [booking.event_date, ...historyOf(records, booking, 'date').map((row) => row.from)].find((day) => day < today);
