import { derivedId } from '../records/derivedId.js';
import { byEventTime } from './sorting.js';

/** The name that the wages category is stored with; it is shown in the owner's language. */
export const WAGES_NAME = 'Staff wages';
const WAGES_NAMES = [WAGES_NAME.toLowerCase(), 'कामगारांची मजुरी'];
const WAGES_CATEGORY_ID = derivedId('expense_category', 'staff_wages');

/** The app's own wages category, or one that the owner has already made under that name. */
export const wagesCategoryId = (records) =>
    (
        records.get('expense_category', WAGES_CATEGORY_ID) ??
        records.all('expense_category').find(({ name }) => WAGES_NAMES.includes(name.toLowerCase()))
    )?.id ?? WAGES_CATEGORY_ID;

export const assignmentId = (bookingId, staffId) => derivedId('staff_assignment', bookingId, staffId);

/** An assignment has one wage, however many phones complete the booking. */
export const wageId = (assignment) => derivedId('expense', assignment.id);

export const assignmentsOf = (records, bookingId) => records.where('staff_assignment', 'booking_id', bookingId);

/** The assignment that posted an expense, if it is a wage. */
export const assignmentBehind = (records, expense) =>
    expense.booking_id
        ? assignmentsOf(records, expense.booking_id).find((one) => wageId(one) === expense.id)
        : undefined;

/** A completed booking's assignments whose wage is absent or outdated, as when another phone changed them offline. */
export const unpostedWages = (records, booking) =>
    assignmentsOf(records, booking.id).filter((assignment) => {
        if (booking.status !== 'completed') return false;
        const wage = records.get('expense', wageId(assignment));
        return wage ? wage.amount !== assignment.pay || wage.date !== booking.event_date : assignment.pay > 0;
    });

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
