import { offeredDishIds } from '@catering/domain/rules/bookingMenu.js';
import { dishesByCategory } from '@catering/domain/rules/menu.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { ascending } from '@catering/domain/rules/sorting.js';
import { dishName } from './bookingParts.js';
import { termsOf } from './letterhead.js';
import { makePaper } from './makePaper.js';
import { inOneLanguage } from './oneLanguage.js';

const offered = (records, table) => records.all(table).filter(({ archived }) => !archived);

function packageSection({ records, kit }, offer) {
    const { t, format } = kit;
    const fixedIds = offeredDishIds(records, offer.id);
    const choices = records.where('package_choice', 'package_id', offer.id);
    const countIn = (categoryId) => choices.find(({ category_id }) => category_id === categoryId)?.count;
    const isFixed = ({ id }) => fixedIds.includes(id);
    const within = offered(records, 'menu_item').filter((dish) => isFixed(dish) || countIn(dish.category_id));
    const rows = dishesByCategory(records, within).flatMap(({ category, dishes }) => {
        const row = (some, detail) =>
            some.length > 0 && { label: format.name(category), detail, items: some.map((dish) => dishName(kit, dish)) };
        const open = dishes.filter((dish) => !isFixed(dish));
        return [row(dishes.filter(isFixed)), row(open, t('papers.anyOf', { count: countIn(category.id) }))];
    });
    return {
        heading: format.name(offer),
        value: offer.price_per_plate > 0 && t('papers.perPlate', { rate: offer.price_per_plate }),
        blocks: [{ kind: 'groups', rows }],
    };
}

const SECTIONS = {
    packages: (context) =>
        offered(context.records, 'package')
            .sort(ascending((offer) => offer.price_per_plate))
            .map((offer) => packageSection(context, offer)),
    menu: ({ records, kit }) =>
        dishesByCategory(records, offered(records, 'menu_item')).map(({ category, dishes }) => {
            const row = (dish) => ({
                label: dishName(kit, dish),
                value: kit.format.money(dish.price_per_plate || null),
            });
            return { heading: kit.format.name(category), blocks: [{ kind: 'prices', rows: dishes.map(row) }] };
        }),
};

/** Today's prices `of` the 'packages' or the whole 'menu', for anyone who asks. Null when there are none. */
export const rateCardPaper = inOneLanguage((context) => {
    const { records, kit, today, of } = context;
    const { t, format } = kit;
    const sections = SECTIONS[of](context);
    if (sections.length === 0) return null;

    const { gstin, tax_rate: rate, tax_included: isIncluded } = currentSettings(records);
    const tax = gstin && rate > 0 && t(isIncluded ? 'papers.taxIncluded' : 'papers.taxExtra', { rate });
    return makePaper(context, {
        title: t('papers.rateCard'),
        about: [format.longDay(today)],
        facts: [
            { label: t('papers.rates'), value: t('papers.forOnePlate'), lines: [tax] },
            { label: t('papers.date'), value: format.longDay(today) },
        ],
        sections,
        terms: termsOf(context),
    });
});
