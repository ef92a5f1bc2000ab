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

// Kilograms to a litre. Anything else is near enough to water.
const DENSITIES = { Oil: 0.91, Ghee: 0.91 };

function gramsIn(unit, stuff) {
    const { of, size } = MEASURES[unit];
    if (of === 'count') return stuff.unit === unit ? stuff.grams : undefined;
    return of === 'volume' ? size * (DENSITIES[stuff.name_en] ?? 1) : size;
}

/**
 * A quantity of a suggested ingredient, `{ name_en, unit, grams? }`, in another unit: by weight where the two measure
 * different things, and null where a piece's weight is not known.
 */
export function convertStuff(qty, stuff, unit) {
    if (converts(stuff.unit, unit)) return convert(qty, stuff.unit, unit);
    const [from, to] = [gramsIn(stuff.unit, stuff), gramsIn(unit, stuff)];
    return from && to ? multiplyQuantity(qty, from / to) : null;
}
