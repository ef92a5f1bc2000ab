import { day, defaulted, money } from '../records/fields.js';
import { typedFrom } from '../records/readForm.js';
import { TABLES } from '../records/tables.js';
import { pick } from '../values/collections.js';
import { subtractMoney, sumMoney } from '../values/money.js';
import { agreedPackagePrice, askedHeadcount, dishesOf, linesOf } from './bill.js';
import { draftLine } from './bookingLines.js';
import { offeredDishIds, takenOutOf, todaysPrice } from './bookingMenu.js';
import { customerIdOf } from './customers.js';
import { leftOutSoFar } from './occasion.js';
import { agreedChoices, fillChoices, todaysChoices } from './packageChoices.js';
import { currentSettings } from './settings.js';

// A draft is all that the booking form holds, as plain JSON that can be stored: DRAFT_FIELDS as typed, and
//   id             the booking's, chosen when the form opens, so that a double tap saves once
//   added_ids      dishes picked one by one
//   dropped_ids    dishes taken out of the package
//   rate_covers    `{ rate, amount }`: the add-ons that the menu had when this rate was typed
//   lines          priced lines, as stored values
//   has_tax        GST was chosen, even while its rate is blank
//   joins          the id of a booking whose occasion this one joins
//   is_undecided   it joins a confirmed occasion as an enquiry
//   leave_out      the ids of the other functions that the advance does not confirm
//   call_note_id   the call that led to it
//   opened         in an edit, `{ booking, dishes, taken_out, choices, lines }` as they were when the form opened
//   copied         in "Book again", `{ booking, dishes }` with the prices agreed last time

const {
    booking: { fields: BOOKING },
    customer: { fields: CUSTOMER },
    customer_payment: { fields: PAYMENT },
} = TABLES;

const optional = (field) => ({ ...field, required: false });

/** The booking's own fields that the form edits. */
export const EDITED_FIELDS = [
    'event_type',
    'function_name',
    'event_date',
    'start_time',
    'venue',
    'headcount',
    'plates_served',
    'package_id',
    'rate_per_plate',
    'manual_total',
    'extra_charges',
    'extra_note',
    'discount',
    'tax_rate',
    'tax_included',
    'party_brings_kirana',
    'kitchen_note',
    'notes',
];

/** The customer is either `customer_id` or a name and phone. The status and the advance apply to a new booking only. */
export const DRAFT_FIELDS = {
    customer_id: optional(BOOKING.customer_id),
    customer_name: optional(CUSTOMER.name),
    customer_phone: optional(CUSTOMER.phone),
    ...pick(BOOKING, [...EDITED_FIELDS, 'status', 'cancel_reason']),
    headcount: optional(BOOKING.headcount),
    advance: defaulted(money(), 0),
    advance_date: day(),
    advance_mode: PAYMENT.mode,
};

/** A blank form. `preset` holds stored values to start from, such as `event_date` or `customer_id`. */
export const newDraft = (id, preset) => ({
    ...typedFrom(DRAFT_FIELDS, preset),
    id,
    added_ids: [],
    dropped_ids: [],
    rate_covers: null,
    lines: [],
    has_tax: preset?.tax_rate > 0,
    joins: null,
    is_undecided: false,
    leave_out: [],
    call_note_id: null,
    opened: null,
    copied: null,
});

/** The GST fields that a new booking starts with: `source`'s, or the owner's usual. Without a GSTIN there is none. */
export function startingTax(records, source = currentSettings(records)) {
    return currentSettings(records).gstin && source.tax_rate > 0 ? pick(source, ['tax_rate', 'tax_included']) : {};
}

export const idsOf = (dishes) => dishes.map((dish) => dish.menu_item_id);

export function editDraft(records, booking) {
    const customer_id = customerIdOf(records, booking);
    const opened = {
        booking: {
            ...pick(booking, EDITED_FIELDS),
            customer_id,
            package_price: agreedPackagePrice(records, booking),
        },
        dishes: dishesOf(records, booking).map((dish) =>
            pick(dish, ['menu_item_id', 'price_per_plate', 'from_package', 'chosen_for']),
        ),
        taken_out: takenOutOf(records, booking),
        choices: agreedChoices(records, booking),
        lines: linesOf(records, booking).map(draftLine),
    };
    return {
        ...newDraft(booking.id, { ...booking, customer_id, headcount: askedHeadcount(records, booking) }),
        added_ids: idsOf(opened.dishes.filter((dish) => !dish.from_package || !booking.package_id)),
        lines: opened.lines,
        opened,
    };
}

/** "Add a function": another booking in the same occasion, on the same terms. */
export const functionDraft = (records, booking, id) => ({
    ...newDraft(id, {
        ...pick(booking, ['event_type', 'venue', 'tax_rate', 'tax_included', 'party_brings_kirana']),
        customer_id: customerIdOf(records, booking),
    }),
    joins: booking.id,
    leave_out: leftOutSoFar(records, booking),
});

export const callDraft = (records, call, id) => ({
    ...newDraft(id, {
        customer_name: call.name,
        customer_phone: call.phone,
        notes: call.note,
        ...startingTax(records),
    }),
    call_note_id: call.id,
});

