import { saveIngredient } from '../../../commands/stock.js';
import LinkField from '../../../forms/LinkField.js';
import { nameInputs } from '../../../forms/nameInputs.js';
import { newVendorForm } from '../../books/vendors/inputs.js';

export const ingredientForm = (t) => ({
    title: t('ingredients.add'),
    initial: { unit: 'kg' },
    save: saveIngredient,
    inputs: [
        ...nameInputs('ingredient', t),
        { name: 'unit', label: t('ingredients.unit'), titleOf: (unit) => t(`unit.${unit}`) },
        { name: 'default_vendor_id', label: t('ingredients.vendor'), as: LinkField, create: newVendorForm(t) },
    ],
});
