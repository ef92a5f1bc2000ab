import { View } from 'react-native';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

export default function EventFacts({ booking }) {
    const { t, format } = useLanguage();
    const when = [format.time(booking.start_time), t('papers.guests', { count: booking.headcount })];

    return (
        <View className="gap-2">
            <Notice
                icon="calendar"
                title={format.fullDay(booking.event_date)}
                text={when.filter(Boolean).join(' · ')}
            />
            {!!booking.venue && <Notice icon="location" text={booking.venue} />}
            {!!booking.notes && <Notice icon="note" text={booking.notes} />}
            {booking.status === 'cancelled' && !!booking.cancel_reason && (
                <Notice tone="danger" title={t('detail.cancelReason')} text={booking.cancel_reason} />
            )}
        </View>
    );
}
