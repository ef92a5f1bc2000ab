import { totalOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { bookingReference, quotationOf } from '@catering/domain/rules/occasion.js';
import { validUntil } from '@catering/domain/rules/quotation.js';
import { addressedTo, occasionSections } from './bookingParts.js';
import { payOf, termsOf } from './letterhead.js';
import { makePaper } from './makePaper.js';
import { instalmentNote, inWords, taxNote } from './moneyParts.js';
import { inOneLanguage } from './oneLanguage.js';

/** The one quotation of a booking's whole occasion, or null for an old balance or when every function is cancelled. */
export const quotationPaper = inOneLanguage((context) => {
    const { records, kit, today, booking } = context;
    const { t, format } = kit;
    const { functions, total } = quotationOf(records, booking);
    if (functions.length === 0 || booking.old_balance) return null;

    const { summary, details } = occasionSections(
        context,
        functions.map((one) => ({ booking: one, total: totalOf(records, one) })),
        [{ label: t('common.total'), value: format.money(total), strong: true }],
        [inWords(kit, total), functions.length > 1 && taxNote(context, functions), instalmentNote(context, booking)],
    );
    return makePaper(context, {
        title: t('papers.quotation'),
        ...addressedTo(
            kit,
            customerOf(records, booking),
            { reference: bookingReference(booking), day: today },
            { label: t('papers.validUntil'), value: format.longDay(validUntil(records, booking, today)) },
        ),
        sections: [summary, ...details],
        pay: payOf(context),
        terms: termsOf(context),
    });
});
