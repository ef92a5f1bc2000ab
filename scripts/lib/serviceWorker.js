import path from 'node:path';
import { generateSW } from 'workbox-build';
import { API_URL, CONTENT_HASH } from '../../backend/routes/urls.js';

/** Writes the service worker that keeps every file of a web build on the phone. It stores nothing else. */
export async function writeServiceWorker(dist) {
    const { warnings } = await generateSW({
        globDirectory: dist,
        globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
        globIgnores: [],
        maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
        dontCacheBustURLsMatching: CONTENT_HASH,
        navigateFallback: 'index.html',
        navigateFallbackDenylist: [API_URL],
        swDest: path.join(dist, 'sw.js'),
        inlineWorkboxRuntime: true,
        sourcemap: false,
        clientsClaim: true,
        cleanupOutdatedCaches: true,
    });
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
