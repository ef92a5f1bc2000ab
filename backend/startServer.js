import { createApp } from './createApp.js';
import { readSettings } from './settings.js';

/** Starts the server and resolves to `{ url, close() }`. A setting left out takes its default, not the environment's. */
export async function startServer(options = {}) {
    const settings = { ...readSettings({}), ...options };
    const app = await createApp(settings);
    try {
        const url = await app.listen({ port: settings.port, host: settings.host });
        return { url, close: () => app.close() };
    } catch (fault) {
        await app.close();
        throw fault;
    }
}
