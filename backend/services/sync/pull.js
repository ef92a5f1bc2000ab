import { currentEpoch } from '../../database/installation.js';
import { recordQueries } from '../../database/records.js';
import { stampFromText, stampToText } from './stamp.js';

export const PAGE_RECORDS = 5000;
const PAGE_CHARACTERS = 4_000_000;

function firstPageOf(rows) {
    let characters = 0;
    const end = rows.findIndex(
        ({ body }, index) => index === PAGE_RECORDS || (characters += body.length) > PAGE_CHARACTERS,
    );
    return end === -1 ? rows : rows.slice(0, end);
}

// Bodies are stored as the JSON that is sent, so a page is joined and never parsed.
function recordsJson(rows) {
    const bodiesByTable = {};
    for (const { table_name, body } of rows) (bodiesByTable[table_name] ??= []).push(body);
    const lists = Object.entries(bodiesByTable).map(([table, bodies]) => `"${table}":[${bodies.join(',')}]`);
    return `{${lists.join(',')}}`;
}

/** The JSON text of the next page of an account's records after the timestamp `since`. */
export async function pullPage(sql, ownerId, since = stampToText(0)) {
    // Read first: rows from before a restore must never go out under the epoch that follows it.
    const epoch = await currentEpoch(sql);
    const rows = await recordQueries(sql, ownerId).changedAfter(stampFromText(since), PAGE_RECORDS + 1);
    const page = firstPageOf(rows);
    const next = page.length > 0 ? stampToText(Number(page.at(-1).stamp)) : since;
    return `{"records":${recordsJson(page)},"next":"${next}","more":${page.length < rows.length},"epoch":"${epoch}"}`;
}
