import { cached } from '../values/caches.js';
import { roundUpTo, subtractQuantity, sumQuantity } from '../values/quantity.js';
import { openChoicesOf } from './packageChoices.js';
import { hasUsedStock, requirementOf, stockUseOf, usesStockByDefault } from './requirements.js';
import { byEventTime } from './sorting.js';
import { statusOf } from './status.js';
import { cookedAt, godownOf, latestCountOf } from './stock.js';

const isToBuyFor = (records, booking) => !booking.party_brings_kirana && !hasUsedStock(records, booking);

const confirmedInOrder = cached((records) =>
    records
        .all('booking')
        .filter((booking) => statusOf(records, booking) === 'confirmed')
        .sort(byEventTime),
);

export const confirmedBetween = (records, from, to) =>
    confirmedInOrder(records).filter(({ event_date }) => event_date >= from && event_date <= to);

const openChoicesIn = (records, bookings) =>
    bookings
        .filter(({ status }) => status !== 'cancelled')
        .flatMap((booking) => openChoicesOf(records, booking).map((choice) => ({ ...choice, booking })));

/** Tells whether an event's share is still among an ingredient's stock: not if it was counted since, or first kept long after. */
function holdsShareOf(records, ingredientId) {
    const count = latestCountOf(records, ingredientId);
    const days = records.where('stock_move', 'ingredient_id', ingredientId).map((move) => move.date);
    const opened = days.reduce((first, day) => (day < first ? day : first), days[0]);
    return (booking) => {
        if (!count) return !!opened && (booking.event_date >= opened || usesStockByDefault(booking, opened));
        return booking.event_date === count.date
            ? cookedAt(booking) > count.created_at
            : booking.event_date > count.date;
    };
}

/** Each ingredient's `{ ingredient, inStock, left, takers }`, where `left` is what the confirmed events before `first` leave. */
function shelvesBefore(records, first) {
    const stocks = godownOf(records).map(({ ingredient, qty }) => [
        ingredient.id,
        { ingredient, inStock: qty, left: qty, takers: [] },
    ]);
    const shelves = new Map(stocks);
    const holdsShare = cached((ingredient) => holdsShareOf(records, ingredient.id));
    for (const booking of confirmedInOrder(records)) {
        if (!first || byEventTime(booking, first) >= 0) break;
        if (!isToBuyFor(records, booking)) continue;
        for (const { ingredient, needed } of stockUseOf(records, booking)) {
            const shelf = shelves.get(ingredient.id);
            if (!shelf || shelf.left <= 0 || !holdsShare(ingredient)(booking)) continue;
            // What an earlier event lacks is on its own list.
            shelf.left = Math.max(0, subtractQuantity(shelf.left, needed));
            shelf.takers.push(booking);
        }
    }
    return shelves;
}

/**
 * The owner's list for these bookings: their `requirementOf` against what earlier events leave in the godown.
 *   shelves          every ingredient's `{ ingredient, needed, inStock, left, shortfall, spare }`
 *   toBuy, covered   those that are needed, with a shortfall and without
 *   earlier          the events that have some of it first
 *   counted          the bookings that the owner buys for
 *   openChoices      `[{ booking, category, left }]`, the dishes that are still to be chosen, and so not in the list
 */
export function kiranaOf(records, bookings) {
    const counted = bookings.filter((booking) => isToBuyFor(records, booking)).sort(byEventTime);
    const { lines, missing, uncounted } = requirementOf(records, counted);
    const needs = new Map(lines.map(({ ingredient, needed }) => [ingredient.id, needed]));
    const shelves = [...shelvesBefore(records, counted[0]).values()].map((shelf) => {
        const needed = needs.get(shelf.ingredient.id) ?? 0;
        const lack = needed > 0 ? Math.max(0, subtractQuantity(needed, shelf.left)) : 0;
        const shortfall = shelf.ingredient.unit === 'pcs' ? roundUpTo(lack, 1) : lack;
        return { ...shelf, needed, shortfall, spare: Math.max(0, sumQuantity([shelf.left, -needed])) };
    });
    const wanted = shelves.filter(({ needed }) => needed > 0);
    return {
        shelves,
        toBuy: wanted.filter(({ shortfall }) => shortfall > 0),
        covered: wanted.filter(({ shortfall }) => shortfall === 0),
        earlier: [...new Set(wanted.flatMap(({ takers }) => takers))].sort(byEventTime),
        counted,
        missing,
        uncounted,
        openChoices: openChoicesIn(records, counted),
    };
}

/** All that one booking needs, whoever brings it: its `requirementOf`, and `openChoices`. */
export const fullListOf = (records, booking) => ({
    ...requirementOf(records, [booking]),
    openChoices: openChoicesIn(records, [booking]),
});
