import JobFailure from '../jobs/JobFailure.js';
import { isWronglyMarked } from '../recipes/findRecipe.js';
import { proposeRecipe } from '../recipes/proposeRecipe.js';

export default function ingredients(dish) {
    const recipe = proposeRecipe(dish);
    if (!recipe) throw new JobFailure(isWronglyMarked(dish) ? 'marked_veg' : 'unknown_dish');
    return recipe;
}
