import { after, before, beforeEach } from 'node:test';
import { change, wedding } from './changes.js';
import { newOwner, startTestServer } from './testServer.js';

/** Starts a server for the file, and gives each test a new `owner` who saved a wedding at minute 0. */
export function syncSuite() {
    const suite = {};
    before(async () => {
        suite.server = await startTestServer();
    });
    after(() => suite.server.close());
    beforeEach(async () => {
        Object.assign(suite, wedding(), { owner: await newOwner(suite.server) });
        await suite.owner.push(change(0, ...suite.all));
    });
    return suite;
}
