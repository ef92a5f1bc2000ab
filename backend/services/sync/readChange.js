import * as v from 'valibot';
import { checkWrite } from '#domain/records/checkWrite.js';
import { timestampSchema, uuidSchema } from '#domain/records/fields.js';
import { TABLES } from '#domain/records/tables.js';
import { LIMITS } from '#domain/values/limits.js';
import ApiError from '../ApiError.js';
import { readInput } from '../readInput.js';
import { keyOf, linksIn } from './links.js';

// A client may send a record back as it pulled it. These fields are the server's to set.
const READ_ONLY = new Set(['id', 'owner_id', 'created_at', 'updated_at', 'stamps']);

const oneCase = (id) => id.toLowerCase();
const isoTime = (timestamp) => (/\.\d{3}Z$/.test(timestamp) ? timestamp : new Date(timestamp).toISOString());
const STORED_FORM = { link: oneCase, uuid: oneCase, timestamp: isoTime };

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const changeShape = v.object({
    updated_at: timestampSchema,
    sent_back: v.optional(v.boolean()),
    writes: v.custom(Array.isArray),
});
// Read one at a time, so that the first bad write ends the work.
const writeShape = v.object({ table: v.string(), id: uuidSchema, fields: v.custom(isObject) });

function readWrite(sent, deletionOf) {
    const { table, id: sentId, fields: sentFields } = readInput(writeShape, sent);
    const fields = {};
    for (const name in sentFields) if (!READ_ONLY.has(name)) fields[name] = sentFields[name];
    const fault = checkWrite(table, fields, { isNew: false });
    if (fault) throw new ApiError(fault.error, fault.field);
    for (const name in fields) {
        const storedForm = STORED_FORM[TABLES[table].fields[name].kind];
        if (storedForm && fields[name] !== null) fields[name] = storedForm(fields[name]);
    }
    const id = oneCase(sentId);
    return { table, id, fields, key: keyOf(table, id), links: linksIn(table, fields), deletion: deletionOf(fields) };
}

/**
 * Checks all of a change that needs no stored record, and puts its ids and times in their stored form.
 * Returns `{ id, at, writes }`, or `{ id, refusal, writes: [] }`.
 */
export function readChange(sent, now) {
    const id = oneCase(sent.id);
    try {
        if (sent.writes?.length > LIMITS.writesPerChange) throw new ApiError('too_many_writes');
        const { updated_at, writes, sent_back } = readInput(changeShape, sent);
        const at = isoTime(updated_at);
        // A delete is sent back a table at a time, and only `deleted_at` tells which parts belong together.
        const deletionOf = (fields) => (sent_back && fields.deleted_at) || id;
        return { id, at: at > now ? now : at, writes: writes.map((write) => readWrite(write, deletionOf)) };
    } catch (refusal) {
        if (!(refusal instanceof ApiError)) throw refusal;
        return { id, refusal, writes: [] };
    }
}
