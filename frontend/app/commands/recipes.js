import Refusal from '@catering/domain/records/Refusal.js';
import { freshIngredientId, namesIn, ownIngredient } from '@catering/domain/rules/proposals.js';
import { recipeLineId, recipeOf } from '@catering/domain/rules/requirements.js';
import { sumQuantity } from '@catering/domain/values/quantity.js';
import { convertStuff } from '@catering/domain/values/units.js';
import { command } from './command.js';

/**
 * `[ingredient id, quantity]` for an amount of something suggested. It is added to the ingredients unless the owner
 * has it by now, perhaps in another unit.
 */
export function writeSuggested({ records, change }, stuff, qty) {
    const own = ownIngredient(records, stuff);
    if (!own) {
        const id = freshIngredientId(records, stuff);
        change.put('ingredient', id, { ...namesIn(stuff), unit: stuff.unit });
        return [id, qty];
    }
    const converted = convertStuff(qty, stuff, own.unit);
    if (converted === null) throw new Refusal('kept_in_other_unit', { values: { ingredient: own } });
    return [own.id, converted];
}

/**
 * `{ dishId, lines: [{ ingredient_id, qty_per_100, fresh? }] }` becomes the dish's whole recipe. Only what differs is
 * written, so another phone's lines stay. `fresh` is a suggested ingredient that the owner did not have.
 */
export const saveRecipe = command((context, { dishId, lines }) => {
    const { records, change } = context;
    const amounts = new Map();
    for (const { ingredient_id, qty_per_100, fresh } of lines) {
        const [id, qty] = fresh ? writeSuggested(context, fresh, qty_per_100) : [ingredient_id, qty_per_100];
        amounts.set(id, sumQuantity([amounts.get(id) ?? 0, qty]));
    }
    const before = new Map(recipeOf(records, dishId).map((row) => [row.ingredient_id, row.id]));
    const kept = [...amounts].map(([ingredient_id, qty_per_100]) => {
        const id = before.get(ingredient_id) ?? recipeLineId(dishId, ingredient_id);
        change.put('recipe_line', id, { menu_item_id: dishId, ingredient_id, qty_per_100 });
        return id;
    });
    for (const { id } of recipeOf(records, dishId)) if (!kept.includes(id)) change.remove('recipe_line', id);
});
