const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB holds about 15,000 records. This is a ceiling: the file grows only as it fills.
const MEGABYTES = '512';

module.exports = (config) =>
    withGradleProperties(config, (mod) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            MEGABYTES,
        );
        return mod;
    });
