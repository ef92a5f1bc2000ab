import EmptyState from '../components/EmptyState.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { useSyncStatus } from '../store/hooks.js';
import Page from './Page.js';
import useGoBack from './useGoBack.js';

/** Stands in for a screen whose record was deleted, or has not reached this phone yet. */
export default function MissingPage() {
    const { t } = useLanguage();
    const firstSyncDone = useSyncStatus('firstSyncDone');
    const goBack = useGoBack();
    const state = firstSyncDone
        ? { icon: 'search', title: t('common.missing'), hint: t('common.missingHint') }
        : { icon: 'sync', title: t('sync.firstSync'), hint: t('sync.firstSyncHint') };
    return (
        <Page>
            <EmptyState {...state} action={{ title: t('common.back'), icon: 'arrow-left', onPress: goBack }} />
        </Page>
    );
}
