import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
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
    const folder = await mkdtemp(path.join(SCRATCH, 'catering-test-'));
    const dataDir = path.join(folder, 'data');
    const settings = { ...readSettings({}), dataDir, passwordCost: { N: 16, r: 1, p: 1 } };
    let app = await createApp(settings);
    let backups = 0;
    async function whileStopped(job) {
        await app.close();
        await job();
        app = await createApp(settings);
    }
    async function empty() {
        for (const name of await readdir(dataDir)) await rm(path.join(dataDir, name), { recursive: true });
    }
    return {
        async send({ method, url, data, params, token }) {
            const query = Object.fromEntries(Object.entries(params ?? {}).filter(([, value]) => value));
            const headers = token ? { authorization: `Bearer ${token}` } : {};
            const reply = await app.inject({ method, url, query, headers, payload: data });
            const date = Math.floor(Date.now() / 1000) * 1000;
            return { status: reply.statusCode, data: reply.body && reply.json(), date };
        },
        restart: () => whileStopped(() => {}),
        wipe: () => whileStopped(empty),
        /** Resolves to a function that puts this copy of the data folder back, as a virtual machine's snapshot does. */
        async snapshot() {
            const copy = path.join(folder, `snapshot-${backups++}`);
            await whileStopped(() => cp(dataDir, copy, { recursive: true }));
            return () => whileStopped(() => empty().then(() => cp(copy, dataDir, { recursive: true })));
        },
        /** Resolves to a function that restores this backup. */
        async backUp() {
            const file = path.join(folder, `backup-${backups++}.sqlite`);
            await backUp(settings, file);
            return () => restore(settings, file);
        },
        async close() {
            await app.close();
            await rm(folder, { recursive: true });
        },
    };
}
