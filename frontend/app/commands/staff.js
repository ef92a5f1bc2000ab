import {
    assignmentId,
    assignmentsOf,
    unpostedWages,
    wageId,
    WAGES_NAME,
    wagesCategoryId,
} from '@catering/domain/rules/staffing.js';
import { command } from './command.js';

/** Brings a completed booking's wages in line with its assignments and its day, within the change. */
export function writeWages({ change }, bookingId) {
    const { records } = change;
    const booking = records.get('booking', bookingId);
    const category_id = wagesCategoryId(records);
    for (const assignment of unpostedWages(records, booking)) {
        if (!records.get('expense_category', category_id))
            change.put('expense_category', category_id, { name: WAGES_NAME });
        const note = records.stored('staff', assignment.staff_id).name;
        change.put('expense', wageId(assignment), {
            category_id,
            booking_id: bookingId,
            date: booking.event_date,
            amount: assignment.pay,
            note,
        });
    }
}

export const postWages = command(writeWages);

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
