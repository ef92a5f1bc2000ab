import Refusal from '@catering/domain/records/Refusal.js';
import { derivedId } from '@catering/domain/records/derivedId.js';
import { stockUseOf } from '@catering/domain/rules/requirements.js';
import { goingNegative, isUnitFixed, signedMove, stockItemOf, stockOf } from '@catering/domain/rules/stock.js';
import { liveBooking } from './bookingHistory.js';
import { command } from './command.js';

// Taking stock below zero is refused with `stock_goes_negative` until `allowNegative` says it is meant.
function askIfNegative(records, moves, allowNegative) {
    const short = goingNegative(records, moves);
    if (short.length > 0 && !allowNegative) throw new Refusal('stock_goes_negative', { values: { short } });
}

function writeMoves({ records, change, newId }, moves, allowNegative) {
    askIfNegative(records, moves, allowNegative);
    for (const { id = newId(), ...move } of moves) change.put('stock_move', id, move);
}

/** Adds a booking's "used" moves to the change. */
export const writeStockUse = (context, booking, allowNegative) =>
    writeMoves(context, stockUseOf(context.records, booking), allowNegative);

/** `{ id, allowNegative? }`, for a booking that was completed without them. */
export const postStockUse = command((context, { id, allowNegative }) =>
    writeStockUse(context, liveBooking(context.records, id), allowNegative),
);

/** `{ ingredient_id, type, qty, date, allowNegative? }`, the quantity as typed. */
export const recordMove = command((context, { allowNegative, ...move }) => {
    const qty = signedMove(move.type, move.qty, stockOf(context.records, move.ingredient_id));
    if (qty === 0) throw new Refusal(move.type === 'adjust' ? 'stock_unchanged' : 'quantity_needed', { field: 'qty' });
    writeMoves(context, [{ ...move, qty }], allowNegative);
});

/** `{ [ingredientId]: quantity }` */
export const recordPurchases = command((context, bought) => {
    const moves = Object.entries(bought).map(([ingredient_id, qty]) => ({
        ingredient_id,
        qty,
        type: 'purchase',
        date: context.today,
    }));
    writeMoves(
        context,
        moves.filter(({ qty }) => qty > 0),
    );
});

export const deleteMove = command(({ records, change }, { id, allowNegative }) => {
    const move = records.get('stock_move', id);
    if (move) askIfNegative(records, [{ ...move, qty: -move.qty }], allowNegative);
    change.remove('stock_move', id);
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
