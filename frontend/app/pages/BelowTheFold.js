import { useDeferredValue } from 'react';
import { RecordsContext, useRecords } from '../store/hooks.js';

/** Draws its children, and each change to them, only after what is in view has been painted. Not for form fields. */
export default function BelowTheFold({ children }) {
    const records = useRecords();
    return useDeferredValue(<RecordsContext value={records}>{children}</RecordsContext>, null);
}
