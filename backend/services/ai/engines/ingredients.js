import JobFailure from '../jobs/JobFailure.js';
import { proposeRecipe } from '../recipes/proposeRecipe.js';

export default function ingredients(dish) {
    const recipe = proposeRecipe(dish);
    if (!recipe) throw new JobFailure('unknown_dish');
    return recipe;
}
