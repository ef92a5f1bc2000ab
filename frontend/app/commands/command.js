import Refusal from '@catering/domain/records/Refusal.js';
import { startChange } from '@catering/domain/records/changeBuilder.js';
import { dayOf } from '@catering/domain/values/day.js';
import { queueChange } from '../store/queue.js';
import { correctedTime } from '../store/time.js';

// Actions in the same instant still get rising times, so that a booking's history keeps its order.
function risingTime(time, outbox) {
    const ahead = Date.parse(outbox[outbox.length - 1]?.updated_at) - time;
    return new Date(ahead >= 0 && ahead < 1000 ? time + ahead + 1 : time).toISOString();
}

/**
 * Turns `({ records, change, today, now, newId }, input) => result` into a thunk creator. `now`, an ISO timestamp,
 * and `today` go by the server's clock. Commands run one at a time. The thunk resolves with the result once the change
 * is on the phone's disk, or rejects with a Refusal and changes nothing.
 */
export const command =
    (action) =>
    (input) =>
    (dispatch, getState, { clock, inTurn, newId, sync }) =>
        inTurn(async () => {
            const { ownerId, outbox, records } = getState().replica;
            if (!ownerId) throw new Refusal('signed_out');
            const now = risingTime(correctedTime(getState(), clock.now()), outbox);
            const change = startChange(records, { now, ownerId });
            const result = action({ records, change, today: dayOf(new Date(now)), now, newId }, input);
            const built = change.finish();
            if (built.writes.length > 0) {
                await dispatch(queueChange(built));
                sync.wake();
            }
            return result;
        });
