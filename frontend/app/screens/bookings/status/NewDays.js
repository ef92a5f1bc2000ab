import { platesOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { whatMovingMeets } from '@catering/domain/rules/moving.js';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';

/** Where each function lands when `booking` moves to `day`, and what is already on that day. */
export default function NewDays({ booking, functions, day }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    if (!day || day === booking.event_date) return null;

    const eventLine = (other) =>
        [
            customerOf(records, other)?.name,
            format.time(other.start_time),
            t('bookings.plates', { count: platesOf(records, other) }),
        ]
            .filter(Boolean)
            .join(' · ');

    return whatMovingMeets(records, functions, booking, day).map(({ booking: one, day: newDay, others, busyCrew }) => {
        const lines = [
            others.length > 0 ? t('detail.alsoThatDay') : t('detail.freeDay'),
            ...others.map(eventLine),
            busyCrew.length > 0 && t('detail.busyCrew', { names: format.list(busyCrew.map(({ name }) => name)) }),
        ];
        return (
            <Notice
                key={one.id}
                tone={others.length > 0 ? 'warning' : 'success'}
                title={`${format.eventName(one)} · ${format.shortDay(newDay)}`}
                text={lines.filter(Boolean).join('\n')}
            />
        );
    });
}
