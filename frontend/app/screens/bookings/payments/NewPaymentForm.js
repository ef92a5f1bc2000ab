import { wasEnteredAsCompleted } from '@catering/domain/rules/bookingLog.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { balanceOf, otherEnquiries, payableOn } from '@catering/domain/rules/occasion.js';
import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { recordPayment } from '../../../commands/payments.js';
import { useFeedback } from '../../../components/feedback.js';
import TickField from '../../../components/fields/TickField.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import BalanceLines from '../bill/BalanceLines.js';
import FormField from '../../../forms/FormField.js';
import FormPage from '../../../forms/FormPage.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import PaymentInputs from './PaymentInputs.js';
import useAskingIfOver from './useAskingIfOver.js';

export default function NewPaymentForm({ booking }) {
    const { t, format } = useLanguage();
    const { toast } = useFeedback();
    const navigation = useNavigation();
    const records = useRecords();
    const today = useToday();
    const dispatch = useDispatch();
    const asking = useAskingIfOver();

    const isOld = wasEnteredAsCompleted(records, booking);
    const enquiries = otherEnquiries(records, booking);
    const form = useTypedForm({
        fields: PAYMENT_FIELDS,
        record: { date: isOld ? booking.event_date : today, mode: 'cash' },
        extras: { confirmOthers: false },
        creates: 'customer_payment',
        draftKey: `payment:${booking.id}`,
        async onSave(values) {
            await dispatch(asking(recordPayment)({ ...values, bookingId: booking.id }));
            toast(t('history.payment', { to: values.amount }));
            navigation.popTo('Booking', { bookingId: booking.id });
        },
    });
    const confirmOthers = useWatch({ control: form.control, name: 'confirmOthers' });
    const payable = payableOn(records, booking, { confirmOthers });
    const names = format.list(enquiries.map(format.eventName));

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
                        name="confirmOthers"
                        as={TickField}
                        label={t('payments.confirmOthers', { names })}
                    />
                )}
            </PaymentInputs>
            {isOld && <Notice text={t('payments.oldEvent')} />}
            {statusOf(records, booking) === 'enquiry' && <Notice tone="info" text={t('payments.confirms')} />}
        </FormPage>
    );
}
