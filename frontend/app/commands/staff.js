import { assignmentId, assignmentsOf } from '@catering/domain/rules/staffing.js';
import { isWage, paidAssignments, wageFields, wageId, wagesCategory } from '@catering/domain/rules/wages.js';
import { command } from './command.js';

/** Brings a booking's posted wages in line with its status, day and crew, within the change. */
export function writeWages({ change }, bookingId) {
    const { records } = change;
    const booking = records.get('booking', bookingId);
    const paid = paidAssignments(records, booking);
    const { id: categoryId, name } = wagesCategory(records);
    if (paid.length > 0) change.put('expense_category', categoryId, { name });
    for (const assignment of paid) change.put('expense', wageId(assignment), wageFields(records, booking, assignment));
    const owed = paid.map(wageId);
    for (const expense of records.where('expense', 'booking_id', bookingId))
        if (isWage(records, expense) && !owed.includes(expense.id)) change.remove('expense', expense.id);
}

/** `{ booking_id, staff_id, duty, pay }`. A person has one assignment in a booking. */
export const assignStaff = command((context, fields) => {
    const { booking_id, staff_id } = fields;
    const existing = assignmentsOf(context.records, booking_id).find((one) => one.staff_id === staff_id);
    context.change.put('staff_assignment', existing?.id ?? assignmentId(booking_id, staff_id), fields);
    writeWages(context, booking_id);
});

export const unassignStaff = command(({ change }, assignment) => {
    change.remove('expense', wageId(assignment));
    change.remove('staff_assignment', assignment.id);
});
