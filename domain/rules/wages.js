import { derivedId } from '../records/derivedId.js';
import { TABLES } from '../records/tables.js';
import { cached } from '../values/caches.js';
import { assignmentsOf } from './staffing.js';

// A wage is posted as an expense that names its assignment, but two offline phones can leave that row behind the crew
// or the status. So expenses are read through this module, which takes each wage from its assignment.

/** The name that the wages category is stored with; it is shown in the owner's language. */
const WAGES_NAME = 'Staff wages';
const WAGES_NAMES = [WAGES_NAME.toLowerCase(), 'कामगारांची मजुरी'];
const WAGES_CATEGORY = { id: derivedId('expense_category', 'staff_wages'), name: WAGES_NAME };

/** The app's own wages category, or one that the owner has already made under that name. It may not be stored yet. */
export const wagesCategory = (records) =>
    records.get('expense_category', WAGES_CATEGORY.id) ??
    records.all('expense_category').find(({ name }) => WAGES_NAMES.includes(name.toLowerCase())) ??
    WAGES_CATEGORY;

export const expenseCategory = (records, id) => records.stored('expense_category', id) ?? WAGES_CATEGORY;

/** An assignment has one wage, however many phones complete the booking. */
export const wageId = cached((assignment) => derivedId('expense', assignment.id));

/** The assignments that a booking owes a wage for. */
export const paidAssignments = (records, booking) =>
    booking.status === 'completed' ? assignmentsOf(records, booking.id).filter(({ pay }) => pay > 0) : [];

export const wageFields = (records, booking, assignment) => ({
    category_id: wagesCategory(records).id,
    booking_id: booking.id,
    staff_assignment_id: assignment.id,
    date: booking.event_date,
    amount: assignment.pay,
    note: records.stored('staff', assignment.staff_id)?.name ?? null,
});

const isPlain = (expense) => !expense.staff_assignment_id;
const linkedTo = (records, booking) => records.where('expense', 'booking_id', booking.id);

// A wage stored without its assignment's id could be edited by hand, so it counts as the plain expense that it is.
const wagesOf = (records, booking) =>
    paidAssignments(records, booking).flatMap((assignment) => {
        const posted =
            linkedTo(records, booking).find((expense) => expense.staff_assignment_id === assignment.id) ??
            records.stored('expense', wageId(assignment));
        if (posted && isPlain(posted)) return [];
        const { id, created_at } = posted ?? { ...assignment, id: wageId(assignment) };
        return { ...TABLES.expense.defaults, id, created_at, ...wageFields(records, booking, assignment) };
    });

const withWages = (records, expenses, bookings) =>
    expenses.filter(isPlain).concat(bookings.flatMap((booking) => wagesOf(records, booking)));

export const expensesInMonth = (records, month) =>
    withWages(records, records.inMonth('expense', month), records.inMonth('booking', month));

export const expensesOf = (records, booking) => withWages(records, linkedTo(records, booking), [booking]);

export const allExpenses = (records) => withWages(records, records.all('expense'), records.all('booking'));

/** Whether an expense is a wage, which is changed only through its booking's crew. */
export const isWage = (records, expense) =>
    !isPlain(expense) ||
    (expense.booking_id !== null &&
        assignmentsOf(records, expense.booking_id).some((one) => wageId(one) === expense.id));
