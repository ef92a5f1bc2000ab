import { multiplyQuantity } from './quantity.js';

const MEASURES = {
    kg: { of: 'weight', size: 1000 },
    g: { of: 'weight', size: 1 },
    L: { of: 'volume', size: 1000 },
    ml: { of: 'volume', size: 1 },
    pcs: { of: 'count', size: 1 },
};

export const converts = (from, to) => MEASURES[from].of === MEASURES[to].of;

export const convert = (qty, from, to) => multiplyQuantity(qty, MEASURES[from].size / MEASURES[to].size);
