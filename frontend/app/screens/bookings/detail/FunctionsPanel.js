import { functionsOf } from '@catering/domain/rules/occasion.js';
import { totalOf } from '@catering/domain/rules/pricing.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../components/ListRow.js';
import Panel from '../../../components/Panel.js';
import StatusTag from '../../../components/StatusTag.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

export default function FunctionsPanel({ booking }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const others = functionsOf(records, booking).filter(({ id }) => id !== booking.id);
    if (others.length === 0) return null;

    return (
        <Panel flush title={t('detail.otherFunctions')} icon="stack">
            {others.map((other) => (
                <ListRow
                    key={other.id}
                    title={format.eventName(other)}
                    detail={format.shortDay(other.event_date)}
                    value={format.money(totalOf(records, other))}
                    onPress={() => navigation.push('Booking', { bookingId: other.id })}
                >
                    <StatusTag status={statusOf(records, other)} />
                </ListRow>
            ))}
        </Panel>
    );
}
