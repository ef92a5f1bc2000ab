import { customerOf } from '@catering/domain/rules/customers.js';
import { balanceOf, bookingReference } from '@catering/domain/rules/occasion.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { balanceRows } from './bookingParts.js';
import { figureLine, lines, paragraphs } from './paperText.js';

/** A polite chat message asking for the balance of a booking's occasion, or null when nothing is owed. */
export function reminderText({ records, kit, booking }) {
    const { t, format } = kit;
    const balance = balanceOf(records, booking);
    if (balance.stage !== 'firm' || balance.due === 0) return null;

    const settings = currentSettings(records);
    return paragraphs([
        t('papers.reminder.greeting', { name: customerOf(records, booking)?.name }),
        t('papers.reminder.request', { amount: balance.due }),
        lines([
            ...balance.functions.map((one) => `${format.eventName(one)}, ${format.day(one.event_date)}`),
            t('papers.bookingReference', { reference: bookingReference(booking) }),
        ]),
        lines(balanceRows(kit, balance).map(figureLine)),
        t('papers.reminder.alreadyPaid'),
        lines([t('papers.thanks'), settings.business_name, format.phone(settings.business_phone)]),
    ]);
}
