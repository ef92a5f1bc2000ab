import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { dropDraft, keepDraft } from '../../commands/drafts.js';

const PAUSE_MS = 300;

/** Keeps a form's edits on disk as they are typed. Returns a function that forgets them. */
export default function useDraft(draftKey, subscribe, editsOf) {
    const dispatch = useDispatch();
    const unsaved = useRef(null);

    useEffect(() => {
        if (!draftKey) return undefined;
        let timer;
        function flush() {
            if (!unsaved.current) return;
            const edits = editsOf(unsaved.current);
            unsaved.current = null;
            dispatch(Object.keys(edits).length ? keepDraft(draftKey, edits) : dropDraft(draftKey));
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
    }, [draftKey, subscribe, editsOf, dispatch]);

    return () => {
        unsaved.current = null;
        return draftKey && dispatch(dropDraft(draftKey));
    };
}
