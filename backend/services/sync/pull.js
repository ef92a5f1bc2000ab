import { randomUUID } from 'node:crypto';
import { LIMITS } from '#domain/values/limits.js';
import { updateAccount } from '../../database/accounts.js';
import { recordQueries } from '../../database/records.js';
import ApiError from '../ApiError.js';
import { hasGoneBack, readHead } from './epoch.js';
import { stampFromText, stampToText } from './stamp.js';

const PAGE_CHARACTERS = 4_000_000;

const sum = (tables, pick) => tables.reduce((total, table) => total + Number(pick(table)), 0);

async function readPage(queries, stamps, limit) {
    const tables = await queries.changedBetween(stamps, limit);
    const count = sum(tables, (table) => table.count);
    const characters = sum(tables, (table) => table.bodies.length);
    if (characters <= PAGE_CHARACTERS) return { tables, isFull: count === limit };
    return readPage(queries, stamps, Math.floor((count * PAGE_CHARACTERS) / characters));
}

async function currentHead(sql, ownerId, query) {
    const head = await readHead(sql, ownerId);
    if (!(await hasGoneBack(sql, head, query))) return head;
    await updateAccount(sql, ownerId, { rewind: randomUUID() });
    return readHead(sql, ownerId);
}

/** The next page of an account's records after the timestamp `since`, as the bytes of its JSON. */
export async function pullPage(sql, ownerId, { since = stampToText(0), limit, format = 1, ...heard }) {
    // Read first, and no later row is sent: rows must never go out under another time's epoch or format.
    const head = await currentHead(sql, ownerId, heard);
    if (format < head.format) throw new ApiError('update_required');
    const queries = recordQueries(sql, ownerId);
    const stamps = { after: stampFromText(since), upTo: head.lastStamp };
    // A client of another epoch will start again, and has no use for this page.
    const mustRestart = (heard.epoch ?? head.epoch) !== head.epoch;
    const isWanted = stamps.after < stamps.upTo && !mustRestart;
    const { tables = [], isFull } = isWanted ? await readPage(queries, stamps, limit ?? LIMITS.recordsPerPage) : {};
    const last = Math.max(...tables.map((table) => Number(table.last_stamp)));
    const more = mustRestart || (!!isFull && last < head.lastStamp);
    const left = isFull && more && limit ? await queries.countAfter(last) : undefined;
    const rest = JSON.stringify({ next: tables.length > 0 ? stampToText(last) : since, more, epoch: head.epoch, left });
    // Bodies are stored as the JSON that is sent, so a page is joined and never parsed.
    const lists = tables.flatMap(({ table_name, bodies }, at) => [`${at ? ',' : ''}"${table_name}":[`, bodies, ']']);
    const parts = ['{"records":{', ...lists, `},${rest.slice(1)}`];
    return Buffer.concat(parts.map((part) => (Buffer.isBuffer(part) ? part : Buffer.from(part))));
}
