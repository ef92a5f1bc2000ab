import { derivedId } from '../records/derivedId.js';
import { subtractQuantity, sumQuantity } from '../values/quantity.js';
import { cached } from '../values/caches.js';
import { newestEntryFirst } from './sorting.js';

const sumOfMoves = cached((moves) => sumQuantity(moves, (move) => move.qty));

const statusChangesOf = (records, ingredientId) => records.where('stock_move', 'ingredient_id', ingredientId);

/** Stock is never stored: it is the sum of its moves, so two phones' moves add up. */
export const stockOf = (records, ingredientId) => sumOfMoves(statusChangesOf(records, ingredientId));

export const stockItemOf = (records, ingredientId) => records.where('stock_item', 'ingredient_id', ingredientId)[0];

export const stockUseId = (bookingId, ingredientId) => derivedId('stock_move', bookingId, ingredientId);

/** `{ ingredient, qty, reorderLevel, isLow }` */
export function shelfOf(records, ingredient) {
    const qty = stockOf(records, ingredient.id);
    const reorderLevel = stockItemOf(records, ingredient.id)?.reorder_level ?? 0;
    return { ingredient, qty, reorderLevel, isLow: qty < reorderLevel };
}

export const godownOf = cached((records) =>
    records.all('ingredient').map((ingredient) => shelfOf(records, ingredient)),
);

export const stockHistory = (records, ingredientId) =>
    [...statusChangesOf(records, ingredientId)].sort(newestEntryFirst);

/** The signed quantity of a move, from the positive one typed. For an adjustment the owner types what is really there. */
export function signedMove(type, typed, inStock) {
    if (type === 'adjust') return subtractQuantity(typed, inStock);
    return type === 'purchase' ? typed : -typed;
}

/** Of `[{ ingredient_id, qty }]`, those that would take stock below zero, each with the stock `after` it. */
export const goingNegative = (records, moves) =>
    moves
        .map((move) => ({ ...move, after: sumQuantity([stockOf(records, move.ingredient_id), move.qty]) }))
        .filter(({ qty, after }) => qty < 0 && after < 0);

/** Once a recipe or a move uses an ingredient, another unit would change what their figures mean. */
export const isUnitFixed = (records, ingredientId) =>
    ['recipe_line', 'stock_move'].some((table) => records.where(table, 'ingredient_id', ingredientId).length > 0);
