import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { scratchFolder } from '../../backend/testing/testServer.js';

const require = createRequire(import.meta.url);
const { compileModsAsync, withPlugins } = require('expo/config-plugins');

const PLUGINS = ['./withAsyncStorageSize.cjs', './withNoDeviceTransfer.cjs', './withReleaseKey.cjs'];

test("applied twice to Expo's own template, the plugins stop transfers, take the owner's key and raise the storage", async (t) => {
    const folder = scratchFolder(t);
    execFileSync('tar', ['-xzf', path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz')], {
        cwd: folder,
    });
    const projectRoot = path.join(folder, 'package');
    for (let run = 0; run < 2; run++) {
        const config = withPlugins({ name: 'App', slug: 'app', _internal: { projectRoot } }, PLUGINS.map(require));
        await compileModsAsync(config, { projectRoot, platforms: ['android'] });
    }
    const read = (file) => readFileSync(path.join(projectRoot, 'android', file), 'utf8');

    assert.match(read('app/src/main/AndroidManifest.xml'), /android:dataExtractionRules="@xml\/no_transfer"/);
    assert.match(read('app/src/main/res/xml/no_transfer.xml'), /<device-transfer>[^]*exclude domain="database"/);
    const signings = read('app/build.gradle').match(/signingConfig(?: =)? signingConfigs\.\w+/g);
    assert.deepEqual(signings.slice(-2), [
        'signingConfig signingConfigs.debug',
        'signingConfig = signingConfigs.release',
    ]);
    assert.match(read('gradle.properties'), /AsyncStorage_db_size_in_MB=512/);
});
