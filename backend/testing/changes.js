import { randomUUID } from 'node:crypto';

/** A moment in the past, that many minutes after 10:00. */
export const minute = (count) => new Date(Date.UTC(2024, 4, 9, 10, count)).toISOString();

export const change = (at, ...writes) => ({ id: randomUUID(), updated_at: minute(at), writes });
export const create = (table, fields) => ({ table, id: randomUUID(), fields });
export const edit = ({ table, id }, fields) => ({ table, id, fields });
export const remove = (write) => edit(write, { deleted_at: minute(0) });

export const vendor = (name = 'Gupta Kirana') => create('vendor', { name });
export const paymentOn = (booking, amount = 5000) =>
    create('customer_payment', { booking_id: booking.id, date: '2024-05-09', amount });

/** The writes of a booking with its customer and one dish. */
export function wedding() {
    const customer = create('customer', { name: 'Patil', phone: '9100000001' });
    const category = create('category', { name_mr: 'गोड' });
    const dish = create('menu_item', { name_mr: 'श्रीखंड', category_id: category.id });
    const booking = create('booking', { customer_id: customer.id, event_date: '2024-06-01', headcount: 350 });
    const item = create('booking_item', { booking_id: booking.id, menu_item_id: dish.id });
    return { customer, category, dish, booking, item, all: [customer, category, dish, booking, item] };
}
