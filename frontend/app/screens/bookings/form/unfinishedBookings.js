import { askedHeadcount } from '@catering/domain/rules/bill.js';
import { customerById, customerIdOf } from '@catering/domain/rules/customers.js';

// A new booking's draft is stored as booking/new/<day>/<customer>, booking/copyOf/<id> or booking/functionOf/<id>, with
// a name of its own after that. The key tells what the form started from, where the draft does not hold it.
const KEY = /^booking\/(new|copyOf|functionOf)\/([^/]*)\/?([^/]*)/;

function startOf(records, [, start, first, second]) {
    if (start === 'new')
        return { params: { day: first, customerId: second }, values: { event_date: first, customer_id: second } };
    const source = records.get('booking', first);
    if (!source) return {};
    const headcount = start === 'copyOf' ? String(askedHeadcount(records, source) ?? '') : '';
    return { params: { [start]: first }, values: { customer_id: customerIdOf(records, source), headcount } };
}

/** The bookings that were begun and not saved, as `{ key, name, day, plates, params }`; `params` resume the form. */
export default function unfinishedBookings(records, drafts) {
    return Object.entries(drafts)
        .filter(([key, draft]) => draft && KEY.test(key) && !records.stored('booking', draft.id))
        .map(([key, draft]) => {
            const { params = {}, values } = startOf(records, KEY.exec(key));
            const typed = { ...values, ...draft };
            return {
                key,
                name:
                    (typed.customer_id && customerById(records, typed.customer_id)?.name) ||
                    typed.customer_name ||
                    null,
                day: typed.event_date || null,
                plates: typed.headcount || null,
                params: { ...Object.fromEntries(Object.entries(params).filter(([, value]) => value)), draft: key },
            };
        });
}
