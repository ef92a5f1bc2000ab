import { PAYMENT_FIELDS, wholeAmountOf } from '@catering/domain/rules/payments.js';
import { useDispatch } from 'react-redux';
import { correctPayment } from '../../../commands/paymentCorrections.js';
import Notice from '../../../components/Notice.js';
import { useRecords } from '../../../store/hooks.js';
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
        record: { ...payment, amount: Math.abs(wholeAmountOf(useRecords(), payment)) },
        async onSave(_, changed) {
            await dispatch(asking(correctPayment)({ ...changed, id: payment.id }));
            onClose();
        },
    });

    return (
        <FormPrompt form={form} title={t('payments.correct')} onClose={onClose}>
            <PaymentInputs
                form={form}
                fixedAmount={payment.batch_id && <Notice text={t('errors.amount_is_spread')} />}
            />
        </FormPrompt>
    );
}
