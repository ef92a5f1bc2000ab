import { readForm } from '../records/readForm.js';
import { LIMITS } from '../values/limits.js';
import { DRAFT_FIELDS, menuOfDraft } from './bookingDraft.js';
import { customerWithPhone } from './customers.js';
import { whyNotOn } from './statusChanges.js';
import { priceTerms, rowsOfPrice } from './bill.js';
import { sumMoney } from '../values/money.js';

const UNREAD = { headcount: null, rate_per_plate: null, manual_total: null, extra_charges: 0, discount: 0 };

// An amount that cannot be read gives no total, where skipping it would show the customer a wrong one.
function priceValues(values, dishes, errors) {
    const price = priceTerms({ ...UNREAD, ...values }, dishes);
    const added = dishes.filter((dish) => !dish.from_package && dish.price_per_plate > 0);
    const perPlate = sumMoney(added, (dish) => dish.price_per_plate);
    price.uncharged =
        price.basis === 'package' && perPlate > 0
            ? { dishes: added, perPlate, rate: sumMoney([values.package_price, perPlate]) }
            : null;
    price.unpriced = price.basis === 'dishes' ? dishes.filter((dish) => dish.price_per_plate === 0) : [];
    if (errors.manual_total || (errors.rate_per_plate && price.basis !== 'manual')) {
        const basis = errors.manual_total ? 'manual' : 'rate';
        return { ...price, basis, perPlate: null, subtotal: null, total: null, uncharged: null, unpriced: [] };
    }
    return errors.extra_charges || errors.discount ? { ...price, total: null } : price;
}

function customerErrors(values, customer) {
    if (customer) return {};
    return {
        customer_name: !values.customer_name && { code: 'customer_name_needed' },
        customer_phone: !values.customer_phone && { code: 'customer_phone_needed' },
    };
}

function eventErrors(values, draft, saved, today) {
    const isNewDate = values.event_date && values.event_date !== draft.opened?.booking.event_date;
    const code = isNewDate && whyNotOn(values.event_date, saved?.status ?? values.status, today);
    return {
        event_date: code && { code },
        cancel_reason: !saved && values.status === 'cancelled' && !values.cancel_reason && { code: 'reason_needed' },
    };
}

function priceErrors(values, dishes, { basis, subtotal, total }) {
    return {
        dishes: dishes.length === 0 && !values.package_id && { code: 'menu_needed' },
        discount: subtotal !== null &&
            values.discount > subtotal && { code: 'discount_too_large', values: { subtotal } },
        [basis === 'manual' ? 'manual_total' : 'rate_per_plate']: total > LIMITS.amount && {
            code: 'total_too_large',
            values: { max: LIMITS.amount },
        },
    };
}

/** The advance's day, unless one was chosen: today, but an old event's money did not come in today. */
export const advanceDayOf = ({ advance_date: chosen, event_date: eventDate }, today) =>
    chosen ?? (eventDate && eventDate < today ? eventDate : today);

/**
 * Reads a draft, however little of it is filled in: `{ values, customer, dishes, price, previous, errors }`.
 *   customer   the chosen one, else the one who has the typed phone; undefined means a new customer
 *   previous   in an edit, the price when the form opened
 *   errors     `{ code, values }` for every wrong field at once; the menu's is under `dishes`
 */
export function readDraft(records, draft, today) {
    const form = readForm(DRAFT_FIELDS, draft);
    const { packagePrice, dishes } = menuOfDraft(records, draft);
    const values = { ...form.values, package_price: packagePrice };
    const chosen = values.customer_id && records.stored('customer', values.customer_id);
    const customer = chosen || customerWithPhone(records, values.customer_phone);
    const price = priceValues(values, dishes, form.errors);
    const found = {
        ...customerErrors(values, customer),
        ...eventErrors(values, draft, records.get('booking', draft.id), today),
        ...priceErrors(values, dishes, price),
        ...form.errors,
        // What was typed on the way to picking a customer no longer matters.
        ...(chosen && { customer_name: null, customer_phone: null }),
    };
    return {
        values,
        customer,
        dishes,
        price: { ...price, rows: price.total === null ? [] : rowsOfPrice(records, price, [], values.extra_note) },
        previous: draft.opened && priceTerms(draft.opened.booking, draft.opened.dishes),
        errors: Object.fromEntries(Object.entries(found).filter(([, error]) => error)),
    };
}
