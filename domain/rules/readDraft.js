import { readForm } from '../records/readForm.js';
import { LIMITS } from '../values/limits.js';
import { subtractMoney, sumMoney } from '../values/money.js';
import { NO_HEADCOUNT, priceTerms, rowsOfPrice } from './bill.js';
import { DRAFT_FIELDS, menuOfDraft, taxModeOf } from './bookingDraft.js';
import { isFood } from './bookingLines.js';
import { customerById, customerWithPhone } from './customers.js';
import { functionsOf } from './occasion.js';
import { whyNotPaidOn } from './payments.js';
import { isFirm, statusOf } from './status.js';
import { whyNotOn } from './statusChanges.js';

const UNREAD = { headcount: null, rate_per_plate: null, manual_total: null, extra_charges: 0, discount: 0 };

/** The typed figures that a total rests on, beside the headcount. */
export const AMOUNT_FIELDS = [
    'rate_per_plate',
    'manual_total',
    'extra_charges',
    'discount',
    'tax_rate',
    'plates_served',
];

// An amount that cannot be read gives no total, where skipping it would show the customer a wrong one.
function billOfValues(values, dishes, lines, errors) {
    const price = priceTerms({ ...UNREAD, ...values }, dishes, lines);
    if (errors.manual_total || (errors.rate_per_plate && price.basis !== 'manual')) {
        const basis = errors.manual_total ? 'manual' : 'rate';
        return { ...price, basis, perPlate: null, subtotal: null, total: null, rows: [] };
    }
    const isUnread = AMOUNT_FIELDS.some((name) => name !== 'rate_per_plate' && errors[name]);
    if (isUnread || price.total === null) return { ...price, total: null, rows: [] };
    // The form lists its lines just above, so here they are one row.
    const lineRows = lines.length > 0 ? [{ kind: 'lines', amount: price.linesTotal, count: lines.length }] : [];
    return { ...price, rows: rowsOfPrice(price, lineRows, values.extra_note) };
}

function unchargedOf(draft, { addOns, extra }, { basis, perPlate: rate }) {
    const isKnown = basis === 'rate' && draft.rate_covers?.rate === draft.rate_per_plate;
    if (basis !== 'package' && !isKnown) return null;
    const perPlate = subtractMoney(extra, isKnown ? draft.rate_covers.amount : 0);
    return perPlate > 0 && addOns.length > 0 ? { dishes: addOns, perPlate, rate: sumMoney([rate, perPlate]) } : null;
}

function customerErrors(values, customer) {
    if (customer) return {};
    return {
        customer_name: !values.customer_name && { code: 'customer_name_needed' },
        customer_phone: !values.customer_phone && { code: 'customer_phone_needed' },
    };
}

function dateError({ event_date: day, status }, draft, saved, today) {
    if (!day || day === draft.opened?.booking.event_date) return null;
    const isCorrection = saved && saved.event_date < today && day < today;
    const code = !isCorrection && whyNotOn(day, saved?.status ?? status, today);
    return code && { code };
}

function priceErrors(values, { basis, subtotal, total }) {
    const tooLarge = { code: 'total_too_large', values: { max: LIMITS.amount } };
    return {
        discount: subtotal !== null &&
            values.discount > subtotal && { code: 'discount_too_large', values: { subtotal } },
        [basis === 'manual' ? 'manual_total' : 'rate_per_plate']: total > LIMITS.amount && tooLarge,
    };
}

/** The advance's day, unless one was chosen: today, but an old event's money did not come in today. */
export const advanceDayOf = ({ advance_date: chosen, event_date: eventDate }, today) =>
    chosen ?? (eventDate && eventDate < today ? eventDate : today);

function advanceErrors(values, today) {
    const code = values.advance > 0 && whyNotPaidOn(advanceDayOf(values, today), today);
    return { advance_date: code && { code } };
}

/**
 * Reads a draft, however little of it is filled in.
 *   values      the stored values of its fields
 *   customer    the chosen one, else the one who has the typed phone; undefined means a new customer
 *   menu        as `menuOfDraft` gives it
 *   price       the bill, whose total is null until it can be worked out
 *   isParcel    an order of lines alone, which needs no headcount
 *   uncharged   `{ dishes, perPlate, rate }` for add-ons that the price leaves out, with the rate that would charge them
 *   unpriced    the dishes that a sum of dishes counts as nothing
 *   previous    in an edit, the price when the form opened
 *   errors      `{ code, values }` for every wrong field at once; the menu's is under `dishes`
 */
export function readDraft(records, draft, today) {
    const { opened, lines } = draft;
    const form = readForm(DRAFT_FIELDS, draft);
    if (taxModeOf(draft) !== 'none' && !form.values.tax_rate) form.errors.tax_rate ??= { code: 'tax_rate_needed' };
    const menu = menuOfDraft(records, draft);
    const values = { ...form.values, package_price: menu.packagePrice };
    const chosen = values.customer_id && customerById(records, values.customer_id);
    const customer = chosen || customerWithPhone(records, values.customer_phone);
    const saved = records.get('booking', draft.id);
    const price = billOfValues(values, menu.dishes, lines, form.errors);
    const hasFoodLine = lines.some(isFood);
    const isParcel = price.basis === 'lines' && hasFoodLine;
    if (isParcel) values.headcount = opened?.booking.headcount ?? NO_HEADCOUNT;
    const found = {
        ...customerErrors(values, customer),
        event_date: dateError(values, draft, saved, today),
        cancel_reason: !saved && values.status === 'cancelled' && !values.cancel_reason && { code: 'reason_needed' },
        dishes: menu.dishes.length === 0 && !values.package_id && !hasFoodLine && { code: 'menu_needed' },
        headcount: values.headcount === null && { code: 'required' },
        ...priceErrors(values, price),
        ...advanceErrors(values, today),
        ...form.errors,
        // What was typed in a field that has since gone no longer matters.
        ...(chosen && { customer_name: null, customer_phone: null }),
        ...(isParcel && { headcount: null }),
    };
    return {
        values,
        customer,
        menu,
        price,
        isParcel,
        uncharged: unchargedOf(draft, menu, price),
        unpriced: price.basis === 'dishes' ? menu.dishes.filter((dish) => dish.price_per_plate === 0) : [],
        previous: opened && priceTerms(opened.booking, opened.dishes, opened.lines),
        errors: Object.fromEntries(Object.entries(found).filter(([, error]) => error)),
    };
}

/** The occasion that a new function joins: whether it is confirmed, and the enquiries that an advance would confirm. */
export function joinedOccasion(records, joins) {
    const joined = records.get('booking', joins);
    const functions = joined ? functionsOf(records, joined) : [];
    return {
        isConfirmed: functions.some((one) => isFirm(statusOf(records, one))),
        enquiries: functions.filter((one) => statusOf(records, one) === 'enquiry'),
    };
}

/** What is left after the advance. Null for a function, which shares its occasion's balance, and a cancelled event. */
export function dueAfterAdvance(draft, { values: { status, advance }, price: { total } }) {
    const hasOwnBalance = !draft.joins && status !== 'cancelled' && total !== null;
    return hasOwnBalance && advance <= total ? subtractMoney(total, advance) : null;
}
