import { useDeferredValue } from 'react';
import { useRecords } from '../store/hooks.js';
import RecordsProvider from '../store/RecordsProvider.js';

/** Draws its children, and each change to them, only after what is in view has been painted. Not for form fields. */
export default function BelowTheFold({ children }) {
    const records = useRecords();
    return useDeferredValue(<RecordsProvider records={records}>{children}</RecordsProvider>, null);
}
