import { useLanguage } from '../../../i18n/useLanguage.js';
import { useSyncStatus } from '../../../store/hooks.js';

/** The sentence that says when this phone last heard from the server. */
export default function useLastSynced() {
    const { t, format } = useLanguage();
    const lastSyncedAt = useSyncStatus('lastSyncedAt');
    return lastSyncedAt ? t('sync.lastSynced', { moment: format.moment(lastSyncedAt) }) : t('sync.neverSynced');
}
