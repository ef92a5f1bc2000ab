import { View } from 'react-native';

export default function SheetHandle() {
    return (
        <View className="items-center rounded-t-2xl bg-tint py-2">
            <View className="h-1 w-10 rounded-full bg-outline" />
        </View>
    );
}
