import { multiplyMoney, subtractMoney, sumMoney } from '../values/money.js';
import { bookingsOf } from './customers.js';
import { balanceOf, onePerOccasion } from './occasion.js';
import { byEventTime } from './sorting.js';
import { hasPassed } from './status.js';

// `debts` are `[{ booking, due }]`, oldest first: one for a payment on a booking, or all of a customer's.

/** What a customer owes, one debt an occasion. Each also has its `functions`. */
export const debtsOf = (records, customerId) =>
    onePerOccasion(bookingsOf(records, customerId))
        .map((booking) => balanceOf(records, booking))
        .filter(({ stage, due }) => stage === 'firm' && due > 0)
        .map(({ functions, due }) => ({ booking: functions[0], functions, due }))
        .sort((a, b) => byEventTime(a.booking, b.booking));

export const sumOfDebts = (debts) => sumMoney(debts, ({ due }) => due);

/** What is owed for the events that have taken place. */
export const dueSoFar = (debts, today) =>
    sumOfDebts(debts.filter(({ functions }) => hasPassed(functions.at(-1), today)));

/** How much of `amount` each of `limits` takes, in turn. */
function pour(amount, limits) {
    let left = amount;
    return limits.map((limit) => {
        const taken = Math.min(left, limit);
        left = subtractMoney(left, taken);
        return taken;
    });
}

/** What a payment leaves of a balance; nothing, until there is a payment. */
export const shortfallOf = (due, amount) => (amount > 0 ? Math.max(0, subtractMoney(due, amount)) : 0);

/** The part of a refund that the customer would owe again, unless it is let go. */
export const owedAgainAfter = ({ stage, refundDue, ahead }, refund) =>
    stage === 'firm' ? Math.max(0, sumMoney([refund, -refundDue, -ahead])) : 0;

/** Money given back on a settled account is not expected again; part of an advance is. */
export const isGoodwillByDefault = ({ due }) => due === 0;

/** What a payment most likely falls short by: the rest of the past events, else of the last booking that it reaches. */
export function likelyShortfall(debts, amount, today) {
    if (amount === 0) return 0;
    const ofPastEvents = subtractMoney(dueSoFar(debts, today), amount);
    if (ofPastEvents >= 0) return ofPastEvents;
    const dues = debts.map(({ due }) => due);
    const paid = pour(amount, dues);
    return sumMoney(dues.map((due, at) => (paid[at] > 0 ? subtractMoney(due, paid[at]) : 0)));
}

// TDS is a share of every bill that it was deducted from. Rounding the running sum keeps the whole exact.
function inProportion(amount, sizes) {
    const whole = sumMoney(sizes);
    const upTo = (count) => multiplyMoney(amount, sumMoney(sizes.slice(0, count)) / whole);
    return sizes.map((_, at) => subtractMoney(upTo(at + 1), upTo(at)));
}

/**
 * Spreads a payment, and the `settled` amount of the kind `settle` that goes with it, over debts, oldest first.
 * Each debt gains `paid`, `settled` and what is `left`. More than all of them goes on the last.
 */
export function spreadPayment(debts, { amount, settle, settled = 0 }) {
    const dues = debts.map(({ due }) => due);
    const covered = pour(sumMoney([amount, settled]), [...dues.slice(0, -1), Infinity]);
    const deducted = settle === 'tds' && settled > 0 ? inProportion(settled, covered) : null;
    const paid = deducted ? covered.map((sum, at) => subtractMoney(sum, deducted[at])) : pour(amount, covered);
    return debts.map((debt, at) => ({
        ...debt,
        paid: paid[at],
        settled: subtractMoney(covered[at], paid[at]),
        left: Math.max(0, subtractMoney(debt.due, covered[at])),
    }));
}
