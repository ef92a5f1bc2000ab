import Refusal from '@catering/domain/records/Refusal.js';
import { planDelete } from '@catering/domain/records/deletePlan.js';
import { command } from './command.js';

export const saveRecord = command(({ change, newId }, { table, id, fields }) => {
    const savedId = id ?? newId();
    change.put(table, savedId, fields);
    return savedId;
});

export const deleteRecord = command(({ records, change }, { table, id }) => {
    const { removes, links } = planDelete(records, table, id);
    if (links.length > 0) throw new Refusal('still_linked', { values: { links } });
    for (const part of removes) change.remove(part.table, part.id);
});
