import { customerOf } from '@catering/domain/rules/customers.js';
import { hasUsedStock } from '@catering/domain/rules/requirements.js';
import { useMemo } from 'react';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import MissingPage from '../../../pages/MissingPage.js';
import KiranaList from './KiranaList.js';

export default function BookingKiranaPage({ route }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const booking = records.get('booking', route.params.bookingId);
    // Its groceries have already left the godown, and would be counted twice.
    const isUsed = !!booking && hasUsedStock(records, booking);
    const bookings = useMemo(() => (booking && !isUsed ? [booking] : []), [booking, isUsed]);
    if (!booking) return <MissingPage />;
    const days = format.day(booking.event_date);

    return (
        <KiranaList bookings={bookings} days={days}>
            <Notice
                icon="calendar"
                title={customerOf(records, booking).name}
                text={`${days} · ${t('bookings.plates', { count: booking.headcount })}`}
            />
            {isUsed && <Notice tone="success" text={t('kirana.stockUsed')} />}
            {booking.status === 'cancelled' && <Notice text={t('kirana.cancelled')} />}
        </KiranaList>
    );
}
