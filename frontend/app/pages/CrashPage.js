import EmptyState from '../components/EmptyState.js';
import { useLanguage } from '../i18n/useLanguage.js';
import Page from './Page.js';

export default function CrashPage({ resetErrorBoundary }) {
    const { t } = useLanguage();
    return (
        <Page>
            <EmptyState
                icon="alert"
                title={t('common.crashed')}
                hint={t('common.crashedHint')}
                action={{ title: t('common.tryAgain'), icon: 'sync', onPress: () => resetErrorBoundary() }}
            />
        </Page>
    );
}
