const { closeSync, openSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
    input: './global.css',
    configPath: './tailwind.config.cjs',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});

// nativewind creates its web style sheet only after Metro has listed the files, so a first build would not find it.
const interop = path.dirname(require.resolve('react-native-css-interop/package.json'));
closeSync(openSync(path.join(interop, '.cache', 'web.css'), 'a'));
