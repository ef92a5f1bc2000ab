import { derivedId } from '../records/derivedId.js';
import { fieldTime } from '../records/merge.js';
import { pick } from '../values/collections.js';
import { dishesOf } from './bill.js';
import { ascending } from './sorting.js';

// A choice is `{ category_id, count }`: "any 2 sweets".

export const bookingChoiceId = (bookingId, packageId, categoryId) =>
    derivedId('booking_choice', bookingId, packageId, categoryId);

const plain = (rows) =>
    rows.map((row) => pick(row, ['category_id', 'count'])).sort(ascending((choice) => choice.category_id));

const offeredBy = (records, packageId) => (packageId ? records.where('package_choice', 'package_id', packageId) : []);

export const todaysChoices = (records, packageId) => plain(offeredBy(records, packageId));

/** The choices that a booking's package came with. The API may leave them out; then those that it had that day apply. */
export function agreedChoices(records, booking) {
    const copied = records
        .where('booking_choice', 'booking_id', booking.id)
        .filter((row) => row.package_id === booking.package_id);
    const wasThere = (row) => !(fieldTime(row, 'deleted_at') > fieldTime(booking, 'package_id'));
    return plain(copied.length > 0 ? copied : offeredBy(records, booking.package_id).filter(wasThere));
}

/**
 * Counts the dishes that were picked against the choices: those already agreed first, then in the order given.
 *   dishes    each with `chosen_for`, the category whose allowance covers it, or null
 *   choices   `[{ category, count, left }]`, in the menu's order
 */
export function fillChoices(records, choices, dishes) {
    const left = new Map(choices.map((choice) => [choice.category_id, choice.count]));
    const picked = choices.length > 0 ? dishes.filter((dish) => !dish.from_package) : [];
    const wasChosen = (dish) => left.has(dish.chosen_for);
    const covered = new Map();
    for (const dish of [...picked.filter(wasChosen), ...picked.filter((one) => !wasChosen(one))]) {
        const id = wasChosen(dish) ? dish.chosen_for : records.stored('menu_item', dish.menu_item_id)?.category_id;
        if (!(left.get(id) > 0)) continue;
        left.set(id, left.get(id) - 1);
        covered.set(dish, id);
    }
    return {
        dishes: dishes.map((dish) => ({ ...dish, chosen_for: covered.get(dish) ?? null })),
        choices: choices
            .map(({ category_id: id, count }) => ({ category: records.get('category', id), count, left: left.get(id) }))
            .filter(({ category }) => category)
            .sort(
                ascending(
                    ({ category }) => category.sort,
                    ({ category }) => category.created_at,
                ),
            ),
    };
}

/** What the customer has still to choose: `[{ category, count, left }]`. */
export function openChoicesOf(records, booking) {
    if (['completed', 'cancelled'].includes(booking.status)) return [];
    const choices = agreedChoices(records, booking);
    if (choices.length === 0) return [];
    return fillChoices(records, choices, dishesOf(records, booking)).choices.filter(({ left }) => left > 0);
}
