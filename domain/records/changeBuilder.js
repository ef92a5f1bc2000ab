import { LIMITS } from '../values/limits.js';
import Refusal from './Refusal.js';
import { jsonBytes, PUSH_BYTES } from './changeSize.js';
import { checkWrite } from './checkWrite.js';
import { linksTo } from './deletePlan.js';
import { isUuid } from './fields.js';
import { layOverUnchecked } from './overlay.js';
import { TABLES } from './tables.js';

/** The part of `wanted` that has to be written to turn `before` into it. */
function fieldsToWrite(table, before, wanted, insisted) {
    const { defaults } = TABLES[table];
    const entries = Object.entries(wanted);
    // Another phone may hold the same derived record: blanks must not wipe its values, and it must end up live.
    if (!before) return { ...Object.fromEntries(entries.filter(([, value]) => value !== null)), deleted_at: null };
    if (before.deleted_at && !wanted.deleted_at) return wanted;
    return Object.fromEntries(
        entries.filter(([key, value]) => insisted.includes(key) || (value ?? defaults[key]) !== before[key]),
    );
}

function checkFields(before, { table, id, fields }) {
    if (!before && !isUuid(id)) throw new Refusal('invalid_value', { field: 'id' });
    const { names, fields: definitions } = TABLES[table];
    const fault = checkWrite(table, fields, { isNew: !before });
    if (fault) {
        const { min, max } = definitions[fault.field] ?? {};
        throw new Refusal(fault.error, { field: fault.field, values: { min, max } });
    }
    if (names?.some((key) => key in fields) && !names.some((key) => ({ ...before, ...fields })[key]?.trim()))
        throw new Refusal('required', { field: names[0] });
}

function checkLinks(after, { table, id, fields }) {
    const links = fields.deleted_at ? linksTo(after, table, id) : [];
    if (links.length > 0) throw new Refusal('still_linked', { values: { links } });
    for (const link of TABLES[table].links) {
        if (fields[link.field] && !after.stored(link.table, fields[link.field]))
            throw new Refusal('missing_link', { field: link.field });
    }
}

/** Collects one user action's writes, at most one a record, on top of `records`. `now` is an ISO timestamp. */
export function startChange(records, { now, ownerId }) {
    const wanted = new Map();
    let view = records;

    function want(table, id, fields, insisted = []) {
        const key = `${table}/${id}`;
        const earlier = wanted.get(key) ?? { insisted: [] };
        wanted.set(key, {
            table,
            id,
            fields: { ...earlier.fields, ...fields },
            insisted: [...earlier.insisted, ...insisted],
        });
        view = null;
    }

    function build() {
        let time = Date.parse(now);
        const writes = [];
        for (const { table, id, fields: all, insisted } of wanted.values()) {
            const before = records.stored(table, id);
            if (all.deleted_at && !records.get(table, id)) continue;
            const fields = fieldsToWrite(table, before, all, insisted);
            if (Object.keys(fields).length === 0) continue;
            writes.push({ table, id, fields });
            // However wrong the clock is, an edit is later than the version that it replaces.
            if (before?.updated_at) time = Math.max(time, Date.parse(before.updated_at) + 1);
        }
        return { updated_at: new Date(time).toISOString(), writes };
    }

    const change = {
        /** Creates a record, revives it, or writes the fields that differ. An undefined field is left alone. */
        put(table, id, fields) {
            if (!Object.hasOwn(TABLES, table)) throw new Refusal('unknown_table');
            const given = Object.entries(fields).filter(([, value]) => value !== undefined);
            want(table, id, { ...Object.fromEntries(given), deleted_at: null });
        },

        /** As `put`, but writes even what this phone already holds, so that it outdates another phone's earlier edit. */
        insist(table, id, fields) {
            change.put(table, id, fields);
            want(table, id, {}, Object.keys(fields));
        },

        remove: (table, id) => want(table, id, { deleted_at: now }),

        get records() {
            return (view ??= layOverUnchecked(records, build(), ownerId));
        },

        /** `{ updated_at, writes }`, or a Refusal for anything that the server would refuse. */
        finish() {
            const built = build();
            const { writes } = built;
            if (writes.length > LIMITS.writesPerChange || jsonBytes(built) > PUSH_BYTES)
                throw new Refusal('change_too_large');
            for (const write of writes) checkFields(records.stored(write.table, write.id), write);
            for (const write of writes) checkLinks(change.records, write);
            return built;
        },
    };
    return change;
}
