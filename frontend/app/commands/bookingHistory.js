import Refusal from '@catering/domain/records/Refusal.js';
import { dishesOf, totalOf } from '@catering/domain/rules/pricing.js';

/** The live booking that a command acts on; another phone may have deleted it. */
export function liveBooking(records, id) {
    const booking = records.get('booking', id);
    if (!booking) throw new Refusal('booking_gone');
    return booking;
}

/** Appends a row of one of `LOG_KINDS` to a booking's history. */
export function log({ change, newId }, bookingId, kind, details) {
    change.put('booking_log', newId(), { booking_id: bookingId, kind, ...details });
}

const dishIdsOf = (records, booking) => dishesOf(records, booking).map((dish) => dish.menu_item_id);

/** Logs how the change so far has altered a booking that was there before it. */
export function logEdits(context, id) {
    const [before, after] = [context.records, context.change.records].map((records) => {
        const booking = records.get('booking', id);
        return { ...booking, total: totalOf(records, booking), dishIds: dishIdsOf(records, booking) };
    });
    const differs = (field) => before[field] !== after[field];
    const tracked = { customer: 'customer_id', date: 'event_date', headcount: 'headcount', total: 'total' };
    for (const [kind, field] of Object.entries(tracked)) {
        if (differs(field)) log(context, id, kind, { from: before[field], to: after[field] });
    }
    if (differs('start_time') && after.start_time) log(context, id, 'time_set', { to: after.start_time });
    if (differs('venue') && after.venue) log(context, id, 'venue_set', { to: after.venue });
    if (differs('package_id')) {
        // The package stands for its dishes, which would flood the history.
        if (after.package_id) log(context, id, 'package_chosen', { to: after.package_id });
        else log(context, id, 'package_dropped', { from: before.package_id });
        return;
    }
    for (const to of after.dishIds) if (!before.dishIds.includes(to)) log(context, id, 'dish_added', { to });
    for (const from of before.dishIds) if (!after.dishIds.includes(from)) log(context, id, 'dish_dropped', { from });
}
