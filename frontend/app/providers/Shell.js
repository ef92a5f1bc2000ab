import Octicons from '@expo/vector-icons/Octicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import LanguageProvider from '../i18n/LanguageProvider.js';
import AppNavigator from '../navigation/AppNavigator.js';
import UnreadablePage from '../screens/account/changes/UnreadablePage.js';
import { forgetFiles } from '../services/photoFiles';
import { useLatestRecords, usePreferences, useSignIn } from '../store/hooks.js';
import RecordsProvider from '../store/RecordsProvider.js';
import { FONT_FILES } from '../theme/fonts.js';
import FeedbackProvider from './FeedbackProvider.js';
import PaletteProvider from './PaletteProvider.js';

// For dialogs and sheets, which are drawn outside their screen's frame.
function LatestRecords({ children }) {
    return <RecordsProvider records={useLatestRecords()}>{children}</RecordsProvider>;
}

/** The splash stays until the fonts and the stored sign-in are read. */
export default function Shell() {
    const [hasFonts, fontFault] = useFonts({ ...FONT_FILES, ...Octicons.font });
    const { theme, ...wording } = usePreferences();
    const { status } = useSignIn();
    const isLoading = status === 'loading';
    const startFault = useSelector((state) => isLoading && state.phone.storageFault);

    // Photos and papers belong to the account, so they go when its records do.
    const holdsNothing = useSelector(({ phone }) => status === 'signedOut' && Object.keys(phone.kept).length === 0);
    useEffect(() => {
        if (holdsNothing) forgetFiles();
    }, [holdsNothing]);

    if ((isLoading && !startFault) || !(hasFonts || fontFault)) return null;
    return (
        <LanguageProvider {...wording}>
            <PaletteProvider theme={theme}>
                <LatestRecords>
                    <FeedbackProvider>
                        {startFault ? (
                            <UnreadablePage code={startFault} onShown={hideAsync} />
                        ) : (
                            <AppNavigator onReady={hideAsync} />
                        )}
                    </FeedbackProvider>
                </LatestRecords>
            </PaletteProvider>
        </LanguageProvider>
    );
}
