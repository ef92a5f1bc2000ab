const { withAppBuildGradle } = require('expo/config-plugins');

// Expo's template signs a release with a key that everyone has. With no key in the environment, a release now fails.
const SIGNING = `
android {
    signingConfigs {
        release {
            if (System.getenv('ANDROID_KEYSTORE')) storeFile file(System.getenv('ANDROID_KEYSTORE'))
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
`;

module.exports = (config) =>
    withAppBuildGradle(config, (mod) => {
        if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
        return mod;
    });
