import { money, required } from '../records/fields.js';
import { TABLES } from '../records/tables.js';
import { sumMoney } from '../values/money.js';
import { cached } from '../values/caches.js';
import { newestEntryFirst } from './sorting.js';

const { date, mode, note } = TABLES.customer_payment.fields;

/** The fields of a payment or refund form, for `readForm`. A refund too is typed as a positive amount. */
export const PAYMENT_FIELDS = { amount: required(money()), date, mode, note };

const rowsOf = (records, booking) => records.where('customer_payment', 'booking_id', booking.id);

export const sumUnvoided = cached((payments) =>
    sumMoney(payments, (payment) => (payment.voided_at ? 0 : payment.amount)),
);

/** Money that came in and still counts: neither a refund nor voided. */
export const isReceipt = (payment) => payment.amount > 0 && !payment.voided_at;

export const hasReceipt = (records, booking) => rowsOf(records, booking).some(isReceipt);

/** Payments less refunds on these bookings. */
export const paidOn = (records, bookings) => sumMoney(bookings, (booking) => sumUnvoided(rowsOf(records, booking)));

/** The payments and refunds on these bookings, voided ones too, newest first. */
export const paymentsOn = (records, bookings) =>
    bookings.flatMap((booking) => rowsOf(records, booking)).sort(newestEntryFirst);

/** What was let go or deducted as TDS on these bookings, voided entries too, newest first. */
export const adjustmentsOn = (records, bookings) =>
    bookings.flatMap((booking) => records.where('booking_adjustment', 'booking_id', booking.id)).sort(newestEntryFirst);

/** `{ tds, letGo }` of those that are not voided. */
export function sumsOfAdjustments(adjustments) {
    const sumOf = (kind) => sumMoney(adjustments, (one) => (one.kind === kind && !one.voided_at ? one.amount : 0));
    return { tds: sumOf('tds'), letGo: sumOf('let_go') };
}

export const adjustedOn = (records, bookings) => sumsOfAdjustments(adjustmentsOn(records, bookings));

/** The rows of one payment as it was handed over: one, or one for each booking that it covered. */
export const partsOf = (records, payment) =>
    payment.batch_id ? records.where('customer_payment', 'batch_id', payment.batch_id) : [payment];

export const wholeAmountOf = (records, payment) => sumMoney(partsOf(records, payment), (part) => part.amount);

/** What was let go or deducted together with a payment or a refund, and still stands. */
export const adjustmentsWith = (records, payment) =>
    records.where('booking_adjustment', 'payment_id', payment.batch_id ?? payment.id).filter((one) => !one.voided_at);

/** The error code for giving a payment that day, or null. Money that has not come yet cannot be counted. */
export const whyNotPaidOn = (day, today) => (day > today ? 'paid_in_future' : null);

/** The standing payments among these bookings' that came to `amount` on that day. A refund's amount is negative. */
export const paymentsLike = (records, bookings, { amount, date }) =>
    paymentsOn(records, bookings).filter(
        (one) => one.date === date && !one.voided_at && wholeAmountOf(records, one) === amount,
    );

export const latestReceipt = (records, bookings) => paymentsOn(records, bookings).find(isReceipt);
