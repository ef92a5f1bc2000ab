import { missingNamesOf } from '@catering/domain/rules/menu.js';
import { hasDevanagari } from '@catering/domain/values/plainText.js';
import { useMemo } from 'react';
import { languageKit } from '../../../i18n/languageKit.js';
import { useRecords } from '../../../store/hooks.js';

// A name that the app itself offered, such as the first category's, shows in either language as it is.
const followsLanguage = ({ name, lacks }) =>
    hasDevanagari(languageKit({ language: lacks }).format.offered(name)) !== hasDevanagari(name);

/** `missingNamesOf`, for the whole menu or for `ids`, which are joined by commas as in a link. */
export default function useMissingNames(ids) {
    const records = useRecords();
    return useMemo(
        () => missingNamesOf(records, ids?.split(',')).filter((row) => !followsLanguage(row)),
        [records, ids],
    );
}
