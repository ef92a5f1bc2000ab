import { dayOf } from '../values/day.js';
import { balanceOf, functionsOf, otherEnquiries, payableOn } from './occasion.js';
import { paymentsOn } from './payments.js';
import { descending } from './sorting.js';

const lastEnteredFirst = descending((payment) => payment.created_at);

// The customer is waiting for the receipt of what was just entered, whatever day it is dated.
function justEntered(records, booking, today) {
    const [last] = paymentsOn(records, functionsOf(records, booking)).sort(lastEnteredFirst);
    return last && !last.voided_at && [last.date, dayOf(new Date(last.created_at))].includes(today) ? last : null;
}

/**
 * What the owner can do about a booking's money now.
 *   payee      the function that a payment goes on, which is one that still stands; undefined when none can be taken
 *   isSettled  a payment would be more than the balance
 *   receipt    the payment or refund whose receipt is waiting to be sent, or null
 *   papers     the other kinds of paper that there is reason to send
 *   refunds, settles, takesInstalment   whether money can be given back, let go, or promised for a day
 */
export function moneyStepsOf(records, booking, today) {
    const { stage, functions, paid, due, refundDue } = balanceOf(records, booking);
    const payee = booking.status === 'cancelled' ? functions[0] : booking;
    const isOver = booking.status === 'completed';
    const undecided = otherEnquiries(records, booking).map(({ id }) => id);
    return {
        payee: refundDue > 0 ? undefined : payee,
        isSettled: !payee || payableOn(records, payee, undecided) === 0,
        receipt: justEntered(records, booking, today),
        papers: [
            stage !== 'cancelled' && !isOver && 'quotation',
            stage !== 'quoted' && 'statement',
            isOver && due > 0 && 'reminder',
        ].filter(Boolean),
        refunds: paid > 0,
        settles: stage === 'firm' && due > 0,
        takesInstalment: due > 0,
    };
}
