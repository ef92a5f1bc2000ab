import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

export default function DeviceRoot({ children }) {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
