import { STATUSES } from '../records/choices.js';
import { groupBy } from '../values/collections.js';
import { monthOf } from '../values/day.js';
import { cached } from '../values/caches.js';
import { byEventTime, descending } from './sorting.js';
import { hasPassed, statusOf } from './status.js';

/** What the calendar shows until a filter is chosen. */
export const STANDING_STATUSES = STATUSES.filter((status) => status !== 'cancelled');

function summarise(records, bookings) {
    const present = bookings.map((booking) => statusOf(records, booking));
    return {
        bookings: bookings.sort(byEventTime),
        statuses: STATUSES.filter((status) => present.includes(status)),
        plates: bookings.reduce((sum, { status, headcount }) => sum + (status === 'cancelled' ? 0 : headcount), 0),
    };
}

/** A day's `{ bookings, statuses, plates }`. Cancelled plates never count. `exceptId` leaves out the one being edited. */
export function eventsOn(records, day, { statuses = STANDING_STATUSES, exceptId } = {}) {
    const isListed = (booking) =>
        booking.event_date === day && booking.id !== exceptId && statuses.includes(statusOf(records, booking));
    return summarise(records, records.inMonth('booking', monthOf(day)).filter(isListed));
}

/** A month's busy days as `{ [day]: { bookings, statuses, plates } }`. */
export function busyDays(records, month, { statuses = STANDING_STATUSES } = {}) {
    const listed = records.inMonth('booking', month).filter((one) => statuses.includes(statusOf(records, one)));
    const days = groupBy(listed, (booking) => booking.event_date);
    return Object.fromEntries([...days].map(([day, bookings]) => [day, summarise(records, bookings)]));
}

// Nearly all of an old account is completed or cancelled, so this list stays short.
const openBookings = cached((bookings) =>
    bookings.filter(({ status }) => status === 'enquiry' || status === 'confirmed').sort(byEventTime),
);

/** The next enquiries and confirmed events, today's included. */
export const nextEvents = (records, today, count = 5) =>
    openBookings(records.all('booking'))
        .filter((booking) => !hasPassed(booking, today))
        .slice(0, count);

/** Confirmed events whose day has passed, oldest first. */
export const eventsToComplete = (records, today) =>
    openBookings(records.all('booking')).filter(
        (booking) => hasPassed(booking, today) && statusOf(records, booking) === 'confirmed',
    );

const mostUsedFirst = descending(
    (venue) => venue.uses,
    (venue) => venue.lastDay,
    (venue) => venue.name,
);

const venuesByUse = cached((bookings) => {
    const venues = new Map();
    for (const { venue: name, event_date: day } of bookings) {
        const key = name.trim().toLowerCase().replace(/\s+/g, ' ');
        if (!key) continue;
        const venue = venues.get(key) ?? { uses: 0, lastDay: '' };
        if (day > venue.lastDay) Object.assign(venue, { name, lastDay: day });
        venue.uses += 1;
        venues.set(key, venue);
    }
    return [...venues.values()].sort(mostUsedFirst).map(({ name }) => name);
});

/** The venues used so far, most used first, each once and in its latest spelling. */
export const earlierVenues = (records) => venuesByUse(records.all('booking'));
