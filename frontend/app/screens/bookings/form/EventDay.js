import { platesOf } from '@catering/domain/rules/bill.js';
import { withDay } from '@catering/domain/rules/bookingDraft.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { eventsOn } from '@catering/domain/rules/schedule.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { useMemo } from 'react';
import Notice from '../../../components/Notice.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import FormField from '../../../forms/FormField.js';

const MOST_LISTED = 4;
const OLD_STATUSES = ['completed', 'cancelled'];

/** The date, what else is on that day and, for a day that has passed, how the event ended. */
export default function EventDay({ form, id, day, status, isNew, joins }) {
    const { t } = useLanguage();
    const records = useRecords();
    const today = useToday();

    const isOld = isNew && !!day && day < today;
    const statusesOn = (date) => eventsOn(records, date).statuses;
    const opensAt = joins && records.get('booking', joins)?.event_date;

    return (
        <>
            <FormField
                form={form}
                name="event_date"
                label={t('bookingForm.date')}
                statusesOn={statusesOn}
                opensAt={opensAt}
                onChange={(chosen) => form.edit((typed) => withDay(typed, chosen, today))}
            />
            {!!day && day >= today && <OtherEvents day={day} exceptId={id} />}
            {isOld && (
                <FormField
                    form={form}
                    name="status"
                    label={t('bookingForm.oldEvent')}
                    options={OLD_STATUSES.map((value) => ({ value, title: t(`status.${value}`) }))}
                />
            )}
            {isOld && status === 'cancelled' && (
                <FormField form={form} name="cancel_reason" label={t('bookingForm.cancelReason')} />
            )}
        </>
    );
}

function OtherEvents({ day, exceptId }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const { bookings, plates } = useMemo(() => eventsOn(records, day, { exceptId }), [records, day, exceptId]);
    if (bookings.length === 0) return <Notice tone="success" text={t('bookingForm.freeDay')} />;

    const inPlates = (count) => count > 0 && t('bookings.plates', { count });
    const lineOf = (booking) =>
        [
            customerOf(records, booking)?.name,
            booking.start_time && format.time(booking.start_time),
            inPlates(platesOf(records, booking)),
            t(`status.${statusOf(records, booking)}`),
        ]
            .filter(Boolean)
            .join(' · ');
    const lines = bookings.slice(0, MOST_LISTED).map(lineOf);
    if (bookings.length > MOST_LISTED) lines.push(t('bookingForm.andMore', { number: bookings.length - MOST_LISTED }));
    return (
        <Notice
            tone="warning"
            icon="calendar"
            title={[t('bookingForm.otherEvents', { count: bookings.length }), inPlates(plates)]
                .filter(Boolean)
                .join(' · ')}
            text={lines.join('\n')}
        />
    );
}
