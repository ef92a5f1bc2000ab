import { dishesOf } from '@catering/domain/rules/bill.js';
import { atTodaysPrices, bookingItemId, offeredDishIds } from '@catering/domain/rules/bookingMenu.js';
import { bookingChoiceId } from '@catering/domain/rules/packageChoices.js';
import { liveBooking, log, logEdits } from './bookingHistory.js';
import { command } from './command.js';

const DISH_TERMS = ['price_per_plate', 'from_package', 'chosen_for'];

const rowsOf = (records, table, bookingId) => records.where(table, 'booking_id', bookingId);

// The row comes back if another phone has deleted the booking meanwhile, and must then be known as its package's.
function removeDish({ records, change }, { id, booking_id, from_package, package_id }) {
    if (from_package && !package_id)
        change.put('booking_item', id, { package_id: records.get('booking', booking_id)?.package_id });
    change.remove('booking_item', id);
}

/**
 * Writes how `after` differs from `before`, both menus under `packageId`, and so leaves alone the dishes that another
 * phone added or dropped meanwhile.
 */
export function writeDishes(context, booking_id, packageId, before, after) {
    const { change } = context;
    const { records } = change;
    const byDish = (dishes) => new Map(dishes.map((dish) => [dish.menu_item_id, dish]));
    const [had, wanted] = [byDish(before), byDish(after)];
    const served = byDish(dishesOf(records, records.get('booking', booking_id)));
    for (const [dishId, dish] of wanted) {
        const [old, row] = [had.get(dishId), served.get(dishId)];
        const package_id = dish.from_package ? packageId : null;
        if (!old && !row)
            change.put('booking_item', bookingItemId(booking_id, dishId, package_id), {
                ...dish,
                booking_id,
                package_id,
            });
        else if (old && row && DISH_TERMS.some((term) => old[term] !== dish[term]))
            change.put('booking_item', row.id, dish);
    }
    for (const row of rowsOf(records, 'booking_item', booking_id))
        if (had.has(row.menu_item_id) && !wanted.has(row.menu_item_id)) removeDish(context, row);
}

function writeChoices({ records, change }, booking_id, package_id, choices) {
    for (const { id } of rowsOf(records, 'booking_choice', booking_id)) change.remove('booking_choice', id);
    for (const choice of choices) {
        const id = bookingChoiceId(booking_id, package_id, choice.category_id);
        change.insist('booking_choice', id, { ...choice, booking_id, package_id, deleted_at: null });
    }
}

// A dish taken out of a newly chosen package has no row, and a price update must respect the swap.
function logLeftOut(context, bookingId, packageId, dishes) {
    for (const from of offeredDishIds(context.records, packageId)) {
        if (!dishes.some((dish) => dish.menu_item_id === from)) log(context, bookingId, 'dish_dropped', { from });
    }
}

/** A new booking's dishes and choices, from `menuOfDraft`. */
export function writeFirstMenu(context, { id, package_id }, { dishes, terms }) {
    for (const dish of dishes)
        context.change.put('booking_item', bookingItemId(id, dish.menu_item_id), { ...dish, booking_id: id });
    writeChoices(context, id, package_id, terms);
    logLeftOut(context, id, package_id, dishes);
}

/**
 * Puts another package, or none, in force with a `menuOfDraft`. Its price, dishes and choices are all written, even
 * where they equal this phone's, since they must together replace whatever another phone chose before.
 */
export function changePackage(context, booking_id, package_id, before, { packagePrice, dishes, terms }) {
    const { records, change } = context;
    const brought = dishes.filter((dish) => dish.from_package);
    const isBrought = (row) => brought.some((dish) => dish.menu_item_id === row.menu_item_id);
    const picked = (some) => some.filter((dish) => !dish.from_package && !isBrought(dish));
    change.insist('booking', booking_id, { package_id, package_price: packagePrice, repriced_package_id: null });
    for (const row of rowsOf(records, 'booking_item', booking_id))
        if (row.from_package || row.package_id || isBrought(row)) removeDish(context, row);
    for (const dish of brought) {
        const id = bookingItemId(booking_id, dish.menu_item_id, package_id);
        change.insist('booking_item', id, { ...dish, booking_id, package_id, deleted_at: null });
    }
    writeDishes(context, booking_id, package_id, picked(before), picked(dishes));
    writeChoices(context, booking_id, package_id, terms);
    logLeftOut(context, booking_id, package_id, dishes);
    if (package_id) log(context, booking_id, 'package_priced', { from: package_id, to: packagePrice });
}

/** `{ id }`. Does what `atTodaysPrices` showed. */
export const updateToTodaysPrices = command((context, { id }) => {
    const { records, change } = context;
    const booking = liveBooking(records, id);
    const { package_id } = booking;
    const { differs, packagePrice, dishes, dropped, choices, choicesDiffer } = atTodaysPrices(records, booking);
    if (!differs) return id;
    const agreed = dishesOf(records, booking);
    if (package_id) change.insist('booking', id, { package_price: packagePrice, repriced_package_id: package_id });
    // These left the package and were not taken out by the owner, so they may come back with it.
    for (const row of agreed)
        if (dropped.includes(row.menu_item_id)) change.put('booking_item', row.id, { from_package: false });
    writeDishes(context, id, package_id, agreed, dishes);
    if (choicesDiffer) writeChoices(context, id, package_id, choices);
    log(context, id, 'prices_updated');
    logEdits(context, id);
    return id;
});
