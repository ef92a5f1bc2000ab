import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is 'YYYY-MM-DD' and a month 'YYYY-MM', on the phone's own calendar. Both compare as text.

export const dayOf = (date) => lightFormat(date, 'yyyy-MM-dd');

export const timeOf = (date) => lightFormat(date, 'HH:mm');

/** The start of that day, or a time on it, where the phone is. `new Date(day)` would be midnight in UTC. */
export const dateOf = (day, time = '00:00') => parseISO(`${day}T${time}`);

export const addDays = (day, count) => dayOf(addDaysToDate(dateOf(day), count));

/** Positive when `to` is later. */
export const daysBetween = (from, to) => differenceInCalendarDays(dateOf(to), dateOf(from));

export const monthOf = (day) => day.slice(0, 7);

export const addMonths = (month, count) => monthOf(dayOf(addMonthsToDate(dateOf(`${month}-01`), count)));

/** A month as weeks from Sunday, each of seven days, with null outside the month. */
export function monthGrid(month) {
    const first = dateOf(`${month}-01`);
    const lead = first.getDay();
    const length = getDaysInMonth(first);
    const dayAt = (date) => (date >= 1 && date <= length ? `${month}-${String(date).padStart(2, '0')}` : null);
    return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
        Array.from({ length: 7 }, (_, weekday) => dayAt(week * 7 + weekday - lead + 1)),
    );
}
