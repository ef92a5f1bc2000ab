import { platesOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { kiranaOf } from '@catering/domain/rules/kirana.js';
import { hasUsedStock } from '@catering/domain/rules/requirements.js';
import { useMemo } from 'react';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import MissingPage from '../../../pages/MissingPage.js';
import { useRecords } from '../../../store/hooks.js';
import KiranaList from './KiranaList.js';
import RequirementPage from './RequirementPage.js';

export default function BookingKiranaPage(props) {
    const booking = useRecords().get('booking', props.route.params.bookingId);
    if (!booking) return <MissingPage />;
    return booking.party_brings_kirana ? <RequirementPage {...props} /> : <OwnersList booking={booking} />;
}

function OwnersList({ booking }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const kirana = useMemo(() => kiranaOf(records, [booking]), [records, booking]);
    const { id, event_date } = booking;
    const day = format.day(event_date);
    const plates = platesOf(records, booking);

    return (
        <KiranaList kirana={kirana} which={{ id }} days={{ from: event_date, to: event_date }} bookingId={id}>
            <Notice
                icon="calendar"
                title={customerOf(records, booking).name}
                text={plates > 0 ? `${day} · ${t('bookings.plates', { count: plates })}` : day}
            />
            {hasUsedStock(records, booking) && <Notice tone="success" text={t('kirana.stockUsed')} />}
            {booking.status === 'cancelled' && <Notice text={t('kirana.cancelled')} />}
        </KiranaList>
    );
}
