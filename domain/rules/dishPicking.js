import { cached } from '../values/caches.js';
import { dishesByCategory } from './menu.js';

// A shorter menu is in view at a glance, and would only be shown twice.
const LONG_MENU = 40;
const MOST_USED = 8;

const usesIn = cached((items) => {
    const uses = new Map();
    for (const { menu_item_id: id } of items) uses.set(id, (uses.get(id) ?? 0) + 1);
    return uses;
});

const usesOf = (records) => usesIn(records.all('booking_item'));

/** The dishes that are on the most bookings come first; otherwise the order stays. */
export function mostUsedFirst(records, dishes) {
    const uses = usesOf(records);
    const placed = dishes.map((dish, at) => ({ dish, at, count: uses.get(dish.id) ?? 0 }));
    return placed.sort((a, b) => b.count - a.count || a.at - b.at).map(({ dish }) => dish);
}

/** `[{ category, dishes }]` to pick from, the most used first. A long menu begins with its favourites, in no category. */
export function sectionsToPick(records, dishes) {
    const sections = dishesByCategory(records, dishes).map(({ category, dishes: members }) => ({
        category,
        dishes: mostUsedFirst(records, members),
    }));
    const used = dishes.length > LONG_MENU ? dishes.filter(({ id }) => usesOf(records).has(id)) : [];
    const favourites = { category: null, dishes: mostUsedFirst(records, used).slice(0, MOST_USED) };
    return used.length > 0 ? [favourites, ...sections] : sections;
}
