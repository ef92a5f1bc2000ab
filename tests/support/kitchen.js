import { randomUUID } from 'node:crypto';
import { kiranaOf } from '#domain/rules/kirana.js';
import { stockOf } from '#domain/rules/stock.js';
import { startPhone } from './phone.js';
import { recordMove } from '../../frontend/app/commands/stock.js';

export const TODAY = '2027-05-10';
export const [customer_id, category_id, dish, plainDish, rice] = Array.from({ length: 5 }, () => randomUUID());

const withIds = (rows = []) => rows.map((row) => ({ id: randomUUID(), ...row }));

/** A kitchen with one dish of rice, which each of `bookings` serves: to 350 guests yesterday, unless it says otherwise. */
export async function kitchen({ per100 = 12, unit = 'kg', stock = 30, bookings = [{}], more = () => ({}) } = {}) {
    const booking = withIds(
        bookings.map((one) => ({ customer_id, event_date: '2027-05-09', headcount: 350, status: 'confirmed', ...one })),
    );
    const ids = booking.map(({ id }) => id);
    const rows = {
        customer: [{ id: customer_id, name: 'Patil', phone: '9100000001' }],
        category: [{ id: category_id, name_en: 'Rice' }],
        menu_item: [
            { id: dish, category_id, name_en: 'Masale bhat' },
            { id: plainDish, category_id, name_en: 'Jeera rice' },
        ],
        ingredient: [{ id: rice, name_en: 'Rice', unit }],
        recipe_line: [{ menu_item_id: dish, ingredient_id: rice, qty_per_100: per100 }],
        stock_move: [{ ingredient_id: rice, type: 'purchase', qty: stock, date: '2027-05-01' }],
        booking,
        booking_item: ids.map((booking_id) => ({ booking_id, menu_item_id: dish, price_per_plate: 250 })),
    };
    const extra = more(ids);
    for (const table of Object.keys({ ...rows, ...extra }))
        rows[table] = withIds([...(rows[table] ?? []), ...(extra[table] ?? [])]);
    const phone = await startPhone({ today: TODAY, rows });
    const at = (index = 0) => phone.records.get('booking', ids[index]);
    return {
        phone,
        run: phone.run,
        id: ids[0],
        at,
        inStock: () => stockOf(phone.records, rice),
        move: (type, qty, date = TODAY) => phone.run(recordMove({ ingredient_id: rice, type, qty, date })),
        toBuy: (index) => kiranaOf(phone.records, [at(index)]).toBuy[0]?.shortfall ?? 0,
    };
}
