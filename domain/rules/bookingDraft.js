import { day, defaulted, money } from '../records/fields.js';
import { typedFrom } from '../records/readForm.js';
import { TABLES } from '../records/tables.js';
import { pick } from '../values/collections.js';
import { atTodaysPrices, offeredDishIds, todaysPrice } from './bookingMenu.js';
import { agreedPackagePrice, dishesOf } from './bill.js';

// A draft is all that the booking form holds, as plain JSON that can be stored: DRAFT_FIELDS as typed, and
//   id            the booking's, chosen when the form opens, so that a double tap saves once
//   added_ids     dishes picked one by one
//   dropped_ids   dishes taken out of the package
//   joins         the id of a booking whose occasion this one joins
//   opened        in an edit, `{ booking, dishes }` as they were when the form opened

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
    'package_id',
    'rate_per_plate',
    'manual_total',
    'extra_charges',
    'extra_note',
    'discount',
    'notes',
];

/** The customer is either `customer_id` or a name and phone. The status and the advance apply to a new booking only. */
export const DRAFT_FIELDS = {
    customer_id: optional(BOOKING.customer_id),
    customer_name: optional(CUSTOMER.name),
    customer_phone: optional(CUSTOMER.phone),
    ...pick(BOOKING, [...EDITED_FIELDS, 'status', 'cancel_reason']),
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
    joins: null,
    opened: null,
});

const idsOf = (dishes) => dishes.map((dish) => dish.menu_item_id);

export function editDraft(records, booking) {
    const dishes = dishesOf(records, booking).map((dish) =>
        pick(dish, ['menu_item_id', 'price_per_plate', 'from_package']),
    );
    const agreed = {
        ...pick(booking, ['customer_id', ...EDITED_FIELDS]),
        package_price: agreedPackagePrice(records, booking),
    };
    return {
        ...newDraft(booking.id, booking),
        added_ids: idsOf(dishes.filter((dish) => !dish.from_package || !booking.package_id)),
        opened: { booking: agreed, dishes },
    };
}

/** "Book again": the same customer, event and menu at today's prices, with no date, rate, manual total or discount. */
export function repeatDraft(records, booking, id) {
    const isOffered = (table, recordId) => records.get(table, recordId)?.archived === false;
    const packageId = booking.package_id && isOffered('package', booking.package_id) ? booking.package_id : null;
    const inPackage = offeredDishIds(records, packageId);
    const menu = idsOf(atTodaysPrices(records, booking).dishes).filter((dishId) => isOffered('menu_item', dishId));
    const copied = ['customer_id', 'event_type', 'start_time', 'venue', 'headcount', 'extra_charges', 'extra_note'];
    return {
        ...newDraft(id, { ...pick(booking, copied), package_id: packageId }),
        added_ids: menu.filter((dishId) => !inPackage.includes(dishId)),
        dropped_ids: inPackage.filter((dishId) => !menu.includes(dishId)),
    };
}

/** "Add a function": another booking in the same occasion. */
export const functionDraft = (booking, id) => ({
    ...newDraft(id, pick(booking, ['customer_id', 'event_type', 'venue'])),
    joins: booking.id,
});

/**
 * `{ packagePrice, dishes }` as the draft would be saved. What the booking already had keeps its agreed price,
 * and the rest is at today's. A dish counts once, whether it came from the package, was added, or both.
 */
export function menuOfDraft(records, draft) {
    const packageId = draft.package_id || null;
    const agreed = new Map(draft.opened?.dishes.map((dish) => [dish.menu_item_id, dish]));
    const keepsPackage = draft.opened?.booking.package_id === packageId;
    const offered = offeredDishIds(records, packageId);
    const brought =
        keepsPackage && packageId ? idsOf(draft.opened.dishes.filter((dish) => dish.from_package)) : offered;
    const ids = new Set([...brought.filter((id) => !draft.dropped_ids.includes(id)), ...draft.added_ids]);
    return {
        packagePrice: keepsPackage
            ? draft.opened.booking.package_price
            : packageId && todaysPrice(records, 'package', packageId),
        dishes: [...ids].map((id) => ({
            menu_item_id: id,
            price_per_plate: agreed.get(id)?.price_per_plate ?? todaysPrice(records, 'menu_item', id),
            from_package: keepsPackage && agreed.has(id) ? agreed.get(id).from_package : offered.includes(id),
        })),
    };
}

/** Sets the date. Completed and cancelled are for an old event, so a new booking loses them on a day to come. */
export function withDay(draft, eventDate, today) {
    const wasOld = !draft.opened && ['completed', 'cancelled'].includes(draft.status);
    return { ...draft, event_date: eventDate, ...(wasOld && eventDate >= today && { status: 'enquiry' }) };
}

/** Chooses a package, or none with null. Dishes that were picked one by one stay. */
export const withPackage = (draft, packageId) =>
    (packageId ?? '') === draft.package_id ? draft : { ...draft, package_id: packageId ?? '', dropped_ids: [] };

const without = (ids, id) => ids.filter((other) => other !== id);

/** Puts a dish on the menu, or takes it off. */
export function withDish(records, draft, dishId, isWanted) {
    const plain = {
        ...draft,
        added_ids: without(draft.added_ids, dishId),
        dropped_ids: without(draft.dropped_ids, dishId),
    };
    const comesWithPackage = idsOf(menuOfDraft(records, plain).dishes).includes(dishId);
    if (isWanted === comesWithPackage) return plain;
    const list = isWanted ? 'added_ids' : 'dropped_ids';
    return { ...plain, [list]: [...plain[list], dishId] };
}

export const withDishToggled = (records, draft, dishId) =>
    withDish(records, draft, dishId, !idsOf(menuOfDraft(records, draft).dishes).includes(dishId));
