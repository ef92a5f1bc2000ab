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

export const latestReceipt = (records, bookings) => paymentsOn(records, bookings).find(isReceipt);
