import { accountService } from '../services/accounts.js';
import { healthCheck } from '../services/health.js';
import { accountRoutes, signInRoutes } from './accounts.js';
import jobRoutes from './jobs.js';
import { acceptJsonOrNothing } from './jsonBodies.js';
import mediaRoutes from './media.js';
import syncRoutes from './sync.js';

/** Everything registered here needs a token, which is checked before the body is read. */
async function privateRoutes(app, { database, accounts, settings }) {
    app.decorateRequest('token', '');
    app.decorateRequest('ownerId', '');
    app.addHook('onRequest', async (request) => {
        request.token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
        request.ownerId = await accounts.ownerOf(request.token);
    });
    app.register(accountRoutes, { accounts });
    app.register(syncRoutes, { database, settings });
    app.register(mediaRoutes, { database, settings });
    app.register(jobRoutes, { database, settings });
}

export default async function api(app, { database, settings }) {
    const accounts = accountService(database, settings);
    acceptJsonOrNothing(app);
    app.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
    });
    const checkHealth = healthCheck(database.sql);
    app.get('/health', () => checkHealth().then(() => ({ status: 'ok' })));
    app.register(signInRoutes, { accounts });
    app.register(privateRoutes, { database, accounts, settings });
}
