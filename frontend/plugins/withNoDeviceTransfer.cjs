const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// From Android 12, `allowBackup: false` no longer stops a copy from one phone to the next, which would carry
// customers' details and an old queue of changes.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const nothingIn = (section) =>
    [`<${section}>`, ...DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`), `</${section}>`].join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${nothingIn('cloud-backup')}
${nothingIn('device-transfer')}
</data-extraction-rules>
`;

async function writeRules(mod) {
    const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, 'no_transfer.xml'), RULES);
    return mod;
}

module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeRules]), (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:dataExtractionRules'] = '@xml/no_transfer';
        return mod;
    });
