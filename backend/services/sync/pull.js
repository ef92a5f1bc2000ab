import { currentEpoch } from '../../database/installation.js';
import { recordQueries } from '../../database/records.js';
import { stampFromText, stampToText } from './stamp.js';

export const PAGE_RECORDS = 5000;
const PAGE_CHARACTERS = 4_000_000;

const sum = (tables, pick) => tables.reduce((total, table) => total + Number(pick(table)), 0);

async function readPage(queries, stamp, limit) {
    const tables = await queries.changedAfter(stamp, limit);
    const count = sum(tables, (table) => table.count);
    const characters = sum(tables, (table) => table.bodies.length);
    if (characters <= PAGE_CHARACTERS) return { tables, more: count === limit };
    return readPage(queries, stamp, Math.floor((count * PAGE_CHARACTERS) / characters));
}

/** The next page of an account's records after the timestamp `since`, as the bytes of its JSON. */
export async function pullPage(sql, ownerId, since = stampToText(0)) {
    // Read first: rows from before a restore must never go out under the epoch that follows it.
    const epoch = await currentEpoch(sql);
    const { tables, more } = await readPage(recordQueries(sql, ownerId), stampFromText(since), PAGE_RECORDS);
    const next = tables.length > 0 ? stampToText(Math.max(...tables.map((table) => Number(table.last_stamp)))) : since;
    // Bodies are stored as the JSON that is sent, so a page is joined and never parsed.
    const lists = tables.flatMap(({ table_name, bodies }, at) => [`${at ? ',' : ''}"${table_name}":[`, bodies, ']']);
    const parts = ['{"records":{', ...lists, `},"next":"${next}","more":${more},"epoch":"${epoch}"}`];
    return Buffer.concat(parts.map((part) => (Buffer.isBuffer(part) ? part : Buffer.from(part))));
}
