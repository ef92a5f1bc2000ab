/** The tables in which a second record of one name is questioned, each with the screen that shows the first. */
export const NAMESAKE_SCREENS = {
    menu_item: (menuItemId) => ['Dish', { menuItemId }],
    category: (categoryId) => ['Category', { categoryId }],
    package: (packageId) => ['Package', { packageId }],
    ingredient: (ingredientId) => ['Ingredient', { ingredientId }],
    expense_category: (expenseCategoryId) => ['ExpenseCategory', { expenseCategoryId }],
    vendor: (vendorId) => ['Vendor', { vendorId }],
    staff: (staffId) => ['Staff', { staffId }],
};
