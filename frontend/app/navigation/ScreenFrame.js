import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import CrashPage from '../pages/CrashPage.js';
import Gate from '../screens/account/gates/Gate.js';
import { HoldRecordsContext, useLatestRecords } from '../store/hooks.js';
import RecordsProvider from '../store/RecordsProvider.js';
import { selectGate } from '../store/selectors.js';

/**
 * Around every screen: a save redraws only the screen in view, and a screen that throws takes down only itself. A gate
 * takes the screen's place but leaves its link, so the screen opens once the gate has gone.
 */
export default function ScreenFrame({ children }) {
    const latest = useLatestRecords();
    const isFocused = useIsFocused();
    const gate = useSelector(selectGate);
    const [shown, setShown] = useState(latest);
    const [isHeld, setHeld] = useState(false);
    // Behind a gate the records keep up, so that a covered screen does not open on none.
    const [lastGate, setLastGate] = useState(gate);
    if (gate !== lastGate) setLastGate(gate);
    if (((isFocused && !isHeld) || gate !== lastGate) && shown !== latest) setShown(latest);
    return (
        <RecordsProvider records={shown}>
            <HoldRecordsContext value={setHeld}>
                <ErrorBoundary FallbackComponent={CrashPage}>
                    {gate ? isFocused && <Gate name={gate} /> : children}
                </ErrorBoundary>
            </HoldRecordsContext>
        </RecordsProvider>
    );
}

export const screenLayout = ({ children }) => <ScreenFrame>{children}</ScreenFrame>;
