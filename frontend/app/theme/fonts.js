export const FONT_FILES = {
    'Mukta-Regular': require('@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf'),
    'Mukta-Bold': require('@expo-google-fonts/mukta/700Bold/Mukta_700Bold.ttf'),
};
