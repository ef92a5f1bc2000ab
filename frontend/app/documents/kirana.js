import { sortByText } from '@catering/domain/values/sortByText.js';
import { makePaper } from './makePaper.js';

/** Kirana lines as `[{ vendor, title, lines }]` by their ingredient's usual vendor, those with none last. */
export function byVendor({ records, kit: { t, format } }, lines) {
    const named = sortByText(lines, (line) => format.name(line.ingredient));
    const vendorOf = (line) => records.get('vendor', line.ingredient.default_vendor_id);
    const vendors = sortByText([...new Set(named.map(vendorOf))].filter(Boolean), format.name);
    const otherTitle = vendors.length > 0 ? t('kirana.otherShops') : t('kirana.toBuy');
    return [...vendors, undefined]
        .map((vendor) => ({
            vendor,
            title: vendor?.name ?? otherTitle,
            lines: named.filter((line) => vendorOf(line) === vendor),
        }))
        .filter((group) => group.lines.length > 0);
}

/** What to buy. `days` says in words which days it is for; `missing` are the dishes that it leaves out. */
export function kiranaPaper({ records, kit }, { title = kit.t('kirana.title'), days, toBuy, missing = [] }) {
    const { t, format } = kit;
    const row = ({ ingredient, shortfall }) => ({
        label: format.name(ingredient),
        value: format.quantity(shortfall, ingredient.unit),
    });
    const missingNames = format.list(missing.map(({ dish }) => format.name(dish)));

    return makePaper(
        { records, kit },
        {
            title,
            about: [days],
            facts: [{ label: t('papers.date'), value: days }],
            sections: [
                ...byVendor({ records, kit }, toBuy).map((group) => ({
                    heading: group.title,
                    blocks: [{ kind: 'figures', rows: group.lines.map(row) }],
                })),
                missing.length > 0 && {
                    blocks: [{ kind: 'note', label: t('kirana.recipeMissing'), text: missingNames }],
                },
            ],
        },
    );
}
