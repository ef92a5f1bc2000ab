import { namesOfLine, platesOf } from '@catering/domain/rules/bill.js';
import { customerOf } from '@catering/domain/rules/customers.js';
import { fullListOf } from '@catering/domain/rules/kirana.js';
import { sortByText } from '@catering/domain/values/sortByText.js';
import { makePaper } from './makePaper.js';
import { inOneLanguage } from './oneLanguage.js';

/** Kirana lines as `[{ vendor, title, lines }]` by their ingredient's usual vendor, those with none last. */
export function byVendor({ records, kit: { t, format } }, lines) {
    const named = sortByText(lines, (line) => format.name(line.ingredient));
    const vendorOf = (line) => records.get('vendor', line.ingredient.default_vendor_id);
    const vendors = sortByText([...new Set(named.map(vendorOf))].filter(Boolean), ({ name }) => name);
    const otherTitle = vendors.length > 0 ? t('kirana.otherShops') : t('kirana.toBuy');
    return [...vendors, undefined]
        .map((vendor) => ({
            vendor,
            title: vendor?.name ?? otherTitle,
            lines: named.filter((line) => vendorOf(line) === vendor),
        }))
        .filter((group) => group.lines.length > 0);
}

/** How much of a line to buy, in words. A suggested line has `buy`, and perhaps an estimate in another unit. */
export const amountWords = ({ format }, { ingredient, shortfall, buy = shortfall, unconverted }) =>
    [
        buy > 0 && format.quantity(buy, ingredient.unit),
        unconverted && format.quantity(unconverted.qty, unconverted.unit),
    ]
        .filter(Boolean)
        .join(' + ');

export const choiceWords = ({ t, format }, { category, left }) =>
    t('kirana.openChoice', { name: format.name(category), number: left });

/** The section that says what a list leaves out. */
function gapsSection({ records, kit }, { missing = [], uncounted = [], openChoices = [] }) {
    const { t, format } = kit;
    const note = (label, texts) => ({ kind: 'note', label, text: format.list(texts) });
    const dishes = missing.map(({ dish }) => format.name(dish));
    const lines = uncounted.map((line) => format.name(namesOfLine(records, line)));
    const choices = openChoices.map((choice) => choiceWords(kit, choice));
    return {
        blocks: [note(t('kirana.leftOut'), [...dishes, ...lines]), note(t('kirana.openChoices'), choices)],
    };
}

/** What to buy. `list` is from `kiranaOf`, with the `days` that it is for as `{ from, to }`, and `isSuggested` if it is. */
export const kiranaPaper = inOneLanguage((context) => {
    const { kit, list } = context;
    const {
        isSuggested,
        days: { from, to },
        toBuy,
        ...gaps
    } = list;
    const days = from === to ? kit.format.longDay(from) : kit.t('kirana.range', { from, to });
    const row = (line) => ({ label: kit.format.name(line.ingredient), value: amountWords(kit, line) });
    const shops = byVendor(context, toBuy).map((group) => ({
        heading: group.title,
        blocks: [{ kind: 'figures', rows: group.lines.map(row) }],
    }));
    return makePaper(context, {
        title: kit.t(isSuggested ? 'ai.suggestedList' : 'kirana.title'),
        about: [days],
        facts: [{ label: kit.t('papers.date'), value: days }],
        sections: [...shops, gapsSection(context, gaps)],
    });
});

/** All that a booking needs, for the party that brings it. The owner's godown and vendors are no part of it. */
export const partyKiranaPaper = inOneLanguage((context) => {
    const { records, kit, booking } = context;
    const { t, format } = kit;
    const { lines, ...gaps } = fullListOf(records, booking);
    if (booking.status === 'cancelled') return null;
    const customer = customerOf(records, booking).name;
    const plates = platesOf(records, booking);
    const rows = sortByText(lines, (line) => format.name(line.ingredient)).map(({ ingredient, needed }) => ({
        label: format.name(ingredient),
        value: format.quantity(needed, ingredient.unit),
    }));
    return makePaper(context, {
        title: t('kirana.title'),
        about: [customer],
        facts: [
            { label: t('papers.customer'), value: customer },
            { label: format.eventName(booking), value: format.longDay(booking.event_date) },
            { label: t('kirana.plates'), value: plates > 0 && format.number(plates) },
        ],
        sections: [{ heading: t('kirana.toBring'), blocks: [{ kind: 'figures', rows }] }, gapsSection(context, gaps)],
    });
});
