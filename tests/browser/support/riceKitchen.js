import { randomUUID } from 'node:crypto';

/** One confirmed booking on 9 May 2027 for 350 plates of a dish that takes 12 kg of rice for 100, with 30 kg in stock. */
export function riceKitchen() {
    const [customer, category, dish, rice, booking] = Array.from({ length: 5 }, () => randomUUID());
    return {
        ids: { customer, category, dish, rice, booking },
        rows: {
            customer: [{ id: customer, name: 'Sunita Patil', phone: '9100000001' }],
            category: [{ id: category, name_en: 'Rice dishes', name_mr: 'भात' }],
            menu_item: [{ id: dish, category_id: category, name_en: 'Masale bhat', price_per_plate: 250 }],
            ingredient: [{ id: rice, name_en: 'Rice', unit: 'kg' }],
            recipe_line: [{ menu_item_id: dish, ingredient_id: rice, qty_per_100: 12 }],
            stock_move: [{ ingredient_id: rice, type: 'purchase', qty: 30, date: '2027-05-01' }],
            booking: [
                { id: booking, customer_id: customer, event_date: '2027-05-09', headcount: 350, status: 'confirmed' },
            ],
            booking_item: [{ booking_id: booking, menu_item_id: dish, price_per_plate: 250 }],
        },
    };
}
