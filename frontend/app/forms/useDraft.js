import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { dropDraft, keepDraft } from '../commands/drafts.js';

const PAUSE_MS = 300;

/**
 * Keeps `draftOf(values)` on disk as a form is typed; undefined is no draft. Returns a function that forgets it.
 * With `wasStored`, what the form opened with replaces the stored draft at once.
 */
export default function useDraft(draftKey, { subscribe, getValues }, draftOf, wasStored) {
    const dispatch = useDispatch();
    const unsaved = useRef(null);

    useEffect(() => {
        if (!draftKey) return undefined;
        let timer;
        function flush() {
            if (!unsaved.current) return;
            const draft = draftOf(unsaved.current);
            unsaved.current = null;
            dispatch(keepDraft(draftKey, draft));
        }
        if (wasStored) {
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
    }, [draftKey, subscribe, getValues, draftOf, wasStored, dispatch]);

    return () => {
        unsaved.current = null;
        return draftKey && dispatch(dropDraft(draftKey));
    };
}
