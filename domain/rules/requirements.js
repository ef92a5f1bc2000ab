import { derivedId } from '../records/derivedId.js';
import { daysBetween } from '../values/day.js';
import { neededQuantity, sumQuantity } from '../values/quantity.js';
import { dishesOf, linesOf, platesOf } from './bill.js';
import { movesInForce } from './stock.js';

const RECENT_DAYS = 7;

export const recipeOf = (records, dishId) => records.where('recipe_line', 'menu_item_id', dishId);

export const recipeLineId = (dishId, ingredientId) => derivedId('recipe_line', dishId, ingredientId);

// Guests eat the booking's own menu, and nothing is cooked for a lump sum.
const isCooked = (line) => line.unit !== 'guest' && line.unit !== 'lump';

const platesIn = (line) => line.menu_item_id && (line.unit === 'plate' ? line.qty : line.plates);

function cookingFor(records, bookings) {
    const plates = new Map();
    const uncounted = [];
    const cook = (dishId, count) => count > 0 && plates.set(dishId, (plates.get(dishId) ?? 0) + count);
    for (const booking of bookings.filter(({ status }) => status !== 'cancelled')) {
        const menu = new Set(dishesOf(records, booking).map((dish) => dish.menu_item_id));
        const guests = platesOf(records, booking);
        for (const dishId of menu) cook(dishId, guests);
        for (const line of linesOf(records, booking).filter(isCooked)) {
            if (platesIn(line)) cook(line.menu_item_id, platesIn(line));
            else uncounted.push(line);
        }
    }
    return { plates, uncounted };
}

/**
 * What these bookings need together, added exactly and rounded up once.
 *   lines       `[{ ingredient, needed }]`
 *   missing     `[{ dish, plates }]`, the dishes with no recipe
 *   uncounted   the priced lines of food that name no dish, or do not say how many plates they make
 */
export function requirementOf(records, bookings) {
    const cooking = cookingFor(records, bookings);
    const servings = new Map();
    const missing = [];
    for (const [dishId, plates] of cooking.plates) {
        const recipe = recipeOf(records, dishId);
        if (recipe.length === 0) missing.push({ dish: records.stored('menu_item', dishId), plates });
        for (const { ingredient_id: id, qty_per_100: qtyPer100 } of recipe) {
            if (!servings.has(id)) servings.set(id, []);
            servings.get(id).push({ qtyPer100, plates });
        }
    }
    const lines = [...servings].map(([id, uses]) => {
        const ingredient = records.stored('ingredient', id);
        return { ingredient, needed: neededQuantity(uses, ingredient.unit) };
    });
    return { lines: lines.filter(({ needed }) => needed > 0), missing, uncounted: cooking.uncounted };
}

/** What a booking takes from the godown, as `[{ ingredient, needed }]`: nothing when the party brings the kirana. */
export const stockUseOf = (records, booking) =>
    booking.party_brings_kirana ? [] : requirementOf(records, [booking]).lines;

export const usedMovesOf = (records, booking) =>
    records.where('stock_move', 'booking_id', booking.id).filter(({ type }) => type === 'used');

export const hasUsedStock = (records, booking) => movesInForce(records, usedMovesOf(records, booking)).length > 0;

/** What a booking really took from the godown beside what it needs now, as `[{ ingredient, taken, needed }]`. */
export function takenFor(records, booking) {
    const moves = movesInForce(records, usedMovesOf(records, booking));
    const needs = new Map(stockUseOf(records, booking).map(({ ingredient, needed }) => [ingredient.id, needed]));
    return [...new Set([...needs.keys(), ...moves.map((move) => move.ingredient_id)])].map((id) => ({
        ingredient: records.stored('ingredient', id),
        taken: sumQuantity(moves, (move) => (move.ingredient_id === id ? -move.qty : 0)),
        needed: needs.get(id) ?? 0,
    }));
}

/** An old event's groceries did not come out of today's godown. */
export const usesStockByDefault = (booking, today) => daysBetween(booking.event_date, today) <= RECENT_DAYS;
