import { dependentsOf } from '../store/dependents.js';
import { KEYS } from '../store/diskFormat.js';
import { phoneChanged } from '../store/phone.js';
import { dropChanges, putChanges } from '../store/queue.js';
import { isUnreviewed } from '../store/replica.js';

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

/** Lets the changes that waited through a lock-out go to the server. */
export const endReview =
    () =>
    async (dispatch, getState, { disk, sync }) => {
        const { phone, replica } = getState();
        if (!phone.needsReview) return;
        await disk.remove([KEYS.review(replica.ownerId)]);
        dispatch(phoneChanged({ needsReview: false }));
        sync.wake();
    };

const discard =
    (choose) =>
    async (dispatch, getState, { inTurn }) => {
        // The latest go first, so that a kill halfway strands none.
        await inTurn(() => dispatch(dropChanges(choose(getState().replica).reverse())));
        if (!getState().replica.outbox.some(isUnreviewed)) await dispatch(endReview());
    };

const idsOf = (changes) => changes.map(({ id }) => id);

/** The changes that build on it go with it. */
export const discardChange = (id) => discard((replica) => [id, ...idsOf(dependentsOf(replica, id))]);

export const discardUnreviewed = () => discard(({ outbox }) => idsOf(outbox.filter(isUnreviewed)));