/**
 * The menu as the draft would be saved. What was agreed keeps its price, and the rest is at today's. A dish counts
 * once, whether it came from the package, was added, or both.
 *   includedIds   the dishes that a package's price covers, taken out or not; null without such a price
 *   terms         the package's choices, as they are to be stored
 *   choices       the same, as `fillChoices` counts them
 *   addOns        the priced dishes beyond the package and its choices
 *   extra         what they add to a plate, less what the dishes taken out of the package were worth
 */
export function menuOfDraft(records, { package_id, added_ids, dropped_ids, opened, copied }) {
    const packageId = package_id || null;
    const earlier = opened ?? copied;
    const keepsPrice = earlier?.booking.package_id === packageId;
    const keepsDishes = keepsPrice && !!opened;
    const agreed = new Map(earlier?.dishes.map((dish) => [dish.menu_item_id, dish]));
    const priceOf = (id) => agreed.get(id)?.price_per_plate ?? todaysPrice(records, 'menu_item', id);
    const offered = offeredDishIds(records, packageId);
    const brought = keepsDishes && packageId ? idsOf(opened.dishes.filter((dish) => dish.from_package)) : offered;
    const ids = new Set([...brought.filter((id) => !dropped_ids.includes(id)), ...added_ids]);
    const terms = keepsDishes ? opened.choices : todaysChoices(records, packageId);
    const { dishes, choices } = fillChoices(
        records,
        terms,
        [...ids].map((id) => ({
            menu_item_id: id,
            price_per_plate: priceOf(id),
            from_package: keepsDishes && agreed.has(id) ? agreed.get(id).from_package : offered.includes(id),
            chosen_for: agreed.get(id)?.chosen_for,
        })),
    );
    const takenOut = [
        ...brought.map((id) => ({ menu_item_id: id, price_per_plate: priceOf(id) })),
        ...(keepsDishes ? opened.taken_out : []),
    ].filter((dish) => !ids.has(dish.menu_item_id));
    const packagePrice = keepsPrice
        ? earlier.booking.package_price
        : packageId && todaysPrice(records, 'package', packageId);
    const isCovered = (dish) => dish.from_package || dish.chosen_for;
    const addOns = packagePrice > 0 ? dishes.filter((dish) => !isCovered(dish) && dish.price_per_plate > 0) : [];
    const worth = (some) => sumMoney(some, (dish) => dish.price_per_plate);
    return {
        packagePrice,
        dishes,
        terms,
        choices,
        addOns,
        includedIds: packagePrice > 0 ? [...brought, ...idsOf(takenOut), ...idsOf(dishes.filter(isCovered))] : null,
        extra: subtractMoney(worth(addOns), worth(takenOut)),
    };
}

/** Sets the date. Completed and cancelled are for an old event, so a new booking loses them on a day to come. */
export function withDay(draft, eventDate, today) {
    const wasOld = !draft.opened && ['completed', 'cancelled'].includes(draft.status);
    return { ...draft, event_date: eventDate, ...(wasOld && eventDate >= today && { status: 'enquiry' }) };
}

// A rate was agreed for its package, and would hide the price of another.
function rateUnder(draft, packageId) {
    const saved = draft.opened?.booking;
    if (packageId && packageId === saved?.package_id) return typedFrom(DRAFT_FIELDS, saved).rate_per_plate;
    return packageId && draft.package_id ? '' : draft.rate_per_plate;
}

/** Chooses a package, or none with null. Dishes that were picked one by one stay. */
export function withPackage(draft, packageId) {
    if ((packageId ?? '') === draft.package_id) return draft;
    const rate_per_plate = rateUnder(draft, packageId);
    return { ...draft, package_id: packageId ?? '', rate_per_plate, dropped_ids: [], rate_covers: null };
}

const USUAL_TAX_RATE = 5;

/** 'none', 'extra' or 'included'. */
export function taxModeOf({ has_tax, tax_rate, tax_included }) {
    if (!has_tax && tax_rate === '') return 'none';
    return tax_included ? 'included' : 'extra';
}

export function withTaxMode(records, draft, mode) {
    const usual = draft.opened?.booking.tax_rate || currentSettings(records).tax_rate || USUAL_TAX_RATE;
    const tax_rate = mode === 'none' ? '' : draft.tax_rate || String(usual);
    return { ...draft, has_tax: mode !== 'none', tax_rate, tax_included: mode === 'included' };
}

const without = (ids, id) => ids.filter((other) => other !== id);

// A rate covers the menu that it was typed for, so only what is added after it goes uncharged.
function rateCovers(records, draft) {
    const { rate_per_plate: rate, rate_covers: known } = draft;
    if (!rate || !draft.package_id || known?.rate === rate) return known;
    return { rate, amount: menuOfDraft(records, draft).extra };
}

/** Puts a dish on the menu, or takes it off. */
export function withDish(records, draft, dishId, isWanted) {
    const plain = {
        ...draft,
        added_ids: without(draft.added_ids, dishId),
        dropped_ids: without(draft.dropped_ids, dishId),
        rate_covers: rateCovers(records, draft),
    };
    const comesWithPackage = idsOf(menuOfDraft(records, plain).dishes).includes(dishId);
    if (isWanted === comesWithPackage) return plain;
    const list = isWanted ? 'added_ids' : 'dropped_ids';
    return { ...plain, [list]: [...plain[list], dishId] };
}

export const withDishToggled = (records, draft, dishId) =>
    withDish(records, draft, dishId, !idsOf(menuOfDraft(records, draft).dishes).includes(dishId));
