import { outcomeOf } from '@catering/domain/rules/occasion.js';

// The owner's word for each row, then the customer's where it differs.
const KEYS = {
    allFunctions: ['balance.quoted'],
    received: ['balance.received', 'balance.receivedSoFar'],
    ahead: ['balance.ahead'],
    tds: ['balance.tds'],
    letGo: ['balance.letGo', 'balance.waived'],
    kept: ['balance.kept'],
    refundDue: ['balance.refundDue', 'balance.refundDueToYou'],
    quoted: ['balance.dueOnConfirming', 'balance.toPayOnConfirming'],
    paid: ['balance.nothingDue'],
    overdue: ['balance.overdue'],
    due: ['balance.due', 'balance.toPay'],
};

function keyOf(kind, { functions, undecided, letGo, tds }, forCustomer) {
    if (kind === 'paid' && (letGo > 0 || tds > 0)) return 'balance.settled';
    if (kind !== 'total') return KEYS[kind].at(forCustomer ? -1 : 0);
    if (undecided.length > 0) return 'balance.confirmed';
    return functions.length > 1 ? 'balance.totalOfAll' : 'balance.total';
}

/**
 * The rows of `balanceOf` as `[{ kind, label, value, strong }]`, in words for the customer. Given `today`, they are
 * for the owner's eyes, and say when a balance is overdue.
 */
export function balanceWords({ t, format }, balance, today) {
    const names = format.list(balance.undecided.map(format.eventName));
    const rows = [...balance.rows.slice(0, -1), outcomeOf(balance, today)];
    return rows.map(({ kind, amount }, at) => ({
        kind,
        label: t(keyOf(kind, balance, !today), { names }),
        value: format.money(amount),
        strong: at === rows.length - 1,
    }));
}
