import { accountOf, customerById } from '@catering/domain/rules/customers.js';
import { useMemo, useState } from 'react';
import { deleteCustomer } from '../../../commands/customers.js';
import ChipRow from '../../../components/ChipRow.js';
import PillButton from '../../../components/PillButton.js';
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
import TwinNotice from './TwinNotice.js';
import CustomerPaymentRow from '../bill/CustomerPaymentRow.js';

const LISTS = {
    bookings: { icon: 'calendar', spaced: true, renderRow: (booking) => <BookingCard booking={booking} /> },
    payments: { icon: 'download', spaced: false, renderRow: (payment) => <CustomerPaymentRow payment={payment} /> },
};

export default function CustomerPage({ navigation, route }) {
    const { t } = useLanguage();
    const records = useRecords();
    const customerId = customerById(records, route.params.customerId)?.id;
    const account = useMemo(() => customerId && accountOf(records, customerId), [records, customerId]);
    const { askToDelete } = useRemoval({ table: 'customer', remove: deleteCustomer, onDone: useGoBack() });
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
            <TwinNotice customer={customer} />
            {(account.total > 0 || account.paid > 0) && <BalancePanel customerId={customerId} account={account} />}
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
            footer={
                <PillButton
                    compact
                    variant="link"
                    title={t('oldBalance.add')}
                    onPress={() => navigation.navigate('OldBalance', { customerId })}
                />
            }
            filter={shown}
            firstRows={4}
            rows={account[shown]}
            empty={{ icon, title: t(`customers.empty.${shown}`) }}
            add={{ title: t('bookings.add'), onPress: () => navigation.navigate('NewBooking', { customerId }) }}
        />
    );
}
