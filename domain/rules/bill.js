import { cached, remembering } from '../values/caches.js';
import { multiplyMoney, shareOfMoney, subtractMoney, sumMoney } from '../values/money.js';
import { sumQuantity } from '../values/quantity.js';
import { ascending, descending } from './sorting.js';

// Two offline phones can each choose a package. Each one's dishes are then there, and only those in force count.
const menusIn = cached((rows) =>
    rows.some((row) => row.package_id)
        ? remembering((packageId) => {
              const brought = rows.filter((row) => packageId && row.package_id === packageId);
              const served = [...rows.filter((row) => !row.package_id), ...brought];
              return [...new Map(served.map((row) => [row.menu_item_id, row])).values()];
          })
        : () => rows,
);

/** A booking's dishes at their agreed prices, as `booking_item` rows. */
export const dishesOf = (records, booking) =>
    menusIn(records.where('booking_item', 'booking_id', booking.id))(booking.package_id);

const inOrder = cached((lines) =>
    [...lines].sort(
        ascending(
            (line) => line.sort,
            (line) => line.created_at,
            (line) => line.id,
        ),
    ),
);

/** A booking's `booking_line` rows, in the owner's order. */
export const linesOf = (records, booking) => inOrder(records.where('booking_line', 'booking_id', booking.id));

// One phone updated the old package's price while another chose a new one, whose own price is then in the log.
const priceAsChosen = (records, booking) =>
    records
        .where('booking_log', 'booking_id', booking.id)
        .filter((row) => row.kind === 'package_priced' && row.from === booking.package_id)
        .sort(descending((row) => row.created_at))[0]?.to;

/** The package price that a booking holds. The field is optional in the API; without it the package's own applies. */
export function agreedPackagePrice(records, booking) {
    const { package_id: id, repriced_package_id: repriced } = booking;
    if (!id) return null;
    const chosen = repriced && repriced !== id ? priceAsChosen(records, booking) : null;
    return chosen ?? booking.package_price ?? records.stored('package', id)?.price_per_plate ?? 0;
}

/** What a line is called: its own names, else its dish's. `format.name` takes either. */
export const namesOfLine = (records, line) =>
    line.name_en || line.name_mr ? line : (records.stored('menu_item', line.menu_item_id) ?? line);

export const amountOfLine = ({ qty, rate }) => shareOfMoney(rate, Math.round(qty * 1000), 1000);

const sumOfDishes = cached((dishes) => sumMoney(dishes, (dish) => dish.price_per_plate));
const sumOfLines = cached((lines) => sumMoney(lines, amountOfLine));

// A package that was never given a price leaves the price to its dishes, so that it is not served free.
function basisOf(terms, dishes, lines) {
    if (terms.manual_total !== null) return 'manual';
    if (terms.rate_per_plate !== null) return 'rate';
    if (terms.package_id) return terms.package_price > 0 ? 'package' : 'dishes';
    return dishes.length === 0 && lines.length > 0 ? 'lines' : 'dishes';
}

const PER_PLATE = {
    manual: () => null,
    lines: () => null,
    rate: (terms) => terms.rate_per_plate,
    package: (terms) => terms.package_price,
    dishes: (terms, dishes) => (dishes.length > 0 ? sumOfDishes(dishes) : null),
};

function withTax(amount, rate, isIncluded) {
    if (rate === 0) return { taxable: amount, cgst: 0, sgst: 0, total: amount };
    const hundredths = Math.round(rate * 100);
    const half = shareOfMoney(amount, hundredths, 2 * (10_000 + (isIncluded ? hundredths : 0)));
    return {
        taxable: isIncluded ? sumMoney([amount, -half, -half]) : amount,
        cgst: half,
        sgst: half,
        total: isIncluded ? amount : sumMoney([amount, half, half]),
    };
}

/**
 * The figures of `terms`, a booking's fields, with its dishes and lines.
 *   basis      the price in force: 'manual', 'rate', 'package', 'dishes', or 'lines' for an order of lines alone
 *   plates     those charged: the headcount, or the plates served if more
 *   perPlate   null under a manual total, for lines alone, or while there is no price
 *   subtotal   food and lines; null, like `food` and `total`, until there is a headcount and a price
 *   taxRate    0 without GST, and then `taxable` is the total
 */
