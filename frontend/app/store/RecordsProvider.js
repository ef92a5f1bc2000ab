import { createContext, useState } from 'react';
import { RecordsSource } from './hooks.js';

/**
 * Gives `useRecords` below it these records. Each provider has a context of its own, since React runs every reader of a
 * changed context again, even those under a nearer provider: a save would rework all the covered screens.
 */
export default function RecordsProvider({ records, children }) {
    const [Own] = useState(createContext);
    return (
        <RecordsSource value={Own}>
            <Own value={records}>{children}</Own>
        </RecordsSource>
    );
}
