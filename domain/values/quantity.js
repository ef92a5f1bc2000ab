// Quantities enter and leave in the ingredient's unit; in between they are whole thousandths.
const toThousandths = (quantity) => Math.round(quantity * 1000);

// Adding zero turns -0 into 0.
const toUnits = (thousandths) => Math.round(thousandths) / 1000 + 0;

export const sumQuantity = (list, pick = (quantity) => quantity) =>
    toUnits(list.reduce((thousandths, entry) => thousandths + toThousandths(pick(entry)), 0));

export const subtractQuantity = (quantity, less) => toUnits(toThousandths(quantity) - toThousandths(less));

export const multiplyQuantity = (quantity, times) => toUnits(toThousandths(quantity) * times);

/** What `[{ qtyPer100, plates }]` need together: added exactly, then rounded up to 0.1 once. */
export function neededQuantity(servings) {
    const hundredfold = servings.reduce((sum, { qtyPer100, plates }) => sum + toThousandths(qtyPer100) * plates, 0);
    return Math.ceil(hundredfold / 10_000) / 10;
}
