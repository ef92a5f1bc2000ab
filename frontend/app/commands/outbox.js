import { dropChange, putChanges } from '../store/queue.js';

/** Resolves, with whether it got through, when a round of push and pull has ended. It also retries a failed read. */
export const syncNow =
    () =>
    (dispatch, getState, { sync }) =>
        sync.now();

export const retryChange =
    (id) =>
    async (dispatch, getState, { inTurn, sync }) => {
        await inTurn(() => {
            const refused = getState().replica.outbox.filter(
                (change) => change.id === id && change.refusal && change.writes.length > 0,
            );
            return dispatch(putChanges(refused.map((change) => ({ ...change, refusal: null }))));
        });
        return sync.now();
    };

export const discardChange =
    (id) =>
    (dispatch, getState, { inTurn }) =>
        inTurn(() => dispatch(dropChange(id)));
