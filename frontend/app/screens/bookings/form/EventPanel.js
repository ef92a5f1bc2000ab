import { hasGuestLines } from '@catering/domain/rules/bookingLines.js';
import { earlierVenues } from '@catering/domain/rules/schedule.js';
import { searchIn, similarIn } from '@catering/domain/values/search.js';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import Notice from '../../../components/Notice.js';
import OfferedField from '../../../components/fields/OfferedField.js';
import Panel from '../../../components/Panel.js';
import useHasPainted from '../../../components/useHasPainted.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useRecords } from '../../../store/hooks.js';
import SimilarHeading from '../../../components/SimilarHeading.js';
import FormField from '../../../forms/FormField.js';
import EventDay from './EventDay.js';
import OptionalFields from './OptionalFields.js';
import Suggestions from './Suggestions.js';

const MOST_VENUES = 3;
const USUAL_FUNCTIONS = ['haldi', 'lunch', 'reception'];

export default function EventPanel({ form, draft, reading }) {
    const { t } = useLanguage();
    const hasPainted = useHasPainted();

    const booking = useRecords().get('booking', draft.id);
    const isFunction = !!(draft.joins || booking?.occasion_id);
    const functionName = { name: 'function_name', as: OfferedField, label: t('bookingForm.functionName') };
    const notes = { name: 'notes', label: t('bookingForm.notes'), multiline: true };
    const isServed = booking?.status === 'completed' || !!draft.opened?.booking.plates_served;
    const servedHint = hasGuestLines(draft.lines) ? t('detail.servedWithoutLines') : null;
    const count = (name, label, hint) => (
        <FormField form={form} name={name} label={label} hint={hint} onBlur={form.checkOnLeaving(name)} />
    );

    return (
        <Panel title={t('bookingForm.event')} icon="calendar">
            {isFunction && <FormField form={form} {...functionName} />}
            {isFunction && !draft.function_name && (
                <Suggestions
                    texts={USUAL_FUNCTIONS.map((name) => t(`offered.function.${name}`))}
                    onChoose={(name) => form.setValue('function_name', name)}
                />
            )}
            <EventDay
                form={form}
                id={draft.id}
                day={draft.event_date}
                status={draft.status}
                isNew={!draft.opened}
                joins={draft.joins}
            />
            {!reading.isParcel && count('headcount', t('bookingForm.headcount'))}
            {!reading.isParcel && isServed && count('plates_served', t('bookingForm.platesServed'), servedHint)}
            {reading.previous && <TotalChange reading={reading} />}
            <FormField
                form={form}
                name="event_type"
                label={t('bookingForm.eventType')}
                titleOf={(type) => t(`eventType.${type}`)}
            />
            <FormField form={form} name="start_time" label={t('bookingForm.time')} />
            {hasPainted && (
                <>
                    <Venue form={form} typed={draft.venue} />
                    <OptionalFields form={form} inputs={isFunction ? [notes] : [notes, functionName]} />
                </>
            )}
        </Panel>
    );
}

function TotalChange({ reading: { previous, price } }) {
    const { t } = useLanguage();
    if (!previous.total || !price.headcount || price.total === null) return null;
    if (previous.headcount === price.headcount || previous.basis === 'lines' || price.basis === 'lines') return null;
    const stays = price.basis === 'manual' && price.total === previous.total;
    return (
        <Notice
            tone="info"
            title={t('bookingForm.headcountChange', { from: previous.headcount, to: price.headcount })}
            text={
                stays
                    ? t('bookingForm.totalStays', { amount: price.total })
                    : t('bookingForm.totalChange', { from: previous.total, to: price.total })
            }
        />
    );
}

function Venue({ form, typed }) {
    const { t } = useLanguage();
    const [isOffering, setOffering] = useState(false);
    const records = useRecords();
    const matches = useMemo(
        () => (isOffering ? searchIn(earlierVenues(records), typed, String).slice(0, MOST_VENUES) : []),
        [isOffering, records, typed],
    );
    const room = isOffering ? MOST_VENUES - matches.length : 0;
    const similar = room > 0 ? similarIn(earlierVenues(records), typed, String).slice(0, room) : [];

    function choose(venue) {
        Keyboard.dismiss();
        setOffering(false);
        form.setValue('venue', venue);
    }

    return (
        <>
            <FormField
                form={form}
                name="venue"
                label={t('bookingForm.venue')}
                autoCapitalize="words"
                onFocus={() => setOffering(true)}
            />
            <Suggestions texts={matches.filter((venue) => venue !== typed)} onChoose={choose} />
            {similar.length > 0 && <SimilarHeading />}
            <Suggestions texts={similar} onChoose={choose} />
        </>
    );
}
