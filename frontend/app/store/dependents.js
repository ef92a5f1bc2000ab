import { checkNewRecord } from '@catering/domain/records/checkWrite.js';
import { TABLES } from '@catering/domain/records/tables.js';

/** The changes in the outbox that build on a record which only the change `id` makes, directly or through others. */
export function dependentsOf({ confirmed, outbox }, id) {
    const isMade = new Map(); // for each record that only the outbox makes: whether a change that stays makes it
    const dependents = [];
    for (const change of outbox) {
        const writes = change.writes.filter(({ table }) => Object.hasOwn(TABLES, table));
        const made = writes
            .filter((write) => !confirmed.stored(write.table, write.id) && !checkNewRecord(write.table, write.fields))
            .map((write) => `${write.table}/${write.id}`);
        const needed = writes.flatMap((write) => [
            `${write.table}/${write.id}`,
            ...TABLES[write.table].links.map(({ table, field }) => `${table}/${write.fields[field]}`),
        ]);
        const isStranded = needed.some((key) => isMade.get(key) === false && !made.includes(key));
        if (isStranded) dependents.push(change);
        for (const key of made) isMade.set(key, isMade.get(key) || !(isStranded || change.id === id));
    }
    return dependents;
}
