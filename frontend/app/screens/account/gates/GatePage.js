import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../../components/EmptyState.js';

export default function GatePage({ icon, title, hint, children }) {
    const insets = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
            <ScrollView contentContainerClassName="grow justify-center p-5">
                <View className="w-full max-w-md gap-3 self-center">
                    <EmptyState icon={icon} title={title} hint={hint} />
                    {children}
                </View>
            </ScrollView>
        </View>
    );
}
