import { typedFrom } from '../records/readForm.js';
import { derivedId } from '../records/derivedId.js';
import { pick } from '../values/collections.js';
import { sumMoney } from '../values/money.js';
import { agreedPackagePrice, askedHeadcount, dishesOf, linesOf, namesOfLine, priceTerms } from './bill.js';
import { DRAFT_FIELDS, idsOf, menuOfDraft, newDraft, startingTax } from './bookingDraft.js';
import { draftLine, menuRateOf, usualRateOf } from './bookingLines.js';
import { atTodaysPrices, offeredDishIds } from './bookingMenu.js';
import { customerIdOf } from './customers.js';
import { ascending } from './sorting.js';

const COPIED = [
    'event_type',
    'start_time',
    'venue',
    'rate_per_plate',
    'manual_total',
    'extra_charges',
    'extra_note',
    'party_brings_kirana',
    'kitchen_note',
];

const isOffered = (records, table, id) => records.get(table, id)?.archived === false;

/** "Book again": the same customer, event, menu and lines at the agreed prices, with no date or discount. */
export function repeatDraft(records, booking, id) {
    const packageId = isOffered(records, 'package', booking.package_id) ? booking.package_id : null;
    const packagePrice = agreedPackagePrice(records, booking);
    const inPackage = offeredDishIds(records, packageId);
    // The allowance is filled in this order once last time's prices are given up.
    const chosenFirst = atTodaysPrices(records, booking).dishes.sort(ascending((dish) => (dish.chosen_for ? 0 : 1)));
    const menu = idsOf(chosenFirst).filter((dish) => isOffered(records, 'menu_item', dish));
    const preset = {
        ...pick(booking, COPIED),
        ...startingTax(records, booking),
        customer_id: customerIdOf(records, booking),
        headcount: askedHeadcount(records, booking),
        package_id: packageId,
    };
    // The price of a package that is no longer offered lives on as a rate.
    if (!packageId && packagePrice > 0) preset.rate_per_plate ??= packagePrice;
    return {
        ...newDraft(id, preset),
        added_ids: menu.filter((dishId) => !inPackage.includes(dishId)),
        dropped_ids: inPackage.filter((dishId) => !menu.includes(dishId)),
        lines: linesOf(records, booking).map((line) =>
            draftLine({ ...line, id: derivedId('booking_line', id, line.id) }),
        ),
        copied: {
            booking: { package_id: packageId, package_price: packageId && packagePrice, discount: booking.discount },
            dishes: dishesOf(records, booking).map((dish) =>
                pick(dish, ['menu_item_id', 'price_per_plate', 'chosen_for']),
            ),
        },
    };
}

const todaysRateOf = (records, line) => menuRateOf(records, line) ?? usualRateOf(records, line) ?? line.rate;

// What the menu's own prices make of a plate, or null where they make nothing of it.
function listedRate(records, draft) {
    const { packagePrice, dishes, extra } = menuOfDraft(records, { ...draft, copied: null });
    const terms = {
        package_id: draft.package_id,
        package_price: packagePrice,
        rate_per_plate: null,
        manual_total: null,
    };
    const { basis, perPlate } = priceTerms(terms, dishes);
    if (basis === 'package') return { perPlate, withAddOns: sumMoney([perPlate, Math.max(0, extra)]) };
    return perPlate > 0 ? { perPlate, withAddOns: perPlate } : null;
}

/**
 * How a repeat differs from today's prices and from the earlier booking, or null where it does not:
 *   plate      `{ from, to }`, where `from` is null under a manual total
 *   lines      `[{ names, from, to }]`
 *   retired    the dishes that were left out, since they are no longer on the menu
 *   discount   the earlier one, while this booking has none
 */
export function repeatDifferences(records, draft, { perPlate, basis }) {
    const listed = basis !== 'lines' && listedRate(records, draft);
    const to = listed && (basis === 'package' ? listed.perPlate : listed.withAddOns);
    const found = {
        plate: to && to !== perPlate ? { from: perPlate, to } : null,
        lines: draft.lines
            .map((line) => ({ names: namesOfLine(records, line), from: line.rate, to: todaysRateOf(records, line) }))
            .filter((line) => line.from !== line.to),
        retired: idsOf(draft.copied.dishes)
            .filter((id) => !isOffered(records, 'menu_item', id))
            .map((id) => records.stored('menu_item', id))
            .filter(Boolean),
        discount: draft.discount === '' ? draft.copied.booking.discount : 0,
    };
    return found.plate || found.lines.length > 0 || found.retired.length > 0 || found.discount > 0 ? found : null;
}

/** The repeat at today's prices. A rate stays where the menu has no prices to put in its place. */
export function atListedPrices(records, draft) {
    const listed = listedRate(records, draft);
    const hadOwnPrice = draft.rate_per_plate !== '' || draft.manual_total !== '';
    const rate_per_plate = listed && hadOwnPrice && listed.withAddOns > listed.perPlate ? listed.withAddOns : null;
    return {
        ...draft,
        ...(listed && typedFrom(pick(DRAFT_FIELDS, ['rate_per_plate', 'manual_total']), { rate_per_plate })),
        lines: draft.lines.map((line) => ({ ...line, rate: todaysRateOf(records, line) })),
        copied: null,
    };
}
