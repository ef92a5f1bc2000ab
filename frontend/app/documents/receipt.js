import { balanceOf, bookingReference } from '@catering/domain/rules/occasion.js';
import { referenceOf } from '@catering/domain/rules/reference.js';
import { addressedTo, balanceRows, inWords, termsSection } from './bookingParts.js';
import { makePaper } from './makePaper.js';

const WORDING = {
    payment: { title: 'papers.receipt', amount: 'papers.amountReceived' },
    refund: { title: 'papers.refundReceipt', amount: 'papers.amountRefunded' },
};

/** The receipt of a payment or a refund, with today's balance. Null for a voided one, which proves nothing. */
export function receiptPaper({ records, kit, today, payment }) {
    const context = { records, kit };
    const { t, format } = kit;
    const booking = records.get('booking', payment.booking_id);
    if (payment.voided_at || !booking) return null;

    const wording = WORDING[payment.amount < 0 ? 'refund' : 'payment'];
    const amount = Math.abs(payment.amount);
    const amountRow = { label: t(wording.amount), detail: t(`mode.${payment.mode}`), value: format.money(amount) };

    return makePaper(context, {
        title: t(wording.title),
        ...addressedTo(context, booking, { reference: referenceOf(payment.id), day: payment.date }),
        sections: [
            {
                heading: format.eventName(booking),
                lines: [
                    format.fullDay(booking.event_date),
                    booking.venue && t('papers.venue', { venue: booking.venue }),
                    t('papers.bookingReference', { reference: bookingReference(booking) }),
                ].filter(Boolean),
                blocks: [
                    { kind: 'figures', rows: [{ ...amountRow, strong: true }] },
                    inWords(kit, amount),
                    { kind: 'note', label: t('common.note'), text: payment.note },
                ],
            },
            {
                heading: t('papers.balanceOn', { day: today }),
                blocks: [{ kind: 'figures', rows: balanceRows(kit, balanceOf(records, booking)) }],
            },
            termsSection(context),
        ],
    });
}
