import { addDays, daysBetween } from '../values/day.js';
import { eventsOn } from './schedule.js';
import { assignmentsOf } from './staffing.js';

/** `[{ booking, day }]` for `functions` when `booking`, one of them, moves to `day` and they keep their spacing. */
export function movedTogether(functions, booking, day) {
    const shift = daysBetween(booking.event_date, day);
    return functions.map((one) => ({ booking: one, day: addDays(one.event_date, shift) }));
}

/** `movedTogether`, each with the `others` already on its new day, and those of its crew who work there: `busyCrew`. */
export function whatMovingMeets(records, functions, booking, day) {
    const crewOf = ({ id }) => assignmentsOf(records, id).map((assignment) => assignment.staff_id);
    const stays = (other) => !functions.some(({ id }) => id === other.id);
    return movedTogether(functions, booking, day).map((move) => {
        const others = eventsOn(records, move.day).bookings.filter(stays);
        const working = others.flatMap(crewOf);
        const busy = crewOf(move.booking).filter((id) => working.includes(id));
        return { ...move, others, busyCrew: busy.map((id) => records.stored('staff', id)) };
    });
}
