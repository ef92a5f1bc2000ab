import { changeQueued, outboxReplaced } from './replica.js';
import { KEYS } from './diskFormat.js';
import { phoneChanged } from './phone.js';

// Every edit of the outbox reaches the disk before the state. Call these from inside `inTurn`.

export const queueChange =
    (built) =>
    async (dispatch, getState, { disk, clock, newId }) => {
        const { ownerId, outbox } = getState().replica;
        // The clock interleaves two tabs' changes; the count keeps the order when the clock goes back.
        const order = Math.max(clock.now(), (outbox[outbox.length - 1]?.order ?? 0) + 1);
        const change = { id: newId(), ...built, order, refusal: null };
        await disk.write([[KEYS.change(ownerId, change.id), change]]);
        dispatch(changeQueued(change));
        dispatch(phoneChanged({ storageFault: null }));
    };

/** Adds changes, or replaces those with the same ids. */
export const putChanges =
    (changes) =>
    async (dispatch, getState, { disk }) => {
        if (changes.length === 0) return;
        const { ownerId, outbox } = getState().replica;
        await disk.write(changes.map((change) => [KEYS.change(ownerId, change.id), change]));
        const byId = new Map([...outbox, ...changes].map((change) => [change.id, change]));
        dispatch(outboxReplaced([...byId.values()]));
    };

/** Queues `{ updated_at, writes }` that give the server records which it lacks, ahead of all else. */
export const queueAhead =
    (built) =>
    (dispatch, getState, { newId }) => {
        const first = (getState().replica.outbox[0]?.order ?? 0) - built.length;
        const sentBack = (change, at) => ({
            id: newId(),
            ...change,
            sent_back: true,
            order: first + at,
            refusal: null,
        });
        return dispatch(putChanges(built.map(sentBack)));
    };

export const dropChanges =
    (ids) =>
    async (dispatch, getState, { disk }) => {
        const { ownerId, outbox } = getState().replica;
        await disk.remove(ids.map((id) => KEYS.change(ownerId, id)));
        const dropped = new Set(ids);
        dispatch(outboxReplaced(outbox.filter(({ id }) => !dropped.has(id))));
    };
