import Refusal from '@catering/domain/records/Refusal.js';
import { derivedId } from '@catering/domain/records/derivedId.js';
import { TABLES } from '@catering/domain/records/tables.js';
import { EDITED_FIELDS, editDraft } from '@catering/domain/rules/bookingDraft.js';
import { functionsOf, occasionIdOf } from '@catering/domain/rules/occasion.js';
import { advanceDayOf, readDraft } from '@catering/domain/rules/readDraft.js';
import { pick } from '@catering/domain/values/collections.js';
import { logLeftOut, writeDishes } from './bookingDishes.js';
import { liveBooking, log, logEdits } from './bookingHistory.js';
import { command } from './command.js';
import { writePayment } from './payments.js';
import { writeWages } from './staff.js';

const SAVED_FIELDS = ['customer_id', 'package_price', ...EDITED_FIELDS];

// Two phones that each meet the same new number make one customer, unless that id has been used already.
function writeCustomer({ records, change, newId }, { customer_name: name, customer_phone: phone }) {
    const derived = derivedId('customer', phone);
    const id = records.stored('customer', derived) ? newId() : derived;
    change.put('customer', id, { name, phone });
    return id;
}

function joinOccasion({ change }, joined) {
    const occasion_id = occasionIdOf(joined);
    change.put('booking', joined.id, { occasion_id });
    return { occasion_id, customer_id: joined.customer_id };
}

function writeNew(context, id, joined, { values, dishes, price }) {
    const { change } = context;
    const { status } = values;
    const reason = status === 'cancelled' ? values.cancel_reason : null;
    const occasion = joined && joinOccasion(context, joined);
    change.put('booking', id, { ...pick(values, SAVED_FIELDS), status, cancel_reason: reason, ...occasion });
    const booking = change.records.get('booking', id);
    writeDishes(context, booking, [], dishes);
    logLeftOut(context, booking, dishes);
    log(context, id, 'created', { to: status, note: reason });
    log(context, id, 'quoted', { to: price.total ?? 0 });
}

function writeEdit(context, booking, opened, { values, dishes }) {
    const { records, change } = context;
    const { together } = TABLES.booking;
    const edited = SAVED_FIELDS.filter((field) => values[field] !== opened.booking[field]);
    const written = edited.some((field) => together.includes(field)) ? [...edited, ...together] : edited;
    change.put('booking', booking.id, pick(values, written));
    // Setting a price also writes the package that the form showed, so its dishes must come back with it.
    const undoesPackage = written.includes('package_id') && booking.package_id !== opened.booking.package_id;
    writeDishes(context, booking, undoesPackage ? editDraft(records, booking).opened.dishes : opened.dishes, dishes);
    if (edited.includes('package_id')) logLeftOut(context, change.records.get('booking', booking.id), dishes);
    writeWages(context, booking.id);
    // An occasion has one customer.
    for (const { id } of edited.includes('customer_id') ? functionsOf(records, booking) : [booking]) {
        if (edited.includes('customer_id')) change.put('booking', id, { customer_id: values.customer_id });
        logEdits(context, id);
    }
}

function writeAdvance(context, bookingId, values, options) {
    const { records, change, today } = context;
    const id = derivedId('customer_payment', bookingId, 'advance');
    if (values.advance === 0 || records.stored('customer_payment', id)) return;
    const date = advanceDayOf(values, today);
    const advance = { id, date, amount: values.advance, mode: values.advance_mode, field: 'advance' };
    writePayment(context, change.records.get('booking', bookingId), { ...advance, ...options });
}

/**
 * Saves a draft, new or edited, in one change, and gives its id. It is refused with the first error of `readDraft`.
 * `overpay` and `confirmOthers`, beside the draft's own keys, apply to the advance as in `recordPayment`.
 */
export const saveBooking = command((context, { overpay, confirmOthers, ...draft }) => {
    const { records, today } = context;
    const { customer, errors, ...form } = readDraft(records, draft, today);
    for (const [field, { code, values }] of Object.entries(errors)) throw new Refusal(code, { field, values });
    const saved = draft.opened ? liveBooking(records, draft.id) : records.get('booking', draft.id);
    const joined = draft.joins && records.get('booking', draft.joins);
    form.values.customer_id = joined?.customer_id ?? customer?.id ?? writeCustomer(context, form.values);
    // A new draft that is already saved, by a double tap or before the app was killed, is an edit of itself.
    if (saved) writeEdit(context, saved, draft.opened ?? editDraft(records, saved).opened, form);
    else writeNew(context, draft.id, joined, form);
    // A cancelled event has no balance, so what was paid for it is held against its total.
    const wasKept = form.values.status === 'cancelled' && form.values.advance <= form.price.total;
    if (!draft.opened) writeAdvance(context, draft.id, form.values, { overpay: overpay || wasKept, confirmOthers });
    return draft.id;
});
