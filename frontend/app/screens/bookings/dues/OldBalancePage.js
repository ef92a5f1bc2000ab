import { day, money, required } from '@catering/domain/records/fields.js';
import { TABLES } from '@catering/domain/records/tables.js';
import { customerById, customerWithPhone } from '@catering/domain/rules/customers.js';
import { useDispatch } from 'react-redux';
import { addOldBalance, correctOldBalance } from '../../../commands/oldBalance.js';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import FormField from '../../../forms/FormField.js';
import FormPage from '../../../forms/FormPage.js';
import useReadValues from '../../../forms/useReadValues.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import MissingPage from '../../../pages/MissingPage.js';
import useGoBack from '../../../pages/useGoBack.js';
import { useRecords, useToday } from '../../../store/hooks.js';

const { name, phone } = TABLES.customer.fields;
const TERMS = { amount: required(money()), date: required(day()), notes: TABLES.booking.fields.notes };
const WITH_CUSTOMER = { name, phone, ...TERMS };

/** Adds an old balance, for a `customerId` or for anyone, or corrects the one with this `bookingId`. */
export default function OldBalancePage({ route, navigation }) {
    const records = useRecords();
    const { bookingId, customerId } = route.params ?? {};
    const saved = records.get('booking', bookingId);
    if (bookingId && !saved?.old_balance) return <MissingPage />;
    const customer = customerById(records, saved?.customer_id ?? customerId);
    return <OldBalanceForm saved={saved} customer={customer} navigation={navigation} />;
}

function OldBalanceForm({ saved, customer, navigation }) {
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const dispatch = useDispatch();
    const goBack = useGoBack();
    const today = useToday();
    const form = useTypedForm({
        fields: customer ? TERMS : WITH_CUSTOMER,
        record: saved ? { amount: saved.manual_total, date: saved.event_date, notes: saved.notes } : { date: today },
        creates: saved ? undefined : 'booking',
        draftKey: `oldBalance:${saved?.id ?? customer?.id ?? 'new'}`,
        async onSave(values, changed, _, { another }) {
            await dispatch(
                saved
                    ? correctOldBalance({ ...changed, id: saved.id })
                    : addOldBalance({ ...values, customerId: customer?.id }),
            );
            toast(t('common.saved'));
            if (another) navigation.replace('OldBalance');
            else goBack();
        },
    });
    const holder = customerWithPhone(useRecords(), useReadValues(form).phone);

    return (
        <FormPage form={form} title={t('oldBalance.title')} offersAnother={!customer}>
            <Notice icon={customer ? 'person' : 'info'} title={customer?.name} text={t('oldBalance.text')} />
            {!customer && (
                <>
                    <FormField form={form} name="name" label={t('common.name')} autoCapitalize="words" />
                    <FormField
                        form={form}
                        name="phone"
                        label={t('common.phone')}
                        hint={holder && t('oldBalance.knownNumber', { name: holder.name })}
                    />
                </>
            )}
            <FormField form={form} name="amount" label={t('oldBalance.amount')} />
            <FormField form={form} name="date" label={t('oldBalance.date')} />
            <FormField form={form} name="notes" label={t('detail.ownNote')} />
        </FormPage>
    );
}
