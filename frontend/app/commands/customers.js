import Refusal from '@catering/domain/records/Refusal.js';
import { customerWithPhone } from '@catering/domain/rules/customers.js';
import { command } from './command.js';

/** `{ id?, fields }` → id. A number that another customer has is refused, with that customer's `id` and `name`. */
export const saveCustomer = command(({ records, change, newId }, { id = newId(), fields }) => {
    const saved = records.get('customer', id);
    for (const field of ['phone', 'alt_phone']) {
        // Two offline phones can leave one number on two customers; both must stay editable.
        const holder = fields[field] !== saved?.[field] && customerWithPhone(records, fields[field], id);
        if (holder) throw new Refusal('phone_taken', { field, values: { id: holder.id, name: holder.name } });
    }
    change.put('customer', id, fields);
    return id;
});
