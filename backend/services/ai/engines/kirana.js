import { amountToBuy, estimateIn, inBothScripts, packIn } from '#domain/rules/proposals.js';
import { neededQuantity } from '#domain/values/quantity.js';
import { ingredientNamed } from '../recipes/ingredients.js';
import { proposeRecipe } from '../recipes/proposeRecipe.js';

function purchase(line, ingredient, estimated) {
    const pack = packIn(line.unit, ingredient);
    const buy = amountToBuy({ shortfall: line.qty, spare: line.spare ?? 0, estimated, pack });
    return { ...line, estimated, pack, buy };
}

/** Each listed ingredient that the dishes need, with how much, in its own unit. */
function needsOf(dishes) {
    const servings = new Map();
    for (const { plates, recipe } of dishes) {
        for (const line of recipe.lines) {
            const ingredient = ingredientNamed(line);
            if (!servings.has(ingredient)) servings.set(ingredient, []);
            servings.get(ingredient).push({ qtyPer100: line.qty_per_100, plates });
        }
    }
    return new Map([...servings].map(([ingredient, uses]) => [ingredient, neededQuantity(uses, ingredient.unit)]));
}

/** Estimates the dishes that have no recipe, and rounds the whole list up to what a shop sells. */
export default function kirana({ missing, lines }) {
    const dishes = missing.map((dish) => ({ ...dish, recipe: proposeRecipe(dish) }));
    const known = dishes.filter(({ recipe }) => recipe);
    const unplaced = needsOf(known.filter(({ plates }) => plates > 0));

    const listed = lines.map((line) => {
        const ingredient = ingredientNamed(line) ?? ingredientNamed(inBothScripts(line));
        const estimated = unplaced.has(ingredient) && estimateIn(line.unit, unplaced.get(ingredient), ingredient);
        if (estimated) unplaced.delete(ingredient);
        return purchase(line, ingredient, estimated || 0);
    });
    const added = [...unplaced].map(([ingredient, needed]) => {
        const { name_en, name_mr, other_names, unit, grams } = ingredient;
        return purchase({ id: null, name_en, name_mr, other_names, unit, grams, qty: 0 }, ingredient, needed);
    });

    return {
        dishes: known.map(({ recipe, ...dish }) => ({ ...dish, ...recipe })),
        unknown: missing.filter((_, at) => !dishes[at].recipe),
        lines: [...listed, ...added],
    };
}
