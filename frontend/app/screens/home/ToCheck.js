import { bookingsToCheck } from '@catering/domain/rules/clashes.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow.js';
import Panel from '../../components/Panel.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../store/hooks.js';

const SHOWN = 3;

/** The bookings that two phones left at odds. Each one's own page says how, and offers the fix. */
export default function ToCheck() {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const bookings = bookingsToCheck(records, useToday());
    if (bookings.length === 0) return null;

    return (
        <Panel flush icon="alert" title={t('clash.title')}>
            {bookings.slice(0, SHOWN).map((booking) => (
                <ListRow
                    key={booking.id}
                    title={customerOf(records, booking)?.name}
                    detail={`${format.eventName(booking)} · ${format.day(booking.event_date)}`}
                    onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
                />
            ))}
        </Panel>
    );
}
