import { customerOf } from '@catering/domain/rules/customers.js';
import { hasPassed } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLanguage } from '../../../i18n/useLanguage.js';
import AfterHome from '../../../pages/AfterHome.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import CallCard from './CallCard.js';

/** An enquiry whose day is near or past: to follow up, or to close. */
export default function EnquiryCard({ booking }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const today = useToday();
    const customer = customerOf(useRecords(), booking);
    const [isClosing, setClosing] = useState(false);
    const isPast = hasPassed(booking, today);
    const open = () => navigation.navigate('Booking', { bookingId: booking.id });

    return (
        <CallCard
            name={customer?.name}
            phone={customer?.phone}
            text={`${format.eventName(booking)} · ${format.relativeDay(booking.event_date, today)}`}
            tag={{ icon: 'question', tone: 'warning', title: isPast ? t('calls.dayPassed') : t('calls.undecided') }}
            buttons={[
                { title: t('calls.open'), onPress: open },
                { title: t('calls.close'), onPress: () => setClosing(true) },
            ]}
            onPress={open}
        >
            {isClosing && <AfterHome part="CancelPrompt" booking={booking} onClose={() => setClosing(false)} />}
        </CallCard>
    );
}
