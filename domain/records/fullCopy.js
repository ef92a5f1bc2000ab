import * as v from 'valibot';
import { checkWrite } from './checkWrite.js';
import { timestampSchema, uuidSchema } from './fields.js';
import { recordSet } from './recordSet.js';
import Refusal from './Refusal.js';
import { TABLE_NAMES, TABLES } from './tables.js';

const eachTable = (rowsOf) => Object.fromEntries(TABLE_NAMES.map((table) => [table, rowsOf(table)]));

/** An account as JSON, in the API's own shape. Deleted records stand apart: a booking's history still names them. */
export const writeFullCopy = (records) =>
    JSON.stringify({
        records: eachTable(records.all),
        deleted: eachTable((table) => records.tables[table]?.everyRow().filter((row) => row.deleted_at) ?? []),
    });

const rowsByTable = v.record(v.string(), v.custom(Array.isArray));
const copyShape = v.object({ records: rowsByTable, deleted: v.optional(rowsByTable, {}) });
const time = v.pipe(
    timestampSchema,
    v.transform((text) => new Date(text).toISOString()),
);
const rowShape = v.looseObject({
    id: uuidSchema,
    created_at: time,
    updated_at: time,
    stamps: v.optional(v.record(v.string(), time)),
});

const damaged = (at) => new Refusal('copy_damaged', { values: { row: at + 1 } });

function readRow(table, sent, at) {
    const { output: row, success } = v.safeParse(rowShape, sent);
    if (!success) throw damaged(at);
    const { id, owner_id, created_at, updated_at, stamps, ...fields } = row;
    const fault = checkWrite(table, fields, { isNew: true });
    if (fault?.error.startsWith('unknown_')) throw new Refusal('copy_newer');
    if (fault) throw damaged(at);
    return row;
}

/** A copy without its deleted records can hold weak links to them, which the server would refuse. */
function withKnownLinks(copy, table, row, at) {
    const broken = TABLES[table].links.filter((link) => row[link.field] && !copy.stored(link.table, row[link.field]));
    if (broken.some(({ field, weak }) => !weak || TABLES[table].fields[field].required)) throw damaged(at);
    return broken.length > 0 ? { ...row, ...Object.fromEntries(broken.map(({ field }) => [field, null])) } : row;
}

function parse(text) {
    try {
        return v.parse(copyShape, JSON.parse(text.replace(/^\uFEFF/, '')));
    } catch {
        throw new Refusal('not_a_copy');
    }
}

/** The records of a full copy, every one checked, or a Refusal. A damaged row is named by its place in the file. */
export function readFullCopy(text) {
    const { records, deleted } = parse(text);
    const listed = [records, deleted]
        .flatMap((part) => Object.entries(part))
        .flatMap(([table, rows]) => rows.map((row) => ({ table, row })))
        .map(({ table, row }, at) => ({ table, at, row: readRow(table, row, at) }));
    if (listed.length === 0) throw new Refusal('copy_empty');
    const setOf = (rowOf) =>
        recordSet().withRows(eachTable((table) => listed.filter((entry) => entry.table === table).map(rowOf)));
    const copy = setOf(({ row }) => row);
    return setOf(({ table, row, at }) => withKnownLinks(copy, table, row, at));
}
