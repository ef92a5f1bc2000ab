import { quantity, required } from '@catering/domain/records/fields.js';
import { TABLES } from '@catering/domain/records/tables.js';
import { useWatch } from 'react-hook-form';
import { recordMove } from '../../../commands/stock.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useToday } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import useAskingIfNegative from './useAskingIfNegative.js';

const { type, date } = TABLES.stock_move.fields;
const FIELDS = { type, date, qty: required(quantity()) };

export default function MovePrompt({ ingredient, onClose }) {
    const { t, format } = useLanguage();
    const asking = useAskingIfNegative();
    const form = usePromptForm({
        fields: FIELDS,
        record: { type: 'purchase', date: useToday() },
        commandOf: (values) => asking(recordMove)({ ...values, ingredient_id: ingredient.id }),
        onClose,
    });
    const isCount = useWatch({ control: form.control, name: 'type' }) === 'adjust';

    return (
        <FormPrompt form={form} title={format.name(ingredient)} onClose={onClose}>
            <FormField
                form={form}
                name="type"
                label={t('godown.moveType')}
                titleOf={(option) => t(`godown.move.${option}`)}
            />
            <FormField
                form={form}
                name="qty"
                label={isCount ? t('godown.counted') : t('godown.quantity')}
                suffix={format.unit(ingredient.unit)}
            />
            <FormField form={form} name="date" label={t('common.date')} hint={isCount ? t('godown.countHint') : null} />
        </FormPrompt>
    );
}
