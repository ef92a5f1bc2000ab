import { customerOf } from '@catering/domain/rules/customers.js';
import { nextInstalmentOf } from '@catering/domain/rules/instalment.js';
import { balanceOnPaying, leftOutSoFar, otherEnquiries } from '@catering/domain/rules/occasion.js';
import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { debtsOf, shortfallOf } from '@catering/domain/rules/settling.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { recordPayment } from '../../../commands/payments.js';
import ButtonRow from '../../../components/ButtonRow.js';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import FormField from '../../../forms/FormField.js';
import FormPage from '../../../forms/FormPage.js';
import useReadValues from '../../../forms/useReadValues.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import BalanceLines from '../bill/BalanceLines.js';
import ConfirmsFunctions from './ConfirmsFunctions.js';
import FillAmount from './FillAmount.js';
import PaymentInputs from './PaymentInputs.js';
import SettleFields, { SETTLE_FIELDS, settlingOf } from './SettleFields.js';
import useAskingAboutPayment from './useAskingAboutPayment.js';

const FIELDS = { ...PAYMENT_FIELDS, ...SETTLE_FIELDS };

export default function NewPaymentForm({ booking }) {
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const navigation = useNavigation();
    const records = useRecords();
    const dispatch = useDispatch();
    const asking = useAskingAboutPayment();

    const form = useTypedForm({
        fields: FIELDS,
        record: { date: useToday(), mode: 'cash', settle: 'due' },
        extras: { leaveOut: leftOutSoFar(records, booking) },
        creates: 'customer_payment',
        draftKey: `payment:${booking.id}`,
        async onSave(values) {
            const { due } = balanceOnPaying(records, booking, values.leaveOut);
            const settling = settlingOf(values, shortfallOf(due, values.amount));
            await dispatch(asking(recordPayment)({ ...values, ...settling, bookingId: booking.id }));
            toast(t('history.payment', { to: values.amount }));
            navigation.popTo('Booking', { bookingId: booking.id });
        },
    });
    const { amount, leaveOut } = useReadValues(form);
    const customer = customerOf(records, booking);
    const enquiries = otherEnquiries(records, booking);
    const balance = balanceOnPaying(records, booking, leaveOut);
    const instalment = nextInstalmentOf(records, booking)?.amount;
    const isEnquiry = statusOf(records, booking) === 'enquiry';
    const debtCount = useMemo(() => debtsOf(records, booking.customer_id).length, [records, booking.customer_id]);

    return (
        <FormPage form={form} title={t('payments.record')}>
            <Panel title={customer?.name} icon="person">
                <BalanceLines balance={balance} />
                {enquiries.length > 0 && (
                    <FormField form={form} name="leaveOut" as={ConfirmsFunctions} enquiries={enquiries} />
                )}
                {debtCount > 1 && !isEnquiry && (
                    <PillButton
                        compact
                        variant="link"
                        title={t('payments.forAll', { number: debtCount })}
                        onPress={() => navigation.replace('CustomerPayment', { customerId: customer.id })}
                    />
                )}
            </Panel>
            <PaymentInputs form={form}>
                {balance.due > 0 && (
                    <ButtonRow>
                        {instalment < balance.due && (
                            <FillAmount
                                form={form}
                                amount={instalment}
                                title={t('instalment.pay', { amount: instalment })}
                            />
                        )}
                        <FillAmount
                            form={form}
                            amount={balance.due}
                            title={t('payments.payBalance', { amount: balance.due })}
                        />
                    </ButtonRow>
                )}
                <SettleFields form={form} shortfall={shortfallOf(balance.due, amount)} />
            </PaymentInputs>
            {isEnquiry && <Notice tone="info" text={t('payments.confirms')} />}
        </FormPage>
    );
}
