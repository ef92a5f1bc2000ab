import { draftSet } from '../store/replica.js';
import { KEYS } from '../store/diskFormat.js';

/** Keeps a half-filled form, any JSON value, through a kill. It never rejects: `storageFault` tells of a failure. */
export const keepDraft =
    (key, value) =>
    async (dispatch, getState, { disk }) => {
        const { ownerId } = getState().replica;
        if (!ownerId) return;
        // A copy, since a form library goes on changing its values in place.
        const copy = value === undefined ? undefined : JSON.parse(JSON.stringify(value));
        dispatch(draftSet({ key, value: copy }));
        const diskKey = KEYS.draft(ownerId, key);
        await (copy === undefined ? disk.remove([diskKey]) : disk.write([[diskKey, copy]])).catch(() => {});
    };

export const dropDraft = (key) => keepDraft(key, undefined);
