import { subtractMoney, sumMoney } from '../values/money.js';
import { totalOf } from './bill.js';
import { figuresOf, functionsOf } from './occasion.js';

/**
 * An occasion's one account spread over its functions, earliest first, as a Map by booking id of
 * `{ isCounted, total, received, tds, letGo, balance }`. In each, the total less the next three is the balance, which is
 * below zero where money is held beyond it. An enquiry's total is nothing, and a cancelled occasion's is what was kept.
 */
export function allocationOf(records, booking) {
    const account = figuresOf(records, booking);
    const left = { received: Math.max(0, account.paid), tds: account.tds, letGo: account.letGo };
    const parts = new Map();
    for (const one of functionsOf(records, booking)) {
        const isCounted = account.stage === 'firm' && account.functions.some(({ id }) => id === one.id);
        const total = isCounted ? totalOf(records, one) : 0;
        const part = { isCounted, total, balance: total };
        for (const kind of Object.keys(left)) {
            part[kind] = Math.min(left[kind], part.balance);
            part.balance = subtractMoney(part.balance, part[kind]);
            left[kind] = subtractMoney(left[kind], part[kind]);
        }
        parts.set(one.id, part);
    }
    const holder = account.undecided[0] ?? account.functions.at(-1);
    const last = holder ? parts.get(holder.id) : parts.values().next().value;
    const rest = sumMoney([left.received, Math.min(0, account.paid)]);
    last.received = sumMoney([last.received, rest]);
    if (holder) last.balance = subtractMoney(last.balance, rest);
    else last.total = rest;
    return parts;
}
