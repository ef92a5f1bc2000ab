import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
    'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

/** The browser for tests: CHROMIUM_PATH, else one on this machine, else Playwright's own download, else undefined. */
export function findChromium() {
    const folders = process.env.PATH.split(path.delimiter);
    const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
    return process.env.CHROMIUM_PATH || [...onPath, ...APPLICATIONS, chromium.executablePath()].find(existsSync);
}
