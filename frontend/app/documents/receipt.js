import { accountOf, customerOf } from '@catering/domain/rules/customers.js';
import { balanceOf, bookingReference, quotationOf } from '@catering/domain/rules/occasion.js';
import { adjustmentsWith, partsOf, sumsOfAdjustments, sumUnvoided } from '@catering/domain/rules/payments.js';
import { referenceOf } from '@catering/domain/rules/reference.js';
import { byEventTime } from '@catering/domain/rules/sorting.js';
import { balanceWords } from '../i18n/balanceWords.js';
import { addressedTo, joined, venueLines } from './bookingParts.js';
import { termsOf } from './letterhead.js';
import { makePaper } from './makePaper.js';
import { instalmentNote, inWords, taxNote } from './moneyParts.js';
import { inDigits, inOneLanguage } from './oneLanguage.js';

const WORDING = {
    payment: { title: 'papers.receipt', amount: 'papers.amountReceived' },
    refund: { title: 'papers.refundReceipt', amount: 'papers.amountRefunded' },
};

function forOneOccasion(context, booking, received) {
    const { records, kit, today } = context;
    const { t, format } = kit;
    const balance = balanceOf(records, booking);
    const standing = quotationOf(records, booking).functions;
    const functions = standing.length > 0 ? standing : [booking];
    const days = new Set(functions.map((one) => format.longDay(one.event_date)));
    return [
        {
            heading: format.list([...new Set(functions.map(format.eventName))]),
            lines: [
                joined(format.list([...days]), t('papers.bookingReference', { reference: bookingReference(booking) })),
                ...venueLines(kit, functions),
            ],
            blocks: received,
        },
        {
            heading: t('papers.balanceOn', { day: today }),
            blocks: [
                { kind: 'figures', rows: balanceWords(kit, balance) },
                taxNote(context, balance.functions),
                instalmentNote(context, booking),
            ],
        },
    ];
}

function forSeveral({ records, kit: { t, format }, today, payment }, parts, received) {
    const rows = parts
        .map(({ booking_id, amount }) => ({ booking: records.stored('booking', booking_id), amount }))
        .sort((a, b) => byEventTime(a.booking, b.booking));
    const partRow = ({ booking, amount }) => ({
        label: format.longDay(booking.event_date),
        detail: joined(format.eventName(booking), bookingReference(booking)),
        value: format.money(amount),
    });
    const { due } = accountOf(records, customerOf(records, rows[0].booking)?.id);
    const { tds, letGo } = sumsOfAdjustments(adjustmentsWith(records, payment));
    const account = [
        tds > 0 && { label: t('balance.tds'), value: format.money(tds) },
        letGo > 0 && { label: t('balance.waived'), value: format.money(letGo) },
        { label: t('papers.dueOnAll'), value: format.money(due), strong: true },
    ];
    return [
        { heading: t('papers.forSeveral'), blocks: received },
        { heading: t('papers.paidTowards'), blocks: [{ kind: 'figures', rows: rows.map(partRow) }] },
        {
            heading: t('papers.balanceOn', { day: today }),
            blocks: [{ kind: 'figures', rows: account }],
        },
    ];
}

/** The receipt of a payment or a refund, whole if it covered several bookings. Null for a voided one, which proves nothing. */
export const receiptPaper = inOneLanguage((context) => {
    const { records, kit, payment } = context;
    const { t, format } = kit;
    const booking = payment && records.get('booking', payment.booking_id);
    if (!booking || payment.voided_at) return null;

    const parts = partsOf(records, payment).filter((part) => !part.voided_at);
    const wording = WORDING[payment.amount < 0 ? 'refund' : 'payment'];
    const amount = Math.abs(sumUnvoided(parts));
    const amountRow = { label: t(wording.amount), detail: t(`mode.${payment.mode}`), value: format.money(amount) };
    const received = [
        { kind: 'figures', rows: [{ ...amountRow, strong: true }] },
        inWords(kit, amount),
        { kind: 'note', label: t('common.note'), text: inDigits(kit, payment.note) },
    ];
    const reference = referenceOf(payment.batch_id ?? payment.id);

    return makePaper(context, {
        title: t(wording.title),
        ...addressedTo(kit, customerOf(records, booking), { reference, day: payment.date }),
        sections: parts.length > 1 ? forSeveral(context, parts, received) : forOneOccasion(context, booking, received),
        terms: !booking.old_balance && termsOf(context),
    });
});
