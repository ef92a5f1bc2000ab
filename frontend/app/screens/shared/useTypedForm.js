import { readForm, typedFrom } from '@catering/domain/records/readForm.js';
import { useCallback, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { selectDraft } from '../../commands/drafts.js';
import createFieldFinder from './fieldFinder.js';
import useDraft from './useDraft.js';

const NO_ERRORS = () => ({});
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const mapEntries = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));

/**
 * The one form pattern: react-hook-form, read and checked by the domain's field definitions.
 *   fields    name => definition
 *   record    the stored values to start from
 *   extras    further starting values, such as lists, which are passed on unread
 *   draftKey  keeps the half-filled form under this name until it is saved
 *   check     values => { name: { code, values? } }, for rules that span fields; an unreadable value is undefined
 *   onSave    (values, changed) => promise; `changed` holds only what the owner edited, so that saving does not undo
 *             another phone's edit. A Refusal shows beside its field, or else above the Save button.
 */
export default function useTypedForm({ fields, record, extras, draftKey, check = NO_ERRORS, onSave }) {
    const store = useStore();
    const [opening] = useState(() => ({ ...typedFrom(fields, record), ...extras }));
    const [draft, setDraft] = useState(() => draftKey && selectDraft(store.getState(), draftKey));
    const [finder] = useState(createFieldFinder);
    const editsOf = useCallback(
        (typed) => Object.fromEntries(Object.entries(typed).filter(([name, value]) => !isSame(value, opening[name]))),
        [opening],
    );

    /** What is typed now, as stored values, with the errors of the fields that cannot be read. */
    function read(typed) {
        const { values, errors } = readForm(fields, typed);
        return { values: { ...typed, ...mapEntries(errors, () => undefined), ...values }, errors };
    }

    const form = useForm({
        defaultValues: { ...opening, ...draft },
        shouldFocusError: false,
        resolver(typed) {
            const { values, errors } = read(typed);
            return { values, errors: mapEntries({ ...check(values), ...errors }, asFormError) };
        },
    });
    const forgetDraft = useDraft(draftKey, form.subscribe, editsOf);

    async function save(values) {
        try {
            await onSave(
                values,
                mapEntries(editsOf(form.getValues()), (_, name) => values[name]),
            );
            await forgetDraft();
        } catch (error) {
            const name = finder.has(error.field) ? error.field : 'root';
            form.setError(name, asFormError(error));
            finder.reveal([name]);
        }
    }

    function showErrors(errors) {
        const names = Object.keys(errors);
        if (!names.some(finder.has)) form.setError('root', errors[names[0]]);
        finder.reveal(names);
    }

    function startOver() {
        form.reset(opening);
        setDraft(null);
        forgetDraft();
    }

    return {
        ...form,
        fields,
        finder,
        read,
        submit: form.handleSubmit(save, showErrors),
        isRestored: !!draft,
        startOver,
    };
}

const asFormError = ({ code, values }) => ({ type: code ?? 'unknown', code, values });
