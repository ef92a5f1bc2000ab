import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { syncNow } from '../../../commands/outbox.js';
import EmptyState from '../../../components/EmptyState.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/** Shown in place of the whole app while the phone's storage cannot be read, so that nothing is written over it. */
export default function UnreadablePage({
    code, // the storage fault
    onShown,
}) {
    const { t, errorText } = useLanguage();
    const dispatch = useDispatch();
    return (
        <View onLayout={onShown} className="flex-1 justify-center p-5">
            <EmptyState
                icon="alert"
                title={t('sync.badge.storage')}
                hint={errorText({ code })}
                action={{ title: t('common.tryAgain'), icon: 'sync', onPress: () => dispatch(syncNow()) }}
            />
        </View>
    );
}
