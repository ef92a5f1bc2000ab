import { recipeLineId, recipeOf } from '@catering/domain/rules/requirements.js';
import { command } from './command.js';

/**
 * `{ dishId, lines: [{ ingredient_id, qty_per_100, fresh? }] }` becomes the dish's whole recipe.
 * `fresh` holds the fields of an ingredient that does not exist yet.
 */
export const saveRecipe = command(({ records, change }, { dishId, lines }) => {
    const before = new Map(recipeOf(records, dishId).map((row) => [row.ingredient_id, row.id]));
    const kept = lines.map(({ ingredient_id, qty_per_100, fresh }) => {
        if (fresh && !records.get('ingredient', ingredient_id)) change.put('ingredient', ingredient_id, fresh);
        const id = before.get(ingredient_id) ?? recipeLineId(dishId, ingredient_id);
        change.put('recipe_line', id, { menu_item_id: dishId, ingredient_id, qty_per_100 });
        return id;
    });
    for (const { id } of recipeOf(records, dishId)) if (!kept.includes(id)) change.remove('recipe_line', id);
});
