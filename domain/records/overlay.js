import { checkNewRecord } from './checkWrite.js';
import { mergeWrite } from './merge.js';
import { LINKS_TO, TABLES } from './tables.js';

/** Rows laid over `under`, which is a record set or another layer. */
function layerOver(under) {
    const patches = new Map();
    return {
        patches,
        stored: (table, id) => patches.get(table)?.get(id) ?? under.stored(table, id),
        keep: (table, row) => patches.set(table, (patches.get(table) ?? new Map()).set(row.id, row)),
    };
}

// Another phone may have deleted what a waiting change links to. The server will bring it back.
function reviveLinksOf(layer, table, row) {
    if (!row || row.deleted_at) return;
    for (const link of TABLES[table].links) {
        const target = link.weak ? undefined : layer.stored(link.table, row[link.field]);
        if (!target?.deleted_at) continue;
        const revived = { ...target, deleted_at: null };
        layer.keep(link.table, revived);
        reviveLinksOf(layer, link.table, revived);
    }
}

const knownWrites = (change) => change.writes.filter((write) => Object.hasOwn(TABLES, write.table));

function drafted(under, change, ownerId) {
    const layer = layerOver(under);
    const writes = knownWrites(change);
    for (const write of writes) {
        const before = layer.stored(write.table, write.id);
        // An edit to a record that is not here, as before the first sync ends, must not show as half a record.
        if (before || !checkNewRecord(write.table, write.fields))
            layer.keep(write.table, mergeWrite(before, write, change.updated_at, ownerId));
    }
    for (const { table, id } of writes) reviveLinksOf(layer, table, layer.stored(table, id));
    return layer;
}

/** Whether a write, as drafted, misses its record or a linked one, or deletes one that others still link to. */
function breaksLinks({ records, layer, draft }, { table, id, fields }) {
    const row = draft.stored(table, id);
    if (!row) return !fields.deleted_at;
    if (TABLES[table].links.some(({ field, table: to }) => fields[field] && !draft.stored(to, fields[field])))
        return true;
    if (!fields.deleted_at || !row.deleted_at) return false;
    return LINKS_TO[table].some((link) =>
        [...records.where(link.table, link.field, id), ...(layer.patches.get(link.table)?.values() ?? [])].some(
            (holder) => {
                const now = draft.stored(link.table, holder.id);
                return !now.deleted_at && now[link.field] === id;
            },
        ),
    );
}

/** `records` as the server will have them once it has applied `changes`. One that it will refuse is left out whole. */
export function layOver(records, changes, ownerId) {
    const layer = layerOver(records);
    for (const change of changes) {
        const draft = drafted(layer, change, ownerId);
        if (knownWrites(change).some((write) => breaksLinks({ records, layer, draft }, write))) continue;
        for (const [table, rows] of draft.patches) rows.forEach((row) => layer.keep(table, row));
    }
    return records.patched(layer.patches);
}

/** `records` with a change that is still being built, and whose links need not hold yet. */
export const layOverUnchecked = (records, change, ownerId) =>
    records.patched(drafted(records, change, ownerId).patches);
