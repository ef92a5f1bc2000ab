import { customerOf } from '@catering/domain/rules/customers.js';
import { balanceOf, otherEnquiries, payableOn } from '@catering/domain/rules/occasion.js';
import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { recordPayment } from '../../../commands/payments.js';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import BalanceLines from '../bill/BalanceLines.js';
import FormField from '../../../forms/FormField.js';
import FormPage from '../../../forms/FormPage.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import ConfirmsFunctions from './ConfirmsFunctions.js';
import PaymentInputs from './PaymentInputs.js';
import useAskingAboutPayment from './useAskingAboutPayment.js';

export default function NewPaymentForm({ booking }) {
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const navigation = useNavigation();
    const records = useRecords();
    const today = useToday();
    const dispatch = useDispatch();
    const asking = useAskingAboutPayment();

    const enquiries = otherEnquiries(records, booking);
    const form = useTypedForm({
        fields: PAYMENT_FIELDS,
        record: { date: today, mode: 'cash' },
        extras: { leaveOut: [] },
        creates: 'customer_payment',
        draftKey: `payment:${booking.id}`,
        async onSave(values) {
            await dispatch(asking(recordPayment)({ ...values, bookingId: booking.id }));
            toast(t('history.payment', { to: values.amount }));
            navigation.popTo('Booking', { bookingId: booking.id });
        },
    });
    const leaveOut = useWatch({ control: form.control, name: 'leaveOut' });
    const payable = payableOn(records, booking, leaveOut);

    return (
        <FormPage form={form} title={t('payments.record')}>
            <Panel title={customerOf(records, booking)?.name} icon="person">
                <BalanceLines balance={balanceOf(records, booking)} />
            </Panel>
            <PaymentInputs form={form}>
                {payable > 0 && (
                    <PillButton
                        compact
                        variant="outlined"
                        className="self-start"
                        title={t('payments.payBalance', { amount: payable })}
                        onPress={() => form.setValue('amount', String(payable), { shouldValidate: true })}
                    />
                )}
                {enquiries.length > 0 && (
                    <FormField
                        form={form}
                        name="leaveOut"
                        as={ConfirmsFunctions}
                        enquiries={enquiries}
                    />
                )}
            </PaymentInputs>
            {statusOf(records, booking) === 'enquiry' && <Notice tone="info" text={t('payments.confirms')} />}
        </FormPage>
    );
}
