import { platesOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow.js';
import Panel from '../../components/Panel.js';
import PillButton from '../../components/PillButton.js';
import StatusTag from '../../components/StatusTag.js';
import Words from '../../components/Words.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../store/hooks.js';
import balanceNote from '../bookings/list/balanceNote.js';
import { laterWords } from '../bookings/list/eventWords.js';

/** Today's or tomorrow's work. */
export default function DayPanel({
    agenda: { day, plates, events }, // one of homeAgenda's days
}) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const title = [format.relativeDay(day, useToday()), plates && t('bookings.plates', { count: plates })];
    const sheet = (
        <PillButton
            compact
            variant="link"
            title={t('home.sheet')}
            label={`${t('sender.title.daySheet')}: ${title[0]}`}
            onPress={() => navigation.navigate('DaySheet', { day })}
        />
    );
    return (
        <Panel flush title={title.filter(Boolean).join(' · ')} action={sheet}>
            {events.map((event) => (
                <EventRow key={event.booking.id} event={event} />
            ))}
        </Panel>
    );
}

function EventRow({ event: { booking, showsMoney, later } }) {
    const kit = useLanguage();
    const { t, format } = kit;
    const navigation = useNavigation();
    const records = useRecords();
    const today = useToday();
    const status = statusOf(records, booking);
    const plates = platesOf(records, booking);
    const note = showsMoney && balanceNote(records, booking, today);
    const who = [format.time(booking.start_time), customerOf(records, booking)?.name];
    const what = [
        format.eventName(booking),
        plates && t('bookings.plates', { count: plates }),
        booking.venue && format.offered(booking.venue),
    ];

    return (
        <ListRow
            title={who.filter(Boolean).join(' · ')}
            detail={what.filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        >
            {status !== 'confirmed' && <StatusTag status={status} />}
            {note && (
                <Words variant="label" tone={note.tone}>
                    {t(note.key, { amount: note.amount })}
                </Words>
            )}
            {later.length > 0 && <Words variant="small">{laterWords(kit, later, today)}</Words>}
        </ListRow>
    );
}