export function priceTerms(terms, dishes, lines = []) {
    const { headcount, plates_served: served = null, extra_charges: extraCharges, discount } = terms;
    const basis = basisOf(terms, dishes, lines);
    const perPlate = PER_PLATE[basis](terms, dishes);
    const plates = basis === 'lines' ? 0 : headcount && Math.max(headcount, served ?? 0);
    const byPlate = plates && perPlate !== null ? multiplyMoney(perPlate, plates) : null;
    const food = basis === 'lines' ? 0 : (terms.manual_total ?? byPlate);
    const taxRate = terms.tax_rate ?? 0;
    const taxIncluded = taxRate > 0 && terms.tax_included;
    const linesTotal = sumOfLines(lines);
    const subtotal = food === null ? null : sumMoney([food, linesTotal]);
    const charged = food === null ? null : sumMoney([subtotal, extraCharges]);
    // One phone can lower the headcount while another gives a discount.
    const taken = food === null ? discount : Math.min(discount, charged);
    const { taxable, cgst, sgst, total } =
        food === null ? { total: null } : withTax(subtractMoney(charged, taken), taxRate, taxIncluded);
    // Dues price every booking at start-up, and an object that gains keys is several times slower than this.
    return {
        basis,
        headcount,
        served,
        plates,
        perPlate,
        food,
        extraCharges,
        discount: taken,
        taxRate,
        taxIncluded,
        linesTotal,
        subtotal,
        taxable,
        cgst,
        sgst,
        total,
    };
}

const NO_DISHES = [];
const lastPriced = new WeakMap();

function priceOf(records, booking) {
    const packagePrice = agreedPackagePrice(records, booking);
    // Dishes are most of an account's records, and most prices do not rest on them.
    const hasOwnPrice = booking.manual_total !== null || booking.rate_per_plate !== null || packagePrice > 0;
    const dishes = hasOwnPrice ? NO_DISHES : dishesOf(records, booking);
    const lines = linesOf(records, booking);
    const last = lastPriced.get(booking);
    if (last?.dishes === dishes && last.lines === lines && last.packagePrice === packagePrice) return last.price;
    const terms = packagePrice === booking.package_price ? booking : { ...booking, package_price: packagePrice };
    let price = priceTerms(terms, dishes, lines);
    // Two phones can each drop one of its last two dishes.
    if (price.total === null)
        price = { ...priceTerms({ ...booking, rate_per_plate: 0 }, dishes, lines), basis: 'dishes' };
    lastPriced.set(booking, { dishes, lines, packagePrice, price });
    return price;
}

export const totalOf = (records, booking) => priceOf(records, booking).total;

/** The rows that explain a price that has a total. All but `taxable` and a tax that is `included` add up to it. */
export function rowsOfPrice(price, lineRows, extraNote) {
    const { basis, headcount, served, plates, perPlate, extraCharges, discount, taxRate } = price;
    const half = { rate: taxRate / 2, included: price.taxIncluded };
    return [
        basis !== 'lines' && { kind: 'food', amount: price.food, basis, headcount, served, plates, rate: perPlate },
        ...lineRows,
        extraCharges > 0 && { kind: 'extra', amount: extraCharges, note: extraNote },
        discount > 0 && { kind: 'discount', amount: -discount },
        taxRate > 0 && { kind: 'taxable', amount: price.taxable },
        taxRate > 0 && { kind: 'cgst', amount: price.cgst, ...half },
        taxRate > 0 && { kind: 'sgst', amount: price.sgst, ...half },
    ].filter(Boolean);
}

/** A saved booking's bill: the figures of `priceTerms`, which are always numbers here, and `rows`. */
export function billOf(records, booking) {
    const price = priceOf(records, booking);
    const rowOf = (line) => ({ kind: 'line', amount: amountOfLine(line), line, names: namesOfLine(records, line) });
    return { ...price, rows: rowsOfPrice(price, linesOf(records, booking).map(rowOf), booking.extra_note) };
}

/** The plates to cook or count: those charged, and the guests on lines. An order of lines alone can have none. */
export function platesOf(records, booking) {
    const guests = linesOf(records, booking).filter((line) => line.unit === 'guest');
    return priceOf(records, booking).plates + Math.ceil(sumQuantity(guests, (line) => line.qty));
}

/** Every booking stores a headcount. An order of lines alone stores this one, which counts nowhere. */
export const NO_HEADCOUNT = 1;

/** A saved booking's headcount as the form shows it. */
export const askedHeadcount = (records, booking) =>
    booking.headcount === NO_HEADCOUNT && billOf(records, booking).basis === 'lines' ? null : booking.headcount;
