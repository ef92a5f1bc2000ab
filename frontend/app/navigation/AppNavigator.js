import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { useLanguage } from '../i18n/useLanguage.js';
import { AfterHomeContext } from '../pages/AfterHome.js';
import { useSignIn } from '../store/hooks.js';
import { usePalette } from '../theme/palette.js';
import linking from './linking.js';
import { createStack } from './navigators';
import { screenLayout } from './ScreenFrame.js';
import { TABS } from './tabList.js';
import Tabs from './Tabs.js';
import useAfterHome from './useAfterHome';

const Stack = createStack();
const screenFor = ({ name, load }) => <Stack.Screen key={name} name={name} getComponent={load} />;

const ONLY_TABS = { TAB_ROUTES: TABS, PUSHED_ROUTES: [], SIGNED_OUT_ROUTES: [] };

export default function AppNavigator({ onReady }) {
    const { t } = useLanguage();
    const { colors, isDark } = usePalette();
    const { status, expired } = useSignIn();
    const isSignedIn = status === 'signedIn';
    const { afterHome, opensAtHome } = useAfterHome();
    const routes = afterHome ?? ONLY_TABS;
    const links = useMemo(() => linking(routes), [routes]);
    const navigation = useNavigationContainerRef();
    const earlyTap = useRef(null);
    const theme = useMemo(
        () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.canvas } }),
        [colors, isDark],
    );

    // What was tapped on Home before its screen had loaded opens now.
    useEffect(() => {
        if (afterHome && earlyTap.current) navigation.dispatch(earlyTap.current);
    }, [afterHome, navigation]);

    if (!afterHome && !(opensAtHome && isSignedIn)) return null;
    const signedOut = routes.SIGNED_OUT_ROUTES.filter(({ name }) => !expired || name !== 'Welcome');

    return (
        <AfterHomeContext value={afterHome}>
            <NavigationContainer
                ref={navigation}
                linking={links}
                theme={theme}
                documentTitle={{ formatter: () => t('common.appName') }}
                onReady={onReady}
                onUnhandledAction={afterHome ? undefined : (action) => (earlyTap.current = action)}
            >
                <Stack.Navigator
                    screenOptions={{ headerShown: false }}
                    screenLayout={screenLayout}
                    UNSTABLE_routeNamesChangeBehavior={afterHome ? 'lastUnhandled' : 'firstMatch'}
                >
                    {isSignedIn && <Stack.Screen name="Tabs" component={Tabs} />}
                    {(isSignedIn ? routes.PUSHED_ROUTES : signedOut).map(screenFor)}
                </Stack.Navigator>
            </NavigationContainer>
        </AfterHomeContext>
    );
}
