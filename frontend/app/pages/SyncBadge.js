import { useNavigation } from '@react-navigation/native';
import Tag from '../components/Tag.js';
import Tappable from '../components/Tappable.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { useSignIn, useSyncStatus } from '../store/hooks.js';

function badgeFor({ waiting, refused, storageFault }, t) {
    if (storageFault) return { tone: 'danger', icon: 'alert', title: t('sync.badge.storage') };
    if (refused) return { tone: 'danger', icon: 'alert', title: t('sync.badge.refused', { count: refused }) };
    if (waiting) return { tone: 'warning', icon: 'sync', title: t('sync.badge.waiting') };
    return null;
}

export default function SyncBadge() {
    const { t } = useLanguage();
    const navigation = useNavigation();
    const { status } = useSignIn();
    const waiting = useSyncStatus('waiting');
    const refused = useSyncStatus('refused');
    const storageFault = useSyncStatus('storageFault');
    const badge = badgeFor({ waiting, refused, storageFault }, t);

    if (!badge || status !== 'signedIn') return null;
    return (
        <Tappable
            aria-label={badge.title}
            onPress={() => navigation.navigate('Sync')}
            className="max-w-full justify-center"
        >
            <Tag {...badge} />
        </Tappable>
    );
}
