import { creditsOf } from '@catering/domain/rules/customerLedger.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { balanceOf, bookingReference, outcomeOf, sharesOf } from '@catering/domain/rules/occasion.js';
import { balanceWords } from '../i18n/balanceWords.js';
import { addressedTo, occasionSections } from './bookingParts.js';
import { payOf, termsOf } from './letterhead.js';
import { makePaper } from './makePaper.js';
import { creditRow, instalmentNote, inWords, taxNote } from './moneyParts.js';
import { inOneLanguage } from './oneLanguage.js';

/** What a booking's occasion costs, what was paid and what is left. Voided entries are left out. */
export const statementPaper = inOneLanguage((context) => {
    const { records, kit, today, booking } = context;
    const { t } = kit;
    const balance = balanceOf(records, booking);
    const shares = sharesOf(records, booking).map((share) => ({
        ...share,
        word: share.isCounted ? null : t(share.status === 'cancelled' ? 'status.cancelled' : 'papers.notConfirmed'),
    }));
    const { summary, details } = occasionSections(context, shares, balanceWords(kit, balance), [
        inWords(kit, outcomeOf(balance).amount),
        shares.length > 1 && taxNote(context, balance.functions),
        instalmentNote(context, booking),
    ]);
    const credits = creditsOf(records, booking).map((credit) => creditRow(kit, credit));

    return makePaper(context, {
        title: t('papers.statement'),
        ...addressedTo(kit, customerOf(records, booking), { reference: bookingReference(booking), day: today }),
        sections: [
            summary,
            { heading: t('papers.payments'), blocks: [{ kind: 'figures', rows: credits }] },
            ...details,
        ],
        pay: balance.due > 0 && payOf(context),
        terms: !booking.old_balance && termsOf(context),
    });
});
