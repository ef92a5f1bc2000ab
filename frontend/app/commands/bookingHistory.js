import Refusal from '@catering/domain/records/Refusal.js';
import { amountOfLine, dishesOf, linesOf, totalOf } from '@catering/domain/rules/bill.js';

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

const FROM_AND_TO = { customer: 'customer_id', date: 'event_date', headcount: 'headcount', total: 'total' };
const LINE_TERMS = ['name_en', 'name_mr', 'menu_item_id', 'unit', 'qty', 'rate'];

// Each of these gives the `[kind, details]` rows that tell how a booking differs from what it was.

function* fieldEdits(before, after) {
    const differs = (field) => before[field] !== after[field];
    for (const [kind, field] of Object.entries(FROM_AND_TO))
        if (differs(field)) yield [kind, { from: before[field], to: after[field] }];
    if (differs('start_time') && after.start_time) yield ['time_set', { to: after.start_time }];
    if (differs('venue') && after.venue) yield ['venue_set', { to: after.venue }];
    if (differs('plates_served') && after.status === 'completed')
        yield ['plates_served', { to: after.plates_served ?? after.headcount }];
    if (differs('party_brings_kirana'))
        yield [after.party_brings_kirana ? 'party_brings_kirana' : 'caterer_brings_kirana'];
    if (before.tax_rate && !after.tax_rate) yield ['tax_dropped'];
    if (after.tax_rate && (differs('tax_rate') || differs('tax_included')))
        yield [after.tax_included ? 'tax_included' : 'tax_extra', { to: after.tax_rate }];
}

function* menuEdits(before, after) {
    // The package stands for its dishes, which would flood the history.
    if (before.package_id !== after.package_id) {
        yield after.package_id
            ? ['package_chosen', { to: after.package_id }]
            : ['package_dropped', { from: before.package_id }];
        return;
    }
    for (const to of after.dishIds) if (!before.dishIds.includes(to)) yield ['dish_added', { to }];
    for (const from of before.dishIds) if (!after.dishIds.includes(from)) yield ['dish_dropped', { from }];
}

function* lineEdits(before, after) {
    for (const [id, line] of after.lines) {
        const was = before.lines.get(id);
        if (!was || LINE_TERMS.some((field) => was[field] !== line[field]))
            yield [was ? 'line_changed' : 'line_added', { from: id, to: amountOfLine(line) }];
    }
    for (const id of before.lines.keys()) if (!after.lines.has(id)) yield ['line_dropped', { from: id }];
}

/** Logs how the change so far has altered a booking that was there before it. */
export function logEdits(context, id) {
    const [before, after] = [context.records, context.change.records].map((records) => {
        const booking = records.get('booking', id);
        return {
            ...booking,
            total: totalOf(records, booking),
            dishIds: dishesOf(records, booking).map((dish) => dish.menu_item_id),
            lines: new Map(linesOf(records, booking).map((line) => [line.id, line])),
        };
    });
    for (const edits of [fieldEdits, menuEdits, lineEdits])
        for (const [kind, details] of edits(before, after)) log(context, id, kind, details);
}
