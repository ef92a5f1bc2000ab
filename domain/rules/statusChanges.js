import { functionsOf } from './occasion.js';
import { hasPassed, statusOf } from './status.js';
import { expensesOf } from './wages.js';

// For each step, the statuses that rule it out, with the error code that says why.
const RULED_OUT = {
    confirm: { confirmed: 'already_confirmed', completed: 'already_completed', cancelled: 'reopen_first' },
    complete: { enquiry: 'confirm_first', completed: 'already_completed', cancelled: 'reopen_first' },
    undo: { enquiry: 'not_completed', confirmed: 'not_completed', cancelled: 'not_completed' },
    postpone: { completed: 'already_completed', cancelled: 'reopen_first' },
    cancel: { completed: 'completed_not_cancellable', cancelled: 'already_cancelled' },
    reopen: { enquiry: 'not_cancelled', confirmed: 'not_cancelled', completed: 'not_cancelled' },
    delete: {},
};

const BOOK_ENTRIES = ['customer_payment', 'booking_adjustment', 'vendor_entry', 'stock_move'];

const hasAccounts = (records, booking) =>
    expensesOf(records, booking).length > 0 ||
    BOOK_ENTRIES.some((table) => records.where(table, 'booking_id', booking.id).length > 0);

/** The error code that says why a step cannot be made now, or null when it can. */
export function whyNot(records, booking, step, today) {
    if (booking.old_balance && step !== 'delete') return 'is_old_balance';
    const ruledOut = RULED_OUT[step][statusOf(records, booking)];
    if (ruledOut) return ruledOut;
    if (step === 'complete' && !hasPassed(booking, today)) return 'not_passed_yet';
    if (step === 'delete' && hasAccounts(records, booking)) return 'booking_has_accounts';
    return null;
}

/** For each step, `{ allowed, why }`; `why` is an error code. */
export const statusChangesOf = (records, booking, today) =>
    Object.fromEntries(
        Object.keys(RULED_OUT).map((step) => {
            const why = whyNot(records, booking, step, today);
            return [step, { allowed: why === null, why }];
        }),
    );

/** The functions of a booking's occasion that can make a step now. */
export const functionsForStep = (records, booking, step, today) =>
    functionsOf(records, booking).filter((one) => !whyNot(records, one, step, today));

/** The error code for giving a booking of this status that day, or null when it may have it. */
export function whyNotOn(day, status, today) {
    if (status === 'cancelled') return null;
    if (status === 'completed') return day < today ? null : 'completed_needs_past_date';
    return day < today ? 'date_in_past' : null;
}
