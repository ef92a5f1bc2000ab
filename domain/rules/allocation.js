import { subtractMoney, sumMoney } from '../values/money.js';
import { balanceOf, sharesOf } from './occasion.js';

/**
 * An occasion's one account spread over its functions, earliest first, as a Map by booking id of
 * `{ isCounted, total, received, tds, letGo, balance }`. In each, the total less the next three is the balance, which is
 * below zero where money is held beyond it. An enquiry's total is nothing, and a cancelled occasion's is what was kept.
 */
export function allocationOf(records, booking) {
    const account = balanceOf(records, booking);
    const left = { received: Math.max(0, account.paid), tds: account.tds, letGo: account.letGo };
    const parts = new Map();
    for (const share of sharesOf(records, booking)) {
        const isCounted = share.isCounted && account.stage === 'firm';
        const total = isCounted ? share.total : 0;
        const part = { isCounted, total, balance: total };
        for (const kind of Object.keys(left)) {
            part[kind] = Math.min(left[kind], part.balance);
            part.balance = subtractMoney(part.balance, part[kind]);
            left[kind] = subtractMoney(left[kind], part[kind]);
        }
        parts.set(share.booking.id, part);
    }
    const holder = account.undecided[0] ?? account.functions.at(-1);
    const last = holder ? parts.get(holder.id) : parts.values().next().value;
    const rest = sumMoney([left.received, Math.min(0, account.paid)]);
    last.received = sumMoney([last.received, rest]);
    if (holder) last.balance = subtractMoney(last.balance, rest);
    else last.total = rest;
    return parts;
}
