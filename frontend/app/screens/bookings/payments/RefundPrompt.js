import { balanceOf } from '@catering/domain/rules/occasion.js';
import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { recordRefund } from '../../../commands/payments.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import PaymentInputs from './PaymentInputs.js';

export default function RefundPrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const { paid, refundDue } = balanceOf(useRecords(), booking);

    const form = usePromptForm({
        fields: PAYMENT_FIELDS,
        record: { amount: refundDue || null, date: useToday(), mode: 'cash' },
        creates: 'customer_payment',
        commandOf: (values) => recordRefund({ ...values, bookingId: booking.id }),
        onClose,
    });

    return (
        <FormPrompt form={form} title={t('payments.recordRefund')} onClose={onClose}>
            <PaymentInputs form={form} hint={t('payments.held', { amount: paid })} />
        </FormPrompt>
    );
}
