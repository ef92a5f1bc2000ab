import { readForm, typedFrom } from '@catering/domain/records/readForm.js';
import { pick } from '@catering/domain/values/collections.js';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { newId } from '../services/newId.js';
import { selectRecords } from '../store/selectors.js';
import { editsBetween, isSame, mergeLines, restoreDraft, storedKey, withBefore } from './draftRules.js';
import createFieldFinder from './fieldFinder.js';
import createFormWork from './formWork.js';
import useDraft from './useDraft.js';

const NO_ERRORS = () => ({});
const mapEntries = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));
const asFormError = ({ code, values }) => ({ type: code ?? 'unknown', code, values });

function openForm(state, { fields, record, extras, creates, draftKey, staysUnfinished }) {
    const records = selectRecords(state);
    const key = draftKey && storedKey(state.replica.drafts, draftKey);
    const stored = key && state.replica.drafts[key];
    // A kill just after a save leaves its draft behind, and saving that again would double the entry.
    const draft = stored && !(creates && records.stored(creates, stored.id)) ? stored : null;
    // Any other form keeps its own id, since a second browser tab may be about to save under the draft's.
    const opening = {
        ...(creates && { id: newId() }),
        ...typedFrom(fields, record),
        ...extras,
        ...(staysUnfinished && draft?.id && { id: draft.id }),
    };
    return {
        key,
        opening,
        wasStored: !!stored,
        restored: draft && restoreDraft(records, creates ? draft : withBefore(draft, opening), opening),
        // A new entry comes back as it was shown, with the day that it was typed on.
        keptWhole: creates ? Object.keys(staysUnfinished ? opening : fields) : [],
    };
}

/**
 * The one form pattern: react-hook-form, read and checked by the domain's field definitions.
 *   fields           name => definition
 *   record           the stored values to start from
 *   extras           further starting values, passed on unread. A list holds ids, or lines with an `id` or a link; one
 *                    that changes while the form is open is merged with the owner's edits, line by line
 *   creates          the table of the record that it makes, whose `id` is then among the values from the start
 *   draftKey         keeps the half-filled form under this name through a kill. Leaving asks to save or discard it
 *   staysUnfinished  leaving keeps the draft instead, for a screen that lists such drafts; see useUnfinishedKey
 *   check            (values, typed) => { name: { code, values? } }, for rules that span fields; an unreadable value
 *                    is undefined
 *   onSave           (values, changed, typed, { another }) => promise. `changed` holds only what the owner edited, so that
 *                    saving does not undo another phone's edit. `another` is true after "Save and add another". A Refusal
 *                    shows beside its field, or else above the Save button; one marked `declined` with no code shows nothing.
 */
export default function useTypedForm(options) {
    const { fields, extras = {}, staysUnfinished = false, check = NO_ERRORS, onSave } = options;
    const store = useStore();
    const [{ key, opening, wasStored, restored, keptWhole }] = useState(() => openForm(store.getState(), options));
    const [restoredNow, setRestored] = useState(restored);
    const [finder] = useState(createFieldFinder);
    const [work] = useState(createFormWork);
    const hasEdits = useCallback((typed) => Object.keys(editsBetween(opening, typed)).length > 0, [opening]);
    const draftOf = useCallback(
        (typed) => {
            const edits = editsBetween(opening, typed);
            const names = Object.keys(edits);
            if (names.length === 0) return undefined;
            const compared = names.filter((name) => !keptWhole.includes(name));
            return { ...edits, ...pick(typed, ['id', ...keptWhole]), before: pick(opening, compared) };
        },
        [opening, keptWhole],
    );

    const { control, getValues, setValue, getFieldState, trigger, reset, setError, handleSubmit, subscribe } = useForm({
        defaultValues: { ...opening, ...restored?.edits },
        shouldFocusError: false,
        resolver(typed) {
            const { values: readable, errors } = readForm(fields, typed);
            const values = { ...typed, ...mapEntries(errors, () => undefined), ...readable };
            return { values, errors: mapEntries({ ...check(values, typed), ...errors }, asFormError) };
        },
    });
    const forgetDraft = useDraft(key, { subscribe, getValues }, draftOf, wasStored);

    function showRefusal(error) {
        if (error.declined && !error.code) return;
        const name = finder.has(error.field) ? error.field : 'root';
        setError(name, asFormError(error));
        finder.reveal([name]);
    }

    function showErrors(errors) {
        const names = Object.keys(errors);
        if (!names.some(finder.has)) setError('root', errors[names[0]]);
        finder.reveal(names);
    }

    const withLatestLists = (values) =>
        mapEntries(values, (value, name) =>
            Array.isArray(extras[name]) && !isSame(extras[name], opening[name])
                ? mergeLines(opening[name], value, extras[name], { mineWins: true })
                : value,
        );

    async function save(read, another) {
        const typed = getValues();
        const values = withLatestLists(read);
        const changed = pick(values, Object.keys(editsBetween(opening, typed)));
        try {
            await work.saving(() => onSave(values, changed, typed, { another }));
            await forgetDraft();
        } catch (error) {
            showRefusal(error);
        }
    }

    async function submitFor(another) {
        if (await work.settled()) await handleSubmit((values) => save(values, another), showErrors)();
    }

    function startOver() {
        reset(opening);
        setRestored(null);
        forgetDraft();
    }

    return {
        control,
        getValues,
        setValue,
        getFieldState,
        trigger,
        reset,
        fields,
        finder,
        work,
        submit: () => submitFor(false),
        submitForAnother: () => submitFor(true),
        hasEdits,
        asksOnLeaving: !!key && !staysUnfinished,
        isRestored: !staysUnfinished && Object.keys(restoredNow?.edits ?? {}).length > 0,
        isOutdated: !!restoredNow?.isOutdated,
        startOver,
        forgetDraft,
    };
}
