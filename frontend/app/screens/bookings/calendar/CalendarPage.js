import { busyDays, STANDING_STATUSES } from '@catering/domain/rules/schedule.js';
import { monthOf } from '@catering/domain/values/day.js';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Box } from '../../../components/elements';
import ListHeading from '../../../components/ListHeading.js';
import MonthBar from '../../../components/MonthBar.js';
import MonthGrid from '../../../components/MonthGrid.js';
import PillButton from '../../../components/PillButton.js';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import BookingCard from '../list/BookingCard.js';
import { loadWords } from '../list/eventWords.js';
import StatusChips from '../list/StatusChips.js';
import HeaderPill from '../../../pages/HeaderPill.js';
import ListPage from '../../../pages/ListPage.js';

const NARROWEST_WITH_MARGINS = 350;

/** The bookings and plates of the busy days within a period, which is a day or a month. */
function agendaOf(busy, period) {
    const days = Object.keys(busy)
        .filter((day) => day.startsWith(period))
        .sort()
        .map((day) => busy[day]);
    return {
        bookings: days.flatMap(({ bookings }) => bookings),
        plates: days.reduce((sum, { plates }) => sum + plates, 0),
    };
}

export default function CalendarPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const isNarrow = useWindowDimensions().width < NARROWEST_WITH_MARGINS;
    const [status, setStatus] = useState(null);
    // A day or a whole month. Until one is chosen the calendar follows today, also past midnight.
    const [chosen, choose] = useState(null);
    const period = chosen ?? today;
    const month = monthOf(period);
    const day = period === month ? null : period;
    const busy = useMemo(
        () => busyDays(records, month, { statuses: status ? [status] : STANDING_STATUSES }),
        [records, month, status],
    );
    const agenda = useMemo(() => agendaOf(busy, period), [busy, period]);

    function addTitle() {
        if (!day) return t('bookings.add');
        return day < today ? t('calendar.addPastEvent') : t('calendar.bookDay');
    }

    function emptyState() {
        if (status)
            return { icon: 'filter', title: t('calendar.noneWithStatus'), hint: t('calendar.noneWithStatusHint') };
        if (!day) return { icon: 'calendar', title: t('calendar.freeMonth'), hint: t('calendar.freeMonthHint') };
        return { icon: 'calendar', title: day < today ? t('calendar.nothingThatDay') : t('calendar.freeDay') };
    }

    const header = (
        <>
            <MonthBar month={month} today={today} onChange={choose} onToday={() => choose(null)} />
            <StatusChips value={status} onChange={setStatus} allTitle={t('calendar.notCancelled')} />
            <Box className={isNarrow ? '-mx-4' : ''}>
                <MonthGrid
                    month={month}
                    today={today}
                    chosen={day}
                    onChoose={choose}
                    statusesOn={(date) => busy[date]?.statuses}
                    platesOn={(date) => busy[date]?.plates}
                />
            </Box>
            <Box className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
                <Box className="shrink">
                    <ListHeading title={day ? format.shortDay(day) : t('calendar.wholeMonth')} />
                    {agenda.bookings.length > 0 && (
                        <Words variant="label" tone="muted">
                            {loadWords(t, agenda)}
                        </Words>
                    )}
                </Box>
                <PillButton
                    compact
                    icon="plus"
                    title={addTitle()}
                    onPress={() => navigation.navigate('NewBooking', day ? { day } : {})}
                />
            </Box>
        </>
    );
    const sheetButton =
        day && agenda.bookings.length > 0 && status !== 'cancelled' ? (
            <PillButton
                compact
                variant="outlined"
                icon="file"
                title={t('sender.title.daySheet')}
                onPress={() => navigation.navigate('DaySheet', { day })}
            />
        ) : null;

    return (
        <ListPage
            spaced
            title={t('calendar.title')}
            actions={day && <HeaderPill title={t('calendar.wholeMonth')} onPress={() => choose(month)} />}
            header={header}
            filter={`${period} ${status}`}
            firstRows={2}
            footer={sheetButton}
            rows={agenda.bookings}
            empty={emptyState()}
            renderRow={(booking) => <BookingCard booking={booking} />}
        />
    );
}
