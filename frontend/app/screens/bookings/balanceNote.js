import { balanceOf } from '@catering/domain/rules/occasion.js';
import { hasPassed } from '@catering/domain/rules/status.js';

/** What a card says of a booking's money, as `{ key, amount?, tone }`; null where nothing is owed or held for it. */
export default function balanceNote(records, booking, today) {
    const { stage, functions, due, refundDue, kept } = balanceOf(records, booking);
    if (kept > 0) return { key: 'bookings.kept', amount: kept, tone: 'muted' };
    if (stage !== 'firm' || !functions.some(({ id }) => id === booking.id)) return null;
    if (refundDue > 0) return { key: 'bookings.refundDue', amount: refundDue, tone: 'warning' };
    if (due === 0) return { key: 'bookings.fullyPaid', tone: 'success' };
    const [key, tone] = hasPassed(functions.at(-1), today) ? ['overdue', 'danger'] : ['due', 'brand'];
    return { key: functions.length > 1 ? `bookings.occasion.${key}` : `bookings.single.${key}`, amount: due, tone };
}
