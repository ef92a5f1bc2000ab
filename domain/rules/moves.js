import { hasPassed, statusOf } from './status.js';

// For each move, the statuses that rule it out, with the error code that says why.
const RULED_OUT = {
    confirm: { confirmed: 'already_confirmed', completed: 'already_completed', cancelled: 'reopen_first' },
    complete: { enquiry: 'confirm_first', completed: 'already_completed', cancelled: 'reopen_first' },
    postpone: { completed: 'already_completed', cancelled: 'reopen_first' },
    cancel: { completed: 'completed_not_cancellable', cancelled: 'already_cancelled' },
    reopen: { enquiry: 'not_cancelled', confirmed: 'not_cancelled', completed: 'not_cancelled' },
    delete: {},
};

const ACCOUNTS = ['customer_payment', 'expense', 'vendor_entry', 'stock_move'];

/** The error code that says why a move cannot be made now, or null when it can. */
export function whyNot(records, booking, move, today) {
    const ruledOut = RULED_OUT[move][statusOf(records, booking)];
    if (ruledOut) return ruledOut;
    if (move === 'complete' && !hasPassed(booking, today)) return 'not_passed_yet';
    if (move === 'delete' && ACCOUNTS.some((table) => records.where(table, 'booking_id', booking.id).length > 0))
        return 'booking_has_accounts';
    return null;
}

/** `{ confirm, complete, postpone, cancel, reopen, delete }`, each `{ allowed, why }`; `why` is an error code. */
export const movesOf = (records, booking, today) =>
    Object.fromEntries(
        Object.keys(RULED_OUT).map((move) => {
            const why = whyNot(records, booking, move, today);
            return [move, { allowed: why === null, why }];
        }),
    );

/** The error code for giving a booking of this status that day, or null when it may have it. */
export function whyNotOn(day, status, today) {
    if (status === 'cancelled') return null;
    if (status === 'completed') return day < today ? null : 'completed_needs_past_date';
    return day < today ? 'date_in_past' : null;
}
