// A small client of the server's API, for the demo, the tests and the benchmark.
import { randomUUID } from 'node:crypto';
import { FORMAT } from '#domain/records/format.js';
import { TABLE_NAMES } from '#domain/records/tables.js';
import { LIMITS } from '#domain/values/limits.js';

// So that a full push stays far below the size limit of a request.
const WRITES_PER_CHANGE = 20;

async function call(url, { token, body }) {
    const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${url} answered ${response.status} ${await response.text()}`);
    return response.json();
}

/** Returns the account that the other functions take: `{ url, email, password, token, owner_id, recovery_code }`. */
export async function signUp(url, { email = `${randomUUID()}@example.com`, password = 'puran-poli-2' } = {}) {
    return { url, email, password, ...(await call(`${url}/auth/signup`, { body: { email, password } })) };
}

// TABLE_NAMES lists each table after those that it links to.
function changesOf(rowsByTable) {
    const now = new Date().toISOString();
    const changes = [];
    for (const table of new Set([...TABLE_NAMES, ...Object.keys(rowsByTable)])) {
        for (const { id = randomUUID(), created_at = now, ...fields } of rowsByTable[table] ?? []) {
            const last = changes.at(-1);
            if (last?.updated_at !== created_at || last.writes.length === WRITES_PER_CHANGE) {
                changes.push({ id: randomUUID(), updated_at: created_at, writes: [] });
            }
            changes.at(-1).writes.push({ table, id, fields });
        }
    }
    return changes;
}

/** Writes `{ booking: [{ id?, created_at?, ...fields }] }` to the account, and throws if the server refuses a row. */
export async function pushRecords({ url, token }, rowsByTable) {
    const queue = changesOf(rowsByTable);
    while (queue.length) {
        const changes = queue.splice(0, LIMITS.changesPerPush);
        const { results } = await call(`${url}/sync`, { token, body: { changes } });
        const refused = results.findIndex(({ status }) => status !== 200);
        if (refused < 0) continue;
        throw new Error(`Refused: ${JSON.stringify({ ...results[refused], writes: changes[refused].writes })}`);
    }
}

/** The account's live records as the server holds them, `{ booking: [...] }`, with a list for every table. */
export async function pullRecords({ url, token }) {
    const pages = [await call(`${url}/sync?format=${FORMAT}`, { token })];
    while (pages.at(-1).more) {
        pages.push(
            await call(`${url}/sync?format=${FORMAT}&since=${encodeURIComponent(pages.at(-1).next)}`, { token }),
        );
    }
    const liveRows = (table) => pages.flatMap(({ records }) => records[table] ?? []).filter((row) => !row.deleted_at);
    return Object.fromEntries(TABLE_NAMES.map((table) => [table, liveRows(table)]));
}
