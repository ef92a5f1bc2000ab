// Builds the web app into frontend/dist, unless what is there came from the same sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { expoCommand } from './lib/expo.js';
import { sourceFiles } from './lib/files.js';
import { FRONTEND, ROOT, runNode } from './lib/run.js';
import { step } from './lib/step.js';

const DIST = path.join(FRONTEND, 'dist');
const STAMP = path.join(DIST, '.sources');
const TEST_CODE = /\.test\.js$|^frontend\/(tests\/|jest\.config)/;

function hashOfSources() {
    const hash = createHash('sha256');
    const files = ['package-lock.json', ...sourceFiles('domain'), ...sourceFiles('frontend')];
    for (const file of files.filter((name) => !TEST_CODE.test(name))) {
        hash.update(`${file}\0`).update(readFileSync(path.join(ROOT, file)));
    }
    return hash.digest('hex');
}

// The server compresses in a hurry, and a weak network feels the difference.
function compressForServing() {
    for (const name of readdirSync(DIST, { recursive: true }).filter((one) => /\.(js|css|ttf)$/.test(one))) {
        const file = path.join(DIST, name);
        writeFileSync(
            `${file}.br`,
            brotliCompressSync(readFileSync(file), { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
        );
    }
}

// The web app talks to the server that serves it, so an address meant for a phone build must not reach it.
delete process.env.EXPO_PUBLIC_API_URL;

const sources = hashOfSources();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
    const webExport = expoCommand(['export', '--platform', 'web'], { EXPO_NO_DOTENV: '1' });
    await step('Building the web app', () => runNode(...webExport));
    await step('Packing it for offline use', async () => {
        // Workbox is slow to load, and most runs build nothing.
        await (await import('./lib/serviceWorker.js')).writeServiceWorker(DIST);
        compressForServing();
    });
    writeFileSync(STAMP, sources);
}
