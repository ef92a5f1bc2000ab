import { Box } from '../components/elements';
import RoundButton from '../components/RoundButton.js';
import Words from '../components/Words.js';
import { useLanguage } from '../i18n/useLanguage.js';
import SyncBadge from './SyncBadge.js';
import useGoBack from './useGoBack.js';
import useIsTab from './useIsTab.js';

export default function PageHeader({ title, actions = null }) {
    const { t } = useLanguage();
    const isTab = useIsTab();
    const goBack = useGoBack();

    return (
        <Box className={`min-h-14 flex-row items-center gap-1 py-1 pr-3 ${isTab ? 'pl-5' : 'pl-2'}`}>
            {!isTab && <RoundButton variant="bare" icon="arrow-left" label={t('common.goBack')} onPress={goBack} />}
            <Box className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                {title && (
                    <Words role="heading" aria-level={1} variant={isTab ? 'title' : 'heading'} tone="brand">
                        {title}
                    </Words>
                )}
                <SyncBadge />
            </Box>
            {actions}
        </Box>
    );
}
