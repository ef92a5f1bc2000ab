import { bookingTextsIn, findBookings, listedBookings, similarBookings } from '@catering/domain/rules/findBookings.js';
import { useCallback, useMemo, useState } from 'react';
import ListHeading from '../../../components/ListHeading.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import DayRange from '../../../parts/DayRange.js';
import HeaderPill from '../../../pages/HeaderPill.js';
import ListPage from '../../../pages/ListPage.js';
import withHeadings from '../../../pages/withHeadings.js';
import BookingCard from './BookingCard.js';
import StatusChips from './StatusChips.js';

const ANY_DAY = { from: null, to: null };

export default function BookingsPage({ navigation }) {
    const { t } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const [status, setStatus] = useState(null);
    // Null while the date fields are shut, so that no range applies unseen.
    const [range, setRange] = useState(null);
    const find = useCallback(
        (query) => withHeadings(findBookings(records, today, { query, status, ...range })),
        [records, today, status, range],
    );
    const findSimilar = (query) => similarBookings(records, today, { query, status, ...range });
    const rows = useMemo(() => find(''), [find]);
    const among = listedBookings(records, today);
    const textsOf = bookingTextsIn(records);
    const hasBookings = among.length > 0;
    const isFiltered = !!(status || range?.from || range?.to);

    function clearFilters() {
        setStatus(null);
        setRange(null);
    }

    const filteredOut = {
        icon: 'filter',
        title: t('bookings.noneFiltered'),
        action: { title: t('bookings.clearFilters'), icon: 'x', variant: 'outlined', onPress: clearFilters },
    };
    const datesButton = (
        <HeaderPill
            icon={range ? 'x' : 'calendar'}
            title={range ? t('bookings.anyDate') : t('bookings.byDate')}
            onPress={() => setRange(range ? null : ANY_DAY)}
        />
    );
    const filters = (
        <>
            <StatusChips value={status} onChange={setStatus} />
            {range && <DayRange {...range} onChange={(change) => setRange({ ...range, ...change })} />}
        </>
    );

    return (
        <ListPage
            spaced
            title={t('bookings.title')}
            actions={hasBookings && datesButton}
            rows={rows}
            search={{
                find,
                findSimilar,
                among,
                textsOf,
                placeholder: t('bookings.searchHint'),
                empty: isFiltered ? filteredOut : null,
            }}
            header={hasBookings && filters}
            filter={`${status} ${range?.from} ${range?.to}`}
            empty={
                hasBookings
                    ? filteredOut
                    : { icon: 'list-unordered', title: t('bookings.none'), hint: t('bookings.noneHint') }
            }
            add={{ title: t('bookings.add'), onPress: () => navigation.navigate('NewBooking') }}
            renderRow={(row) =>
                row.count ? (
                    <ListHeading
                        title={t(`bookings.group.${row.id}`)}
                        detail={t('tableCount.booking', { count: row.count })}
                    />
                ) : (
                    <BookingCard booking={row} />
                )
            }
        />
    );
}
