import { checkNewRecord } from '#domain/records/checkWrite.js';
import { fieldTime, mergeWrite } from '#domain/records/merge.js';
import { TABLES } from '#domain/records/tables.js';
import ApiError from '../ApiError.js';
import { heldBy } from './links.js';

const onlyDeletes = ({ fields }) => Boolean(fields.deleted_at) && Object.keys(fields).length === 1;

function refuseEdit(record, { table, fields }) {
    const edited = Object.keys(fields).find((name) => (fields[name] ?? TABLES[table].defaults[name]) !== record[name]);
    if (edited) throw new ApiError('append_only', edited);
}

function applyWrite(records, write, change, ownerId) {
    const { table, key, fields } = write;
    const before = records.get(key);
    if (before && TABLES[table].appendOnly) return refuseEdit(before.record, write);
    if (!before) {
        // Its creation was refused or discarded, so it is as gone as the owner wants it.
        if (onlyDeletes(write)) return;
        const fault = checkNewRecord(table, fields);
        if (fault) throw new ApiError(fault.error, fault.field);
    }
    const record = mergeWrite(before?.record, write, change.at, ownerId);
    if (record === before?.record) return;
    // A record stays with the change that first deleted it: a dish dropped last week must not return with its booking.
    records.put(key, { table, record, deletedIn: record.deleted_at ? (before?.deletedIn ?? write.deletion) : null });
}

function bringBack(records, key, now) {
    const { table, record } = records.get(key);
    // Another server's clock may be ahead of this one's, and the revival must win all the same.
    const deletedAt = fieldTime(record, 'deleted_at');
    const write = { table, id: record.id, fields: { deleted_at: null } };
    records.put(key, { table, record: mergeWrite(record, write, deletedAt > now ? deletedAt : now), deletedIn: null });
    return records.get(key);
}

/** Brings back what the drafted records link to, what was deleted with that, and so on. */
async function reviveLinked(records, deletedHere, now) {
    let targets = records.drafted().flatMap(([, entry]) => heldBy(entry));
    while (targets.length > 0) {
        await records.loadDeletions(targets);
        const deletions = new Set(targets.filter((key) => !deletedHere.has(key)).map((key) => records.deletionOf(key)));
        targets = [];
        for (const deletion of deletions) {
            if (deletion === null) continue;
            for (const key of await records.loadDeletedIn(deletion))
                targets.push(...heldBy(bringBack(records, key, now)));
        }
    }
}

/** Drafts one change in the working set, or throws the ApiError that refuses it. */
export async function applyChange(records, change, { ownerId, now }) {
    for (const write of change.writes) applyWrite(records, write, change, ownerId);

    // Links are checked after all the writes, so their order within a change does not matter.
    for (const { links } of change.writes) {
        const unknown = links.find(({ target }) => records.deletionOf(target) === undefined);
        if (unknown) throw new ApiError('unknown_link', unknown.field);
    }

    const deletes = change.writes.filter(({ key, deletion }) => records.get(key)?.deletedIn === deletion);
    if (records.mayHoldDeleted()) await reviveLinked(records, new Set(deletes.map(({ key }) => key)), now);

    if (deletes.some(({ key }) => records.get(key).deletedIn && records.isHeld(key)))
        throw new ApiError('still_linked');
}
