import { addDays, addMonths } from './day.js';

// A period is `{ from, to }`, both days included. Null leaves that end open.

export const ALL_TIME = { from: null, to: null };

export const monthPeriod = (month) => ({ from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) });

/** The calendar year in which a day's April-to-March year began. */
export const financialYearOf = (day) => Number(day.slice(0, 4)) - (day.slice(5) < '04' ? 1 : 0);

export const financialYearPeriod = (year) => ({ from: `${year}-04-01`, to: `${year + 1}-03-31` });

export const isWithin = ({ from, to }, day) => (!from || day >= from) && (!to || day <= to);
