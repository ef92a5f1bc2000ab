import { allCustomers } from '@catering/domain/rules/customers.js';
import { customerTexts } from '@catering/domain/rules/findBookings.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { useMemo } from 'react';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import CustomerRow from './CustomerRow.js';

export default function CustomersPage({ navigation }) {
    const { t } = useLanguage();
    const customers = allCustomers(useRecords());
    const rows = useMemo(() => sortByText(customers, ({ name }) => name), [customers]);

    return (
        <ListPage
            title={t('customers.title')}
            rows={rows}
            search={{ textsOf: customerTexts, placeholder: t('customers.searchHint') }}
            empty={{ icon: 'people', title: t('customers.none'), hint: t('customers.noneHint') }}
            add={{ title: t('customers.add'), onPress: () => navigation.navigate('NewCustomer') }}
            renderRow={(customer) => <CustomerRow customer={customer} />}
        />
    );
}
