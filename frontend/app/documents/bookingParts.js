import { menuByCategory } from '@catering/domain/rules/bookingMenu.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { outcomeOf } from '@catering/domain/rules/occasion.js';
import { dishesOf, priceOf } from '@catering/domain/rules/pricing.js';
import { currentSettings } from '@catering/domain/rules/settings.js';

// What the papers about a booking share. The notes on a booking or a customer are the owner's own and never appear.

/** The `about` and `facts` of a paper for this booking's customer. */
export function addressedTo({ records, kit: { t, format } }, booking, { reference, day }) {
    const customer = customerOf(records, booking);
    return {
        about: [reference, customer?.name],
        facts: [
            { label: t('papers.customer'), value: customer?.name },
            { label: t('papers.mobile'), value: format.phone(customer?.phone) },
            { label: t('papers.gstin'), value: customer?.gstin },
            { label: t('papers.reference'), value: reference },
            { label: t('papers.date'), value: format.day(day) },
        ],
        closing: t('papers.thanks'),
    };
}

function priceRows({ records, kit: { t, format } }, booking) {
    const { perPlate, headcount, subtotal, extraCharges, discount } = priceOf(records, booking);
    return [
        {
            label: t('papers.food'),
            detail:
                perPlate === null
                    ? t('papers.agreedPrice')
                    : t('papers.platesAtRate', { count: headcount, rate: perPlate }),
            value: format.money(subtotal),
        },
        extraCharges > 0 && {
            label: t('papers.extras'),
            detail: booking.extra_note,
            value: format.money(extraCharges),
        },
        discount > 0 && { label: t('papers.discount'), value: format.money(-discount) },
    ];
}

/** One function: when, where, its menu by category and its price, ending in `lastRows`. */
export function functionSection(context, booking, lastRows = []) {
    const { records, kit } = context;
    const { t, format } = kit;
    const when = [format.fullDay(booking.event_date), format.time(booking.start_time)].filter(Boolean).join(', ');
    const chosenPackage = booking.package_id && records.stored('package', booking.package_id);
    const menu = menuByCategory(records, dishesOf(records, booking)).map(({ category, dishes }) => ({
        label: format.name(category),
        items: dishes.map(({ item }) =>
            item.veg ? format.name(item) : t('papers.nonVeg', { dish: format.name(item) }),
        ),
    }));
    return {
        heading: format.eventName(booking),
        lines: [
            `${when} · ${t('papers.guests', { count: booking.headcount })}`,
            booking.venue && t('papers.venue', { venue: booking.venue }),
            chosenPackage && t('papers.package', { name: format.name(chosenPackage) }),
        ].filter(Boolean),
        blocks: [
            { kind: 'groups', rows: menu },
            { kind: 'figures', rows: [...priceRows(context, booking), ...lastRows] },
        ],
    };
}

/** A function's name and day with a figure, for a summary of several. */
export const functionRow = (kit, booking, value) => ({
    label: kit.format.eventName(booking),
    detail: kit.format.day(booking.event_date),
    value,
});

export const inWords = ({ t, format }, amount) => ({
    kind: 'note',
    label: t('papers.inWords'),
    text: format.moneyInWords(amount),
});

export const termsSection = ({ records, kit }) => ({
    heading: kit.t('papers.terms'),
    blocks: [{ kind: 'note', text: currentSettings(records).terms }],
});

const OUTCOME_KEYS = {
    kept: 'papers.kept',
    refundDue: 'papers.refundDue',
    quoted: 'papers.dueOnConfirming',
    paid: 'papers.nothingDue',
    due: 'papers.balanceDue',
};

/** Total, received and what is left. A cancelled occasion has no total, and shows only what was kept. */
export function balanceRows({ t, format }, balance) {
    const { kind, amount } = outcomeOf(balance);
    const standing = balance.stage !== 'cancelled';
    return [
        standing && {
            label: t(balance.functions.length > 1 ? 'papers.totalOfAll' : 'common.total'),
            value: format.money(balance.total),
        },
        standing && { label: t('papers.received'), value: format.money(balance.paid) },
        { label: t(OUTCOME_KEYS[kind]), value: format.money(amount), strong: true },
    ];
}
