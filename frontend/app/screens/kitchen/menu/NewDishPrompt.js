import { name, required } from '@catering/domain/records/fields.js';
import { TABLES } from '@catering/domain/records/tables.js';
import { categoriesInOrder } from '@catering/domain/rules/menu.js';
import { hasDevanagari } from '@catering/domain/values/plainText.js';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { addDish } from '../../../commands/addDishes.js';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import NameField from '../../../components/fields/NameField.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import useNamesakeOffer from '../../../forms/useNamesakeOffer.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { dishInputs, priceInput } from './inputs.js';

const NEW_CATEGORY = 'new';
const { price_per_plate, veg } = TABLES.menu_item.fields;
const FIELDS = { name: required(name()), other_name: name(), price_per_plate, veg, category_name: name() };

const categoryErrors = ({ category, category_name }) => ({
    ...(!category && { category: { code: 'category_needed' } }),
    ...(category === NEW_CATEGORY && category_name === null && { category_name: { code: 'required' } }),
});

/** Adds a dish, and its category if that is new, in the fewest taps: a customer may be waiting. */
export default function NewDishPrompt({
    typedName = '', // what was searched for in vain
    onSaved, // given the dish's id
    onClose,
}) {
    const { t, format } = useLanguage();
    const dispatch = useDispatch();
    const offerNamesake = useNamesakeOffer();
    const categories = categoriesInOrder(useRecords());
    const isFirst = categories.length === 0;
    const form = useTypedForm({
        fields: FIELDS,
        record: { name: typedName, category_name: isFirst ? t('offered.category.first') : null },
        extras: { category: categories.length > 1 ? '' : (categories[0]?.id ?? NEW_CATEGORY) },
        check: categoryErrors,
        async onSave({ category, ...dish }) {
            const existing = await offerNamesake('menu_item', dish);
            const category_id = category === NEW_CATEGORY ? null : category;
            const id = existing?.id ?? (await dispatch(addDish({ ...dish, category_id })));
            onClose();
            onSaved(id);
        },
    });
    const isNewCategory = useWatch({ control: form.control, name: 'category' }) === NEW_CATEGORY;
    const options = [
        ...categories.map((category) => ({ value: category.id, title: format.name(category) })),
        { value: NEW_CATEGORY, title: t('newDish.newCategory'), icon: 'plus' },
    ];

    return (
        <FormPrompt form={form} title={t('menu.addDish')} onClose={onClose}>
            <FormField
                form={form}
                name="name"
                label={t('newDish.name')}
                autoCapitalize="words"
                autoFocus={!typedName}
            />
            <FormField form={form} {...priceInput(t)} autoFocus={!!typedName} />
            {!isFirst && (
                <FormField form={form} name="category" as={ChoiceField} label={t('table.category')} options={options} />
            )}
            {isNewCategory && (
                <FormField form={form} name="category_name" label={t('newDish.categoryName')} autoCapitalize="words" />
            )}
            <FormField form={form} {...dishInputs(t).find((input) => input.name === 'veg')} />
            <OtherName form={form} />
        </FormPrompt>
    );
}

function OtherName({ form }) {
    const { t } = useLanguage();
    const from = useWatch({ control: form.control, name: 'name' });
    const language = hasDevanagari(from) ? 'en' : 'mr';
    const label = t(language === 'en' ? 'common.englishName' : 'common.marathiName');
    return <FormField form={form} name="other_name" as={NameField} label={label} language={language} from={from} />;
}
