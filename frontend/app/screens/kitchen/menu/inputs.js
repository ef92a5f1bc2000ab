import { saveCategory } from '../../../commands/menu.js';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import LinkField from '../../../forms/LinkField.js';
import { nameInputs } from '../../../forms/nameInputs.js';

export const categoryForm = (t) => ({
    title: t('menu.addCategory'),
    inputs: nameInputs('category', t),
    save: saveCategory,
});

export const priceInput = (t) => ({ name: 'price_per_plate', label: t('menu.price') });

export const dishInputs = (t) => [
    ...nameInputs('menu_item', t),
    { name: 'category_id', label: t('table.category'), as: LinkField, create: categoryForm(t) },
    priceInput(t),
    {
        name: 'veg',
        label: t('menu.vegOrNot'),
        as: ChoiceField,
        options: [
            { value: true, title: t('common.veg') },
            { value: false, title: t('common.nonVeg') },
        ],
    },
];
