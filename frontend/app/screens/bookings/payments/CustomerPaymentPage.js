import { customerById } from '@catering/domain/rules/customers.js';
import { PAYMENT_FIELDS } from '@catering/domain/rules/payments.js';
import { debtsOf, dueSoFar, likelyShortfall, spreadPayment, sumOfDebts } from '@catering/domain/rules/settling.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { recordCustomerPayment } from '../../../commands/payments.js';
import ButtonRow from '../../../components/ButtonRow.js';
import EmptyState from '../../../components/EmptyState.js';
import FactRow from '../../../components/FactRow.js';
import { useFeedback } from '../../../components/feedback.js';
import Panel from '../../../components/Panel.js';
import Words from '../../../components/Words.js';
import FormPage from '../../../forms/FormPage.js';
import useReadValues from '../../../forms/useReadValues.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import MissingPage from '../../../pages/MissingPage.js';
import Page from '../../../pages/Page.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import FillAmount from './FillAmount.js';
import PaymentInputs from './PaymentInputs.js';
import SettleFields, { SETTLE_FIELDS, settlingOf } from './SettleFields.js';
import SpreadPanel from './SpreadPanel.js';
import useAskingAboutPayment from './useAskingAboutPayment.js';

const FIELDS = { ...PAYMENT_FIELDS, ...SETTLE_FIELDS };

/** One payment for all that a customer owes. */
export default function CustomerPaymentPage({ route }) {
    const customer = customerById(useRecords(), route.params.customerId);
    return customer && !customer.deleted_at ? <PaymentForm key={customer.id} customer={customer} /> : <MissingPage />;
}

function PaymentForm({ customer }) {
    const { t, format } = useLanguage();
    const { toast } = useFeedback();
    const navigation = useNavigation();
    const today = useToday();
    const dispatch = useDispatch();
    const asking = useAskingAboutPayment();
    const records = useRecords();
    const debts = useMemo(() => debtsOf(records, customer.id), [records, customer.id]);
    const paymentOf = (values) => {
        const amount = values.amount ?? 0;
        return { ...values, amount, ...settlingOf(values, likelyShortfall(debts, amount, today)) };
    };

    const form = useTypedForm({
        fields: FIELDS,
        record: { date: today, mode: 'cash', settle: 'due' },
        creates: 'customer_payment',
        draftKey: `payment:${customer.id}`,
        async onSave(values) {
            const id = await dispatch(asking(recordCustomerPayment)({ ...paymentOf(values), customerId: customer.id }));
            toast(t('history.payment', { to: values.amount }));
            navigation.replace('Payment', { customerPaymentId: id });
        },
    });
    const payment = paymentOf(useReadValues(form));
    const [due, past] = [sumOfDebts(debts), dueSoFar(debts, today)];

    if (debts.length === 0) {
        return (
            <Page title={t('payments.record')}>
                <EmptyState icon="check-circle" title={t('errors.nothing_owed')} hint={t('dues.noneHint')} />
            </Page>
        );
    }
    return (
        <FormPage form={form} title={t('payments.record')}>
            <Panel title={customer.name} icon="person">
                <FactRow weight="total" tone="brand" label={t('balance.due')} value={format.money(due)} />
                <Words variant="small" tone="muted">
                    {t('dues.onBookings', { count: debts.length })}
                </Words>
            </Panel>
            <PaymentInputs form={form}>
                <ButtonRow>
                    {past > 0 && past < due && (
                        <FillAmount form={form} amount={past} title={t('payments.payPast', { amount: past })} />
                    )}
                    <FillAmount form={form} amount={due} title={t('payments.payBalance', { amount: due })} />
                </ButtonRow>
                <SettleFields form={form} shortfall={likelyShortfall(debts, payment.amount, today)} />
            </PaymentInputs>
            <SpreadPanel shares={spreadPayment(debts, payment)} settle={payment.settle} />
        </FormPage>
    );
}
