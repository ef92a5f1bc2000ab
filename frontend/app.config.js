import palettes from './app/theme/palettes.json';
import english from './locales/en.json';

const { canvas, outline } = palettes.saffron;
const APP_ID = 'app.catering.manager';

export default {
    name: 'Catering Business Manager',
    slug: 'catering-business-manager',
    version: '2.0.0',
    scheme: 'catering',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './app/assets/icon.png',
    backgroundColor: canvas,
    locales: { en: './locales/en.json', mr: './locales/mr.json' },
    experiments: { reactCompiler: true },
    updates: { enabled: false },
    ios: {
        bundleIdentifier: APP_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
        package: APP_ID,
        // A backup would put customers' details on Google's servers, and restore an old queue of changes.
        allowBackup: false,
        adaptiveIcon: { foregroundImage: './app/assets/adaptive-icon.png', backgroundColor: outline },
        blockedPermissions: [
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.WRITE_CONTACTS',
        ],
    },
    web: { output: 'single', favicon: './app/assets/favicon.png', themeColor: canvas },
    plugins: [
        './plugins/withAsyncStorageSize.cjs',
        './plugins/withNoDeviceTransfer.cjs',
        './plugins/withReleaseKey.cjs',
        ['expo-splash-screen', { image: './app/assets/splash.png', imageWidth: 180, backgroundColor: canvas }],
        [
            'expo-image-picker',
            {
                cameraPermission: english.ios.NSCameraUsageDescription,
                photosPermission: english.ios.NSPhotoLibraryUsageDescription,
                microphonePermission: false,
            },
        ],
        ['expo-contacts', { contactsPermission: english.ios.NSContactsUsageDescription }],
        ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
        ['expo-localization', { supportedLocales: ['en', 'mr'] }],
        '@react-native-community/datetimepicker',
    ],
};
