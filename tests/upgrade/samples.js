import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sqliteFileIn } from '../../backend/database/sqlite.js';
import { scratchFolder } from '../../backend/testing/testServer.js';
import { memoryStorage } from '../support/memoryStorage.js';
import { startPhone } from '../support/phone.js';
import { startStandIn } from '../support/standIn.js';

/** Opens what a release stored. Never edit a sample: a later format has to migrate it. */
export function samplesOf(release, sampledAt) {
    const sample = (name) => readFileSync(new URL(`release-${release}/${name}`, import.meta.url), 'utf8');

    function dataFolder(t) {
        const dataDir = scratchFolder(t);
        new Sqlite(sqliteFileIn(dataDir)).exec(sample('server.sql')).close();
        return dataDir;
    }

    return {
        dataFolder,
        openPhone: (url) =>
            startPhone({ url, storage: memoryStorage(Object.entries(JSON.parse(sample('phone.json')))) }),
        async openServer(t) {
            // Old jobs and tokens are cleared away, so the server must not find the sample old.
            t.mock.timers.enable({ apis: ['Date'], now: Date.parse(sampledAt) });
            const server = await startStandIn({ inMemory: false, dataDir: dataFolder(t) });
            t.after(() => server.close());
            return server;
        },
    };
}
