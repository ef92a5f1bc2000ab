import { accountOf } from '@catering/domain/rules/customers.js';
import { customerTexts } from '@catering/domain/rules/findBookings.js';
import { searchIn } from '@catering/domain/values/search.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import Glyph from '../../components/Glyph.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Panel from '../../components/Panel.js';
import PillButton from '../../components/PillButton.js';
import Words from '../../components/Words.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords } from '../../store/hooks.js';
import FormField from '../shared/FormField.js';

const MOST_SUGGESTIONS = 3;
const FEWEST_TYPED = { customer_name: 2, customer_phone: 4 };

export default function CustomerPanel({ form }) {
    const { t } = useLanguage();
    const { draft, reading, update } = form;
    const choose = (id) => update({ customer_id: id, customer_name: '', customer_phone: '' });

    if (!draft.customer_id || !reading.customer) return <CustomerFields form={form} onChoose={choose} />;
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
            <KnownCustomer customer={reading.customer} />
        </Panel>
    );
}

function CustomerFields({ form, onChoose }) {
    const { t } = useLanguage();
    const customers = useRecords().all('customer');
    const [typingIn, setTypingIn] = useState('customer_name');
    const query = useDeferredValue(form.draft[typingIn].trim());
    const holder = form.reading.customer;
    const matches = useMemo(
        () =>
            query.length < FEWEST_TYPED[typingIn]
                ? []
                : searchIn(customers, query, customerTexts).slice(0, MOST_SUGGESTIONS),
        [customers, query, typingIn],
    );

    const offer = (offered) => (
        <View className="overflow-hidden rounded-lg border border-highlight">
            {offered.map((customer) => (
                <KnownCustomer
                    key={customer.id}
                    customer={customer}
                    lead={<Glyph name="person" />}
                    onPress={() => {
                        Keyboard.dismiss();
                        onChoose(customer.id);
                    }}
                />
            ))}
        </View>
    );
    const suggestionsFor = (name) => typingIn === name && !holder && matches.length > 0 && offer(matches);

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
            {suggestionsFor('customer_name')}
            <FormField
                form={form}
                name="customer_phone"
                label={t('common.phone')}
                onFocus={() => setTypingIn('customer_phone')}
            />
            {suggestionsFor('customer_phone')}
            {holder && (
                <Notice tone="info" text={t('bookingForm.knownNumber')}>
                    {offer([holder])}
                </Notice>
            )}
        </Panel>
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
