import { readFile } from 'node:fs/promises';
import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { LIMITS } from '#domain/values/limits.js';
import api from './routes/api.js';
import { refuseUnencrypted } from './routes/encryption.js';
import { replyWithError } from './routes/errors.js';
import webApp from './routes/webApp.js';
import { keepDailyBackups } from './services/upkeep/dailyBackups.js';
import { openWithBackup } from './services/upkeep/withDatabase.js';

const SECURITY_HEADERS = {
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'self'"],
            // React Native's web build and the printed documents style themselves inline.
            styleSrc: ["'self'", "'unsafe-inline'"],
            imgSrc: ["'self'", 'blob:', 'data:'],
            fontSrc: ["'self'", 'blob:', 'data:'],
            connectSrc: ["'self'", 'blob:', 'data:'],
            objectSrc: ["'none'"],
            baseUri: ["'self'"],
            formAction: ["'self'"],
            frameAncestors: ["'self'"],
        },
    },
};

// Records are mostly random ids, so higher levels cost time and save few bytes.
const COMPRESSION = {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1, [zlib.BROTLI_PARAM_LGWIN]: 20 } },
    zlibOptions: { level: 3 },
    // A whole page of records is compressed in one call. As streams, a crowd's pages would all be in memory at once.
    syncThreshold: LIMITS.requestBytes,
};

// Parsing can take a hundred times a body's size in memory, so a route that needs more than this says so.
const SMALL_BODY_BYTES = 8 * 1024;

// Long enough for a full push over a weak network; a stalled upload is then let go.
const REQUEST_TIMEOUT_MS = 300_000;

/** The Fastify app on an open, migrated database, ready but not listening. Closing it closes the database. */
export async function createApp(settings) {
    const { tls, trustProxy } = settings;
    const https = tls && { cert: await readFile(tls.certFile), key: await readFile(tls.keyFile) };
    const database = await openWithBackup(settings);
    const stopBackups = settings.backsUpDaily ? await keepDailyBackups(database, settings) : null;
    const app = Fastify({
        bodyLimit: SMALL_BODY_BYTES,
        https,
        trustProxy,
        requestTimeout: REQUEST_TIMEOUT_MS,
        logger: { level: 'error' },
        frameworkErrors: replyWithError,
    });
    app.addHook('onClose', async () => {
        await stopBackups?.();
        await database.close();
    });
    app.setErrorHandler(replyWithError);
    if (trustProxy) app.addHook('onRequest', refuseUnencrypted);
    await app.register(helmet, SECURITY_HEADERS);
    await app.register(compress, COMPRESSION);
    await app.register(api, { database, settings });
    await app.register(webApp, { webDir: settings.webDir });
    return app.ready();
}
