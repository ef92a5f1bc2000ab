import { useDispatch } from 'react-redux';
import { syncNow } from '../../../commands/outbox.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useSyncStatus } from '../../../store/hooks.js';

/** Why the last round of sync failed, if it did. */
export default function SyncFault({ offersRetry = false }) {
    const { t, errorText } = useLanguage();
    const dispatch = useDispatch();
    const code = useSyncStatus('syncFault');
    if (!code) return null;
    return (
        <Notice tone="warning" title={t('sync.failed')} text={errorText({ code })}>
            {offersRetry && (
                <PillButton compact icon="sync" title={t('common.tryAgain')} onPress={() => dispatch(syncNow())} />
            )}
        </Notice>
    );
}
