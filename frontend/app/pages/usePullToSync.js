import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { syncNow } from '../commands/outbox.js';
import { useFeedback } from '../components/feedback.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { usePalette } from '../theme/palette.js';

/** The `refreshControl` of a list or page. */
export default function usePullToSync() {
    const dispatch = useDispatch();
    const { t } = useLanguage();
    const { toast } = useFeedback();
    const { colors } = usePalette();
    const [refreshing, setRefreshing] = useState(false);

    async function refresh() {
        setRefreshing(true);
        if (!(await dispatch(syncNow()))) toast(t('sync.failed'));
        setRefreshing(false);
    }

    return (
        <RefreshControl
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={colors.brand}
            colors={[colors.brand]}
            progressBackgroundColor={colors.surface}
        />
    );
}
