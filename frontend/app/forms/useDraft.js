import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { dropDraft, keepDraft } from '../commands/drafts.js';

const PAUSE_MS = 300;

/** Keeps a form's edits, and its record's id, on disk as they are typed. Returns a function that forgets them. */
export default function useDraft(draftKey, { subscribe, getValues }, editsOf) {
    const dispatch = useDispatch();
    const unsaved = useRef(null);

    useEffect(() => {
        if (!draftKey) return undefined;
        let timer;
        function flush() {
            if (!unsaved.current) return;
            const { id } = unsaved.current;
            const edits = editsOf(unsaved.current);
            unsaved.current = null;
            dispatch(Object.keys(edits).length ? keepDraft(draftKey, { ...edits, id }) : dropDraft(draftKey));
        }
        // A restored draft takes this form's id at once.
        if (Object.keys(editsOf(getValues())).length > 0) {
            unsaved.current = getValues();
            flush();
        }
        const unsubscribe = subscribe({
            formState: { values: true },
            callback: ({ values }) => {
                unsaved.current = values;
                clearTimeout(timer);
                timer = setTimeout(flush, PAUSE_MS);
            },
        });
        const appState = AppState.addEventListener('change', flush);
        return () => {
            unsubscribe();
            appState?.remove();
            clearTimeout(timer);
            flush();
        };
    }, [draftKey, subscribe, getValues, editsOf, dispatch]);

    return () => {
        unsaved.current = null;
        return draftKey && dispatch(dropDraft(draftKey));
    };
}
