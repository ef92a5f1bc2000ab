import { lastQuotationSent } from '@catering/domain/rules/quotation.js';
import { translationId } from '@catering/domain/rules/translations.js';
import { dayOf } from '@catering/domain/values/day.js';
import { log } from './bookingHistory.js';
import { command } from './command.js';

/** Remembers the language that a customer was written to in and, for a booking's quotation, its total as `quoted`. */
export const notePaperSent = command((context, { customerId, language, bookingId, quoted = null }) => {
    const { records, change, now } = context;
    if (records.get('customer', customerId)) change.put('customer', customerId, { language });
    const booking = quoted !== null && records.get('booking', bookingId);
    if (!booking) return;
    const last = lastQuotationSent(records, booking);
    // A message and then its PDF are one quotation.
    const isRepeat = last?.to === quoted && dayOf(new Date(last.created_at)) === dayOf(new Date(now));
    if (!isRepeat) log(context, bookingId, 'quotation_sent', { to: quoted });
});

/** Keeps `[{ typed, other }]`; one with no `other` is forgotten. */
export const saveTranslations = command(({ records, change }, translations) => {
    for (const { typed, other } of translations) {
        const id = translationId(typed);
        if (other) change.put('translation', id, { typed, other });
        else if (records.get('translation', id)) change.remove('translation', id);
    }
});
