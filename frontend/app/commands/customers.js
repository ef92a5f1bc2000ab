import Refusal from '@catering/domain/records/Refusal.js';
import { bookingsOf, customerById, customerWithPhone, mergedInto } from '@catering/domain/rules/customers.js';
import { LIMITS } from '@catering/domain/values/limits.js';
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

/**
 * The booking form's new customer. The id is never derived from the number: another phone may be booking the person
 * whose number this is by mistake. Two records of one person are offered for merging.
 */
export function writeCustomer({ change, newId }, { customer_name: name, customer_phone: phone }) {
    const id = newId();
    change.put('customer', id, { name, phone });
    return id;
}

/** `{ keepId, dropId, keepsNumber? }`: one customer, under the first one's name, with any details that it lacked. */
export const mergeCustomers = command(({ records, change }, { keepId, dropId, keepsNumber = true }) => {
    const [kept, dropped] = [keepId, dropId].map((id) => customerById(records, id));
    if (kept === dropped) return;
    const own = [kept.phone, kept.alt_phone];
    const numbers = [keepsNumber && dropped.phone, dropped.alt_phone].filter((one) => one && !own.includes(one));
    const notes = [...new Set([kept.notes, dropped.notes].filter(Boolean))].join('\n');
    change.put('customer', kept.id, {
        alt_phone: kept.alt_phone ?? numbers[0],
        notes: notes && notes.length <= LIMITS.note ? notes : undefined,
        ...Object.fromEntries(['language', 'address', 'gstin'].map((field) => [field, kept[field] ?? dropped[field]])),
    });
    change.put('customer', dropped.id, { merged_into: kept.id });
});

/** Makes a merged record a customer again, with the bookings that were made for it. */
export const separateCustomer = command(({ records, change }, { id }) => {
    const pair = [records.stored('customer', id), customerById(records, id)];
    const [merged, kept] = pair;
    const isLent = (one) =>
        one.alt_phone === (one === kept ? merged : kept).phone || (one === kept && one.alt_phone === merged.alt_phone);
    for (const one of pair)
        change.put('customer', one.id, { merged_into: null, alt_phone: isLent(one) ? null : undefined });
});

export const deleteCustomer = command(({ records, change }, { id }) => {
    const count = bookingsOf(records, id).length;
    if (count > 0) throw new Refusal('still_linked', { values: { links: [{ table: 'booking', count }] } });
    for (const merged of mergedInto(records, id)) change.remove('customer', merged.id);
    change.remove('customer', id);
});
