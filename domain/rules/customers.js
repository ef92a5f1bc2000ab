import { sumMoney } from '../values/money.js';
import { balanceOf, functionsOf, onePerOccasion } from './occasion.js';
import { byEventTime } from './sorting.js';
import { paymentsOn } from './payments.js';

// Merging moves no booking: one record points at the other, and is read through it. So what another phone books, pays
// or reassigns meanwhile ends in the right place, and a merge can be undone.

/** The customer that a record stands for: itself, or the one that it was merged into. */
export function customerById(records, id) {
    const chain = [];
    let customer = records.stored('customer', id);
    while (customer?.merged_into && !chain.includes(customer)) {
        const next = records.get('customer', customer.merged_into);
        if (!next) return customer;
        chain.push(customer);
        customer = next;
    }
    if (!chain.includes(customer)) return customer;
    // Two phones can merge two records into each other.
    return chain.slice(chain.indexOf(customer)).reduce((first, one) => (one.id < first.id ? one : first));
}

// One phone can give a wedding to another customer while a second adds a function, so its first booking speaks for all.
function speakerFor(records, booking) {
    const first = records.get('booking', booking.occasion_id);
    return first && first.occasion_id === booking.occasion_id ? first : booking;
}

/** The record that a booking was made for, which may since have been merged into another. */
export const customerIdOf = (records, booking) => speakerFor(records, booking).customer_id;

export const customerOf = (records, booking) => customerById(records, customerIdOf(records, booking));

const standsAlone = (records, customer) => !customer.merged_into || customerById(records, customer.id) === customer;

/** The records that were merged into a customer. */
export function mergedInto(records, customerId) {
    const ids = new Set([customerId]);
    for (const id of ids) for (const other of records.where('customer', 'merged_into', id)) ids.add(other.id);
    return [...ids].slice(1).map((id) => records.get('customer', id));
}

const peopleByList = new WeakMap();

/** Every customer once. The list keeps its identity until a customer changes. */
export function allCustomers(records) {
    const all = records.all('customer');
    if (!peopleByList.has(all))
        peopleByList.set(
            all,
            all.filter((customer) => standsAlone(records, customer)),
        );
    return peopleByList.get(all);
}

/** The bookings of the customer that a record stands for, those of merged records too, in no order. */
export function bookingsOf(records, recordId) {
    const customerId = customerById(records, recordId)?.id ?? recordId;
    return [customerId, ...mergedInto(records, customerId).map(({ id }) => id)]
        .flatMap((id) => records.where('booking', 'customer_id', id))
        .filter((booking) => speakerFor(records, booking).id === booking.id)
        .flatMap((booking) => (booking.occasion_id === booking.id ? functionsOf(records, booking) : booking));
}

/** The customer who has these 10 digits as either number, other than `exceptId`. A main number comes first. */
export function customerWithPhone(records, phone, exceptId) {
    if (!phone) return undefined;
    const holders = ['phone', 'alt_phone'].flatMap((field) => records.where('customer', field, phone));
    return holders.find((holder) => holder.id !== exceptId && standsAlone(records, holder));
}

/** Another customer with one of this one's numbers, as two offline phones can make. */
export const twinOf = (records, { id, phone, alt_phone }) =>
    customerWithPhone(records, phone, id) ?? customerWithPhone(records, alt_phone, id);

/**
 * `{ bookings, payments, total, paid, due, tds, letGo, refundDue, kept }` for a customer, lists newest first.
 * Enquiries are owed nothing, and a refund due on one occasion is not set against what another owes.
 */
export function accountOf(records, customerId) {
    const bookings = bookingsOf(records, customerId).sort(byEventTime).reverse();
    const balances = onePerOccasion(bookings).map((booking) => balanceOf(records, booking));
    const firm = balances.filter(({ stage }) => stage === 'firm');
    return {
        bookings,
        payments: paymentsOn(records, bookings),
        total: sumMoney(firm, ({ total }) => total),
        paid: sumMoney(balances, ({ paid }) => paid),
        due: sumMoney(firm, ({ due }) => due),
        tds: sumMoney(firm, ({ tds }) => tds),
        letGo: sumMoney(firm, ({ letGo }) => letGo),
        kept: sumMoney(balances, ({ kept }) => kept),
        refundDue: sumMoney(balances, ({ refundDue }) => refundDue),
    };
}
