import { readForm, typedFrom } from '@catering/domain/records/readForm.js';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { newId } from '../services/newId.js';
import { selectDraft, selectRecords } from '../store/selectors.js';
import createFieldFinder from './fieldFinder.js';
import useDraft from './useDraft.js';

const NO_ERRORS = () => ({});
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const mapEntries = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));

// A kill just after a save leaves its draft behind, and saving that again would double the entry. The draft's id only
// tells of that: a form keeps its own, since another browser tab may be about to save under the draft's.
function unsavedEdits(state, draftKey, creates) {
    const draft = draftKey && selectDraft(state, draftKey);
    if (!draft) return null;
    const { id, ...edits } = draft;
    return creates && selectRecords(state).stored(creates, id) ? null : edits;
}

/**
 * The one form pattern: react-hook-form, read and checked by the domain's field definitions.
 *   fields    name => definition
 *   record    the stored values to start from
 *   extras    further starting values, such as lists, which are passed on unread
 *   creates   the table of the record that it makes, whose `id` is then among the values from the start
 *   draftKey  keeps the half-filled form under this name until it is saved
 *   check     (values, typed) => { name: { code, values? } }, for rules that span fields; an unreadable value is undefined
 *   onSave    (values, changed, typed) => promise; `changed` holds only what the owner edited, so that saving does not undo
 *             another phone's edit. A Refusal shows beside its field, or else above the Save button.
 */
export default function useTypedForm({ fields, record, extras, creates, draftKey, check = NO_ERRORS, onSave }) {
    const store = useStore();
    const [opening] = useState(() => ({ ...(creates && { id: newId() }), ...typedFrom(fields, record), ...extras }));
    const [draft, setDraft] = useState(() => unsavedEdits(store.getState(), draftKey, creates));
    const [finder] = useState(createFieldFinder);
    const editsOf = useCallback(
        (typed) => Object.fromEntries(Object.entries(typed).filter(([name, value]) => !isSame(value, opening[name]))),
        [opening],
    );

    const { control, getValues, setValue, getFieldState, trigger, reset, setError, handleSubmit, subscribe } = useForm({
        defaultValues: { ...opening, ...draft },
        shouldFocusError: false,
        resolver(typed) {
            const { values: readable, errors } = readForm(fields, typed);
            const values = { ...typed, ...mapEntries(errors, () => undefined), ...readable };
            return { values, errors: mapEntries({ ...check(values, typed), ...errors }, asFormError) };
        },
    });
    const forgetDraft = useDraft(draftKey, { subscribe, getValues }, editsOf);

    function showRefusal(error) {
        const name = finder.has(error.field) ? error.field : 'root';
        setError(name, asFormError(error));
        finder.reveal([name]);
    }

    function showErrors(errors) {
        const names = Object.keys(errors);
        if (!names.some(finder.has)) setError('root', errors[names[0]]);
        finder.reveal(names);
    }

    async function save(values) {
        const typed = getValues();
        const changed = mapEntries(editsOf(typed), (_, name) => values[name]);
        try {
            await onSave(values, changed, typed);
            await forgetDraft();
        } catch (error) {
            showRefusal(error);
        }
    }

    function startOver() {
        reset(opening);
        setDraft(null);
        forgetDraft();
    }

    const submit = () => handleSubmit(save, showErrors)();
    return {
        control,
        getValues,
        setValue,
        getFieldState,
        trigger,
        reset,
        fields,
        finder,
        submit,
        isRestored: !!draft,
        startOver,
    };
}

const asFormError = ({ code, values }) => ({ type: code ?? 'unknown', code, values });
