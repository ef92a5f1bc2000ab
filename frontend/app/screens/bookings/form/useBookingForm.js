import { DRAFT_FIELDS } from '@catering/domain/rules/bookingDraft.js';
import { readDraft } from '@catering/domain/rules/readDraft.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { saveBooking } from '../../../commands/bookings.js';
import { useFeedback } from '../../../components/feedback.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { newId } from '../../../services/newId.js';
import { useRecords, useToday } from '../../../store/hooks.js';
import useAskingAboutPayment from '../payments/useAskingAboutPayment.js';
import useSteadyParts from '../../../forms/useSteadyParts.js';
import useTypedForm from '../../../forms/useTypedForm.js';
import useUnfinishedKey from '../../../forms/useUnfinishedKey.js';

/**
 * `{ form, draft, reading }`: a useTypedForm over a booking's draft, what is typed now, and `readDraft` of it.
 * The form stays the same object from key to key, so that only what a key changes is redrawn. It also has:
 *   edit             takes `draft => values`, and sets those that differ
 *   checkOnLeaving   name => an `onBlur` that shows what is wrong with the text typed there
 */
export default function useBookingForm(draftKey, open) {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const asking = useAskingAboutPayment();
    const records = useRecords();
    const today = useToday();
    const [opening] = useState(() => open(newId()));
    const unfinishedKey = useUnfinishedKey(draftKey);

    const form = useTypedForm({
        fields: DRAFT_FIELDS,
        extras: opening,
        creates: opening.opened ? null : 'booking',
        draftKey: opening.opened ? draftKey : unfinishedKey,
        staysUnfinished: !opening.opened,
        check: (values, typed) => readDraft(records, typed, today).errors,
        async onSave(values, changed, typed, { another }) {
            const bookingId = await dispatch(asking(saveBooking)(typed));
            toast(t('common.saved'));
            if (another) navigation.replace('NewBooking', opening.joins ? { functionOf: bookingId } : {});
            else navigation[opening.opened ? 'popTo' : 'replace']('Booking', { bookingId });
        },
    });
    const { control, getValues, setValue, trigger, getFieldState } = form;
    const typed = useWatch({ control });
    const steadyDraft = useSteadyParts();
    const steadyReading = useSteadyParts();
    const draft = useMemo(() => steadyDraft(typed), [steadyDraft, typed]);
    const reading = useMemo(
        () => steadyReading(readDraft(records, draft, today)),
        [steadyReading, records, draft, today],
    );

    // One field can mend another's error, as a larger headcount mends too large a discount.
    useEffect(() => {
        const shown = [...Object.keys(DRAFT_FIELDS), 'dishes'].filter((name) => getFieldState(name).invalid);
        if (shown.length > 0) trigger(shown);
    }, [draft, getFieldState, trigger]);

    function edit(valuesFor) {
        const before = getValues();
        for (const [name, value] of Object.entries(valuesFor(before)))
            if (value !== before[name]) setValue(name, value);
    }
    const checkOnLeaving = (name) => () => getValues(name) && trigger(name);

    return { form: { ...form, edit, checkOnLeaving }, draft, reading };
}
