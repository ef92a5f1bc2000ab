import { balanceOf, outcomeOf } from '@catering/domain/rules/occasion.js';

const NOTES = {
    kept: { key: 'bookings.kept', tone: 'muted' },
    refundDue: { key: 'bookings.refundDue', tone: 'warning' },
    paid: { key: 'bookings.fullyPaid', tone: 'success' },
    overdue: { key: 'bookings.single.overdue', sharedKey: 'bookings.occasion.overdue', tone: 'danger' },
    due: { key: 'bookings.single.due', sharedKey: 'bookings.occasion.due', tone: 'brand' },
};

/** What a card says of a booking's money, as `{ key, amount, tone }`; null where nothing is owed or held for it. */
export default function balanceNote(records, booking, today) {
    const balance = balanceOf(records, booking);
    const { stage, functions, kept } = balance;
    const isCounted = stage === 'firm' && functions.some(({ id }) => id === booking.id);
    if (!isCounted && kept === 0) return null;
    const { kind, amount } = outcomeOf(balance, today);
    const { key, sharedKey = key, tone } = NOTES[kind];
    return { key: functions.length > 1 ? sharedKey : key, amount, tone };
}
