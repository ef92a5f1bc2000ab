import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Box } from '../../../components/elements';
import Glyph from '../../../components/Glyph.js';
import Panel from '../../../components/Panel.js';
import StatusTag from '../../../components/StatusTag.js';
import Tappable from '../../../components/Tappable.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

function BookingCardFace({
    booking,
    today,
    customerName,
    status,
    total,
    plates,
    footnote = null,
    noteKey = null, // the sentence about its balance
    noteAmount = null,
    noteTone = 'ink',
}) {
    const { t, format } = useLanguage();
    const navigation = useNavigation();
    const when = [format.relativeDay(booking.event_date, today), format.time(booking.start_time)];
    const what = [format.eventName(booking), plates && t('bookings.plates', { count: plates })];

    return (
        <Panel flush>
            <Tappable onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
                <Box className="flex-row flex-wrap items-center justify-between gap-x-2 bg-tint py-1.5 pl-4 pr-2">
                    <Words variant="strong" tone="brand">
                        {when.filter(Boolean).join(' · ')}
                    </Words>
                    {!booking.old_balance && <StatusTag status={status} />}
                </Box>
                <Box className="px-4 pb-3 pt-2">
                    <Box className="flex-row flex-wrap justify-end gap-x-3">
                        <Words variant="strong" className="min-w-0 grow basis-32">
                            {customerName}
                        </Words>
                        <Words
                            variant="strong"
                            tone={status === 'cancelled' ? 'muted' : 'ink'}
                            className={status === 'cancelled' ? 'line-through' : ''}
                        >
                            {format.money(total)}
                        </Words>
                    </Box>
                    <Box className="flex-row flex-wrap justify-end gap-x-3">
                        <Words variant="small" className="grow">
                            {what.filter(Boolean).join(' · ')}
                        </Words>
                        {noteKey && (
                            <Words variant="label" tone={noteTone}>
                                {t(noteKey, { amount: noteAmount })}
                            </Words>
                        )}
                    </Box>
                    {!!booking.venue && (
                        <Box className="flex-row gap-1">
                            <Box className="pt-0.5">
                                <Glyph name="location" tone="muted" size={14} />
                            </Box>
                            <Words variant="small" tone="muted" className="min-w-0">
                                {format.offered(booking.venue)}
                            </Words>
                        </Box>
                    )}
                    {!!footnote && <Words variant="small">{footnote}</Words>}
                </Box>
            </Tappable>
        </Panel>
    );
}

// Neither a key typed in a search nor a change to another booking redraws it.
export default memo(BookingCardFace);
