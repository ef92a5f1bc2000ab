// A recipe is one line under the heading of its course:
//     English | Marathi | other names : key amount, key amount, @base, @base part
// Amounts are for 100 buffet plates, in the ingredient's unit. A star marks the main ingredient, which may be swapped.
import BASES from './data/bases.js';
import indoChinese from './data/indoChinese.js';
import maharashtrian from './data/maharashtrian.js';
import nonVeg from './data/nonVeg.js';
import punjabi from './data/punjabi.js';
import snacks from './data/snacks.js';
import southIndian from './data/southIndian.js';
import sweetsAndDrinks from './data/sweetsAndDrinks.js';
import { listIn, rowsIn } from './readData.js';

/** `[{ key, qty, main }]` with the bases spelled out. A key may come more than once. */
export function partsIn(text, times = 1, inMain = false) {
    return listIn(text).flatMap((part) => {
        const [, star, at, key, amount] = /^(\*?)(@?)(\S+) ?(.*)$/.exec(part);
        const main = inMain || Boolean(star);
        return at
            ? partsIn(BASES[key], times * Number(amount || 1), main)
            : [{ key, qty: times * Number(amount), main }];
    });
}

const dishesIn = (table, veg) =>
    rowsIn(table).map(({ heading, row }) => {
        const [names, recipe] = row.split(':');
        const [name_en, name_mr, others] = listIn(names, '|', { keepBlanks: true });
        return { name_en, name_mr, other_names: listIn(others), course: heading, veg, parts: partsIn(recipe) };
    });

const VEG_TABLES = [maharashtrian, punjabi, southIndian, indoChinese, snacks, sweetsAndDrinks];

export const DISHES = [...VEG_TABLES.flatMap((table) => dishesIn(table, true)), ...dishesIn(nonVeg, false)];
