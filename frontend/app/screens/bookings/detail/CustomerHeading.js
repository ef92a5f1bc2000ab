import { customerOf } from '@catering/domain/rules/customers.js';
import { bookingReference } from '@catering/domain/rules/occasion.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import StatusTag from '../../../components/StatusTag.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import CallButton from '../../../parts/CallButton.js';

export default function CustomerHeading({ booking }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const customer = customerOf(records, booking);

    return (
        <Panel flush>
            {customer && (
                <ListRow
                    title={customer.name}
                    detail={format.phone(customer.phone)}
                    onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
                    action={<CallButton phone={customer.phone} label={t('customers.call', { name: customer.name })} />}
                />
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
                <StatusTag status={statusOf(records, booking)} />
                <Words
                    variant="small"
                    tone="muted"
                >{`${format.day(booking.event_date)} · ${bookingReference(booking)}`}</Words>
            </View>
        </Panel>
    );
}
