import { historyOf } from './bookingLog.js';
import { hasReceipt, isReceipt } from './payments.js';

// A payment leaves a log row on each other function that it confirms, and writes no status, which from a phone that
// was offline would undo a cancellation or completion made meanwhile. The log is long, so it is asked last.
const isPaidForElsewhere = (records, booking) =>
    booking.occasion_id !== null &&
    records.where('booking', 'occasion_id', booking.occasion_id).some((one) => hasReceipt(records, one)) &&
    historyOf(records, booking, 'confirmed_by_payment').some((row) => {
        const payment = records.get('customer_payment', row.to);
        const paidOn = payment && isReceipt(payment) && records.get('booking', payment.booking_id);
        return paidOn?.occasion_id === booking.occasion_id;
    });

// Whatever confirms another function on a phone that knows this one ends `follows_others`, so this is another phone's doing.
const followsConfirmed = (records, booking) =>
    booking.follows_others &&
    records
        .where('booking', 'occasion_id', booking.occasion_id)
        .some((one) => isFirm(one.status) || hasReceipt(records, one));

export const isPaidFor = (records, booking) =>
    hasReceipt(records, booking) || followsConfirmed(records, booking) || isPaidForElsewhere(records, booking);

/** The status to show and act on everywhere: an enquiry that has been paid for is confirmed. */
export const statusOf = (records, booking) =>
    booking.status === 'enquiry' && isPaidFor(records, booking) ? 'confirmed' : booking.status;

/** Confirmed or completed: the booking is real business, and its total is owed. */
export const isFirm = (status) => status === 'confirmed' || status === 'completed';

export const hasPassed = (booking, today) => booking.event_date < today;

/** The stored status that a cancelled booking had before, so that reopening never turns an enquiry into an order. */
export const statusBeforeCancelling = (records, booking) =>
    historyOf(records, booking, 'cancelled')[0]?.from === 'confirmed' ? 'confirmed' : 'enquiry';
