import Refusal from '@catering/domain/records/Refusal.js';
import { KEYS } from './diskFormat.js';
import { NO_SESSION, phoneChanged } from './phone.js';
import { replicaClosed } from './replica.js';

// A session that ends leaves its records on the disk, unseen, since they may be the last copy. `phone.kept` lists such
// copies by owner, each as `{ email, server, standing }`:
//   leaving      the owner signed out, and the server is being asked whether it holds everything
//   unconfirmed  it could not be asked, or lacks some
//   refused      the server refused the token, and is being asked why
//   lockedOut    it knows the account, so only the account's password opens this copy again
//   lost         it does not know the account, so the copy may be given to another
//   deleted      the owner deleted the account here, and the copy is being erased
// Call these thunks from inside `inTurn`.

/** Stores the token, the tokens that are still to be ended, and a recovery code that the owner has yet to keep. */
export const storeSecrets =
    () =>
    (dispatch, getState, { credentials: { token, ending }, vault }) => {
        const { phone, replica } = getState();
        const session = token && { ownerId: replica.ownerId, token, recoveryCode: phone.recoveryCode };
        return (session || ending.length > 0 ? vault.write({ ...session, ending }) : vault.clear()).catch(() => {
            throw new Refusal('storage_full');
        });
    };

/** Ends the session: at once on the screen, and then on the disk. */
export const leave =
    (standing) =>
    async (dispatch, getState, { credentials, disk }) => {
        const { phone, replica } = getState();
        const { ownerId } = replica;
        if (!ownerId) return;
        const { email, server } = phone;
        if (standing === 'leaving') credentials.ending.push({ ownerId, server, token: credentials.token });
        credentials.token = null;
        dispatch(phoneChanged({ ...NO_SESSION, kept: { ...phone.kept, [ownerId]: { email, server, standing } } }));
        dispatch(replicaClosed());
        // Whichever is written first is enough for the next start to find the session ended.
        const writes = [() => disk.setAside(standing), () => dispatch(storeSecrets())];
        const [first, second] = standing === 'leaving' ? writes.reverse() : writes;
        await first().finally(second);
    };

/** Changes a kept copy's standing, or with null strikes it off the list. */
export const setStanding =
    (ownerId, standing) =>
    async (dispatch, getState, { disk }) => {
        const copy = getState().phone.kept[ownerId];
        if (!copy || copy.standing === standing) return;
        const kept = await disk.update(KEYS.kept, (stored) => {
            const { [ownerId]: listed, ...others } = stored ?? {};
            return listed && standing ? { ...others, [ownerId]: { ...listed, standing } } : others;
        });
        dispatch(phoneChanged({ kept }));
    };

/** Erases a kept copy's records, and with `wholly` its waiting changes and drafts too. */
export const eraseCopy =
    (ownerId, { wholly }) =>
    async (dispatch, getState, { disk }) => {
        await disk.eraseReplica(ownerId, { wholly });
        await dispatch(setStanding(ownerId, null));
    };
