import { customerOf } from '@catering/domain/rules/customers.js';
import { duesOf } from '@catering/domain/rules/dues.js';
import { bookingTextsIn, findBookings } from '@catering/domain/rules/findBookings.js';
import { functionsOf } from '@catering/domain/rules/occasion.js';
import { totalOf } from '@catering/domain/rules/pricing.js';
import { useCallback, useMemo } from 'react';
import ListRow from '../../../components/ListRow.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import nothingDue from '../dues/nothingDue.js';
import ListPage from '../../../pages/ListPage.js';

/** Those who owe, oldest first, then the enquiries that an advance would confirm. */
function payersOf(records, today) {
    const dues = duesOf(records, today).entries.map(({ booking, due }) => ({ id: booking.id, booking, due }));
    const enquiries = findBookings(records, today, { status: 'enquiry' });
    return [...dues, ...[...enquiries.upcoming, ...enquiries.past].map((booking) => ({ id: booking.id, booking }))];
}

export default function ChoosePayerPage({ navigation }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const today = useToday();
    const rows = useMemo(() => payersOf(records, today), [records, today]);
    const textsOf = useCallback(
        ({ booking }) => functionsOf(records, booking).flatMap(bookingTextsIn(records)),
        [records],
    );

    return (
        <ListPage
            title={t('payments.whoPays')}
            rows={rows}
            search={{ textsOf, placeholder: t('bookings.searchHint') }}
            empty={nothingDue(t, navigation)}
            renderRow={({ booking, due }) => (
                <ListRow
                    title={customerOf(records, booking)?.name}
                    detail={`${format.eventName(booking)} · ${format.day(booking.event_date)}`}
                    value={format.money(due ?? totalOf(records, booking))}
                    valueTone={due ? 'brand' : 'muted'}
                    valueDetail={due ? t('common.balanceDue') : t('status.enquiry')}
                    onPress={() => navigation.replace('NewPayment', { bookingId: booking.id })}
                />
            )}
        />
    );
}
