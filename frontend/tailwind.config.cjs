const palettes = require('./app/theme/palettes.json');

module.exports = {
    content: { relative: true, files: ['./app/**/*.js'] },
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        // Only the palette's roles exist, so no class can miss a theme.
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(Object.keys(palettes.saffron).map((role) => [role, `var(--${role})`])),
        },
    },
};
