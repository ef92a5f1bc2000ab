import { multiplyQuantity, SMALLER_UNITS, TINY } from './quantity.js';

const MEASURES = {
    kg: { of: 'weight', size: 1000 },
    g: { of: 'weight', size: 1 },
    L: { of: 'volume', size: 1000 },
    ml: { of: 'volume', size: 1 },
    pcs: { of: 'count', size: 1 },
};

export const converts = (from, to) => MEASURES[from].of === MEASURES[to].of;

export const convert = (qty, from, to) => multiplyQuantity(qty, MEASURES[from].size / MEASURES[to].size);

/** `[qty, unit]` as a person would say it: 0.005 kg is 5 g. */
export function asSpoken(qty, unit) {
    const smaller = qty !== 0 && Math.abs(qty) < TINY && SMALLER_UNITS[unit];
    return smaller ? [convert(qty, unit, smaller), smaller] : [qty, unit];
}
