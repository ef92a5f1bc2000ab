import { cached } from '../values/caches.js';
import { sumMoney } from '../values/money.js';
import { changedOccasions } from './changedOccasions.js';
import { customerOf } from './customers.js';
import { balanceOf, occasionIdOf, onePerOccasion } from './occasion.js';
import { ascending } from './sorting.js';

const oldestFirst = ascending(
    (entry) => entry.lastDay,
    (entry) => entry.booking.id,
);

function unpaidAmong(records, bookings) {
    const entries = [];
    for (const booking of onePerOccasion(bookings)) {
        const balance = balanceOf(records, booking);
        if (balance.stage !== 'firm' || balance.due === 0) continue;
        const { functions } = balance;
        entries.push({ ...balance, booking: functions[0], lastDay: functions[functions.length - 1].event_date });
    }
    return entries;
}

let last = null;

// A save touches one occasion among thousands, so the others keep the entries that they had.
const unpaidOccasions = cached((records) => {
    const changed = last && changedOccasions(records, last.records);
    const hasChanged = (booking) => !changed || changed.has(occasionIdOf(booking));
    const kept = last?.entries.filter(({ booking }) => !hasChanged(booking)) ?? [];
    const entries = kept.concat(unpaidAmong(records, records.all('booking').filter(hasChanged))).sort(oldestFirst);
    last = { records, entries };
    return entries;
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
