import { accountOf } from '@catering/domain/rules/customers.js';
import { customerTexts } from '@catering/domain/rules/findBookings.js';
import { searchIn } from '@catering/domain/values/search.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import Glyph from '../../../components/Glyph.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import Panel from '../../../components/Panel.js';
import PillButton from '../../../components/PillButton.js';
import useSearchWarmUp from '../../../components/useSearchWarmUp.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';

const MOST_SUGGESTIONS = 3;
const FEWEST_TYPED = { customer_name: 2, customer_phone: 4 };

export default function CustomerPanel({
    form,
    draft,
    customer, // the chosen one, or the one who has the typed number
}) {
    const { t } = useLanguage();

    const choose = (id) => form.edit(() => ({ customer_id: id, customer_name: '', customer_phone: '' }));

    if (!draft.customer_id || !customer)
        return <CustomerFields form={form} draft={draft} holder={customer} onChoose={choose} />;
    const change = (
        <PillButton
            compact
            variant="link"
            title={t('bookingForm.change')}
            label={t('bookingForm.changeCustomer')}
            onPress={() => choose('')}
        />
    );
    return (
        <Panel title={t('table.customer')} icon="person" flush action={!draft.joins && change}>
            <KnownCustomer customer={customer} />
        </Panel>
    );
}

function CustomerFields({ form, draft, holder, onChoose }) {
    const { t } = useLanguage();
    const customers = useRecords().all('customer');
    const [typingIn, setTypingIn] = useState('customer_name');
    const query = useDeferredValue(draft[typingIn].trim());
    useSearchWarmUp(customers, customerTexts);
    const matches = useMemo(
        () =>
            query.length < FEWEST_TYPED[typingIn]
                ? []
                : searchIn(customers, query, customerTexts).slice(0, MOST_SUGGESTIONS),
        [customers, query, typingIn],
    );

    const offers = !holder && matches.length > 0 && <Offers customers={matches} onChoose={onChoose} />;

    return (
        <Panel title={t('table.customer')} icon="person">
            <FormField
                form={form}
                name="customer_name"
                label={t('bookingForm.customerName')}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                onFocus={() => setTypingIn('customer_name')}
            />
            {typingIn === 'customer_name' && offers}
            <FormField
                form={form}
                name="customer_phone"
                label={t('common.phone')}
                onFocus={() => setTypingIn('customer_phone')}
            />
            {typingIn === 'customer_phone' && offers}
            {holder && (
                <Notice tone="info" text={t('bookingForm.knownNumber')}>
                    <Offers customers={[holder]} onChoose={onChoose} />
                </Notice>
            )}
        </Panel>
    );
}

function Offers({ customers, onChoose }) {
    function choose(id) {
        Keyboard.dismiss();
        onChoose(id);
    }
    return (
        <View className="overflow-hidden rounded-lg border border-highlight">
            {customers.map((customer) => (
                <KnownCustomer
                    key={customer.id}
                    customer={customer}
                    lead={<Glyph name="person" />}
                    onPress={() => choose(customer.id)}
                />
            ))}
        </View>
    );
}

function KnownCustomer({ customer, ...rowProps }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const { due } = useMemo(() => accountOf(records, customer.id), [records, customer.id]);
    return (
        <ListRow title={customer.name} detail={format.phone(customer.phone)} {...rowProps}>
            {due > 0 && (
                <Words variant="label" tone="warning">
                    {t('bookings.single.due', { amount: due })}
                </Words>
            )}
        </ListRow>
    );
}
