export default [
    { name: 'Expenses', path: 'expenses', load: () => require('./ExpensesPage.js').default },
    { name: 'NewExpense', path: 'expenses/new', load: () => require('./ExpensePage.js').default },
    { name: 'ExpenseCategories', path: 'expenses/categories', load: () => require('./CategoriesPage.js').default },
    {
        name: 'NewExpenseCategory',
        path: 'expenses/categories/new',
        load: () => require('./ExpenseCategoryPage.js').default,
    },
    {
        name: 'ExpenseCategory',
        path: 'expenses/categories/:expenseCategoryId',
        load: () => require('./ExpenseCategoryPage.js').default,
    },
    { name: 'Expense', path: 'expenses/:expenseId', load: () => require('./ExpensePage.js').default },
];
