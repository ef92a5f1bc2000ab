import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import Shell from './Shell.js';
import { startStore } from './startStore.js';

preventAutoHideAsync();

export default function App() {
    const [store] = useState(startStore);
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <StoreProvider store={store}>
                        <Shell />
                    </StoreProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
