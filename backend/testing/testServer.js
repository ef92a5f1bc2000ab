import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { FORMAT } from '#domain/records/format.js';
import { startStandIn } from '../../tests/support/standIn.js';

export const PASSWORD = 'puran poli 21';

async function administer(statement) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

async function newPostgresDatabase() {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    const databaseUrl = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
    return { databaseUrl, drop: () => administer(`drop database ${name} with (force)`) };
}

/** The stand-in on an empty database of its own: SQLite, or PostgreSQL when TEST_DATABASE_URL is set. */
export async function startTestServer(options) {
    if (!process.env.TEST_DATABASE_URL) return startStandIn(options);
    const { databaseUrl, drop } = await newPostgresDatabase();
    const server = await startStandIn({ ...options, databaseUrl });
    return { ...server, close: () => server.close().then(drop) };
}

/** The environment of a server process with an empty database, chosen in the same way, that lasts for the test. */
export async function emptyDatabase(test) {
    if (!process.env.TEST_DATABASE_URL) return { DATA_DIR: scratchFolder(test) };
    const { databaseUrl, drop } = await newPostgresDatabase();
    test.after(drop);
    return { DATABASE_URL: databaseUrl };
}

export function scratchFolder(test) {
    const folder = mkdtempSync(path.join(tmpdir(), 'catering-'));
    test.after(() => rmSync(folder, { recursive: true, force: true }));
    return folder;
}

/** One JSON request. A string body goes as it is. */
export async function call(server, method, route, { body, token, headers } = {}) {
    const response = await fetch(server.url + route, {
        method,
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }), ...headers },
        body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

/** Signs up a new owner and returns the sign-up's reply with that owner's calls. */
export async function newOwner(server, email = `${randomUUID()}@example.com`) {
    const { body: account } = await call(server, 'POST', '/auth/signup', { body: { email, password: PASSWORD } });
    return ownerOn(server, { ...account, email });
}

/** An account's calls on a server. */
export function ownerOn(server, account) {
    const send = (method, route, body) => call(server, method, route, { body, token: account.token });
    const pull = async (since) => (await send('GET', `/sync?format=${FORMAT}${since ? `&since=${since}` : ''}`)).body;
    const push = async (...changes) => (await send('POST', '/sync', { changes })).body.results;
    return {
        ...account,
        send,
        pull,
        push,
        /** Pushes, and gives each change's error code, or 200. */
        outcomes: async (...changes) => (await push(...changes)).map(({ status, error }) => error ?? status),
        read: async ({ table, id }) => (await pull()).records[table]?.find((record) => record.id === id),
    };
}

export const logIn = (server, { email }, password = PASSWORD, headers) =>
    call(server, 'POST', '/auth/login', { body: { email, password }, headers });
