import { accountOf, twinOf } from '@catering/domain/rules/customers.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import ListRow from '../../../components/ListRow.js';
import Tag from '../../../components/Tag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

function CustomerRow({ customer }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const { bookings, due } = accountOf(records, customer.id);
    const facts = [
        format.phone(customer.phone),
        bookings.length && t('tableCount.booking', { count: bookings.length }),
    ];

    return (
        <ListRow
            title={customer.name}
            detail={facts.filter(Boolean).join(' · ')}
            value={due > 0 ? format.money(due) : null}
            valueTone="brand"
            valueDetail={t('dues.title')}
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
        >
            {twinOf(records, customer) && <Tag tone="warning" icon="alert" title={t('customers.sameNumber')} />}
        </ListRow>
    );
}

export default memo(CustomerRow);
