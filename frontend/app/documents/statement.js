import { balanceOf, bookingReference, functionsOf, outcomeOf } from '@catering/domain/rules/occasion.js';
import { paymentsOn } from '@catering/domain/rules/payments.js';
import { totalOf } from '@catering/domain/rules/pricing.js';
import { addressedTo, balanceRows, functionRow, functionSection, inWords, termsSection } from './bookingParts.js';
import { makePaper } from './makePaper.js';

const paymentRow = ({ t, format }, { date, amount, mode }) => ({
    label: format.day(date),
    detail: amount < 0 ? t('papers.refundBy', { mode: t(`mode.${mode}`) }) : t(`mode.${mode}`),
    value: format.money(amount),
});

/** What a booking's occasion costs, what was paid and what is left. Voided payments are left out. */
export function statementPaper({ records, kit, today, booking }) {
    const context = { records, kit };
    const { t, format } = kit;
    const all = functionsOf(records, booking);
    const balance = balanceOf(records, booking);
    const { amount } = outcomeOf(balance);
    const payments = paymentsOn(records, all).filter((payment) => !payment.voided_at);

    function shareOf(one) {
        if (balance.functions.some(({ id }) => id === one.id)) return format.money(totalOf(records, one));
        return t(one.status === 'cancelled' ? 'status.cancelled' : 'papers.notConfirmed');
    }
    const listsFunctions = all.length > 1 || balance.stage === 'cancelled';
    const functionRows = listsFunctions ? all.map((one) => functionRow(kit, one, shareOf(one))) : [];

    return makePaper(context, {
        title: t('papers.statement'),
        ...addressedTo(context, booking, { reference: bookingReference(booking), day: today }),
        sections: [
            ...balance.functions.map((one) => functionSection(context, one)),
            {
                heading: t('papers.payments'),
                blocks: [{ kind: 'figures', rows: payments.reverse().map((payment) => paymentRow(kit, payment)) }],
            },
            {
                heading: t('papers.summary'),
                blocks: [
                    { kind: 'figures', rows: functionRows },
                    { kind: 'figures', rows: balanceRows(kit, balance) },
                    amount > 0 && inWords(kit, amount),
                ],
            },
            termsSection(context),
        ],
    });
}
