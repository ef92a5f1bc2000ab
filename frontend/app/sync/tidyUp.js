import pLimit from 'p-limit';
import { KEYS } from '../store/diskFormat.js';
import { eraseCopy, setStanding, storeSecrets } from '../store/leaving.js';
import { phoneChanged } from '../store/phone.js';

/**
 * `tidyUp()` finishes with the server what ended sessions left behind: their tokens, and their copies of the records.
 * Those of another server wait until the phone uses that one again.
 */
export function createTidyUp({ dispatch, getState }, { api, credentials, disk, inTurn }) {
    const oneAtATime = pLimit(1);
    const run = (thunk) => inTurn(() => dispatch(thunk));
    const standingOf = (ownerId) => getState().phone.kept[ownerId]?.standing;
    let askedUnder; // the token under which the kept copies were last asked about

    async function eraseIfHeld({ ownerId, server, token }) {
        const cursor = await disk.readCursor(ownerId);
        try {
            const data = { changes: [], epoch: cursor?.epoch, seen: cursor?.next };
            await api.open({ method: 'post', url: '/sync', data, server, token });
        } catch (error) {
            await run(setStanding(ownerId, 'unconfirmed'));
            if (error.code === 'epoch_changed') return;
            throw error;
        }
        await run(eraseCopy(ownerId, { wholly: false }));
    }

    async function endToken(ending) {
        const { ownerId, server, token } = ending;
        try {
            if (['leaving', 'unconfirmed'].includes(standingOf(ownerId))) await eraseIfHeld(ending);
            await api.open({ method: 'post', url: '/auth/logout', data: {}, server, token });
        } catch (error) {
            if (error.code !== 'unauthorized') throw error;
            if (standingOf(ownerId) === 'unconfirmed') await run(setStanding(ownerId, 'refused'));
        }
        credentials.ending = credentials.ending.filter((other) => other.token !== token);
        await run(storeSecrets());
    }

    async function askAbout(ownerId, server) {
        const { standing } = await api.open({
            method: 'post',
            url: '/auth/standing',
            data: { owner_id: ownerId },
            server,
        });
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
        const { server } = getState().phone;
        for (const ending of credentials.ending.filter((one) => one.server === server)) await endToken(ending);
        const { token } = credentials;
        if (token && token === askedUnder) return;
        for (const [ownerId, copy] of Object.entries(getState().phone.kept))
            if (copy.server === server) await askAbout(ownerId, server);
        askedUnder = token;
    }

    return () => oneAtATime(tidyUp);
}
