import { cached } from '../values/caches.js';
import { sumMoney } from '../values/money.js';
import { totalOf } from './bill.js';
import { followOccasions } from './changedOccasions.js';
import { customerOf } from './customers.js';
import { nextInstalmentOf } from './instalment.js';
import { figuresOf, onePerOccasion } from './occasion.js';
import { paidOn } from './payments.js';
import { ascending } from './sorting.js';

const soonestFirst = ascending(
    ({ lastDay, instalment }) => (instalment && instalment.on < lastDay ? instalment.on : lastDay),
    (entry) => entry.booking.id,
);

// As nearly all of an old account is, which then needs no more working out.
const isPaidUp = (records, booking) => !booking.occasion_id && paidOn(records, [booking]) >= totalOf(records, booking);

function unpaidAmong(records, bookings) {
    const entries = [];
    for (const booking of onePerOccasion(bookings)) {
        if (isPaidUp(records, booking)) continue;
        const balance = figuresOf(records, booking);
        if (balance.stage !== 'firm' || balance.due === 0) continue;
        const { functions } = balance;
        entries.push({ ...balance, booking: functions[0], lastDay: functions.at(-1).event_date });
    }
    return entries;
}

function duesAmong(records, unpaid, today) {
    const entryOf = (balance) => ({
        ...balance,
        customer: customerOf(records, balance.booking),
        overdue: balance.lastDay < today,
        instalment: nextInstalmentOf(records, balance.booking, balance),
    });
    // An instalment needs the bookings' log, which opening the app for the sums should not have to read.
    const entriesOf = cached((balances) => balances.map(entryOf).sort(soonestFirst));
    return {
        count: unpaid.length,
        total: sumMoney(unpaid, ({ due }) => due),
        overdueTotal: sumMoney(unpaid, ({ due, lastDay }) => (lastDay < today ? due : 0)),
        get entries() {
            return entriesOf(unpaid);
        },
        get instalments() {
            return this.entries.filter(({ instalment }) => instalment && instalment.on <= today);
        },
    };
}

/**
 * Who owes what: `{ count, total, overdueTotal, entries, instalments }`, one entry an occasion, the longest due first.
 * An entry is its `figuresOf`, with `booking` (its first firm function), `customer`, `lastDay`, `overdue` and its
 * next `instalment`. `instalments` are the entries whose instalment's day has come.
 */
export const duesOf = (records, today) => duesAmong(records, unpaidAmong(records, records.all('booking')), today);

/** A `duesOf` that follows one account from change to change, and works out again only what each has touched. */
export function followDues() {
    const unpaidIn = followOccasions(unpaidAmong);
    let last = null;
    return (records, today) => {
        if (last?.records !== records || last.today !== today)
            last = { records, today, dues: duesAmong(records, unpaidIn(records), today) };
        return last.dues;
    };
}
