import { derivedId } from '../records/derivedId.js';
import { historyOf } from './bookingLog.js';
import { ascending } from './sorting.js';
import { agreedChoices, fillChoices, todaysChoices } from './packageChoices.js';
import { agreedPackagePrice, billOf, dishesOf, linesOf, priceTerms } from './bill.js';

/**
 * A dish has one row in a booking, on whichever phone it was added. One that an edit brings with a package has a row
 * of that package's own, so that two phones that choose different packages leave each other's dishes alone.
 */
export const bookingItemId = (bookingId, dishId, packageId) =>
    derivedId('booking_item', bookingId, dishId, ...(packageId ? [packageId] : []));

/** The ids of the dishes that a package has today. */
export const packageDishIds = (records, packageId) =>
    packageId ? records.where('package_item', 'package_id', packageId).map((row) => row.menu_item_id) : [];

/** The same, less the archived ones, which are no longer offered. */
export const offeredDishIds = (records, packageId) =>
    packageDishIds(records, packageId).filter((id) => !records.stored('menu_item', id)?.archived);

export const todaysPrice = (records, table, id) => records.stored(table, id)?.price_per_plate ?? 0;

const inMenuOrder = (pick) =>
    ascending(
        (entry) => pick(entry)?.sort ?? 0,
        (entry) => pick(entry)?.created_at ?? '',
        (entry) => pick(entry)?.name_en ?? pick(entry)?.name_mr ?? '',
    );

/** Dishes (of `dishesOf` or a draft) as `[{ category, dishes }]` in the menu's order; each gains `item`, its record. */
export function menuByCategory(records, dishes) {
    const groups = new Map();
    for (const dish of dishes) {
        const item = records.stored('menu_item', dish.menu_item_id);
        // In the middle of a first sync, a booking can arrive before its dishes.
        const category = item && records.stored('category', item.category_id);
        if (!category) continue;
        if (!groups.has(category.id)) groups.set(category.id, { category, dishes: [] });
        groups.get(category.id).dishes.push({ ...dish, item });
    }
    for (const group of groups.values()) group.dishes.sort(inMenuOrder(({ item }) => item));
    return [...groups.values()].sort(inMenuOrder(({ category }) => category));
}

/** The package's dishes that the owner took out: `[{ menu_item_id, price_per_plate }]`. */
export function takenOutOf(records, booking) {
    const served = dishesOf(records, booking).map((dish) => dish.menu_item_id);
    const rowOf = (id, packageId) => records.stored('booking_item', bookingItemId(booking.id, id, packageId));
    return offeredDishIds(records, booking.package_id)
        .filter((id) => !served.includes(id))
        .flatMap((id) => {
            // It has a deleted row from the package or, if it was never saved, only a log row.
            const row = rowOf(id, booking.package_id) ?? rowOf(id);
            const wasOut =
                row?.from_package ?? historyOf(records, booking, 'dish_dropped').some(({ from }) => from === id);
            const price_per_plate = row?.price_per_plate ?? todaysPrice(records, 'menu_item', id);
            return wasOut ? [{ menu_item_id: id, price_per_plate }] : [];
        });
}

/**
 * What "Update to today's prices" would do: `{ differs, before, after, packagePrice, dishes, choices, added, dropped,
 * repriced, choicesDiffer }`. `before` and `after` are prices; `added` and `dropped` are ids of dishes that joined or left the package;
 * `repriced` is `[{ menu_item_id, from, to }]`. The owner's own swaps stay, as do a rate and a manual total.
 */
export function atTodaysPrices(records, booking) {
    const agreed = dishesOf(records, booking);
    const inPackage = packageDishIds(records, booking.package_id);
    const hasLeft = (dish) => dish.from_package && booking.package_id && !inPackage.includes(dish.menu_item_id);
    const kept = agreed.filter((dish) => !hasLeft(dish)).map((dish) => dish.menu_item_id);
    const settled = [...kept, ...takenOutOf(records, booking).map((dish) => dish.menu_item_id)];
    const added = offeredDishIds(records, booking.package_id).filter((id) => !settled.includes(id));
    const choices = todaysChoices(records, booking.package_id);
    const { dishes } = fillChoices(
        records,
        choices,
        [...kept, ...added].map((id) => ({
            menu_item_id: id,
            price_per_plate: todaysPrice(records, 'menu_item', id),
            from_package: inPackage.includes(id),
            chosen_for: agreed.find((dish) => dish.menu_item_id === id)?.chosen_for,
        })),
    );
    const dropped = agreed.filter(hasLeft).map((dish) => dish.menu_item_id);
    const repriced = agreed
        .map(({ menu_item_id: id, price_per_plate: from }) => ({
            menu_item_id: id,
            from,
            to: todaysPrice(records, 'menu_item', id),
        }))
        .filter(({ menu_item_id: id, from, to }) => from !== to && kept.includes(id));
    const packagePrice = booking.package_id && todaysPrice(records, 'package', booking.package_id);
    const choicesDiffer = JSON.stringify(choices) !== JSON.stringify(agreedChoices(records, booking));
    const differs =
        added.length + dropped.length + repriced.length > 0 ||
        choicesDiffer ||
        packagePrice !== agreedPackagePrice(records, booking);
    const before = billOf(records, booking);
    const after = priceTerms({ ...booking, package_price: packagePrice }, dishes, linesOf(records, booking));
    return { differs, before, after, packagePrice, dishes, choices, added, dropped, repriced, choicesDiffer };
}
