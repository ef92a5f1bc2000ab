import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { newId } from '../services/newId.js';
import { selectDraft } from '../store/selectors.js';

/**
 * The `draftKey` of a form that `staysUnfinished`: the one in its link's `draft`, else a new one that starts with `name`.
 * Once something is typed the link holds it, so that a reload comes back to the same draft.
 */
export default function useUnfinishedKey(name) {
    const navigation = useNavigation();
    const inLink = useRoute().params?.draft;
    const [kind] = name.split('/');
    const [key] = useState(() => (inLink?.startsWith(`${kind}/`) ? inLink : `${name}/${newId()}`));
    const isKept = useSelector((state) => !!selectDraft(state, key));

    useEffect(() => {
        if (isKept && inLink !== key) navigation.setParams({ draft: key });
    }, [isKept, inLink, key, navigation]);
    return key;
}
