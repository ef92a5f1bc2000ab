import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { syncNow } from '../../../commands/outbox.js';
import Notice from '../../../components/Notice.js';
import PillButton from '../../../components/PillButton.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useOutbox, useSignIn, useSyncStatus } from '../../../store/hooks.js';
import ListPage from '../../../pages/ListPage.js';
import ChangeCard from './ChangeCard.js';
import SignInAgain from './SignInAgain.js';
import useLastSynced from './useLastSynced.js';

export default function SyncPage() {
    const { t } = useLanguage();
    const dispatch = useDispatch();
    const outbox = useOutbox();
    const { expired } = useSignIn();
    const online = useSyncStatus('online');
    const storageFault = useSyncStatus('storageFault');
    const lastSynced = useLastSynced();
    const refusedFirst = useMemo(
        () => [...outbox.filter((change) => change.refusal), ...outbox.filter((change) => !change.refusal)],
        [outbox],
    );

    const header = (
        <>
            {!!storageFault && <Notice tone="danger" title={t('sync.badge.storage')} text={t('sync.storageFault')} />}
            {expired ? (
                <SignInAgain />
            ) : (
                <Notice
                    icon={online ? 'cloud' : 'cloud-offline'}
                    title={online ? null : t('sync.offline')}
                    text={lastSynced}
                >
                    <PillButton
                        compact
                        icon="sync"
                        title={t('sync.now')}
                        onPress={() => dispatch(syncNow())}
                        className="self-start"
                    />
                </Notice>
            )}
        </>
    );

    return (
        <ListPage
            title={t('sync.title')}
            header={header}
            rows={refusedFirst}
            spaced
            renderRow={(change) => <ChangeCard change={change} />}
            empty={{ icon: 'check-circle', title: t('sync.allSent'), hint: t('sync.allSentHint') }}
        />
    );
}
