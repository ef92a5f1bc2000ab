import ButtonRow from '../../components/ButtonRow.js';
import PillButton from '../../components/PillButton.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useToday } from '../../store/hooks.js';
import ListHeading from '../bookings/ListHeading.js';

export default function AgendaHeading({
    day, // null for the whole month
    count,
    plates,
    onBook,
    onWholeMonth,
}) {
    const { t, format } = useLanguage();
    const today = useToday();
    const sums = [count && t('calendar.events', { count }), plates && t('bookings.plates', { count: plates })];

    return (
        <>
            <ListHeading
                title={day ? format.shortDay(day) : t('calendar.wholeMonth')}
                detail={count ? sums.filter(Boolean).join(' · ') : null}
            />
            {day && (
                <ButtonRow>
                    <PillButton
                        compact
                        icon="plus"
                        title={day < today ? t('calendar.addPastEvent') : t('calendar.bookDay')}
                        onPress={onBook}
                        className="grow"
                    />
                    <PillButton compact variant="link" title={t('calendar.wholeMonth')} onPress={onWholeMonth} />
                </ButtonRow>
            )}
        </>
    );
}
