import { TABLES } from './tables.js';

// Times are compared as text, so every one must be in the form of Date#toISOString.

/** When a field of a record was last written. */
export const fieldTime = (record, field) => record.stamps?.[field] ?? record.created_at;

// Two phones can create the same derived record; what one left blank must not beat what the other filled in.
const wasNeverSet = (record, field) => field !== 'deleted_at' && record[field] === null && !record.stamps?.[field];

/**
 * Last write wins, field by field; on a tie the later arrival wins. Null in a field with a default means that default.
 * Returns the merged record, or `record` itself when the whole write is outdated.
 */
export function mergeWrite(record, { table, id, fields }, at, ownerId) {
    const { defaults } = TABLES[table];
    if (!record) {
        const created = { id, owner_id: ownerId, created_at: at, updated_at: at, ...defaults };
        for (const field in fields) created[field] = fields[field] ?? defaults[field];
        return created;
    }
    const winners = Object.keys(fields).filter((field) => at >= fieldTime(record, field) || wasNeverSet(record, field));
    if (winners.length === 0) return record;
    const merged = { ...record, stamps: { ...record.stamps } };
    if (at > record.updated_at) merged.updated_at = at;
    for (const field of winners) {
        merged[field] = fields[field] ?? defaults[field];
        merged.stamps[field] = at;
    }
    return merged;
}
