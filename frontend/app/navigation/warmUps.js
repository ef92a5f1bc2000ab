import { allCustomers, bookingsOf } from '@catering/domain/rules/customers.js';
import { mostUsedFirst } from '@catering/domain/rules/dishPicking.js';
import { findBookings } from '@catering/domain/rules/findBookings.js';
import { PUSHED_ROUTES, TAB_ROUTES } from './routes.js';

const DAILY_SCREENS = ['Dues', 'Booking', 'NewBooking', 'NewPayment', 'Calendar', 'Bookings'];

const loaderOf = (screen) => () => [...TAB_ROUTES, ...PUSHED_ROUTES].find(({ name }) => name === screen).load();

/** `(records, today)` jobs that the screens of every day would otherwise do at their first opening. All are cached. */
export default [
    ...DAILY_SCREENS.map(loaderOf),
    (records) => records.all('booking_log'),
    (records) => records.where('booking_log', 'booking_id', ''),
    (records) => allCustomers(records),
    (records) => bookingsOf(records, ''),
    (records) => mostUsedFirst(records, []),
    (records, today) => findBookings(records, today),
];
