import { ActivityIndicator, View } from 'react-native';
import Words from '../../../components/Words.js';
import { useLanguage } from '../../../i18n/useLanguage.js';
import { useSyncStatus } from '../../../store/hooks.js';
import { usePalette } from '../../../theme/palette.js';
import SyncFault from '../changes/SyncFault.js';
import RecoveryCodeCard from '../security/RecoveryCodeCard.js';
import SignOutButton from '../security/SignOutButton.js';
import GatePage from './GatePage.js';

export default function FirstSyncGate() {
    const { t } = useLanguage();
    const { colors } = usePalette();
    const fetched = useSyncStatus('fetched');
    const hasFault = !!useSyncStatus('syncFault');
    return (
        <GatePage icon="sync" title={t('sync.firstSync')} hint={t('sync.firstSyncHint')}>
            {fetched && <Progress {...fetched} />}
            {hasFault ? <SyncFault offersRetry /> : <ActivityIndicator aria-hidden color={colors.brand} />}
            <RecoveryCodeCard />
            <SignOutButton variant="link" compact icon={null} />
        </GatePage>
    );
}

function Progress({ count, total }) {
    const { t } = useLanguage();
    const percent = Math.min(100, Math.floor((100 * count) / total));
    return (
        <View className="gap-1">
            <View
                role="progressbar"
                aria-label={t('sync.firstSync')}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                className="h-3 overflow-hidden rounded-full bg-tint"
            >
                <View className="h-full bg-brand" style={{ width: `${percent}%` }} />
            </View>
            <Words className="text-center">{t('sync.fetched', { fetched: Math.min(count, total), total })}</Words>
        </View>
    );
}
