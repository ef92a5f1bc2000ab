import { TABLES } from '@catering/domain/records/tables.js';
import { voidPayment } from '../../../commands/paymentCorrections.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';

const FIELDS = { reason: TABLES.customer_payment.fields.void_reason };

export default function VoidPrompt({ payment, onClose }) {
    const { t } = useLanguage();
    const form = usePromptForm({
        fields: FIELDS,
        commandOf: ({ reason }) => voidPayment({ id: payment.id, reason }),
        onClose,
    });
    const title = t('payments.void');

    return (
        <FormPrompt
            form={form}
            variant="danger"
            title={title}
            text={t('payments.voidText')}
            saveTitle={title}
            onClose={onClose}
        >
            <FormField form={form} name="reason" label={t('payments.reason')} />
        </FormPrompt>
    );
}
