import { View } from 'react-native';

export default function App() {
    return <View className="flex-1 bg-canvas" />;
}
