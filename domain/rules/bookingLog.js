import { descending } from './sorting.js';

/**
 * Each kind of `booking_log` row, with what its `from` and `to` hold. A table's name means the id of such a record.
 * The sentence for a kind is `history.<kind>`. Rows of one change read in this order.
 */
export const LOG_KINDS = {
    created: { to: 'status' },
    quoted: { to: 'money' }, // the total it was first saved with
    reopened: {},
    customer: { from: 'customer', to: 'customer' },
    date: { from: 'day', to: 'day' },
    time_set: { to: 'time' },
    venue_set: { to: 'text' },
    headcount: { from: 'number', to: 'number' },
    prices_updated: {},
    package_chosen: { to: 'package' },
    package_dropped: { from: 'package' },
    dish_added: { to: 'menu_item' },
    dish_dropped: { from: 'menu_item' },
    line_added: { from: 'booking_line', to: 'money' }, // the line, and what it comes to
    line_changed: { from: 'booking_line', to: 'money' },
    line_dropped: { from: 'booking_line' },
    tax_extra: { to: 'number' },
    tax_included: { to: 'number' },
    tax_dropped: {},
    party_brings_kirana: {},
    caterer_brings_kirana: {},
    plates_served: { to: 'number' },
    total: { from: 'money', to: 'money' },
    quotation_sent: { to: 'money' }, // the whole occasion's
    payment: { to: 'money' },
    confirmed: {},
    // Taken on another function; `statusOf` reads this row. `from` is 'confirmed' where it only keeps it so.
    confirmed_by_payment: { to: 'customer_payment' },
    repeat_meant: { to: 'customer_payment' }, // a second one of the same day and amount; `clashesOf` reads this row
    completed: {},
    completion_undone: {},
    clash_settled: { to: 'status' },
    cancelled: { from: 'status' }, // the stored status, which reopening restores; `note` is the reason
    refund: { to: 'money' }, // positive, like the other amounts of a refund here
    payment_corrected: { from: 'money', to: 'money' },
    refund_corrected: { from: 'money', to: 'money' },
    payment_date: { from: 'day', to: 'day' },
    payment_mode: { from: 'mode', to: 'mode' },
    payment_voided: { from: 'money' }, // `note` is the reason
    refund_voided: { from: 'money' },
    let_go_voided: { from: 'money' },
    tds_voided: { from: 'money' },
    let_go: { to: 'money' },
    tds: { to: 'money' },
    instalment_set: { from: 'day', to: 'money' },
    instalment_cleared: {},
};

const KINDS = Object.keys(LOG_KINDS);

const newestFirst = descending(
    (row) => row.created_at,
    (row) => KINDS.indexOf(row.kind),
    (row) => row.id,
);

/** A booking's log rows, of all the kinds above or of one, newest first. `created_at` says when. */
export const historyOf = (records, booking, kind) =>
    records
        .where('booking_log', 'booking_id', booking.id)
        .filter((row) => (kind ? row.kind === kind : KINDS.includes(row.kind)))
        .sort(newestFirst);

/** The rows that tell the owner something. */
export const storyOf = (records, booking) =>
    historyOf(records, booking).filter(({ kind, from }) => kind !== 'confirmed_by_payment' || !from);
