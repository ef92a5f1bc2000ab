// Runs the Playwright tests, after fetching a Chromium if this machine has none.
import { spawnSync } from 'node:child_process';
import { findChromium } from './lib/chromium.js';
import { installedFile, runNode } from './lib/run.js';

const playwright = installedFile('@playwright/test/cli');

if (!findChromium()) {
    spawnSync(process.execPath, [playwright, 'install', '--no-shell', 'chromium'], { stdio: 'inherit' });
}
if (!findChromium()) {
    console.error(
        'The browser tests need Chromium or Chrome, and none could be downloaded. Install one, as with\n' +
            '"sudo apt install chromium" or "brew install --cask google-chrome", or set CHROMIUM_PATH to it.',
    );
    process.exit(1);
}
await runNode([playwright, 'test', ...process.argv.slice(2)]);
