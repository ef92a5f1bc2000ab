import { remembering } from '../values/caches.js';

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

const USUAL_TIMES = [
    ['08:00', /break ?fast|nash?ta|morning|नाश्त|नाष्ट|नास्त|न्याहारी|सकाळ/i],
    ['13:00', /lunch|afternoon|दुपार|लंच/i],
    ['19:00', /dinner|reception|night|evening|रात्र|संध्याकाळ|रिसेप्शन|स्वागत समारंभ|डिनर/i],
    ['16:30', /\btea\b|snack|चहा/i],
];

const usualTime = remembering((name) => USUAL_TIMES.find(([, words]) => words.test(name))?.[0] ?? '24:00');

/** Bookings by day and time. One with no time goes by the meal that it is named for, or else last in its day. */
export const byEventTime = ascending(
    (booking) => booking.event_date,
    (booking) => booking.start_time ?? usualTime(booking.function_name ?? ''),
    (booking) => booking.id,
);

/** Payments, bills, expenses and moves, by their day and then by when they were entered. */
export const newestEntryFirst = descending(
    (entry) => entry.date,
    (entry) => entry.created_at,
    (entry) => entry.id,
);
