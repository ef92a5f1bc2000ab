import { TABLES } from '#domain/records/tables.js';

/** Names a record within its account. */
export const keyOf = (table, id) => `${table}/${id}`;

/** The links that a record or a write's fields hold, as `{ field, target, weak }` with the target's key. */
export const linksIn = (table, fields) =>
    TABLES[table].links
        .filter(({ field }) => fields[field])
        .map(({ field, table: targetTable, weak }) => ({ field, weak, target: keyOf(targetTable, fields[field]) }));

/** The keys of the records that this one keeps alive: none, once it is deleted. */
export function heldBy({ table, record }) {
    if (record.deleted_at) return [];
    return linksIn(table, record)
        .filter(({ weak }) => !weak)
        .map(({ target }) => target);
}
