import { randomUUID } from 'node:crypto';
import { clashesOf } from '@catering/domain/rules/clashes.js';
import { balanceOf } from '@catering/domain/rules/occasion.js';
import { statusOf } from '@catering/domain/rules/status.js';
import { addDays } from '@catering/domain/values/day.js';
import { startPhone } from './phone.js';

export const TODAY = '2027-05-01';

/** A phone with one customer's bookings, a day apart from 8 May. Each is a total, or a booking's fields. */
export async function phoneWith(bookings, { isOneOccasion = true, rows = {} } = {}) {
    const customerId = randomUUID();
    const ids = bookings.map((one) => one.id ?? randomUUID());
    const booking = bookings.map((one, at) => ({
        id: ids[at],
        customer_id: customerId,
        occasion_id: isOneOccasion && ids.length > 1 ? ids[0] : null,
        event_date: addDays('2027-05-08', at),
        headcount: 100,
        ...(typeof one === 'number' ? { manual_total: one } : one),
    }));
    const customer = [{ id: customerId, name: 'Patil', phone: '9100000001' }];
    const phone = await startPhone({ today: TODAY, rows: { customer, booking, ...rows } });
    const ask = (rule, id = ids[0], ...rest) => rule(phone.records, phone.records.get('booking', id), ...rest);
    return {
        phone,
        run: phone.run,
        customerId,
        ids,
        ask,
        each: (field) => ids.map((id) => phone.records.get('booking', id)[field]),
        statuses: () => ids.map((id) => ask(statusOf, id)),
        dues: () => ids.map((id) => ask(balanceOf, id).due),
        rows: (id) => Object.fromEntries(ask(balanceOf, id).rows.map(({ kind, amount }) => [kind, amount])),
        clashes: (id) => ask(clashesOf, id, TODAY).map(({ kind }) => kind),
    };
}
