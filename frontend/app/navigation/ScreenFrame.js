import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import CrashPage from '../pages/CrashPage.js';
import { RecordsContext, useLatestRecords } from '../store/hooks.js';

/** Around every screen: a save redraws only the screen in view, and a screen that throws takes down only itself. */
export default function ScreenFrame({ children }) {
    const latest = useLatestRecords();
    const isFocused = useIsFocused();
    const [shown, setShown] = useState(latest);
    if (isFocused && shown !== latest) setShown(latest);
    return (
        <RecordsContext value={shown}>
            <ErrorBoundary FallbackComponent={CrashPage}>{children}</ErrorBoundary>
        </RecordsContext>
    );
}

export const screenLayout = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;
