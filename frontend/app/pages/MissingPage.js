import EmptyState from '../components/EmptyState.js';
import { useLanguage } from '../i18n/useLanguage.js';
import Page from './Page.js';
import useGoBack from './useGoBack.js';

/** Stands in for a screen whose record was deleted, or has not reached this phone yet. */
export default function MissingPage() {
    const { t } = useLanguage();
    const goBack = useGoBack();
    return (
        <Page>
            <EmptyState
                icon="search"
                title={t('common.missing')}
                hint={t('common.missingHint')}
                action={{ title: t('common.back'), icon: 'arrow-left', onPress: goBack }}
            />
        </Page>
    );
}
