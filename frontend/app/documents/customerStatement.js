import { customerLedger } from '@catering/domain/rules/customerLedger.js';
import { accountOf } from '@catering/domain/rules/customers.js';
import { bookingReference } from '@catering/domain/rules/occasion.js';
import { addressedTo, guestsOf, joined } from './bookingParts.js';
import { payOf } from './letterhead.js';
import { makePaper } from './makePaper.js';
import { creditRow, inWords, taxNote } from './moneyParts.js';
import { inOneLanguage } from './oneLanguage.js';

function periodWords({ t }, { from, to }) {
    if (from && to) return t('papers.period.between', { from, to });
    if (from) return t('papers.period.from', { from });
    return to && t('papers.period.to', { to });
}

/** A customer's bookings and payments in a period, or null when there is nothing to state. */
export const customerStatementPaper = inOneLanguage((context) => {
    const { records, kit, today, customer, period } = context;
    const { t, format } = kit;
    const { opening, charges, credits, billed, received, tds, letGo, closing } = customerLedger(
        records,
        customer.id,
        period,
    );
    if (charges.length + credits.length === 0 && opening === 0) return null;

    const row = (key, amount) => ({ label: t(key), value: format.money(Math.abs(amount)) });
    const chargeRow = ({ kind, date, amount, booking }) => ({
        label: format.longDay(date),
        detail: joined(
            format.eventName(booking),
            kind === 'kept' ? t('balance.kept') : guestsOf(context, booking),
            bookingReference(booking),
        ),
        value: format.money(amount),
    });
    const sum = [
        opening !== 0 && row(opening > 0 ? 'papers.openingDue' : 'papers.openingAhead', opening),
        row('papers.billed', billed),
        { label: t('balance.received'), value: format.money(received) },
        tds > 0 && row('balance.tds', tds),
        letGo > 0 && row('balance.waived', letGo),
        {
            ...row(closing < 0 ? 'papers.closingAhead' : period.to ? 'papers.closingDue' : 'balance.toPay', closing),
            strong: true,
        },
    ];
    // The period may leave out later bookings, and money held for one occasion is not set against another.
    const { due } = accountOf(records, customer.id);
    const bills = charges.filter(({ kind }) => kind === 'bill').map(({ booking }) => booking);

    return makePaper(context, {
        title: t('papers.customerStatement'),
        ...addressedTo(kit, customer, { day: today }),
        sections: [
            {
                heading: t('papers.summary'),
                lines: [periodWords(kit, period)],
                blocks: [
                    { kind: 'figures', rows: sum },
                    inWords(kit, Math.abs(closing)),
                    due !== Math.max(0, closing) && {
                        kind: 'note',
                        strong: true,
                        text: t('papers.dueToday', { day: today, amount: due }),
                    },
                ],
            },
            {
                heading: t('papers.bookings'),
                blocks: [{ kind: 'figures', rows: charges.map(chargeRow) }, taxNote(context, bills)],
            },
            {
                heading: t('papers.payments'),
                blocks: [{ kind: 'figures', rows: credits.map((credit) => creditRow(kit, credit)) }],
            },
        ],
        pay: due > 0 && payOf(context),
    });
});
