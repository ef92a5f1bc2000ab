import { useNavigation } from '@react-navigation/native';
import { closeCall } from '../../../commands/calls.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import useAction from '../../../pages/useAction.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import CallCard from './CallCard.js';

export default function NoteCard({ note }) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const act = useAction();
    const today = useToday();
    const { id, call_back_on: day, closed_at: closedAt } = note;
    const booking = useRecords().get('booking', note.booking_id);

    function buttons() {
        if (!closedAt)
            return [
                { title: t('calls.book'), onPress: () => navigation.navigate('NewBooking', { callNoteId: id }) },
                { title: t('calls.close'), onPress: () => act(closeCall({ id, isClosed: true }), t('calls.closed')) },
            ];
        if (!booking) return [{ title: t('calls.reopen'), onPress: () => act(closeCall({ id, isClosed: false })) }];
        return [
            { title: t('calls.openBooking'), onPress: () => navigation.navigate('Booking', { bookingId: booking.id }) },
        ];
    }

    const tag = day && {
        icon: 'clock',
        tone: day < today ? 'warning' : 'brand',
        title: format.relativeDay(day, today),
    };
    return (
        <CallCard
            name={note.name}
            phone={note.phone}
            text={note.note}
            tag={closedAt ? null : tag}
            buttons={buttons()}
            onPress={() => navigation.navigate('CallNote', { callNoteId: id })}
        />
    );
}
