import { createApp } from './createApp.js';
import { readSettings } from './settings.js';

const isLoopback = (host) => /^(localhost|127(\.\d+){3}|::1)$/.test(host);

function refusePlainHttp({ host, tls, trustProxy, holdsOnlyDemo }) {
    if (isLoopback(host) || tls || trustProxy || holdsOnlyDemo) return;
    throw new Error(
        `HOST=${host} would carry passwords unencrypted. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that does TLS`,
    );
}

/** Starts the server and resolves to `{ url, close() }`. A setting left out takes its default, not the environment's. */
export async function startServer(options = {}) {
    const settings = { ...readSettings({}), ...options };
    refusePlainHttp(settings);
    const backsUpDaily = !settings.databaseUrl && !settings.inMemory && !settings.holdsOnlyDemo;
    const app = await createApp({ ...settings, backsUpDaily });
    try {
        const url = await app.listen({ port: settings.port, host: settings.host });
        return { url, close: () => app.close() };
    } catch (fault) {
        await app.close();
        throw fault;
    }
}
