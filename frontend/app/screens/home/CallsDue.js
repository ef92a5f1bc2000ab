import { openCalls } from '@catering/domain/rules/calls.js';
import { enquiriesToFollowUp } from '@catering/domain/rules/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { Box } from '../../components/elements';
import ListHeading from '../../components/ListHeading.js';
import PillButton from '../../components/PillButton.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../store/hooks.js';
import EnquiryCard from '../bookings/calls/EnquiryCard.js';
import NoteCard from '../bookings/calls/NoteCard.js';

const SHOWN = 3;

export default function CallsDue() {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const records = useRecords();
    const today = useToday();
    const { due, later } = openCalls(records, today);
    const enquiries = enquiriesToFollowUp(records, today);
    const cards = [
        ...due.slice(0, SHOWN).map((note) => <NoteCard key={note.id} note={note} />),
        ...enquiries.slice(0, SHOWN).map((booking) => <EnquiryCard key={booking.id} booking={booking} />),
    ].slice(0, SHOWN);
    const number = due.length + later.length + enquiries.length;
    if (number === 0) return null;

    return (
        <Box className="gap-3">
            <Box className="flex-row flex-wrap items-center justify-between">
                <ListHeading title={cards.length > 0 ? t('calls.group.due') : t('calls.title')} />
                <PillButton
                    compact
                    variant="link"
                    title={t('calls.all', { number })}
                    onPress={() => navigation.navigate('Calls')}
                />
            </Box>
            {cards}
        </Box>
    );
}
