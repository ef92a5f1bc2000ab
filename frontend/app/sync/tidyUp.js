import pLimit from 'p-limit';
import { KEYS } from '../store/diskFormat.js';
import { eraseCopy, setStanding, storeSecrets } from '../store/leaving.js';
import { phoneChanged } from '../store/phone.js';

/** `tidyUp()` finishes with the server what ended sessions left behind: their tokens, and their copies of the records. */
export function createTidyUp({ dispatch, getState }, { api, credentials, disk, inTurn }) {
    const oneAtATime = pLimit(1);
    const run = (thunk) => inTurn(() => dispatch(thunk));
    const standingOf = (ownerId) => getState().phone.kept[ownerId]?.standing;
    let askedUnder; // the token under which the kept copies were last asked about

    async function eraseIfHeld(ownerId, token) {
        const cursor = await disk.readCursor(ownerId);
        try {
            const data = { changes: [], epoch: cursor?.epoch, seen: cursor?.next };
            await api.open({ method: 'post', url: '/sync', data, token });
        } catch (error) {
            await run(setStanding(ownerId, 'unconfirmed'));
            if (error.code === 'epoch_changed') return;
            throw error;
        }
        await run(eraseCopy(ownerId, { wholly: false }));
    }

    async function endToken({ ownerId, token }) {
        try {
            if (['leaving', 'unconfirmed'].includes(standingOf(ownerId))) await eraseIfHeld(ownerId, token);
            await api.open({ method: 'post', url: '/auth/logout', data: {}, token });
        } catch (error) {
            if (error.code !== 'unauthorized') throw error;
            if (standingOf(ownerId) === 'unconfirmed') await run(setStanding(ownerId, 'refused'));
        }
        credentials.ending = credentials.ending.filter((other) => other.token !== token);
        await run(storeSecrets());
    }

    async function askAbout(ownerId) {
        const { standing } = await api.open({ method: 'post', url: '/auth/standing', data: { owner_id: ownerId } });
        if (standing === 'deleted') {
            const isTold = !getState().replica.ownerId;
            if (isTold) await disk.write([[KEYS.wasDeleted, true]]);
            dispatch(phoneChanged({ wasDeleted: isTold }));
            await run(eraseCopy(ownerId, { wholly: true }));
        } else if (standing === 'unknown') {
            // Whoever holds a locked-out phone must not come by its records when the server is lost later.
            if (standingOf(ownerId) !== 'lockedOut') await run(setStanding(ownerId, 'lost'));
        } else if (['refused', 'lost'].includes(standingOf(ownerId))) await run(setStanding(ownerId, 'lockedOut'));
    }

    async function tidyUp() {
        for (const ending of [...credentials.ending]) await endToken(ending);
        const { token } = credentials;
        if (token && token === askedUnder) return;
        for (const ownerId in getState().phone.kept) await askAbout(ownerId);
        askedUnder = token;
    }

    return () => oneAtATime(tidyUp);
}
