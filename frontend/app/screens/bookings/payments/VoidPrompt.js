import { TABLES } from '@catering/domain/records/tables.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';

const FIELDS = { reason: TABLES.customer_payment.fields.void_reason };

export default function VoidPrompt({
    commandOf, // reason => the command that voids the entry
    reason = null, // to start with
    about = null, // a line on what is voided
    onClose,
}) {
    const { t } = useLanguage();
    const form = usePromptForm({
        fields: FIELDS,
        record: { reason },
        commandOf: (values) => commandOf(values.reason),
        onClose,
    });
    const title = t('payments.void');

    return (
        <FormPrompt
            form={form}
            variant="danger"
            title={title}
            text={[about, t('payments.voidText')].filter(Boolean).join('\n')}
            saveTitle={title}
            onClose={onClose}
        >
            <FormField form={form} name="reason" label={t('payments.reason')} />
        </FormPrompt>
    );
}
