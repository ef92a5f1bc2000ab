export const newCategoryForm = (t) => ({
    title: t('menu.addCategory'),
    inputs: [{ name: 'name', label: t('common.name'), hint: t('expenses.categoryHint') }],
});
