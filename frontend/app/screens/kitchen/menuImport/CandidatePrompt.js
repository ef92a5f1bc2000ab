import { flag, name, required } from '@catering/domain/records/fields.js';
import { inItsScript } from '@catering/domain/rules/menuImport/names.js';
import { TABLES } from '@catering/domain/records/tables.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { dishInputs } from '../menu/inputs.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import { missingName } from '../../../pages/names.js';
import useTypedForm from '../../../forms/useTypedForm.js';

const { name_en, name_mr, price_per_plate } = TABLES.menu_item.fields;
const CATEGORY_FIELDS = { category: required(name()) };
// With no fallback, so that a mark in doubt stays open until the owner chooses.
const DISH_FIELDS = { name_en, name_mr, price_per_plate, veg: flag(), ...CATEGORY_FIELDS };

/** Corrects a dish, a category's name or an unread line of the review. It saves no record. */
export default function CandidatePrompt({ row, onSave, onClose }) {
    const { t } = useLanguage();
    const fields = row.members ? CATEGORY_FIELDS : DISH_FIELDS;
    const form = useTypedForm({
        fields,
        record: { ...row, ...(row.unread && inItsScript(row.unread.text)) },
        check: (values) => missingName('menu_item', values),
        onSave(values) {
            onSave(values);
            onClose();
        },
    });
    const inputs = [...dishInputs(t), { name: 'category', label: t('table.category') }].filter(
        (input) => input.name in fields,
    );

    return (
        <FormPrompt
            form={form}
            title={row.members ? t('table.category') : t('table.menu_item')}
            saveTitle={t('common.done')}
            onClose={onClose}
        >
            {inputs.map((input) => (
                <FormField key={input.name} form={form} {...input} />
            ))}
        </FormPrompt>
    );
}
