import { sumMoney } from '../values/money.js';
import { cached } from '../values/caches.js';
import { newestEntryFirst } from './sorting.js';

const owedBy = (entry) => (entry.type === 'bill' ? entry.amount : -entry.amount);
const sumOwed = cached((entries) => sumMoney(entries, owedBy));
const entriesOf = (records, vendorId) => records.where('vendor_entry', 'vendor_id', vendorId);

/** Bills less payments. Below zero it is an advance. */
export const vendorBalance = (records, vendorId) => sumOwed(entriesOf(records, vendorId));

/** An advance with one vendor does not lessen what is owed to another. */
export const payablesOf = (records) =>
    sumMoney(records.all('vendor'), ({ id }) => Math.max(0, vendorBalance(records, id)));

/** A vendor's entries, newest first, each with the `balance` after it. */
export function ledgerOf(records, vendorId) {
    let balance = vendorBalance(records, vendorId);
    return [...entriesOf(records, vendorId)].sort(newestEntryFirst).map((entry) => {
        const line = { ...entry, balance };
        balance = sumMoney([balance, -owedBy(entry)]);
        return line;
    });
}
