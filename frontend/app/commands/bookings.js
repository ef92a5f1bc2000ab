import Refusal from '@catering/domain/records/Refusal.js';
import { derivedId } from '@catering/domain/records/derivedId.js';
import { EDITED_FIELDS, editDraft } from '@catering/domain/rules/bookingDraft.js';
import { LINE_KEYS } from '@catering/domain/rules/bookingLines.js';
import { functionsOf, occasionIdOf } from '@catering/domain/rules/occasion.js';
import { isReceipt, paymentsOn } from '@catering/domain/rules/payments.js';
import { advanceDayOf, readDraft } from '@catering/domain/rules/readDraft.js';
import { isFirm, statusOf } from '@catering/domain/rules/status.js';
import { pick } from '@catering/domain/values/collections.js';
import { changePackage, writeDishes, writeFirstMenu } from './bookingDishes.js';
import { liveBooking, log, logEdits } from './bookingHistory.js';
import { command } from './command.js';
import { writeCustomer } from './customers.js';
import { logPaidFor, stopFollowing, writePayment } from './payments.js';
import { writeWages } from './staff.js';

const SAVED_FIELDS = ['customer_id', ...EDITED_FIELDS];
const TAX_FIELDS = ['tax_rate', 'tax_included'];

/** Writes how `after` differs from `before`, and so leaves alone what another phone did to the lines meanwhile. */
function writeLines({ records, change }, booking_id, before, after) {
    const had = new Map(before.map((line) => [line.id, line]));
    for (const line of after) {
        const old = had.get(line.id);
        had.delete(line.id);
        if (old && !records.get('booking_line', line.id)) continue;
        const keys = LINE_KEYS.filter((key) => !old || old[key] !== line[key]);
        change.put('booking_line', line.id, { booking_id, ...pick(line, keys) });
    }
    for (const id of had.keys()) change.remove('booking_line', id);
}

function joinOccasion({ change }, joined) {
    const occasion_id = occasionIdOf(joined);
    change.put('booking', joined.id, { occasion_id });
    return { occasion_id, customer_id: joined.customer_id };
}

// It is confirmed as the others are, so where only a payment confirms them, voiding that undoes this too.
function confirmWithOthers(context, id, joined) {
    const { records, change } = context;
    const others = functionsOf(records, joined);
    if (others.some((other) => isFirm(other.status))) {
        change.put('booking', id, { status: 'confirmed' });
        log(context, id, 'confirmed');
    } else if (others.some((other) => isFirm(statusOf(records, other)))) {
        for (const receipt of paymentsOn(records, others).filter(isReceipt))
            logPaidFor(context, change.records, change.records.get('booking', id), receipt.id);
    } else if (others.every((other) => other.status === 'enquiry')) {
        change.put('booking', id, { follows_others: true });
    }
}

function writeNew(context, draft, joined, { values, menu, price }) {
    const { records, change, now } = context;
    const { id, call_note_id: callId } = draft;
    const { status, package_price } = values;
    const cancel_reason = status === 'cancelled' ? values.cancel_reason : null;
    const occasion = joined && joinOccasion(context, joined);
    change.put('booking', id, { ...pick(values, SAVED_FIELDS), package_price, status, cancel_reason, ...occasion });
    writeFirstMenu(context, change.records.get('booking', id), menu);
    writeLines(context, id, [], draft.lines);
    log(context, id, 'created', { to: status, note: cancel_reason });
    log(context, id, 'quoted', { to: price.total ?? 0 });
    if (joined && status !== 'enquiry') stopFollowing(context, records, joined);
    if (joined && status === 'enquiry' && !draft.is_undecided) confirmWithOthers(context, id, joined);
    if (records.get('call_note', callId)) change.put('call_note', callId, { closed_at: now, booking_id: id });
}

function writeEdit(context, booking, { opened, lines }, { values, menu }) {
    const { records, change } = context;
    const edited = SAVED_FIELDS.filter((field) => values[field] !== opened.booking[field]);
    change.put('booking', booking.id, pick(values, edited));
    // The rate was set to be charged, so it also ends a manual total that another phone set before it.
    if (edited.includes('rate_per_plate') && values.rate_per_plate !== null && values.manual_total === null)
        change.insist('booking', booking.id, { manual_total: null });
    if (TAX_FIELDS.some((field) => edited.includes(field)))
        change.insist('booking', booking.id, pick(values, TAX_FIELDS));
    if (edited.includes('package_id')) changePackage(context, booking.id, values.package_id, opened.dishes, menu);
    else writeDishes(context, booking.id, values.package_id, opened.dishes, menu.dishes);
    writeLines(context, booking.id, opened.lines, lines);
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
    const advance = {
        id,
        date,
        amount: values.advance,
        mode: values.advance_mode,
        field: 'advance',
        dateField: 'advance_date',
    };
    writePayment(context, change.records.get('booking', bookingId), { ...advance, ...options });
}

/**
 * Saves a draft, new or edited, in one change, and gives its id. It is refused with the first error of `readDraft`.
 * `overpay` and `repeats`, beside the draft's own keys, apply to the advance as in `recordPayment`.
 */
export const saveBooking = command((context, { overpay, repeats, ...draft }) => {
    const { records, today } = context;
    const { customer, errors, ...form } = readDraft(records, draft, today);
    for (const [field, { code, values }] of Object.entries(errors)) throw new Refusal(code, { field, values });
    const saved = draft.opened ? liveBooking(records, draft.id) : records.get('booking', draft.id);
    const joined = draft.joins && records.get('booking', draft.joins);
    // A merged customer's booking stays with the record that it was made for, so that the merge can be undone.
    const keptId = form.values.customer_id === draft.opened?.booking.customer_id ? form.values.customer_id : null;
    form.values.customer_id = joined?.customer_id ?? keptId ?? customer?.id ?? writeCustomer(context, form.values);
    // A new draft that is already saved, by a double tap or before the app was killed, is an edit of itself.
    if (saved) writeEdit(context, saved, { ...draft, opened: draft.opened ?? editDraft(records, saved).opened }, form);
    else writeNew(context, draft, joined, form);
    // A cancelled event has no balance, so what was paid for it is held against its total.
    const wasKept = form.values.status === 'cancelled' && form.values.advance <= form.price.total;
    const options = { overpay: overpay || wasKept, repeats, leaveOut: draft.leave_out };
    if (!draft.opened) writeAdvance(context, draft.id, form.values, options);
    return draft.id;
});
