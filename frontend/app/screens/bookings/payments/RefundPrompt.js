import { balanceOf } from '@catering/domain/rules/occasion.js';
import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { isGoodwillByDefault, owedAgainAfter } from '@catering/domain/rules/settling.js';
import { recordRefund } from '../../../commands/payments.js';
import ChoiceField from '../../../components/fields/ChoiceField.js';
import FormField from '../../../forms/FormField.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import usePromptForm from '../../../forms/usePromptForm.js';
import useReadValues from '../../../forms/useReadValues.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import PaymentInputs from './PaymentInputs.js';
import useAskingAboutPayment from './useAskingAboutPayment.js';

export default function RefundPrompt({ booking, onClose }) {
    const { t } = useLanguage();
    const asking = useAskingAboutPayment();
    const balance = balanceOf(useRecords(), booking);
    const form = usePromptForm({
        fields: PAYMENT_FIELDS,
        record: { amount: balance.refundDue || null, date: useToday(), mode: 'cash' },
        extras: { goodwill: isGoodwillByDefault(balance) },
        creates: 'customer_payment',
        commandOf: (values) => asking(recordRefund)({ ...values, bookingId: booking.id }),
        onClose,
    });
    const owedAgain = owedAgainAfter(balance, useReadValues(form).amount ?? 0);

    return (
        <FormPrompt form={form} title={t('payments.recordRefund')} onClose={onClose}>
            <PaymentInputs form={form} hint={t('payments.held', { amount: balance.paid })}>
                {owedAgain > 0 && (
                    <FormField
                        form={form}
                        name="goodwill"
                        as={ChoiceField}
                        label={t('settling.owedAgain', { amount: owedAgain })}
                        options={[
                            { value: true, title: t('settling.goodwill') },
                            { value: false, title: t('settling.paysAgain') },
                        ]}
                    />
                )}
            </PaymentInputs>
        </FormPrompt>
    );
}
