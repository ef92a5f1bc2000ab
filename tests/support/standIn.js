import { once } from 'node:events';
import { createServer, STATUS_CODES } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from '../../backend/createApp.js';
import { API_URL } from '../../backend/routes/urls.js';
import { readSettings } from '../../backend/settings.js';

// Tests sign up by the hundred, and their passwords guard nothing.
const CHEAP_PASSWORDS = { N: 16, r: 1, p: 1 };

function answerWithStatus(response, status) {
    const error = status >= 500 ? 'server_error' : STATUS_CODES[status].toLowerCase().replaceAll(' ', '_');
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify({ error }));
}

/**
 * The real server on an in-memory database, behind a network that can be made bad. `options` are the server's settings.
 * Faults last until `heal()` and touch only the API: the web app's files still load, as an installed app would open.
 *
 *   fail(503)             answers with that status, and applies nothing
 *   fail('dropRequest')   cuts the connection before the server sees the request
 *   fail('dropReply')     lets the server do the work, and cuts the connection in place of its answer
 *   delay(ms)             holds each request that long first
 *
 * `showTime(date)` moves the `Date` header, which phones go by. The server's own clock stays real. `wipe()` loses the
 * in-memory database.
 */
export async function startStandIn({ port = 0, ...options } = {}) {
    const newApp = () => createApp({ ...readSettings({}), inMemory: true, passwordCost: CHEAP_PASSWORDS, ...options });
    let app = await newApp();
    let network = {};
    let aheadMs = 0;

    const server = createServer(async (request, response) => {
        const { failure, delayMs } = API_URL.test(request.url) ? network : {};
        const { socket } = request;
        if (delayMs) await sleep(delayMs, undefined, { ref: false });
        if (!server.listening || failure === 'dropRequest') return socket.destroy();
        response.setHeader('date', new Date(Date.now() + aheadMs).toUTCString());
        if (typeof failure === 'number') return answerWithStatus(response, failure);
        if (failure === 'dropReply') socket.write = () => socket.destroy();
        app.routing(request, response);
    });
    server.keepAliveTimeout = app.server.keepAliveTimeout;
    await once(server.listen(port, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${server.address().port}`,
        fail(mode = 503) {
            if (!['dropRequest', 'dropReply'].includes(mode) && !(Number.isInteger(mode) && mode in STATUS_CODES)) {
                throw new Error(`Unknown failure: ${mode}`);
            }
            network = { ...network, failure: mode };
        },
        delay(ms) {
            network = { ...network, delayMs: ms };
        },
        showTime(date) {
            aheadMs = date - Date.now();
        },
        async wipe() {
            const lost = app;
            app = await newApp();
            await lost.close();
        },
        heal() {
            network = {};
        },
        async close() {
            server.close();
            server.closeAllConnections();
            await app.close();
        },
    };
}
