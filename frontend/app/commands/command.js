import Refusal from '@catering/domain/records/Refusal.js';
import { startChange } from '@catering/domain/records/changeBuilder.js';
import { dayOf } from '@catering/domain/values/day.js';
import { queueChange } from '../store/queue.js';

// Actions in the same instant still get rising times, so that a booking's history keeps its order.
function correctedNow(time, outbox) {
    const ahead = Date.parse(outbox[outbox.length - 1]?.updated_at) - time;
    return new Date(ahead >= 0 && ahead < 1000 ? time + ahead + 1 : time).toISOString();
}

/**
 * Turns `({ records, change, today, now, newId }, input) => result` into a thunk creator. `now` is an ISO timestamp,
 * corrected by the server's clock. Commands run one at a time. The thunk resolves with the result once the change is
 * on the phone's disk, or rejects with a Refusal and changes nothing.
 */
export const command =
    (action) =>
    (input) =>
    (dispatch, getState, { clock, inTurn, newId, sync }) =>
        inTurn(async () => {
            const {
                replica: { ownerId, outbox, records },
                phone,
            } = getState();
            if (!ownerId) throw new Refusal('signed_out');
            const now = correctedNow(clock.now() + phone.clockOffset, outbox);
            const change = startChange(records, { now, ownerId });
            const result = action({ records, change, today: dayOf(new Date(clock.now())), now, newId }, input);
            const built = change.finish();
            if (built.writes.length > 0) {
                await dispatch(queueChange(built));
                sync.wake();
            }
            return result;
        });
