import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';

/** Draws above every screen. A fault in there is handed to the screen that opened it, so it cannot take down the app. */
export default function Overlay({ children }) {
    const [fault, setFault] = useState(null);
    if (fault) throw fault;
    return (
        <Portal>
            <ErrorBoundary fallback={null} onError={setFault}>
                {children}
            </ErrorBoundary>
        </Portal>
    );
}
