/** A comparator over what each `pick` gives, the first deciding; for days, times, ids and numbers, not for names. */
export const ascending =
    (...picks) =>
    (a, b) => {
        for (const pick of picks) {
            const left = pick(a);
            const right = pick(b);
            if (left !== right) return left < right ? -1 : 1;
        }
        return 0;
    };

export function descending(...picks) {
    const compare = ascending(...picks);
    return (a, b) => compare(b, a);
}

/** Bookings by day and time; one with no time comes last in its day. */
export const byEventTime = ascending(
    (booking) => booking.event_date,
    (booking) => booking.start_time ?? '24:00',
    (booking) => booking.id,
);

/** Payments, bills, expenses and moves, by their day and then by when they were entered. */
export const newestEntryFirst = descending(
    (entry) => entry.date,
    (entry) => entry.created_at,
    (entry) => entry.id,
);
