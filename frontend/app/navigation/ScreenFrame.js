import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider, useStore } from 'react-redux';
import CrashPage from '../screens/shared/CrashPage.js';

/** The store as one screen hears it: silent while the screen is covered, and caught up before it shows again. */
function heardWhileShown(store) {
    const listeners = new Set();
    let isShown = true;
    return {
        ...store,
        subscribe(listener) {
            listeners.add(listener);
            const unsubscribe = store.subscribe(() => isShown && listener());
            return () => {
                listeners.delete(listener);
                unsubscribe();
            };
        },
        setShown(shown) {
            isShown = shown;
            if (shown) listeners.forEach((listener) => listener());
        },
    };
}

/** Around every screen: a save redraws only the screen in view, and a screen that throws takes down only itself. */
export default function ScreenFrame({ children }) {
    const appStore = useStore();
    const [store] = useState(() => heardWhileShown(appStore));
    const isFocused = useIsFocused();
    useLayoutEffect(() => store.setShown(isFocused), [store, isFocused]);

    return (
        <StoreProvider store={store}>
            <ErrorBoundary FallbackComponent={CrashPage}>{children}</ErrorBoundary>
        </StoreProvider>
    );
}

export const screenLayout = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;
