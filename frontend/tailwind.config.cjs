const palettes = require('./app/theme/palettes.json');

const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 56, 64];
const type = (size, line) => [`${size / 16}rem`, `${line / 16}rem`];
// Each puts rules on every element and its ::before and ::after, which a browser works out whether used or not.
const ON_EVERY_ELEMENT = [
    'preflight',
    'borderSpacing',
    'transform',
    'touchAction',
    'scrollSnapType',
    'gradientColorStops',
    'fontVariantNumeric',
    'ringWidth',
    'boxShadow',
    'filter',
    'backdropFilter',
    'contain',
];

module.exports = {
    content: { relative: true, files: ['./app/**/*.js'] },
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    corePlugins: Object.fromEntries(ON_EVERY_ELEMENT.map((name) => [name, false])),
    theme: {
        // Only the palette's roles exist, so no class can miss a theme.
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(Object.keys(palettes.saffron).map((role) => [role, `var(--${role})`])),
        },
        // Text follows the reader's font size and spacing does not, on the web as on a phone.
        spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
        // Lines are one and a half times the size, which Devanagari's vowel signs need.
        fontSize: {
            tiny: type(12, 18),
            small: type(14, 21),
            body: type(17, 26),
            heading: type(19, 29),
            title: type(23, 35),
            hero: type(30, 45),
        },
        extend: { fontFamily: { regular: ['Mukta-Regular'], heavy: ['Mukta-Bold'] } },
    },
};
