import { fieldTime } from '@catering/domain/records/merge.js';
import { TABLE_NAMES } from '@catering/domain/records/tables.js';

const NOT_FIELDS = new Set(['id', 'owner_id', 'created_at', 'updated_at', 'stamps']);

// Even with the longest notes, this many writes fit one request.
const WRITES_PER_CHANGE = 250;

function addWrite(byTime, time, table, { id }, fields) {
    if (!byTime.has(time)) byTime.set(time, []);
    byTime.get(time).push({ table, id, fields });
}

function asChanges(byTime) {
    const changes = [];
    for (const time of [...byTime.keys()].sort()) {
        const writes = byTime.get(time);
        for (let at = 0; at < writes.length; at += WRITES_PER_CHANGE)
            changes.push({ updated_at: time, writes: writes.slice(at, at + WRITES_PER_CHANGE) });
    }
    return changes;
}

/**
 * The changes that give a restored server what this phone `held` and the server lacks, each field under its own time:
 * first the missing records, table by table so that links hold, then the later edits and deletes as they happened.
 */
export function changesToSendBack(held, restored) {
    const creations = [];
    const edits = new Map();
    for (const table of new Set([...TABLE_NAMES, ...Object.keys(held.tables)])) {
        const created = new Map();
        for (const row of held.tables[table]?.everyRow() ?? []) {
            const theirs = restored.stored(table, row.id);
            const names = Object.keys(row).filter((name) => !NOT_FIELDS.has(name));
            const pick = (some) => Object.fromEntries(some.map((name) => [name, row[name]]));
            if (!theirs)
                addWrite(created, row.created_at, table, row, pick(names.filter((name) => row[name] !== null)));
            const newer = names.filter(
                (name) => fieldTime(row, name) > (theirs ? fieldTime(theirs, name) : row.created_at),
            );
            for (const time of new Set(newer.map((name) => fieldTime(row, name))))
                addWrite(edits, time, table, row, pick(newer.filter((name) => fieldTime(row, name) === time)));
        }
        creations.push(asChanges(created));
    }
    // Reversed, a delete that spans several changes takes the linking records before the linked.
    for (const writes of edits.values()) writes.reverse();
    return [...creations.flat(), ...asChanges(edits)];
}
