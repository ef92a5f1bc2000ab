import Refusal from '@catering/domain/records/Refusal.js';
import { derivedId } from '@catering/domain/records/derivedId.js';
import { hasUsedStock, stockUseOf, usedMovesOf } from '@catering/domain/rules/requirements.js';
import {
    correctedUseId,
    goingNegative,
    isStockUse,
    isUnitFixed,
    stockItemOf,
    stockOn,
    stockUseId,
} from '@catering/domain/rules/stock.js';
import { subtractQuantity } from '@catering/domain/values/quantity.js';
import { liveBooking } from './bookingHistory.js';
import { command } from './command.js';

// Taking stock below zero is refused with `stock_goes_negative` until `allowNegative` says it is meant.
function askIfNegative({ records, change }, ingredientIds, allowNegative) {
    const short = allowNegative ? [] : goingNegative(records, change.records, ingredientIds);
    if (short.length > 0) throw new Refusal('stock_goes_negative', { values: { short } });
}

// The ids are derived, so two phones post the same moves.
function takeWhatIsNeeded(context, bookingId, allowNegative) {
    const { change } = context;
    const { records } = change;
    const booking = liveBooking(records, bookingId);
    const lines = stockUseOf(records, booking);
    const idOf = hasUsedStock(context.records, booking) ? correctedUseId : stockUseId;
    for (const { id } of usedMovesOf(records, booking)) change.remove('stock_move', id);
    for (const { ingredient, needed } of lines) {
        change.put('stock_move', idOf(bookingId, ingredient.id), {
            ingredient_id: ingredient.id,
            type: 'used',
            qty: -needed,
            date: booking.event_date,
            booking_id: bookingId,
        });
    }
    askIfNegative(
        context,
        lines.map(({ ingredient }) => ingredient.id),
        allowNegative,
    );
}

/** Adds a booking's "used" moves to the change that completes it, once its status and plates served are in that change. */
export function writeStockUse(context, booking, allowNegative) {
    if (!hasUsedStock(context.records, booking)) takeWhatIsNeeded(context, booking.id, allowNegative);
}

/** Removes the moves that a completion posted: when it is undone, or made again without them. */
export function removeStockUse({ records, change }, booking) {
    for (const { id } of usedMovesOf(records, booking).filter(isStockUse)) change.remove('stock_move', id);
}

/** `{ id, allowNegative? }`: a completed booking takes from the godown what it needs now, in place of what it took. */
export const postStockUse = command((context, { id, allowNegative }) => takeWhatIsNeeded(context, id, allowNegative));

/** `{ ingredient_id, type, qty, date, allowNegative? }`, the quantity as typed: for an adjustment, what was really there. */
export const recordMove = command((context, { allowNegative, qty, ...move }) => {
    const { records, change, today, newId } = context;
    const { ingredient_id, type, date } = move;
    if (date > today) throw new Refusal('stock_date_in_future', { field: 'date' });
    if (qty === 0 && type !== 'adjust') throw new Refusal('quantity_needed', { field: 'qty' });
    const figures =
        type === 'adjust'
            ? { counted: qty, qty: subtractQuantity(qty, stockOn(records, ingredient_id, date)) }
            : { qty: type === 'purchase' ? qty : -qty };
    change.put('stock_move', newId(), { ...move, ...figures });
    askIfNegative(context, [ingredient_id], allowNegative);
});

export const deleteMove = command((context, { id, allowNegative }) => {
    const move = context.records.get('stock_move', id);
    context.change.remove('stock_move', id);
    if (move) askIfNegative(context, [move.ingredient_id], allowNegative);
});

export const setReorderLevel = command(({ records, change }, { ingredient_id, reorder_level }) => {
    const id = stockItemOf(records, ingredient_id)?.id ?? derivedId('stock_item', ingredient_id);
    change.put('stock_item', id, { ingredient_id, reorder_level });
});

export const saveIngredient = command(({ records, change, newId }, { id = newId(), fields }) => {
    const changesUnit = fields.unit && fields.unit !== records.get('ingredient', id)?.unit;
    if (changesUnit && isUnitFixed(records, id)) throw new Refusal('unit_in_use', { field: 'unit' });
    change.put('ingredient', id, fields);
    return id;
});
