import { checkNewRecord } from './checkWrite.js';
import { TABLES } from './tables.js';

// Times are compared as text, so every one must be in the form of Date#toISOString.

/** When a field of a record was last written. */
export const fieldTime = (record, field) => record.stamps?.[field] ?? record.created_at;

// Two phones can create the same derived record; what one left blank must not beat what the other filled in.
// A number left blank is stored as 0, which only another creation of the record may take for a blank.
function wasLeftBlank(record, field, { table, fields }) {
    if (field === 'deleted_at' || record.stamps?.[field] || record[field] !== TABLES[table].defaults[field])
        return false;
    return record[field] === null || (record[field] === 0 && !checkNewRecord(table, fields));
}

function wins(record, field, write, at) {
    const writtenAt = fieldTime(record, field);
    if (at > writtenAt) return true;
    // The same value at no later time is no news, so sending a record back after a restore leaves it as it is.
    if ((write.fields[field] ?? TABLES[write.table].defaults[field]) === record[field]) return false;
    return at === writtenAt || wasLeftBlank(record, field, write);
}

/**
 * Last write wins, field by field; on a tie the later arrival wins. Null in a field with a default means that default.
 * Returns the merged record, or `record` itself when the whole write is outdated or repeated.
 */
export function mergeWrite(record, write, at, ownerId) {
    const { table, id, fields } = write;
    const { defaults } = TABLES[table];
    if (!record) {
        const created = { id, owner_id: ownerId, created_at: at, updated_at: at, ...defaults };
        for (const field in fields) created[field] = fields[field] ?? defaults[field];
        return created;
    }
    const winners = Object.keys(fields).filter((field) => wins(record, field, write, at));
    if (winners.length === 0) return record;
    const merged = { ...record, stamps: { ...record.stamps } };
    if (at > record.updated_at) merged.updated_at = at;
    for (const field of winners) {
        merged[field] = fields[field] ?? defaults[field];
        merged.stamps[field] = at;
    }
    return merged;
}
