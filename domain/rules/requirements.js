import { derivedId } from '../records/derivedId.js';
import { daysBetween } from '../values/day.js';
import { neededQuantity, subtractQuantity } from '../values/quantity.js';
import { byEventTime } from './sorting.js';
import { dishesOf } from './pricing.js';
import { statusOf } from './status.js';
import { stockOf, stockUseId } from './stock.js';

const RECENT_DAYS = 7;

export const recipeOf = (records, dishId) => records.where('recipe_line', 'menu_item_id', dishId);

export const recipeLineId = (dishId, ingredientId) => derivedId('recipe_line', dishId, ingredientId);

function platesByDish(records, bookings) {
    const plates = new Map();
    for (const booking of bookings.filter(({ status }) => status !== 'cancelled')) {
        for (const dishId of new Set(dishesOf(records, booking).map((dish) => dish.menu_item_id))) {
            plates.set(dishId, (plates.get(dishId) ?? 0) + booking.headcount);
        }
    }
    return plates;
}

/**
 * What these bookings need together, added exactly and rounded up once.
 * `{ lines: [{ ingredient, needed }], missing: [{ dish, plates }] }`, where `missing` are the dishes with no recipe.
 */
export function requirementOf(records, bookings) {
    const servings = new Map();
    const missing = [];
    for (const [dishId, plates] of platesByDish(records, bookings)) {
        const recipe = recipeOf(records, dishId);
        if (recipe.length === 0) missing.push({ dish: records.stored('menu_item', dishId), plates });
        for (const { ingredient_id: id, qty_per_100: qtyPer100 } of recipe) {
            if (!servings.has(id)) servings.set(id, []);
            servings.get(id).push({ qtyPer100, plates });
        }
    }
    const lines = [...servings].map(([id, uses]) => ({
        ingredient: records.stored('ingredient', id),
        needed: neededQuantity(uses),
    }));
    return { lines: lines.filter(({ needed }) => needed > 0), missing };
}

/** The requirement against the godown: `{ toBuy, covered, missing }`, each line gaining `inStock` and `shortfall`. */
export function kiranaOf(records, bookings) {
    const { lines, missing } = requirementOf(records, bookings);
    const compared = lines.map((line) => {
        const inStock = stockOf(records, line.ingredient.id);
        return { ...line, inStock, shortfall: Math.max(0, subtractQuantity(line.needed, inStock)) };
    });
    return {
        toBuy: compared.filter(({ shortfall }) => shortfall > 0),
        covered: compared.filter(({ shortfall }) => shortfall === 0),
        missing,
    };
}

export const confirmedBetween = (records, from, to) =>
    records
        .all('booking')
        .filter(
            (booking) =>
                booking.event_date >= from && booking.event_date <= to && statusOf(records, booking) === 'confirmed',
        )
        .sort(byEventTime);

export const hasUsedStock = (records, booking) =>
    records.where('stock_move', 'booking_id', booking.id).some(({ type }) => type === 'used');

/** The "used" moves that a booking can still post. Their ids are derived, so two phones post the same ones. */
export const stockUseOf = (records, booking) =>
    hasUsedStock(records, booking)
        ? []
        : requirementOf(records, [booking]).lines.map(({ ingredient, needed }) => ({
              id: stockUseId(booking.id, ingredient.id),
              ingredient_id: ingredient.id,
              type: 'used',
              qty: -needed,
              date: booking.event_date,
              booking_id: booking.id,
          }));

/** An old event's groceries did not come out of today's godown. */
export const usesStockByDefault = (booking, today) => daysBetween(booking.event_date, today) <= RECENT_DAYS;
