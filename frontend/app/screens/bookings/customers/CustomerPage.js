import { accountOf } from '@catering/domain/rules/customers.js';
import { useMemo, useState } from 'react';
import ChipRow from '../../../components/ChipRow.js';
import RoundButton from '../../../components/RoundButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import BookingCard from '../list/BookingCard.js';
import ListPage from '../../../pages/ListPage.js';
import MissingPage from '../../../pages/MissingPage.js';
import useGoBack from '../../../pages/useGoBack.js';
import useRemoval from '../../../forms/useRemoval.js';
import BalancePanel from './BalancePanel.js';
import ContactPanel from './ContactPanel.js';
import CustomerPaymentRow from '../bill/CustomerPaymentRow.js';

const LISTS = {
    bookings: { icon: 'calendar', spaced: true, renderRow: (booking) => <BookingCard booking={booking} /> },
    payments: { icon: 'download', spaced: false, renderRow: (payment) => <CustomerPaymentRow payment={payment} /> },
};

export default function CustomerPage({ navigation, route }) {
    const { t } = useLanguage();
    const records = useRecords();
    const { customerId } = route.params;
    const account = useMemo(() => accountOf(records, customerId), [records, customerId]);
    const { askToDelete } = useRemoval({ table: 'customer', onDone: useGoBack() });
    const [shown, show] = useState('bookings');
    const customer = records.get('customer', customerId);
    if (!customer) return <MissingPage />;

    const { icon, ...listProps } = LISTS[shown];
    const actions = (
        <>
            <RoundButton
                variant="bare"
                icon="pencil"
                label={t('customers.edit')}
                onPress={() => navigation.navigate('EditCustomer', { customerId })}
            />
            <RoundButton
                variant="bare"
                icon="trash"
                label={t('customers.delete')}
                onPress={() => askToDelete(customer)}
            />
        </>
    );
    const header = (
        <>
            <ContactPanel customer={customer} />
            {(account.total > 0 || account.paid > 0) && <BalancePanel account={account} />}
            {account.bookings.length > 0 && (
                <ChipRow
                    role="tab"
                    label={customer.name}
                    options={Object.keys(LISTS).map((value) => ({
                        value,
                        title: t(`customers.tab.${value}`, { number: account[value].length }),
                    }))}
                    value={shown}
                    onChange={show}
                />
            )}
        </>
    );

    return (
        <ListPage
            {...listProps}
            addStays
            title={t('table.customer')}
            actions={actions}
            header={header}
            filter={shown}
            firstRows={4}
            rows={account[shown]}
            empty={{ icon, title: t(`customers.empty.${shown}`) }}
            add={{ title: t('bookings.add'), onPress: () => navigation.navigate('NewBooking', { customerId }) }}
        />
    );
}
