import { multiplyMoney, subtractMoney, sumMoney } from '../values/money.js';
import { cached } from '../values/caches.js';

const sumOfDishes = cached((dishes) => sumMoney(dishes, (dish) => dish.price_per_plate));

/** A booking's `booking_item` rows: its dishes at their agreed prices. */
export const dishesOf = (records, booking) => records.where('booking_item', 'booking_id', booking.id);

// A package that was never given a price leaves the price to its dishes, so that it is not served free.
function basisOf(terms) {
    if (terms.manual_total !== null) return 'manual';
    if (terms.rate_per_plate !== null) return 'rate';
    return terms.package_id && terms.package_price > 0 ? 'package' : 'dishes';
}

const PER_PLATE = {
    manual: () => null,
    rate: (terms) => terms.rate_per_plate,
    package: (terms) => terms.package_price,
    dishes: (terms, dishes) => (dishes.length > 0 ? sumOfDishes(dishes) : null),
};

function unchargedIn(terms, dishes) {
    const added = dishes.filter((dish) => !dish.from_package && dish.price_per_plate > 0);
    if (added.length === 0) return null;
    const perPlate = sumOfDishes(added);
    return { dishes: added, perPlate, rate: sumMoney([terms.package_price, perPlate]) };
}

/**
 * Prices `terms` (a booking's fields; `headcount` may be null) with `dishes` (as `booking_item` rows).
 *   basis       the price in force: 'manual', 'rate', 'package' or 'dishes'
 *   perPlate    null under a manual total, or while there is no price
 *   subtotal    null, like `total`, until there is a headcount and a price
 *   uncharged   `{ dishes, perPlate, rate }` for dishes added to a package, with the rate that would charge them
 *   unpriced    the dishes that a sum of dishes counts as nothing
 */
export function priceTerms(terms, dishes) {
    const { headcount, extra_charges: extraCharges, discount } = terms;
    const basis = basisOf(terms);
    const perPlate = PER_PLATE[basis](terms, dishes);
    const subtotal = terms.manual_total ?? (headcount && perPlate !== null ? multiplyMoney(perPlate, headcount) : null);
    return {
        basis,
        headcount,
        perPlate,
        subtotal,
        extraCharges,
        discount,
        // One phone can lower the headcount while another gives a discount.
        total: subtotal === null ? null : Math.max(0, subtractMoney(sumMoney([subtotal, extraCharges]), discount)),
        uncharged: basis === 'package' ? unchargedIn(terms, dishes) : null,
        unpriced: basis === 'dishes' ? dishes.filter((dish) => dish.price_per_plate === 0) : [],
    };
}

/** The package price that a booking holds. The field is optional in the API; without it the package's own applies. */
export const agreedPackagePrice = (records, booking) =>
    booking.package_id &&
    (booking.package_price ?? records.stored('package', booking.package_id)?.price_per_plate ?? 0);

const lastPriced = new WeakMap();

/** `priceTerms` for a saved booking, whose subtotal and total are always numbers. */
export function priceOf(records, booking) {
    const dishes = dishesOf(records, booking);
    const packagePrice = agreedPackagePrice(records, booking);
    const last = lastPriced.get(booking);
    if (last?.dishes === dishes && last.packagePrice === packagePrice) return last.price;
    let price = priceTerms({ ...booking, package_price: packagePrice }, dishes);
    // Two phones can each drop one of its last two dishes.
    if (price.total === null) price = { ...priceTerms({ ...booking, rate_per_plate: 0 }, dishes), basis: 'dishes' };
    lastPriced.set(booking, { dishes, packagePrice, price });
    return price;
}

export const totalOf = (records, booking) => priceOf(records, booking).total;
