import { TABLES } from '@catering/domain/records/tables.js';
import { setReorderLevel } from '../../../commands/stock.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';

const FIELDS = { reorder_level: TABLES.stock_item.fields.reorder_level };

export default function ReorderPrompt({ ingredient, level, onClose }) {
    const { t, format } = useLanguage();
    const form = usePromptForm({
        fields: FIELDS,
        record: { reorder_level: level },
        commandOf: (values) => setReorderLevel({ ...values, ingredient_id: ingredient.id }),
        onClose,
    });

    return (
        <FormPrompt form={form} title={format.name(ingredient)} text={t('godown.reorderText')} onClose={onClose}>
            <FormField
                form={form}
                name="reorder_level"
                label={t('godown.reorderLevel')}
                suffix={format.unit(ingredient.unit)}
            />
        </FormPrompt>
    );
}
