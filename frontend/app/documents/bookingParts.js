import { billOf, dishesOf, platesOf } from '@catering/domain/rules/bill.js';
import { menuByCategory } from '@catering/domain/rules/bookingMenu.js';
import { openChoicesOf } from '@catering/domain/rules/packageChoices.js';
import { groupBy } from '@catering/domain/values/collections.js';
import { billWords } from '../i18n/billWords.js';

// How papers describe a booking. The notes on a booking or a customer are the owner's own and never appear.

// A bill with more rows than this could push its total off the first page.
const SHORT_BILL = 14;

/** The `about`, `facts` and `closing` of a paper for a customer. */
export const addressedTo = ({ t, format }, customer, { reference, day }, ...moreFacts) => ({
    reference,
    about: [reference, customer?.name],
    facts: [
        {
            label: t('papers.customer'),
            value: customer?.name,
            lines: [
                format.typed(customer?.address),
                customer && t('papers.phone', { phone: customer.phone }),
                customer?.gstin && t('papers.gstinIs', { gstin: customer.gstin }),
            ],
        },
        { label: t('papers.reference'), value: reference },
        { label: t('papers.date'), value: format.longDay(day) },
        ...moreFacts,
    ],
    closing: t('papers.thanks'),
});

export const dishName = ({ t, format }, dish) =>
    dish.veg ? format.name(dish) : t('papers.nonVeg', { dish: format.name(dish) });

/** A booking's dishes by category, and what is still to choose. */
export function menuBlocks({ records, kit }, booking) {
    const { t, format } = kit;
    const rows = menuByCategory(records, dishesOf(records, booking)).map(({ category, dishes }) => ({
        label: format.name(category),
        items: dishes.map(({ item }) => dishName(kit, item)),
    }));
    const open = openChoicesOf(records, booking).map(({ category, left }) =>
        t('papers.choiceLeft', { category: format.name(category), left }),
    );
    return [
        { kind: 'groups', rows },
        { kind: 'note', strong: true, label: t('papers.stillToChoose'), text: open.join(', ') },
        booking.party_brings_kirana && { kind: 'note', text: t('papers.labourOnly') },
    ];
}

export const whenOf = ({ format }, { event_date, start_time }) =>
    [format.fullDay(event_date), format.time(start_time)].filter(Boolean).join(', ');

/** "500 guests", or nothing for an old balance or an order that is sold only by measure. */
export function guestsOf({ records, kit }, booking) {
    const count = booking.old_balance ? 0 : platesOf(records, booking);
    return count > 0 && kit.t('papers.guests', { count });
}

export const joined = (...texts) => texts.filter(Boolean).join(' · ');

const whenAndHowMany = (context, booking) => joined(whenOf(context.kit, booking), guestsOf(context, booking));

/** Each venue once, with its functions if not all are there. */
export function venueLines({ t, format }, functions) {
    const venues = [...groupBy(functions, ({ venue }) => venue)];
    const namesOf = (there) => format.list(there.map(format.eventName));
    return venues.map(([typed, there]) => {
        const venue = format.typed(typed);
        return venue && t(venues.length > 1 ? 'papers.venueOf' : 'papers.venue', { venue, names: namesOf(there) });
    });
}

function packageLine({ records, kit }, booking) {
    const chosen = booking.package_id && records.stored('package', booking.package_id);
    return chosen && kit.t('papers.package', { name: kit.format.name(chosen) });
}

const billRows = ({ records, kit }, booking) =>
    booking.old_balance
        ? []
        : billWords(kit, billOf(records, booking)).map((row) =>
              row.kind === 'extra' ? { ...row, detail: kit.format.typed(row.detail) } : row,
          );

/**
 * The sections about an occasion: `summary`, which opens a paper and ends in `lastRows` and `notes`, and `details`.
 * `shares` are `{ booking, total, word? }`; one with a `word` is listed with that, in place of its price and menu.
 */
export function occasionSections(context, shares, lastRows, notes) {
    const { t, format } = context.kit;
    const [{ booking: first }] = shares;
    const priced = shares.filter(({ word }) => !word);
    const lone = shares.length === 1 && priced.length === 1 && billRows(context, first);
    const summed = (rows) => [{ kind: 'figures', rows: [...rows, ...lastRows] }, ...notes];

    if (lone && lone.length <= SHORT_BILL) {
        return {
            summary: {
                heading: format.eventName(first),
                lines: [
                    whenAndHowMany(context, first),
                    ...venueLines(context.kit, [first]),
                    packageLine(context, first),
                ],
                blocks: summed(lone),
            },
            details: [{ heading: t('papers.menu'), blocks: menuBlocks(context, first) }],
        };
    }
    const shareRow = ({ booking, total, word }) => ({
        label: format.eventName(booking),
        detail: whenAndHowMany(context, booking),
        value: word ?? format.money(total),
    });
    return {
        summary: {
            heading: t('papers.summary'),
            lines: venueLines(
                context.kit,
                priced.map(({ booking }) => booking),
            ),
            blocks: summed(shares.map(shareRow)),
        },
        details: priced.map(({ booking, total }) => ({
            heading: format.eventName(booking),
            value: format.money(total),
            lines: [joined(whenOf(context.kit, booking), packageLine(context, booking))],
            blocks: [...menuBlocks(context, booking), { kind: 'figures', rows: billRows(context, booking) }],
        })),
    };
}
