import table from '#domain/values/food/ingredients.js';
import { nameFinder } from '#domain/values/sameName.js';
import { listIn, rowsIn } from './readData.js';

// A litre counts as a kilogram: near enough to compare portions.
const GRAMS = { kg: 1000, g: 1, L: 1000, ml: 1 };

/** Each ingredient by its key. `grams` is the weight of one of its unit. */
export const INGREDIENTS = new Map(
    rowsIn(table).map(({ heading, row }) => {
        const [key, name_en, name_mr, others, unit, pack, pieceGrams] = listIn(row, '|', { keepBlanks: true });
        const grams = GRAMS[unit] ?? Number(pieceGrams);
        return [
            key,
            { key, group: heading, name_en, name_mr, other_names: listIn(others), unit, pack: Number(pack), grams },
        ];
    }),
);

export const isMeat = (key) => INGREDIENTS.get(key)?.group === 'meat';

/** The listed ingredient that an owner's `{ name_en, name_mr }` stands for, if any. */
export const ingredientNamed = nameFinder([...INGREDIENTS.values()]);
