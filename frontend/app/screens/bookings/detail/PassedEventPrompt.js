import { customerOf } from '@catering/domain/rules/customers.js';
import { eventsToComplete } from '@catering/domain/rules/schedule.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { keepDraft } from '../../../commands/drafts.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import AfterHome from '../../../pages/AfterHome.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import { selectDraft } from '../../../store/selectors.js';

const DISMISSED = 'passedEvents';

/** Asks about confirmed events whose day has passed, oldest first. "Not now" holds for the day. */
export default function PassedEventPrompt() {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const records = useRecords();
    const today = useToday();
    const kept = useSelector((state) => selectDraft(state, DISMISSED));
    const [completing, setCompleting] = useState(null);
    const dismissed = kept?.day === today ? kept.ids : [];
    const booking = eventsToComplete(records, today).find(({ id }) => !dismissed.includes(id));
    if (!booking) return null;
    const about = [customerOf(records, booking)?.name, format.eventName(booking), format.day(booking.event_date)];

    return (
        <Notice tone="info" icon="checklist" title={t('detail.passedTitle')} text={about.filter(Boolean).join(' · ')}>
            <ButtonRow>
                <PillButton
                    compact
                    className="grow"
                    variant="outlined"
                    title={t('detail.move.complete')}
                    onPress={() => setCompleting(booking)}
                />
                <PillButton
                    compact
                    className="grow"
                    variant="outlined"
                    title={t('detail.open')}
                    onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
                />
                <PillButton
                    compact
                    className="grow"
                    variant="outlined"
                    title={t('detail.notNow')}
                    onPress={() => dispatch(keepDraft(DISMISSED, { day: today, ids: [...dismissed, booking.id] }))}
                />
            </ButtonRow>
            {completing && <AfterHome part="CompletePrompt" booking={completing} onClose={() => setCompleting(null)} />}
        </Notice>
    );
}
