import { customerOf } from '@catering/domain/rules/customers.js';
import { nextInstalmentOf } from '@catering/domain/rules/instalment.js';
import { balanceOf, bookingReference } from '@catering/domain/rules/occasion.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { balanceWords } from '../i18n/balanceWords.js';
import { letterhead, payOf } from './letterhead.js';
import { printable } from './makePaper.js';
import { inOneLanguage } from './oneLanguage.js';
import { figureLine, lines, paragraphs, payLine } from './paperText.js';

/** `{ text }`: a polite chat message asking for the next instalment or else the balance, or null when nothing is owed. */
export const reminderMessage = inOneLanguage((context) => {
    const { records, kit, booking } = context;
    const { t, format } = kit;
    const balance = balanceOf(records, booking);
    if (balance.stage !== 'firm' || balance.due === 0) return null;

    const instalment = nextInstalmentOf(records, booking);
    const text = paragraphs([
        t('papers.reminder.greeting', { name: customerOf(records, booking)?.name }),
        instalment
            ? t('papers.reminder.instalment', instalment)
            : t('papers.reminder.request', { amount: balance.due }),
        lines([
            ...balance.functions.map((one) => `${format.eventName(one)}, ${format.longDay(one.event_date)}`),
            t('papers.bookingReference', { reference: bookingReference(booking) }),
        ]),
        lines(balanceWords(kit, balance).map(figureLine)),
        payLine(payOf(context)),
        t('papers.reminder.alreadyPaid'),
        lines([t('papers.thanks'), letterhead(context).name, format.phone(currentSettings(records).business_phone)]),
    ]);
    return { text: printable(kit, text) };
});
