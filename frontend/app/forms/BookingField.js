import { customerOf } from '@catering/domain/rules/customers.js';
import { isEvent } from '@catering/domain/rules/schedule.js';
import { byEventTime } from '@catering/domain/rules/sorting.js';
import { addDays } from '@catering/domain/values/day.js';
import { useMemo } from 'react';
import OpenerField from '../components/fields/OpenerField.js';
import OptionList from '../components/fields/OptionList.js';
import Sheet from '../components/Sheet.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { useRecords, useToday } from '../store/hooks.js';

const SHOPPING_DAYS = 7;

/** A FormField input that links a cost to a booking. */
export default function BookingField({ label, value, onChange, error = null }) {
    const { t, format } = useLanguage();
    const records = useRecords();
    const booking = records.get('booking', value);

    return (
        <OpenerField
            label={label}
            icon="calendar"
            text={booking && `${customerOf(records, booking).name} · ${format.day(booking.event_date)}`}
            onClear={() => onChange(null)}
            error={error}
            hint={t('expenses.bookingHint')}
            renderChooser={(close) => (
                <Sheet title={label} onClose={close}>
                    <BookingOptions
                        chosenId={value}
                        onPress={(id) => {
                            close();
                            onChange(id);
                        }}
                    />
                </Sheet>
            )}
        />
    );
}

// Costs mostly belong to the coming week or the recent past, so far-off events come last.
function BookingOptions({ chosenId, onPress }) {
    const { format } = useLanguage();
    const records = useRecords();
    const horizon = addDays(useToday(), SHOPPING_DAYS);
    const options = useMemo(() => {
        const inOrder = records.all('booking').filter(isEvent).sort(byEventTime);
        const near = inOrder.filter(({ event_date }) => event_date <= horizon);
        return [...[...near].reverse(), ...inOrder.slice(near.length)].map((booking) => ({
            value: booking.id,
            title: customerOf(records, booking).name,
            detail: `${format.day(booking.event_date)} · ${format.eventName(booking)}`,
        }));
    }, [records, horizon, format]);

    return <OptionList options={options} isChosen={(id) => id === chosenId} onPress={onPress} />;
}
