import { sumMoney } from '../values/money.js';
import { balanceOf, onePerOccasion } from './occasion.js';
import { byEventTime } from './sorting.js';
import { paymentsOn } from './payments.js';

export const customerOf = (records, booking) => records.stored('customer', booking.customer_id);

/** The customer who has these 10 digits as either number, other than `exceptId`. A main number comes first. */
export function customerWithPhone(records, phone, exceptId) {
    if (!phone) return undefined;
    const holders = ['phone', 'alt_phone'].flatMap((field) => records.where('customer', field, phone));
    return holders.find(({ id }) => id !== exceptId);
}

/**
 * `{ bookings, payments, total, paid, due, tds, letGo, refundDue, kept }` for a customer, lists newest first.
 * Enquiries are owed nothing, and a refund due on one occasion is not set against what another owes.
 */
export function accountOf(records, customerId) {
    const bookings = [...records.where('booking', 'customer_id', customerId)].sort(byEventTime).reverse();
    const balances = onePerOccasion(bookings).map((booking) => balanceOf(records, booking));
    const firm = balances.filter(({ stage }) => stage === 'firm');
    return {
        bookings,
        payments: paymentsOn(records, bookings),
        total: sumMoney(firm, ({ total }) => total),
        paid: sumMoney(balances, ({ paid }) => paid),
        due: sumMoney(firm, ({ due }) => due),
        tds: sumMoney(firm, ({ tds }) => tds),
        letGo: sumMoney(firm, ({ letGo }) => letGo),
        kept: sumMoney(balances, ({ kept }) => kept),
        refundDue: sumMoney(balances, ({ refundDue }) => refundDue),
    };
}
