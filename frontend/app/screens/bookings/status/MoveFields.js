import { eventsOn } from '@catering/domain/rules/schedule.js';
import { functionsForStep } from '@catering/domain/rules/statusChanges.js';
import { useWatch } from 'react-hook-form';
import FormField from '../../../forms/FormField.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import NewDays from './NewDays.js';
import ScopeField from './ScopeField.js';

/** Which functions take a step, the day that they take it to, and what they find there. */
export default function MoveFields({ form, booking, step, dayLabel }) {
    const records = useRecords();
    const functions = functionsForStep(records, booking, step, useToday());
    const [all, day] = useWatch({ control: form.control, name: ['all', 'event_date'] });

    return (
        <>
            <ScopeField form={form} booking={booking} functions={functions} />
            <FormField
                form={form}
                name="event_date"
                label={dayLabel}
                statusesOn={(date) => eventsOn(records, date).statuses}
            />
            <NewDays booking={booking} functions={all ? functions : [booking]} day={day} />
        </>
    );
}
