import { addDays, daysBetween } from '#domain/values/day.js';
import { EVENTS, FIRST_NAMES, SURNAMES, WEDDING_FUNCTIONS } from './catalogue/people.js';
import { roundTo } from './chance.js';

const EVENT_TYPES = Object.entries(EVENTS).flatMap(([type, { often }]) => Array(often).fill(type));

// Every demo has these: a wedding of three functions, an event to complete, one today, and one of each other status.
const ALWAYS = [
    { inDays: 12, status: 'confirmed', type: 'wedding', severalFunctions: true },
    { inDays: -1, status: 'confirmed' },
    { inDays: 0, status: 'confirmed' },
    { inDays: -9, status: 'completed', settled: false },
    { inDays: 5, status: 'enquiry' },
    { inDays: 8, status: 'cancelled', refunded: true },
];
const DAYS_AHEAD = 100;

function drawStatus({ odds }, inDays) {
    if (odds(0.06)) return 'cancelled';
    if (inDays < 0) return 'completed';
    return odds(inDays > 30 ? 0.45 : 0.15) ? 'enquiry' : 'confirmed';
}

function drawCustomer({ chance, rows, add, nextPhone }, day) {
    const regular = rows.customer.length > 0 && chance.odds(0.3) && chance.one(rows.customer);
    if (regular) return regular;
    const script = chance.odds(0.4) ? 1 : 0;
    const name = `${chance.one(FIRST_NAMES)[script]} ${chance.one(SURNAMES)[script]}`;
    return add('customer', { name, phone: nextPhone(), ...(chance.odds(0.1) && { alt_phone: nextPhone() }) }, { day });
}

/** The order number `index`: one customer's event, as one function or several. */
export function drawOrder(notebook, index) {
    const { chance, today, firstDay } = notebook;
    const {
        inDays = chance.between(daysBetween(today, firstDay) + 5, DAYS_AHEAD),
        status = drawStatus(chance, inDays),
        type = chance.one(EVENT_TYPES),
        severalFunctions = type === 'wedding' && Math.abs(inDays) > 2 && chance.odds(0.4),
        settled = chance.odds(inDays < -45 ? 0.99 : 0.65),
        refunded = chance.odds(0.6),
    } = ALWAYS[index] ?? {};
    const day = addDays(today, inDays);
    const lead = Math.max(inDays + chance.between(2, 25), chance.between(4, 60));
    const bookedOn = [firstDay, addDays(day, -lead)].sort()[1];
    const { plates, times, venues } = EVENTS[type];
    const headcount = roundTo(plates[0] < 100 ? 10 : 25, chance.between(...plates));
    const shared = { customer_id: drawCustomer(notebook, bookedOn).id, event_type: type, venue: chance.one(venues) };
    const occasion_id = chance.id();
    const functions = severalFunctions
        ? WEDDING_FUNCTIONS.map(([function_name, daysBefore, start_time, share]) => ({
              ...shared,
              occasion_id,
              function_name,
              event_date: addDays(day, -daysBefore),
              start_time,
              headcount: roundTo(25, headcount * share),
          }))
        : [{ ...shared, event_date: day, start_time: chance.one(times), headcount }];
    return { status, day, bookedOn, functions, settled, refunded };
}
