// Quantities enter and leave in the ingredient's unit; in between they are whole thousandths.
const toThousandths = (quantity) => Math.round(quantity * 1000);

// Adding zero turns -0 into 0.
const toUnits = (thousandths) => Math.round(thousandths) / 1000 + 0;

export const sumQuantity = (list, pick = (quantity) => quantity) =>
    toUnits(list.reduce((thousandths, entry) => thousandths + toThousandths(pick(entry)), 0));

export const subtractQuantity = (quantity, less) => toUnits(toThousandths(quantity) - toThousandths(less));

export const multiplyQuantity = (quantity, times) => toUnits(toThousandths(quantity) * times);

/** Below this, kilograms and litres are counted in grams and millilitres. */
export const TINY = 0.1;

export const SMALLER_UNITS = { kg: 'g', L: 'ml' };

/** The least whole number of `step`s that holds the quantity. */
export const roundUpTo = (quantity, step) =>
    multiplyQuantity(step, Math.ceil(toThousandths(quantity) / toThousandths(step)));

/** What `[{ qtyPer100, plates }]` need together: added exactly, then rounded up once, to 0.1, a piece or a tiny amount's gram. */
export function neededQuantity(servings, unit) {
    const hundredfold = servings.reduce((sum, { qtyPer100, plates }) => sum + toThousandths(qtyPer100) * plates, 0);
    const needed = toUnits(Math.ceil(hundredfold / 100));
    if (unit === 'pcs') return Math.ceil(needed);
    return unit in SMALLER_UNITS && needed < TINY ? needed : roundUpTo(needed, TINY);
}
