import { checkWrite } from './checkWrite.js';
import { mergeWrite } from './merge.js';
import { TABLES } from './tables.js';

/** `records` as the server will have them once it has applied `changes`. */
export function layOver(records, changes, ownerId) {
    const patches = new Map();
    const stored = (table, id) => patches.get(table)?.get(id) ?? records.stored(table, id);
    const keep = (table, row) => patches.set(table, (patches.get(table) ?? new Map()).set(row.id, row));

    // Another phone may have deleted what a waiting change links to. The server will bring it back.
    function reviveLinksOf(table, row) {
        if (!row || row.deleted_at) return;
        for (const link of TABLES[table].links) {
            const target = link.weak ? undefined : stored(link.table, row[link.field]);
            if (!target?.deleted_at) continue;
            const revived = { ...target, deleted_at: null };
            keep(link.table, revived);
            reviveLinksOf(link.table, revived);
        }
    }

    for (const change of changes) {
        const writes = change.writes.filter((write) => Object.hasOwn(TABLES, write.table));
        for (const write of writes) {
            const before = stored(write.table, write.id);
            // An edit to a record that is not here, as before the first sync ends, must not show as half a record.
            if (!before && checkWrite(write.table, write.fields, { isNew: true })?.error === 'required') continue;
            keep(write.table, mergeWrite(before, write, change.updated_at, ownerId));
        }
        for (const { table, id } of writes) reviveLinksOf(table, stored(table, id));
    }
    return records.patched(patches);
}
