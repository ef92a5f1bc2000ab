import { fieldTime } from '../records/merge.js';
import { dayOf } from '../values/day.js';
import { subtractMoney, sumMoney } from '../values/money.js';
import { historyOf } from './bookingLog.js';
import { balanceOf, functionsOf } from './occasion.js';
import { adjustmentsOn, isReceipt, paymentsOn } from './payments.js';
import { descending } from './sorting.js';

// The log has the time even when the same day and amount are agreed again, which writes no field.
const agreedAt = (records, booking) =>
    [
        fieldTime(booking, 'next_due_on'),
        fieldTime(booking, 'next_due_amount'),
        historyOf(records, booking, 'instalment_set')[0]?.created_at,
    ]
        .sort()
        .filter(Boolean)
        .at(-1);

/**
 * The occasion's next instalment as `{ on, amount }`, or null when none is open. The amount is what is still unpaid
 * of it: money that came since it was agreed counts towards it, and it is never more than the balance.
 */
export function nextInstalmentOf(records, booking, balance = balanceOf(records, booking)) {
    const functions = functionsOf(records, booking);
    const [holder] = functions.filter((one) => one.next_due_on).sort(descending((one) => agreedAt(records, one)));
    if (!holder) return null;
    const since = agreedAt(records, holder);
    const entries = [...paymentsOn(records, functions), ...adjustmentsOn(records, functions)];
    const isSince = (entry) => entry.created_at > since && entry.date >= dayOf(new Date(since));
    const met = sumMoney(entries, (entry) => (isReceipt(entry) && isSince(entry) ? entry.amount : 0));
    const unpaid = holder.next_due_amount === null ? balance.due : subtractMoney(holder.next_due_amount, met);
    const amount = Math.min(unpaid, balance.due);
    return amount > 0 ? { on: holder.next_due_on, amount } : null;
}
