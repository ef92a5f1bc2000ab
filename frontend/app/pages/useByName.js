import { sortByText } from '@catering/domain/values/sortByText.js';
import { useMemo } from 'react';
import { useLanguage } from '../i18n/useLanguage.js';
import { useRecords } from '../store/hooks.js';

/** A table's records in the order of their names, as the owner's language shows them. */
export default function useByName(table) {
    const { format } = useLanguage();
    const rows = useRecords().all(table);
    return useMemo(() => sortByText(rows, format.name), [rows, format]);
}
