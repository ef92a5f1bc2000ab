import { useDispatch, useSelector } from 'react-redux';
import { keepDraft } from '../../../commands/drafts.js';
import { selectDraft } from '../../../store/selectors.js';

const NO_MARKS = { ticked: [], suggestion: null };

/**
 * A list's `{ ticked, suggestion }` and a function that changes them, kept on this phone through Back and a restart.
 * A range's days move on overnight, so its marks hold for any days that overlap those that they were made on.
 */
export default function useKeptMarks({ id, from = '', to = '' }) {
    const dispatch = useDispatch();
    const key = `kirana/${id}`;
    const marksIn = (state) => {
        const kept = selectDraft(state, key);
        return kept && kept.from <= to && kept.to >= from ? kept : NO_MARKS;
    };
    const change = (changesOf) =>
        dispatch((_, getState) => {
            const marks = marksIn(getState());
            const next = { ...marks, ...changesOf(marks), from, to };
            dispatch(keepDraft(key, next.ticked.length > 0 || next.suggestion ? next : undefined));
        });
    return [useSelector(marksIn), change];
}
