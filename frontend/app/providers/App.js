import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import DeviceRoot from './DeviceRoot';
import Shell from './Shell.js';
import { startStore } from './startStore.js';

preventAutoHideAsync();

export default function App() {
    const [store] = useState(startStore);
    return (
        <DeviceRoot>
            <StoreProvider store={store}>
                <Shell />
            </StoreProvider>
        </DeviceRoot>
    );
}
