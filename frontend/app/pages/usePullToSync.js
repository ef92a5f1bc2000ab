import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { syncNow } from '../commands/outbox.js';
import { usePalette } from '../theme/palette.js';

/** The `refreshControl` of a list or page. */
export default function usePullToSync() {
    const dispatch = useDispatch();
    const { colors } = usePalette();
    const [refreshing, setRefreshing] = useState(false);

    async function refresh() {
        setRefreshing(true);
        await dispatch(syncNow());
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
