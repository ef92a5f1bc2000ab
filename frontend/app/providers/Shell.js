import Octicons from '@expo/vector-icons/Octicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import LanguageProvider from '../i18n/LanguageProvider.js';
import AppNavigator from '../navigation/AppNavigator.js';
import { usePreferences, useSignIn } from '../store/hooks.js';
import { FONT_FILES } from '../theme/fonts.js';
import FeedbackProvider from './FeedbackProvider.js';
import PaletteProvider from './PaletteProvider.js';

/** The splash stays until the fonts and the stored sign-in are read. */
export default function Shell() {
    const [hasFonts, fontFault] = useFonts({ ...FONT_FILES, ...Octicons.font });
    const { theme, ...wording } = usePreferences();
    const { status } = useSignIn();

    if (status === 'loading' || !(hasFonts || fontFault)) return null;
    return (
        <LanguageProvider {...wording}>
            <PaletteProvider theme={theme}>
                <FeedbackProvider>
                    <AppNavigator onReady={hideAsync} />
                </FeedbackProvider>
            </PaletteProvider>
        </LanguageProvider>
    );
}
