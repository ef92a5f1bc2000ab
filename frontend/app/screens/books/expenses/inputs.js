import OfferedField from '../../../components/fields/OfferedField.js';

export const newCategoryForm = (t) => ({
    title: t('menu.addCategory'),
    inputs: [{ name: 'name', as: OfferedField, label: t('common.name'), hint: t('expenses.categoryHint') }],
});
