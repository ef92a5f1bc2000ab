import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { PaletteContext, PALETTES } from '../theme/palette.js';

export default function PaletteProvider({
    theme, // one of THEMES
    children,
}) {
    const palette = PALETTES[theme] ?? PALETTES.saffron;
    const variables = useMemo(
        () => vars(Object.fromEntries(Object.entries(palette.colors).map(([role, color]) => [`--${role}`, color]))),
        [palette],
    );

    useEffect(() => {
        setBackgroundColorAsync(palette.colors.canvas);
    }, [palette]);

    // The variables stand outside the portal's host, so that dialogs and sheets inherit them.
    return (
        <PaletteContext value={palette}>
            <StatusBar style={palette.isDark ? 'light' : 'dark'} />
            <View style={variables} className="flex-1">
                <View className="flex-1 bg-canvas">
                    <Portal.Host>{children}</Portal.Host>
                </View>
            </View>
        </PaletteContext>
    );
}
