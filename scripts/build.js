// Builds the web app into frontend/dist, unless what is there came from the same sources.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expoCommand } from './lib/expo.js';
import { sourceFiles } from './lib/files.js';
import { FRONTEND, ROOT, runNode } from './lib/run.js';

const STAMP = path.join(FRONTEND, 'dist', '.sources');
const TEST_CODE = /\.test\.js$|^frontend\/(tests\/|jest\.config)/;

function hashOfSources() {
    const hash = createHash('sha256');
    const files = ['package-lock.json', ...sourceFiles('domain'), ...sourceFiles('frontend')];
    for (const file of files.filter((name) => !TEST_CODE.test(name))) {
        hash.update(`${file}\0`).update(readFileSync(path.join(ROOT, file)));
    }
    return hash.digest('hex');
}

// The web app talks to the server that serves it, so an address meant for a phone build must not reach it.
delete process.env.EXPO_PUBLIC_API_URL;

const sources = hashOfSources();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
    runNode(...expoCommand(['export', '--platform', 'web'], { EXPO_NO_DOTENV: '1' }));
    writeFileSync(STAMP, sources);
}
