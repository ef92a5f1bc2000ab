import { plainLetters } from '../values/plainText.js';
import { searchIn, similarIn } from '../values/search.js';
import { cached, remembering } from '../values/caches.js';
import { customerOf } from './customers.js';
import { bookingReference } from './occasion.js';
import { isEvent } from './schedule.js';
import { byEventTime } from './sorting.js';
import { hasPassed, statusOf } from './status.js';

// A reference's letters with the start of its number, or its four digits alone.
const PART_OF_REFERENCE = /^([a-z]{3}\d{1,4}|\d{4})$/;

const inTimeOrder = cached((bookings) => bookings.filter(isEvent).sort(byEventTime));

const bareReferenceOf = cached((booking) => bookingReference(booking).replace('-', '').toLowerCase());

/** What a customer can be searched by. */
export const customerTexts = (customer) => [customer?.name, customer?.phone, customer?.alt_phone];

/** `booking => texts` that it can be searched by, its reference aside. A search remembers what one such function gave. */
export const bookingTextsIn = cached((records) => (booking) => [
    ...customerTexts(customerOf(records, booking)),
    booking.venue,
    booking.function_name,
]);

const ITSELF = (booking) => booking;

/**
 * `searchIn` for a list of bookings, or of things that each have one (`bookingOf`), which also finds a paper's reference.
 * References are matched letter for letter: they are not words, and would only sound like names by accident.
 */
export function searchWithReferences(list, query, textsOf, bookingOf = ITSELF) {
    const typed = plainLetters(query);
    const byReference = PART_OF_REFERENCE.test(typed)
        ? list.filter((item) => bareReferenceOf(bookingOf(item)).includes(typed))
        : [];
    // Four digits alone may also be the end of a phone number.
    if (byReference.length > 0 && /\D/.test(typed)) return byReference;
    const byWords = searchIn(list, query, textsOf);
    return byReference.length > 0 ? [...new Set([...byReference, ...byWords])] : byWords;
}

function inGroups(bookings, today) {
    const [upcoming, past, cancelled] = [[], [], []];
    for (let at = 0; at < bookings.length; at++) {
        const booking = bookings[at];
        if (booking.status === 'cancelled') cancelled.push(booking);
        else (booking.status === 'completed' || hasPassed(booking, today) ? past : upcoming).push(booking);
    }
    return { upcoming, past, cancelled };
}

const listedIn = cached((records) =>
    remembering((filters) => {
        const [today, status, from, to] = JSON.parse(filters);
        const fits = (booking) =>
            !(from && booking.event_date < from) &&
            !(to && booking.event_date > to) &&
            (!status || statusOf(records, booking) === status);
        const { upcoming, past, cancelled } = inGroups(inTimeOrder(records.all('booking')).filter(fits), today);
        return upcoming.concat(past.reverse(), cancelled.reverse());
    }),
);

/** The bookings that pass the filters, in the order shown. It is the same list at each key of a search. */
export const listedBookings = (records, today, { status, from, to } = {}) =>
    listedIn(records)(JSON.stringify([today, status, from, to]));

/**
 * `{ upcoming, past, cancelled }`: what is still to happen, soonest first, and the other two latest first.
 * With a `query`, the better matches lead each list. `from` and `to` are days, and both are included.
 */
export function findBookings(records, today, { query = '', ...filters } = {}) {
    // One search over all three, so that a true match in one keeps loose ones out of the others.
    const found = searchWithReferences(listedBookings(records, today, filters), query, bookingTextsIn(records));
    return inGroups(found, today);
}

/** The bookings with a name like the query, which `findBookings` leaves out. */
export const similarBookings = (records, today, { query, ...filters }) =>
    similarIn(listedBookings(records, today, filters), query, bookingTextsIn(records));
