import { derivedId } from '#domain/records/derivedId.js';
import { addDays } from '#domain/values/day.js';
import { sumMoney } from '#domain/values/money.js';
import { BOOKING_NOTES, CANCEL_REASONS, EXTRA_NOTES } from './catalogue/people.js';
import { roundTo } from './chance.js';
import { priceTerms } from '#domain/rules/bill.js';

const MODES = ['upi', 'upi', 'upi', 'cash', 'cash', 'bank', 'cheque'];

function drawMenu(chance, { packages, vegCourses }, { event_type, headcount }) {
    if (chance.odds(0.6)) {
        const { id, price, dishes } = chance.one(packages.filter(({ suits }) => suits.includes(event_type)));
        const bargain = chance.odds(0.2) && { rate_per_plate: price - 10 };
        return { dishes, terms: { package_id: id, package_price: price, ...bargain } };
    }
    const dishes = vegCourses.map(chance.one);
    const asked = headcount * sumMoney(dishes, (dish) => dish.price_per_plate);
    return { dishes, terms: chance.odds(0.15) ? { manual_total: roundTo(1000, asked * 0.95) } : {} };
}

const drawExtras = ({ odds, one, between }, { headcount }) => ({
    ...(odds(0.3) && { extra_charges: 500 * between(2, 8), extra_note: one(EXTRA_NOTES) }),
    ...(headcount >= 100 && odds(0.25) && { discount: 500 * between(1, 4) }),
    ...(odds(0.25) && { notes: one(BOOKING_NOTES) }),
});

function addFunction({ chance, add }, business, { status, bookedOn: day }, event) {
    const { dishes, terms } = drawMenu(chance, business, event);
    const reason = status === 'cancelled' && { cancel_reason: chance.one(CANCEL_REASONS) };
    const booking = add('booking', { ...event, ...terms, ...drawExtras(chance, event), status, ...reason }, { day });
    const items = dishes.map(({ id, price_per_plate }) => {
        const agreed = { menu_item_id: id, price_per_plate, from_package: Boolean(terms.package_id) };
        const row = { id: derivedId('booking_item', booking.id, id), booking_id: booking.id, ...agreed };
        return add('booking_item', row, { day });
    });
    return { ...booking, dishes, total: priceTerms(booking, items).total };
}

/** Writes an order's bookings with their payments and history. Returns them, each with its `dishes` and `total`. */
export function addBookings(notebook, business, order) {
    const { chance, add } = notebook;
    const { status, bookedOn, day, settled, refunded } = order;
    const bookings = order.functions.map((event) => addFunction(notebook, business, order, event));
    const log = (booking, entry, when) => add('booking_log', { booking_id: booking.id, ...entry }, when);
    const pay = (amount, date) => {
        const when = { day: date, time: '11:30' };
        add('customer_payment', { booking_id: bookings[0].id, date, amount, mode: chance.one(MODES) }, when);
        log(bookings[0], { kind: amount > 0 ? 'payment' : 'refund', to: Math.abs(amount) }, when);
    };

    const cancelledOn = addDays(bookedOn, 2);
    for (const booking of bookings) {
        log(booking, { kind: 'created', to: status === 'enquiry' ? status : 'confirmed' }, { day: bookedOn });
        if (status === 'completed') log(booking, { kind: 'completed' }, { day: addDays(booking.event_date, 1) });
        if (status !== 'cancelled') continue;
        log(booking, { kind: 'cancelled', from: 'confirmed', note: booking.cancel_reason }, { day: cancelledOn });
    }

    const total = sumMoney(bookings, (booking) => booking.total);
    const advance = roundTo(1000, (total * chance.between(20, 40)) / 100);
    if (status !== 'enquiry') pay(advance, bookedOn);
    if (status === 'cancelled' && refunded) pay(-roundTo(500, advance * 0.6), cancelledOn);
    if (status === 'completed') pay(settled ? total - advance : roundTo(500, (total - advance) / 2), day);
    return bookings;
}
