import { addDays } from '../values/day.js';
import { historyOf } from './bookingLog.js';
import { functionsOf, quotationOf } from './occasion.js';
import { currentSettings } from './settings.js';
import { descending } from './sorting.js';
import { statusOf } from './status.js';

export const USUAL_QUOTATION_DAYS = 15;

/** The last day on which a quotation made today can be taken up, or null when nothing is left to decide. */
export function validUntil(records, booking, today) {
    const next = functionsOf(records, booking).find(
        (one) => statusOf(records, one) === 'enquiry' && one.event_date >= today,
    );
    if (!next) return null;
    const last = addDays(today, currentSettings(records).quotation_days ?? USUAL_QUOTATION_DAYS);
    return last < next.event_date ? last : next.event_date;
}

/** The history row of the occasion's latest quotation, whose `to` is the total as it was sent. */
export const lastQuotationSent = (records, booking) =>
    functionsOf(records, booking)
        .flatMap((one) => historyOf(records, one, 'quotation_sent'))
        .sort(descending((row) => row.created_at))[0];

/** `{ sent, total }` while the customer holds a quotation with another total and the event is still to come. */
export function changeSinceQuotation(records, booking) {
    const sent = lastQuotationSent(records, booking);
    const { functions, total } = quotationOf(records, booking);
    const isOpen = functions.some(({ status }) => status !== 'completed');
    return sent && isOpen && sent.to !== total ? { sent, total } : null;
}
