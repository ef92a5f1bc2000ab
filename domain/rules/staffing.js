import { derivedId } from '../records/derivedId.js';
import { byEventTime } from './sorting.js';

export const assignmentId = (bookingId, staffId) => derivedId('staff_assignment', bookingId, staffId);

export const assignmentsOf = (records, bookingId) => records.where('staff_assignment', 'booking_id', bookingId);

/** A staff member's `[{ assignment, booking }]`, latest event first. */
export const dutiesOf = (records, staffId) =>
    records
        .where('staff_assignment', 'staff_id', staffId)
        .map((assignment) => ({ assignment, booking: records.stored('booking', assignment.booking_id) }))
        .sort((a, b) => byEventTime(b.booking, a.booking));

/** The other events on a booking's day that this person also works at. */
export const clashesOf = (records, staffId, booking) =>
    records
        .where('booking', 'event_date', booking.event_date)
        .filter((other) => other.id !== booking.id && other.status !== 'cancelled')
        .filter((other) => assignmentsOf(records, other.id).some((assignment) => assignment.staff_id === staffId));
