import { nextEvents } from '@catering/domain/rules/schedule.js';
import { View } from 'react-native';
import ListHeading from '../../components/ListHeading.js';
import Notice from '../../components/Notice.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../store/hooks.js';
import BookingCard from '../bookings/list/BookingCard.js';

export default function NextEvents() {
    const { t } = useLanguage();
    const bookings = nextEvents(useRecords(), useToday());
    return (
        <View className="gap-3">
            <ListHeading title={t('home.nextEvents')} />
            {bookings.map((booking) => (
                <BookingCard key={booking.id} booking={booking} />
            ))}
            {bookings.length === 0 && <Notice icon="calendar" text={t('home.noNextEvents')} />}
        </View>
    );
}
