import { groupBy } from '../values/collections.js';
import { addMonths } from '../values/day.js';
import { subtractMoney, sumMoney } from '../values/money.js';
import { allocationOf } from './allocation.js';
import { billOf, dishesOf, linesOf, platesOf, totalOf } from './bill.js';
import { balanceOf, functionsOf } from './occasion.js';
import { sumUnvoided } from './payments.js';
import { descending } from './sorting.js';
import { isFirm, statusOf } from './status.js';
import { expensesInMonth, expensesOf } from './wages.js';

const TOP_DISHES = 5;
const CHART_MONTHS = 6;

const sumAmounts = (rows) => sumMoney(rows, (row) => row.amount);
const billsAmong = (entries) => entries.filter(({ type }) => type === 'bill');

export const billsInMonth = (records, month) => billsAmong(records.inMonth('vendor_entry', month));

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
    const expenses = sumAmounts(expensesInMonth(records, month));
    const purchases = sumAmounts(billsInMonth(records, month));
    const spent = sumMoney([expenses, purchases]);
    return { month, revenue, expenses, purchases, spent, profit: subtractMoney(revenue, spent) };
}

export const lastSixMonths = (records, month) =>
    Array.from({ length: CHART_MONTHS }, (_, at) => monthFigures(records, addMonths(month, at + 1 - CHART_MONTHS)));

/** `{ byCategory, byVendor }`, each `[{ key, size }]`: the record's id and the amount. */
export function spendingOf(records, month) {
    const amounts = (rows) => ({ size: sumAmounts(rows) });
    return {
        byCategory: ranked(expensesInMonth(records, month), (expense) => expense.category_id, amounts),
        byVendor: ranked(billsInMonth(records, month), (bill) => bill.vendor_id, amounts),
    };
}

/** `{ dishId, plates }` for each dish that a booking has, on its menu or on a line. */
function dishesOrdered(records, booking) {
    const onLines = linesOf(records, booking)
        .filter((line) => line.menu_item_id)
        .map((line) => [line.menu_item_id, line.unit === 'plate' ? line.qty : (line.plates ?? 0)]);
    const toCook = platesOf(records, booking);
    const onMenu = dishesOf(records, booking).map((dish) => [dish.menu_item_id, toCook]);
    return [...new Map([...onLines, ...onMenu])].map(([dishId, plates]) => ({ dishId, plates }));
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** Of the month's confirmed and completed events. A top dish's `size` is its bookings; the best type's, its total. */
export function insightsOf(records, month) {
    const bookings = records
        .inMonth('booking', month)
        .filter((booking) => !booking.old_balance && isFirm(statusOf(records, booking)));
    // A parcel order has no plates, and would drag the average down.
    const meals = bookings.map((booking) => platesOf(records, booking)).filter(Boolean);
    return {
        count: bookings.length,
        averagePlates: meals.length ? Math.round(sum(meals) / meals.length) : 0,
        topDishes: ranked(
            bookings.flatMap((booking) => dishesOrdered(records, booking)),
            ({ dishId }) => dishId,
            (rows) => ({ size: rows.length, plates: sum(rows.map(({ plates }) => plates)) }),
        ).slice(0, TOP_DISHES),
        bestType: ranked(
            bookings,
            (booking) => booking.event_type,
            (rows) => ({ size: sumMoney(rows, (booking) => totalOf(records, booking)) }),
        )[0],
    };
}

/**
 * A booking's total less its GST, what was let go, and its linked expenses and bills. Once every function is cancelled,
 * each gives the whole occasion's figures, with what was kept as its income.
 */
export function bookingProfit(records, booking) {
    const { stage, kept } = balanceOf(records, booking);
    const bookings = stage === 'cancelled' ? functionsOf(records, booking) : [booking];
    const { total, cgst, sgst } = billOf(records, booking);
    const [income, tax] = booking.status === 'cancelled' ? [kept, 0] : [total, sumMoney([cgst, sgst])];
    const { letGo } = allocationOf(records, booking).get(booking.id);
    const expenses = sumAmounts(bookings.flatMap((one) => expensesOf(records, one)));
    const bills = sumAmounts(billsAmong(bookings.flatMap(({ id }) => records.where('vendor_entry', 'booking_id', id))));
    const profit = subtractMoney(income, sumMoney([tax, letGo, expenses, bills]));
    return { income, tax, letGo, expenses, bills, profit };
}
