import BASES from './data/bases.js';
import { BULK } from './data/words.js';
import { INGREDIENTS, isMeat } from './ingredients.js';
import { partsIn } from './recipeBase.js';

// What goes into a dish that had no main ingredient, such as the mango of mango kulfi.
const ADDED_GRAMS = 2000;

export const gramsOf = ({ key, qty }) => qty * INGREDIENTS.get(key).grams;

/** The weight of paneer or fresh vegetables that these parts are worth. */
const bulkOf = (parts) => parts.reduce((sum, part) => sum + gramsOf(part) / (BULK[part.key] ?? 1), 0);

function portionOf(key, bulk) {
    const parts = key in BASES ? partsIn(`*@${key}`) : [{ key, qty: 1, main: true }];
    return parts.map((part) => ({ ...part, qty: (part.qty * bulk) / bulkOf(parts) }));
}

/** A recipe with `keys` sharing the place of its main ingredient, and with no meat but theirs. */
export function withMains(parts, keys) {
    const bulk = bulkOf(parts.filter(({ main }) => main)) || ADDED_GRAMS;
    const rest = parts.filter(({ key, main }) => !main && !isMeat(key));
    return [...keys.flatMap((key) => portionOf(key, bulk / keys.length)), ...rest];
}
