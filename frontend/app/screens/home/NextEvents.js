import { Box } from '../../components/elements';
import ListHeading from '../../components/ListHeading.js';
import Notice from '../../components/Notice.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useToday } from '../../store/hooks.js';
import BookingCard from '../bookings/list/BookingCard.js';
import { laterWords } from '../bookings/list/eventWords.js';

export default function NextEvents({
    agenda: { days, next }, // from homeAgenda
}) {
    const kit = useLanguage();
    const { t } = kit;
    const today = useToday();
    if (next.length === 0) return days.length === 0 && <Notice icon="calendar" text={t('home.noNextEvents')} />;
    return (
        <Box className="gap-3">
            <ListHeading title={t('home.nextEvents')} />
            {next.map(({ booking, later }) => (
                <BookingCard key={booking.id} booking={booking} footnote={laterWords(kit, later, today)} />
            ))}
        </Box>
    );
}
