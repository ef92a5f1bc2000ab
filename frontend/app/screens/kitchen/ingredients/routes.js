export default [
    { name: 'Ingredients', path: 'ingredients', load: () => require('./IngredientsPage.js').default },
    { name: 'NewIngredient', path: 'ingredients/new', load: () => require('./IngredientPage.js').default },
    { name: 'Ingredient', path: 'ingredients/:ingredientId', load: () => require('./IngredientPage.js').default },
    { name: 'Recipe', path: 'menu/items/:menuItemId/recipe', load: () => require('./RecipePage.js').default },
];
