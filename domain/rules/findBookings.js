import { plainLetters } from '../values/plainText.js';
import { searchIn } from '../values/search.js';
import { cached } from '../values/caches.js';
import { customerOf } from './customers.js';
import { bookingReference } from './occasion.js';
import { byEventTime } from './sorting.js';
import { hasPassed, statusOf } from './status.js';

// A reference's letters with the start of its number, or its four digits alone.
const PART_OF_REFERENCE = /^([a-z]{3}\d{1,4}|\d{4})$/;

const inTimeOrder = cached((bookings) => [...bookings].sort(byEventTime));

const bareReferenceOf = cached((booking) => bookingReference(booking).replace('-', '').toLowerCase());

/** What a customer can be searched by. */
export const customerTexts = (customer) => [customer?.name, customer?.phone, customer?.alt_phone];

/** `booking => texts` that it can be searched by, its reference aside. A search remembers what one such function gave. */
export const bookingTextsIn = cached((records) => (booking) => [
    ...customerTexts(customerOf(records, booking)),
    booking.venue,
    booking.function_name,
]);

// References are matched letter for letter: they are not words, and would only sound like names by accident.
function matching(records, bookings, query) {
    const byWords = searchIn(bookings, query, bookingTextsIn(records));
    const typed = plainLetters(query);
    if (!PART_OF_REFERENCE.test(typed)) return byWords;
    const byReference = bookings.filter((booking) => bareReferenceOf(booking).includes(typed));
    return [...new Set([...byReference, ...byWords])];
}

/**
 * `{ upcoming, past }`: today's and later bookings soonest first, and earlier ones newest first.
 * With a `query`, the better matches lead each list. `from` and `to` are days, and both are included.
 */
export function findBookings(records, today, { query = '', status = null, from = null, to = null } = {}) {
    const upcoming = [];
    const past = [];
    for (const booking of inTimeOrder(records.all('booking'))) {
        if ((from && booking.event_date < from) || (to && booking.event_date > to)) continue;
        if (status && statusOf(records, booking) !== status) continue;
        (hasPassed(booking, today) ? past : upcoming).push(booking);
    }
    return { upcoming: matching(records, upcoming, query), past: matching(records, past.reverse(), query) };
}
