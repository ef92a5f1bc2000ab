import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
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

    return (
        <PaletteContext value={palette}>
            <StatusBar style={palette.isDark ? 'light' : 'dark'} />
            <View style={variables} className="flex-1">
                <View className="flex-1 bg-canvas">{children}</View>
            </View>
        </PaletteContext>
    );
}
