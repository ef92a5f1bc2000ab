import { Asset } from 'expo-asset';

const FACES = [
    { weight: 400, file: require('@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf') },
    { weight: 700, file: require('@expo-google-fonts/mukta/700Bold/Mukta_700Bold.ttf') },
];

/** The page with the app's own Mukta declared in it. `urlOf(asset)` says where the page can read a font. */
export async function withFonts(html, urlOf) {
    const rules = await Promise.all(
        FACES.map(async ({ weight, file }) => {
            const url = await urlOf(Asset.fromModule(file));
            return `@font-face { font-family: Mukta; font-weight: ${weight}; src: url("${url}"); }`;
        }),
    );
    return html.replace('</head>', () => `<style>${rules.join('\n')}</style></head>`);
}
