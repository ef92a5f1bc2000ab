import { dateOf, dayOf, daysBetween, timeOf } from '@catering/domain/values/day.js';

const NEAR_DAYS = { '-1': 'format.yesterday', 0: 'format.today', 1: 'format.tomorrow' };

// Marathi names the part of the day where English says AM or PM.
const PARTS_OF_DAY = [
    { name: 'smallHours', before: 4 },
    { name: 'dawn', before: 6 },
    { name: 'morning', before: 12 },
    { name: 'afternoon', before: 16 },
    { name: 'evening', before: 21 },
    { name: 'night', before: 24 },
];

/** Days (`YYYY-MM-DD`), months (`YYYY-MM`) and times (`HH:MM`) in the catalogue's own words. */
export function dateFormats({ t, digits }) {
    const year = (text) => digits(text.slice(0, 4));
    const date = (text) => digits(Number(text.slice(8, 10)));
    const monthName = (text) => t(`format.monthName.${Number(text.slice(5, 7))}`);
    const shortMonth = (text) => t(`format.shortMonthName.${Number(text.slice(5, 7))}`);
    const weekday = (index) => t(`format.shortWeekdayName.${index}`);

    const month = (text) => `${monthName(text)} ${year(text)}`;
    const day = (text) => `${date(text)} ${shortMonth(text)} ${year(text)}`;
    const longDay = (text) => `${date(text)} ${month(text)}`;
    const fullDay = (text) => `${t(`format.weekdayName.${dateOf(text).getDay()}`)}, ${longDay(text)}`;
    const shortDay = (text) => `${weekday(dateOf(text).getDay())}, ${date(text)} ${shortMonth(text)}`;

    function relativeDay(text, today) {
        const near = NEAR_DAYS[daysBetween(today, text)];
        if (near) return t(near);
        return year(text) === year(today) ? shortDay(text) : day(text);
    }

    function time(text) {
        const [hours, minutes] = text.split(':');
        const part = PARTS_OF_DAY.find(({ before }) => Number(hours) < before);
        return t(`format.clock.${part.name}`, { clock: digits(`${Number(hours) % 12 || 12}:${minutes}`) });
    }

    function moment(timestamp) {
        const instant = new Date(timestamp);
        return `${day(dayOf(instant))}, ${time(timeOf(instant))}`;
    }

    return { day, longDay, fullDay, shortDay, relativeDay, month, shortMonth, weekday, time, moment };
}
