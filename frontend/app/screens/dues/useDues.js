import { duesOf } from '@catering/domain/rules/dues.js';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useRecords, useToday } from '../../store/hooks.js';

/** Dues look at every booking, so a covered screen keeps its last ones: saving elsewhere never waits for them. */
export default function useDues() {
    const latest = useRecords();
    const today = useToday();
    const [records, setRecords] = useState(latest);
    if (useIsFocused() && records !== latest) setRecords(latest);
    return useMemo(() => duesOf(records, today), [records, today]);
}
