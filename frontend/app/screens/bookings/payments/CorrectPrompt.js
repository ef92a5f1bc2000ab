import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { useDispatch } from 'react-redux';
import { correctPayment } from '../../../commands/paymentCorrections.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import FormPrompt from '../../../forms/FormPrompt.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import PaymentInputs from './PaymentInputs.js';
import useAskingAboutPayment from './useAskingAboutPayment.js';

export default function CorrectPrompt({ payment, onClose }) {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const asking = useAskingAboutPayment();
    const form = useTypedForm({
        fields: PAYMENT_FIELDS,
        record: { ...payment, amount: Math.abs(payment.amount) },
        async onSave(_, changed) {
            await dispatch(asking(correctPayment)({ ...changed, id: payment.id }));
            onClose();
        },
    });

    return (
        <FormPrompt form={form} title={t('payments.correct')} onClose={onClose}>
            <PaymentInputs form={form} />
        </FormPrompt>
    );
}
