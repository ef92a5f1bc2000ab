import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '../../backend/createApp.js';
import { backUp, restore } from '../../backend/services/upkeep/backup.js';
import { readSettings } from '../../backend/settings.js';

const SCRATCH = existsSync('/dev/shm') ? '/dev/shm' : tmpdir();

/**
 * The real server on a SQLite file, which can be restarted, backed up and restored. `send` is a phone's, without the
 * socket, so that the server's time can be a mocked Date.
 */
export async function serverOnDisk() {
    const dataDir = await mkdtemp(path.join(SCRATCH, 'catering-test-'));
    const settings = { ...readSettings({}), dataDir, passwordCost: { N: 16, r: 1, p: 1 } };
    let app = await createApp(settings);
    let backups = 0;
    return {
        async send({ method, url, data, params, token }) {
            const query = params?.since ? { since: params.since } : {};
            const headers = token ? { authorization: `Bearer ${token}` } : {};
            const reply = await app.inject({ method, url, query, headers, payload: data });
            const date = Math.floor(Date.now() / 1000) * 1000;
            return { status: reply.statusCode, data: reply.body && reply.json(), date };
        },
        async restart() {
            await app.close();
            app = await createApp(settings);
        },
        /** Resolves to a function that restores this backup. */
        async backUp() {
            const file = path.join(dataDir, `backup-${backups++}.sqlite`);
            await backUp(settings, file);
            return () => restore(settings, file);
        },
        async close() {
            await app.close();
            await rm(dataDir, { recursive: true });
        },
    };
}
