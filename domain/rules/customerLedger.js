import { groupBy } from '../values/collections.js';
import { subtractMoney, sumMoney } from '../values/money.js';
import { isWithin } from '../values/period.js';
import { billOf, totalOf } from './bill.js';
import { bookingsOf } from './customers.js';
import { balanceOf, functionsOf, onePerOccasion } from './occasion.js';
import { adjustmentsOn, paymentsOn } from './payments.js';
import { ascending } from './sorting.js';

const oldestFirst = ascending((entry) => entry.date);

const sumOf = (entries, kind) => sumMoney(entries, (entry) => (!kind || entry.kind === kind ? entry.amount : 0));

/**
 * What has been set against an occasion's total, oldest first, as `[{ kind, date, amount, mode?, batch? }]`. The kind is
 * 'payment' (negative for a refund), 'tds' or 'letGo'; the last two only as far as the balance counts them.
 */
export function creditsOf(records, booking) {
    const functions = functionsOf(records, booking);
    const standing = (rows) => rows.filter((row) => !row.voided_at).reverse();
    const payments = standing(paymentsOn(records, functions)).map(({ id, batch_id, date, amount, mode }) => ({
        kind: 'payment',
        date,
        amount,
        mode,
        batch: batch_id ?? id,
    }));
    const left = { ...balanceOf(records, booking) };
    const adjustments = standing(adjustmentsOn(records, functions)).map((row) => {
        const kind = row.kind === 'tds' ? 'tds' : 'letGo';
        const amount = Math.min(row.amount, left[kind]);
        left[kind] = subtractMoney(left[kind], amount);
        return { kind, date: row.date, amount };
    });
    return [...payments, ...adjustments].filter(({ amount }) => amount !== 0).sort(oldestFirst);
}

// A function is charged on its day. What a cancellation kept is charged when the last of its money moved.
function chargesOf(records, booking) {
    const { stage, functions, kept } = balanceOf(records, booking);
    if (kept > 0) return [{ kind: 'kept', date: creditsOf(records, booking).at(-1).date, amount: kept, booking }];
    if (stage !== 'firm') return [];
    return functions.map((one) => ({
        kind: 'bill',
        date: one.event_date,
        amount: totalOf(records, one),
        booking: one,
    }));
}

// The customer made one payment, and one deduction that day, however many bookings they covered.
const asHandedOver = (credits) =>
    [...groupBy(credits, ({ batch, kind, date }) => `${batch ?? kind} ${date}`).values()].map((parts) => ({
        ...parts[0],
        amount: sumOf(parts),
    }));

/**
 * A customer's account for a period. `opening` and `closing` are what was owed before
 * and after, negative when the customer was ahead; `billed`, `received`, `tds` and `letGo` lead from one to the other.
 */
export function customerLedger(records, customerId, period) {
    const occasions = onePerOccasion(bookingsOf(records, customerId));
    const allCharges = occasions.flatMap((one) => chargesOf(records, one)).sort(oldestFirst);
    const allCredits = asHandedOver(occasions.flatMap((one) => creditsOf(records, one))).sort(oldestFirst);
    const isBefore = ({ date }) => !!period.from && date < period.from;
    const [charges, credits] = [allCharges, allCredits].map((all) => all.filter(({ date }) => isWithin(period, date)));
    const opening = subtractMoney(sumOf(allCharges.filter(isBefore)), sumOf(allCredits.filter(isBefore)));
    return {
        opening,
        charges,
        credits,
        billed: sumOf(charges),
        received: sumOf(credits, 'payment'),
        tds: sumOf(credits, 'tds'),
        letGo: sumOf(credits, 'letGo'),
        closing: sumMoney([opening, sumOf(charges), -sumOf(credits)]),
    };
}

/** `{ taxable, cgst, sgst }` of those of these bookings that carry GST, or null if none does. */
export function taxOn(records, bookings) {
    const taxed = bookings.map((booking) => billOf(records, booking)).filter(({ taxRate }) => taxRate > 0);
    const sum = (figure) => sumMoney(taxed, (bill) => bill[figure]);
    return taxed.length > 0 ? { taxable: sum('taxable'), cgst: sum('cgst'), sgst: sum('sgst') } : null;
}
