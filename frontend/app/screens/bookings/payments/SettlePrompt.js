import { TABLES } from '@catering/domain/records/tables.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { settleBalance } from '../../../commands/adjustments.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

const { kind, amount } = TABLES.booking_adjustment.fields;

/** Closes a balance, or part of it, with no payment. */
export default function SettlePrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const { due } = balanceOf(useRecords(), booking);
    const form = usePromptForm({
        fields: { kind, amount },
        record: { kind: 'let_go', amount: due },
        creates: 'booking_adjustment',
        commandOf: (values) => settleBalance({ ...values, bookingId: booking.id }),
        onClose,
    });

    return (
        <FormPrompt form={form} title={t('settling.title')} text={t('settling.text')} onClose={onClose}>
            <FormField
                form={form}
                name="kind"
                label={t('settling.rest', { amount: due })}
                titleOf={(value) => t(`settling.kind.${value}`)}
            />
            <FormField form={form} name="amount" label={t('payments.amount')} />
        </FormPrompt>
    );
}
