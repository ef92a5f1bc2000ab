import { dayOf } from '#domain/values/day.js';
import { addBookings } from './bookings.js';
import { addBusiness } from './business.js';
import { addCosts } from './costs.js';
import { openNotebook } from './notebook.js';
import { drawOrder } from './orders.js';
import { addRealOrders, REAL_ORDERS } from './realOrders.js';

/**
 * A Pune caterer's records around `today`, as `{ booking: [...] }` for `pushRecords`. The same arguments give the same
 * rows. A booking comes to about 17 records, and more bookings reach further back: 3,000 cover five years.
 */
export function demoRecords({ bookings: wanted = 120, seed = 1, today = dayOf(new Date()) } = {}) {
    const notebook = openNotebook({ seed, today, daysOpen: Math.max(200, Math.round(wanted * 0.6)) });
    const business = addBusiness(notebook);
    const count = wanted - REAL_ORDERS;
    const bookings = [];
    for (let index = 0; bookings.length < count; index += 1) {
        const order = drawOrder(notebook, index);
        const functions = order.functions.slice(0, count - bookings.length);
        bookings.push(...addBookings(notebook, business, { ...order, functions }));
    }
    addCosts(notebook, business, bookings);
    addRealOrders(notebook, business);
    return notebook.rows;
}
