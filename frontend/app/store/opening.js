import Refusal from '@catering/domain/records/Refusal.js';
import { KEYS } from './diskFormat.js';
import { phoneChanged } from './phone.js';
import { outboxReplaced, replicaClosed, replicaOpened } from './replica.js';
import { checkDay } from './time.js';

// A change that has left the disk was discarded or confirmed in another tab, which then stored its records too.
async function reread(disk, { ownerId, outbox: known, drafts }) {
    const outbox = await disk.readOutbox(ownerId);
    const stored = new Set(outbox.map(({ id }) => id));
    if (known.every(({ id }) => stored.has(id))) return outboxReplaced(outbox);
    return replicaOpened({ ...(await disk.readReplica(ownerId)), drafts });
}

async function readSession(disk, vault) {
    const phone = await disk.readPhone();
    // A keychain that cannot be read costs a sign-in at the next contact, and the records show until then.
    const { ending = [], ...secrets } = (await vault.read().catch(() => null)) ?? {};
    const { ownerId } = phone.session ?? {};
    if (!ownerId) return { ...phone, ending };
    if (secrets.ownerId === ownerId) return { ...phone, ending, secrets };
    if (!ending.some((ended) => ended.ownerId === ownerId)) return { ...phone, ending };
    // A sign-out was cut short.
    await disk.setAside('leaving');
    return { ...(await disk.readPhone()), ending };
}

/**
 * Brings the store in line with the phone's storage: at start, after a failed read, and when another browser tab has
 * written. If the read fails, `storageFault` says so and nothing changes.
 */
export const readStorage =
    () =>
    (dispatch, getState, { disk, vault, credentials, inTurn }) =>
        inTurn(async () => {
            try {
                const { session, secrets, ending, ...stored } = await readSession(disk, vault);
                const { ownerId = null, email = null, isNew = false, tooOldAt = null } = session ?? {};
                const { token = null, recoveryCode = null } = secrets ?? {};
                let action = replicaClosed();
                if (ownerId === getState().replica.ownerId && ownerId) action = await reread(disk, getState().replica);
                else if (ownerId) action = replicaOpened(await disk.readReplica(ownerId));
                const needsReview = ownerId !== null && (await disk.needsReview(ownerId));

                Object.assign(credentials, { token, ending });
                dispatch(phoneChanged({ ...stored, email, isNew, tooOldAt, recoveryCode, needsReview }));
                dispatch(action);
                dispatch(phoneChanged({ opened: true, storageFault: null }));
                dispatch(checkDay());
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
            }
        });

/** Changes a fact of the session that must outlive a restart. */
export const noteOnSession =
    (facts) =>
    async (dispatch, getState, { disk }) => {
        if (Object.entries(facts).every(([name, value]) => getState().phone[name] === value)) return;
        dispatch(phoneChanged(facts));
        await disk.update(KEYS.session, (session) => session && { ...session, ...facts });
    };
