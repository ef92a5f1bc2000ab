import { atTodaysPrices, bookingItemId, offeredDishIds } from '@catering/domain/rules/bookingMenu.js';
import { dishesOf } from '@catering/domain/rules/pricing.js';
import { liveBooking, log, logEdits } from './bookingHistory.js';
import { command } from './command.js';

// A row that came through the API can have any id.
const rowIdOf = (records, booking, dishId) =>
    dishesOf(records, booking).find((row) => row.menu_item_id === dishId)?.id ?? bookingItemId(booking.id, dishId);

/** Writes how `after` differs from `before`, and so leaves alone the dishes that another phone added or dropped. */
export function writeDishes({ records, change }, booking, before, after) {
    const had = new Map(before.map((dish) => [dish.menu_item_id, dish]));
    for (const dish of after) {
        const old = had.get(dish.menu_item_id);
        had.delete(dish.menu_item_id);
        if (old?.price_per_plate === dish.price_per_plate && old.from_package === dish.from_package) continue;
        change.put('booking_item', rowIdOf(records, booking, dish.menu_item_id), { ...dish, booking_id: booking.id });
    }
    for (const row of dishesOf(records, booking)) if (had.has(row.menu_item_id)) change.remove('booking_item', row.id);
}

/** Logs each dish taken out of a newly chosen package; it has no row, and a price update must respect the swap. */
export function logLeftOut(context, booking, dishes) {
    for (const from of offeredDishIds(context.records, booking.package_id)) {
        if (!dishes.some((dish) => dish.menu_item_id === from)) log(context, booking.id, 'dish_dropped', { from });
    }
}

/** `{ id }`. Does what `atTodaysPrices` showed. */
export const updateToTodaysPrices = command((context, { id }) => {
    const { records, change } = context;
    const booking = liveBooking(records, id);
    const { differs, packagePrice, dishes, dropped } = atTodaysPrices(records, booking);
    if (!differs) return id;
    change.put('booking', id, { package_price: packagePrice });
    // These left the package and were not taken out by the owner, so they may come back with it.
    for (const dishId of dropped)
        change.put('booking_item', rowIdOf(records, booking, dishId), { from_package: false });
    writeDishes(context, booking, dishesOf(records, booking), dishes);
    log(context, id, 'prices_updated');
    logEdits(context, id);
    return id;
});
