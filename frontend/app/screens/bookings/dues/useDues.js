import { followDues } from '@catering/domain/rules/dues.js';
import { useMemo } from 'react';
import { useRecords, useToday } from '../../../store/hooks.js';

// Shared like a selector, so that each screen starts from what the last one worked out.
const selectDues = followDues();

export default function useDues() {
    const records = useRecords();
    const today = useToday();
    return useMemo(() => selectDues(records, today), [records, today]);
}
