import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { startStandIn } from '../../tests/support/standIn.js';

export const PASSWORD = 'puran poli 21';

async function administer(statement) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** The stand-in on an empty database of its own: SQLite, or PostgreSQL when TEST_DATABASE_URL is set. */
export async function startTestServer(options) {
    if (!process.env.TEST_DATABASE_URL) return startStandIn(options);
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    const databaseUrl = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
    const server = await startStandIn({ ...options, databaseUrl });
    return { ...server, close: () => server.close().then(() => administer(`drop database ${name}`)) };
}

export function scratchFolder(test) {
    const folder = mkdtempSync(path.join(tmpdir(), 'catering-'));
    test.after(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

/** One JSON request. A string body goes as it is. */
export async function call(server, method, route, { body, token } = {}) {
    const response = await fetch(server.url + route, {
        method,
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

/** Signs up a new owner and returns the sign-up's reply with that owner's calls. */
export async function newOwner(server, email = `${randomUUID()}@example.com`) {
    const { body: account } = await call(server, 'POST', '/auth/signup', { body: { email, password: PASSWORD } });
    const send = (method, route, body) => call(server, method, route, { body, token: account.token });
    const pull = async (since) => (await send('GET', since ? `/sync?since=${since}` : '/sync')).body;
    const push = async (...changes) => (await send('POST', '/sync', { changes })).body.results;
    return {
        ...account,
        email,
        send,
        pull,
        push,
        /** Pushes, and gives each change's error code, or 200. */
        outcomes: async (...changes) => (await push(...changes)).map(({ status, error }) => error ?? status),
        read: async ({ table, id }) => (await pull()).records[table]?.find((record) => record.id === id),
    };
}
