import { duesOf } from '@catering/domain/rules/dues.js';
import { useMemo } from 'react';
import { useRecords, useToday } from '../../../store/hooks.js';

export default function useDues() {
    const records = useRecords();
    const today = useToday();
    return useMemo(() => duesOf(records, today), [records, today]);
}
