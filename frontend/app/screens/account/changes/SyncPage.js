import { useDispatch } from 'react-redux';
import { syncNow } from '../../../commands/outbox.js';
import { useFeedback } from '../../../components/feedback.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import ListPage from '../../../pages/ListPage.js';
import { useOutbox, useSyncStatus } from '../../../store/hooks.js';
import { isUnreviewed } from '../../../store/replica.js';
import ChangeCard from './ChangeCard.js';
import SyncFault from './SyncFault.js';
import useLastSynced from './useLastSynced.js';

export default function SyncPage() {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const { toast } = useFeedback();
    const outbox = useOutbox();
    const online = useSyncStatus('online');
    const storageFault = useSyncStatus('storageFault');
    const syncFault = useSyncStatus('syncFault');
    const lastSynced = useLastSynced();
    // Records on their way back to the server are no actions of the owner's, and are not offered for discarding.
    const rows = [...outbox.filter((change) => change.refusal), ...outbox.filter(isUnreviewed)];
    const isSendingBack = rows.length < outbox.length;

    async function sync() {
        toast((await dispatch(syncNow())) ? t('sync.done') : t('sync.failed'));
    }

    const header = (
        <>
            {!!storageFault && <Notice tone="danger" title={t('sync.badge.storage')} text={t('sync.storageFault')} />}
            <Notice
                icon={online ? 'cloud' : 'cloud-offline'}
                title={online ? null : t('sync.offline')}
                text={lastSynced}
            >
                <PillButton compact icon="sync" title={t('sync.now')} onPress={sync} className="self-start" />
            </Notice>
            {online && <SyncFault />}
        </>
    );
    const empty = isSendingBack
        ? { icon: 'upload', title: t('sync.sendingBack'), hint: t('sync.sendingBackHint') }
        : { icon: 'check-circle', title: t('sync.allSent'), hint: syncFault ? null : t('sync.allSentHint') };

    return (
        <ListPage
            title={t('sync.title')}
            header={header}
            rows={rows}
            spaced
            renderRow={(change) => <ChangeCard change={change} />}
            empty={empty}
        />
    );
}
