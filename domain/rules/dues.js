import { sumMoney } from '../values/money.js';
import { cached } from './cached.js';
import { customerOf } from './customers.js';
import { balanceOf, onePerOccasion } from './occasion.js';
import { ascending } from './order.js';

const oldestFirst = ascending(
    (entry) => entry.lastDay,
    (entry) => entry.booking.id,
);

const unpaidOccasions = cached((records) => {
    const entries = [];
    for (const booking of onePerOccasion(records.all('booking'))) {
        const balance = balanceOf(records, booking);
        if (balance.stage !== 'firm' || balance.due === 0) continue;
        const { functions } = balance;
        entries.push({ ...balance, booking: functions[0], lastDay: functions[functions.length - 1].event_date });
    }
    return entries.sort(oldestFirst);
});

/**
 * Who owes what: `{ entries, total, overdueTotal }`, one entry an occasion, oldest first.
 * An entry is its `balanceOf`, with `booking` (its first firm function), `customer`, `lastDay` and `overdue`.
 */
export function duesOf(records, today) {
    const entries = unpaidOccasions(records).map((entry) => ({
        ...entry,
        customer: customerOf(records, entry.booking),
        overdue: entry.lastDay < today,
    }));
    return {
        entries,
        total: sumMoney(entries, (entry) => entry.due),
        overdueTotal: sumMoney(entries, (entry) => (entry.overdue ? entry.due : 0)),
    };
}
