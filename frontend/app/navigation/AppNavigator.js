import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useLanguage } from '../i18n/useLanguage.js';
import { useSignIn } from '../store/hooks.js';
import { usePalette } from '../theme/palette.js';
import linking from './linking.js';
import { PUSHED_ROUTES, SIGNED_OUT_ROUTES } from './routes.js';
import { screenLayout } from './ScreenFrame.js';
import Tabs from './Tabs.js';

// As on a phone, a tab that is not shown must be out of reach of the keyboard and of screen readers.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();
const screenFor = ({ name, load }) => <Stack.Screen key={name} name={name} getComponent={load} />;

const SIGN_IN_FIRST = SIGNED_OUT_ROUTES.filter(({ name }) => name !== 'Welcome');

export default function AppNavigator({ onReady }) {
    const { t } = useLanguage();
    const { colors, isDark } = usePalette();
    const { status, expired } = useSignIn();
    const isSignedIn = status === 'signedIn';
    const [links] = useState(linking);
    const theme = useMemo(
        () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.canvas } }),
        [colors, isDark],
    );

    return (
        <NavigationContainer
            linking={links}
            theme={theme}
            documentTitle={{ formatter: () => t('common.appName') }}
            onReady={onReady}
        >
            <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={screenLayout}
                UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
            >
                {isSignedIn && <Stack.Screen name="Tabs" component={Tabs} />}
                {(isSignedIn ? PUSHED_ROUTES : expired ? SIGN_IN_FIRST : SIGNED_OUT_ROUTES).map(screenFor)}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
