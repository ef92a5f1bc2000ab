import { STATUSES } from '../records/choices.js';
import { groupBy } from '../values/collections.js';
import { addDays, monthOf } from '../values/day.js';
import { cached } from '../values/caches.js';
import { platesOf } from './bill.js';
import { functionsOf, occasionIdOf, onePerOccasion } from './occasion.js';
import { byEventTime, descending } from './sorting.js';
import { hasPassed, statusOf } from './status.js';

/** What the calendar shows until a filter is chosen. */
export const STANDING_STATUSES = STATUSES.filter((status) => status !== 'cancelled');

const FOLLOW_UP_DAYS = 7;

/** An old balance is kept as a booking, but nobody cooks for it. */
export const isEvent = (booking) => !booking.old_balance;

const eventsIn = (records, month) => records.inMonth('booking', month).filter(isEvent);

function summarise(records, bookings) {
    const present = bookings.map((booking) => statusOf(records, booking));
    return {
        bookings: bookings.sort(byEventTime),
        statuses: STATUSES.filter((status) => present.includes(status)),
        plates: bookings.reduce((sum, one) => sum + (one.status === 'cancelled' ? 0 : platesOf(records, one)), 0),
    };
}

/** A day's `{ bookings, statuses, plates }`. Cancelled plates never count. `exceptId` leaves out the one being edited. */
export function eventsOn(records, day, { statuses = STANDING_STATUSES, exceptId } = {}) {
    const isListed = (booking) =>
        booking.event_date === day && booking.id !== exceptId && statuses.includes(statusOf(records, booking));
    return summarise(records, eventsIn(records, monthOf(day)).filter(isListed));
}

/** A month's busy days as `{ [day]: { bookings, statuses, plates } }`. */
export function busyDays(records, month, { statuses = STANDING_STATUSES } = {}) {
    const listed = eventsIn(records, month).filter((one) => statuses.includes(statusOf(records, one)));
    const days = groupBy(listed, (booking) => booking.event_date);
    return Object.fromEntries([...days].map(([day, bookings]) => [day, summarise(records, bookings)]));
}

const isOpen = ({ status }) => status === 'enquiry' || status === 'confirmed';

// Nearly all of an old account is completed or cancelled, so this list stays short.
const openBookings = cached((bookings) =>
    bookings.filter((booking) => isOpen(booking) && isEvent(booking)).sort(byEventTime),
);

/**
 * What is coming, with each wedding shown once: `{ days, next }`.
 *   days   today and tomorrow, where they have events, as `{ day, plates, events }`
 *   next   the first `count` occasions after those
 * An event is `{ booking, showsMoney, later }`: one of an occasion's events shows its balance, and the last one
 * names the functions that are still to follow.
 */
export function homeAgenda(records, today, count = 5) {
    const tomorrow = addDays(today, 1);
    const days = [today, tomorrow].map((day) => ({ day, ...eventsOn(records, day) }));
    const near = days.flatMap(({ bookings }) => bookings);
    const isNear = new Set(near.map(occasionIdOf));
    const ahead = openBookings(records.all('booking')).filter(({ event_date: day }) => day > tomorrow);
    const next = onePerOccasion(ahead.filter((booking) => !isNear.has(occasionIdOf(booking)))).slice(0, count);

    function eventOf(booking) {
        const shown = [...near, ...next].filter((other) => occasionIdOf(other) === occasionIdOf(booking));
        const isToCome = (other) => other.id !== booking.id && other.event_date > tomorrow && isOpen(other);
        const later = shown.at(-1) === booking ? functionsOf(records, booking).filter(isToCome) : [];
        const speaksForAll = shown.find((other) => statusOf(records, other) !== 'enquiry') ?? shown[0];
        return { booking, showsMoney: speaksForAll === booking, later };
    }
    return {
        days: days
            .filter(({ bookings }) => bookings.length > 0)
            .map(({ day, plates, bookings }) => ({ day, plates, events: bookings.map(eventOf) })),
        next: next.map(eventOf),
    };
}

/** Enquiries that need an answer, one for each occasion: those of the coming week, then those past, latest first. */
export function enquiriesToFollowUp(records, today) {
    const lastDay = addDays(today, FOLLOW_UP_DAYS);
    const waiting = openBookings(records.all('booking')).filter(
        (booking) => booking.event_date <= lastDay && statusOf(records, booking) === 'enquiry',
    );
    const past = waiting.filter((booking) => hasPassed(booking, today));
    return onePerOccasion([...waiting.slice(past.length), ...past.reverse()]);
}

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
