import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readSettings } from '../backend/settings.js';
import { startServer } from '../backend/startServer.js';
import { pushRecords, signUp } from './api.js';
import { demoRecords } from './demoRecords.js';

export const DEMO_SIGN_IN = { email: 'demo@example.com', password: 'puranpoli' };

async function fill(dataDir) {
    rmSync(dataDir, { recursive: true, force: true });
    const server = await startServer({ dataDir, port: 0, holdsOnlyDemo: true });
    try {
        await pushRecords(await signUp(server.url, DEMO_SIGN_IN), demoRecords());
    } finally {
        await server.close();
    }
}

/** Serves the demo's own SQLite database, never the real one. It is filled on first use, and again when `fresh`. */
export async function startDemo({ env = process.env, host = '127.0.0.1', fresh = false } = {}) {
    const settings = readSettings(env);
    const dataDir = path.join(settings.dataDir, 'catering-demo');
    const filled = path.join(dataDir, 'filled');
    if (fresh || !existsSync(filled)) {
        await fill(dataDir);
        writeFileSync(filled, '');
    }
    return startServer({ dataDir, host, port: settings.port, holdsOnlyDemo: true });
}
