export default {
    'ingredients.title': 'Ingredients',
    'ingredients.add': 'Add ingredient',
    'ingredients.unit': 'Unit',
    'ingredients.vendor': 'Usual vendor',
    'ingredients.none': 'No ingredients yet',
    'ingredients.noneHint': 'Add rice, oil and the rest. Recipes and the godown both use them.',
    'recipe.title': 'Recipe for 100 plates',
    'recipe.none': 'With a recipe, the kirana list is worked out for you.',
    'recipe.add': 'Add recipe',
    'recipe.edit': 'Edit recipe',
    'recipe.choose': 'Choose ingredients',
    'recipe.newIngredient': 'Will be added to your ingredients',
    'errors.check_quantities': 'Check the quantities marked above.',
    'errors.quantity_needed': 'Enter a quantity above zero.',
    'errors.unit_in_use':
        'A recipe or a stock entry already uses this unit, so it cannot change. Add a new ingredient instead.',
    'recipe.otherUnit': 'The suggestion is {{amount}}, but you keep this in {{unit}}. Enter how much that is.',
    'errors.kept_in_other_unit':
        'You now keep {{ingredient, name}} in another unit. Remove its line here, and choose your own.',
};
