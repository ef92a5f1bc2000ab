import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { PaletteContext, PALETTES } from '../theme/palette.js';

function paperTheme({ colors, isDark }) {
    const base = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...base,
        colors: { ...base.colors, primary: colors.brand, inverseSurface: colors.ink, backdrop: 'rgba(0, 0, 0, 0.55)' },
    };
}

export default function PaletteProvider({
    theme, // one of THEMES
    children,
}) {
    const palette = PALETTES[theme] ?? PALETTES.saffron;
    const paper = useMemo(() => paperTheme(palette), [palette]);
    const variables = useMemo(
        () => vars(Object.fromEntries(Object.entries(palette.colors).map(([role, color]) => [`--${role}`, color]))),
        [palette],
    );

    useEffect(() => {
        setBackgroundColorAsync(palette.colors.canvas);
    }, [palette]);

    // The variables stand outside Paper, so that dialogs and sheets in its portal inherit them.
    return (
        <PaletteContext value={palette}>
            <StatusBar style={palette.isDark ? 'light' : 'dark'} />
            <View style={variables} className="flex-1">
                <View className="flex-1 bg-canvas">
                    <PaperProvider theme={paper}>{children}</PaperProvider>
                </View>
            </View>
        </PaletteContext>
    );
}
