import { derivedId } from '../records/derivedId.js';
import { cached } from '../values/caches.js';
import { groupBy } from '../values/collections.js';
import { dateOf } from '../values/day.js';
import { sumQuantity } from '../values/quantity.js';
import { descending } from './sorting.js';
import { statusOf } from './status.js';

export const stockUseId = (bookingId, ingredientId) => derivedId('stock_move', bookingId, ingredientId);

/** A use that the owner corrected is another record, which a second phone's late completion cannot overwrite. */
export const correctedUseId = (bookingId, ingredientId) =>
    derivedId('stock_move', bookingId, ingredientId, 'corrected');

const hasId = (idOf) => (move) => move.id === idOf(move.booking_id, move.ingredient_id);

/** True for a move that the app posted for a completed booking. */
export const isStockUse = cached((move) => hasId(stockUseId)(move) || hasId(correctedUseId)(move));

const withoutCorrected = cached((moves) => {
    const uses = moves.filter((move) => move.booking_id);
    const overruled = [...groupBy(uses, (move) => move.booking_id + move.ingredient_id).values()]
        .filter((same) => same.length > 1 && same.some(hasId(correctedUseId)))
        .flatMap((same) => same.filter(hasId(stockUseId)));
    return overruled.length > 0 ? moves.filter((move) => !overruled.includes(move)) : moves;
});

export const isCount = (move) => move.type === 'adjust' && move.counted !== null;

const hasCooked = (records, booking) => statusOf(records, booking) === 'completed' && !booking.party_brings_kirana;

/**
 * The moves that hold. A booking's use follows the booking, whichever phone changed it last: it is on the event's day,
 * and only while the booking is completed with the owner's own kirana.
 */
export function movesInForce(records, moves) {
    const inForce = [];
    for (const move of withoutCorrected(moves)) {
        const booking = records.get('booking', move.booking_id);
        const stands = !booking || (hasCooked(records, booking) && move.date === booking.event_date);
        if (stands || !isStockUse(move)) inForce.push(move);
        else if (hasCooked(records, booking)) inForce.push({ ...move, date: booking.event_date });
    }
    return inForce;
}

const movesOf = (records, ingredientId) =>
    movesInForce(records, records.where('stock_move', 'ingredient_id', ingredientId));

/** An event's groceries have left by its start, however much later they are entered. */
export const cookedAt = (booking) => dateOf(booking.event_date, booking.start_time ?? '23:59').toISOString();

// Within a day, moves are in the order that they were entered.
function latestFirst(records) {
    const momentOf = (move) => {
        const booking = move.type === 'used' && records.get('booking', move.booking_id);
        return booking?.event_date === move.date ? cookedAt(booking) : move.created_at;
    };
    return descending(
        (move) => move.date,
        momentOf,
        (move) => move.id,
    );
}

function tally(records, moves) {
    const compare = latestFirst(records);
    const [count] = moves.filter(isCount).sort(compare);
    const since = count ? moves.filter((move) => compare(move, count) < 0) : moves;
    return { count, qty: sumQuantity([count?.counted ?? 0, sumQuantity(since, (move) => move.qty)]) };
}

/** Stock is never stored: it is the latest count plus the moves after it, so two phones' moves add up and their counts do not. */
export const stockOf = (records, ingredientId) => tally(records, movesOf(records, ingredientId)).qty;

/** What the godown held at the end of a day. */
export const stockOn = (records, ingredientId, day) =>
    tally(
        records,
        movesOf(records, ingredientId).filter(({ date }) => date <= day),
    ).qty;

export const latestCountOf = (records, ingredientId) => tally(records, movesOf(records, ingredientId)).count;

export const stockItemOf = (records, ingredientId) => records.where('stock_item', 'ingredient_id', ingredientId)[0];

/** `{ ingredient, qty, reorderLevel, isLow }` */
export function shelfOf(records, ingredient) {
    const qty = stockOf(records, ingredient.id);
    const reorderLevel = stockItemOf(records, ingredient.id)?.reorder_level ?? 0;
    return { ingredient, qty, reorderLevel, isLow: qty < reorderLevel };
}

export const godownOf = cached((records) =>
    records.all('ingredient').map((ingredient) => shelfOf(records, ingredient)),
);

export const stockHistory = (records, ingredientId) => movesOf(records, ingredientId).sort(latestFirst(records));

/** Of these ingredients, those that a change takes below zero or further below, as `[{ ingredient_id, after }]`. */
export const goingNegative = (before, after, ingredientIds) =>
    ingredientIds
        .map((id) => ({ ingredient_id: id, after: stockOf(after, id) }))
        .filter((one) => one.after < Math.min(0, stockOf(before, one.ingredient_id)));

/** Once a recipe or a move uses an ingredient, another unit would change what their figures mean. */
export const isUnitFixed = (records, ingredientId) =>
    ['recipe_line', 'stock_move'].some((table) => records.where(table, 'ingredient_id', ingredientId).length > 0);
