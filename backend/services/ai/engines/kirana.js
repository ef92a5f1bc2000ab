import { multiplyQuantity, neededQuantity, subtractQuantity, sumQuantity } from '#domain/values/quantity.js';
import { convert, converts } from '#domain/values/units.js';
import { ingredientNamed } from '../recipes/ingredients.js';
import { proposeRecipe } from '../recipes/proposeRecipe.js';

// For what the recipe base does not list.
const USUAL_PACKS = { kg: 0.25, g: 50, L: 0.5, ml: 100, pcs: 1 };

const packOf = (ingredient, unit) =>
    ingredient && converts(ingredient.unit, unit) ? convert(ingredient.pack, ingredient.unit, unit) : USUAL_PACKS[unit];

function purchase(line, ingredient, estimated) {
    const pack = packOf(ingredient, line.unit);
    const uncovered = Math.max(0, subtractQuantity(estimated, line.spare ?? 0));
    // In thousandths, where 0.3 is exactly three packs of 0.1.
    const packs = Math.ceil(Math.round(sumQuantity([line.qty, uncovered]) * 1000) / Math.round(pack * 1000));
    return { ...line, estimated, pack, buy: multiplyQuantity(pack, packs) };
}

/** Each listed ingredient that the dishes need, with its `[{ qtyPer100, plates }]`. */
function servingsOf(dishes) {
    const servings = new Map();
    for (const { plates, recipe } of dishes) {
        for (const line of recipe.lines) {
            const ingredient = ingredientNamed(line);
            if (!servings.has(ingredient)) servings.set(ingredient, []);
            servings.get(ingredient).push({ qtyPer100: line.qty_per_100, plates });
        }
    }
    return servings;
}

/** Estimates the dishes that have no recipe, and rounds the whole list up to what a shop sells. */
export default function kirana({ missing, lines }) {
    const dishes = missing.map((dish) => ({ ...dish, recipe: proposeRecipe(dish) }));
    const known = dishes.filter(({ recipe }) => recipe);
    const unplaced = servingsOf(known.filter(({ plates }) => plates > 0));

    const listed = lines.map((line) => {
        const ingredient = ingredientNamed(line);
        if (!unplaced.has(ingredient) || !converts(ingredient.unit, line.unit)) return purchase(line, ingredient, 0);
        const servings = unplaced.get(ingredient);
        unplaced.delete(ingredient);
        return purchase(line, ingredient, convert(neededQuantity(servings), ingredient.unit, line.unit));
    });
    const added = [...unplaced].map(([ingredient, servings]) => {
        const { name_en, name_mr, other_names, unit } = ingredient;
        return purchase(
            { id: null, name_en, name_mr, other_names, unit, qty: 0 },
            ingredient,
            neededQuantity(servings),
        );
    });

    return {
        dishes: known.map(({ recipe, ...dish }) => ({ ...dish, ...recipe })),
        unknown: missing.filter((_, at) => !dishes[at].recipe),
        lines: [...listed, ...added],
    };
}
