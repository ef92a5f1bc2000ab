import { groupBy } from '../values/collections.js';
import { addMonths } from '../values/day.js';
import { subtractMoney, sumMoney } from '../values/money.js';
import { balanceOf } from './occasion.js';
import { descending } from './sorting.js';
import { paidOn, sumUnvoided } from './payments.js';
import { dishesOf, totalOf } from './pricing.js';
import { isFirm, statusOf } from './status.js';

const TOP_DISHES = 5;
const CHART_MONTHS = 6;

const sumAmounts = (rows) => sumMoney(rows, (row) => row.amount);
const billsAmong = (entries) => entries.filter(({ type }) => type === 'bill');

/** `[{ key, ...measure(rows) }]`, the highest `size` first. */
function ranked(rows, keyOf, measure) {
    const order = descending(
        (group) => group.size,
        (group) => group.plates,
        (group) => group.key,
    );
    return [...groupBy(rows, keyOf)].map(([key, members]) => ({ key, ...measure(members) })).sort(order);
}

/** A month's cash figures. `spent` is its expenses and vendor bills together; paying a bill is not a second expense. */
export function monthFigures(records, month) {
    const revenue = sumUnvoided(records.inMonth('customer_payment', month));
    const expenses = sumAmounts(records.inMonth('expense', month));
    const purchases = sumAmounts(billsAmong(records.inMonth('vendor_entry', month)));
    const spent = sumMoney([expenses, purchases]);
    return { month, revenue, expenses, purchases, spent, profit: subtractMoney(revenue, spent) };
}

export const lastSixMonths = (records, month) =>
    Array.from({ length: CHART_MONTHS }, (_, at) => monthFigures(records, addMonths(month, at + 1 - CHART_MONTHS)));

/** `{ byCategory, byVendor }`, each `[{ key, size }]`: the record's id and the amount. */
export function spendingOf(records, month) {
    const amounts = (rows) => ({ size: sumAmounts(rows) });
    return {
        byCategory: ranked(records.inMonth('expense', month), (expense) => expense.category_id, amounts),
        byVendor: ranked(billsAmong(records.inMonth('vendor_entry', month)), (bill) => bill.vendor_id, amounts),
    };
}

/** Of the month's confirmed and completed bookings. A top dish's `size` is its bookings; the best type's, its total. */
export function insightsOf(records, month) {
    const bookings = records.inMonth('booking', month).filter((booking) => isFirm(statusOf(records, booking)));
    const platesOf = (rows) => rows.reduce((plates, { headcount }) => plates + headcount, 0);
    const served = bookings.flatMap((booking) =>
        dishesOf(records, booking).map((dish) => ({ ...dish, headcount: booking.headcount })),
    );
    return {
        count: bookings.length,
        averagePlates: bookings.length ? Math.round(platesOf(bookings) / bookings.length) : 0,
        topDishes: ranked(
            served,
            (dish) => dish.menu_item_id,
            (rows) => ({ size: rows.length, plates: platesOf(rows) }),
        ).slice(0, TOP_DISHES),
        bestType: ranked(
            bookings,
            (booking) => booking.event_type,
            (rows) => ({ size: sumMoney(rows, (booking) => totalOf(records, booking)) }),
        )[0],
    };
}

function incomeOf(records, booking) {
    if (booking.status !== 'cancelled') return totalOf(records, booking);
    // While other functions stand, what was paid on this one counts towards them and is not kept.
    return balanceOf(records, booking).stage === 'cancelled' ? paidOn(records, [booking]) : 0;
}

/** A booking's total, or what was kept if it is cancelled, less its linked expenses and bills. */
export function bookingProfit(records, booking) {
    const income = incomeOf(records, booking);
    const expenses = sumAmounts(records.where('expense', 'booking_id', booking.id));
    const bills = sumAmounts(billsAmong(records.where('vendor_entry', 'booking_id', booking.id)));
    return { income, expenses, bills, profit: subtractMoney(income, sumMoney([expenses, bills])) };
}
