import Refusal from '@catering/domain/records/Refusal.js';
import { replicaClosed, replicaOpened, outboxReplaced } from './replica.js';
import { phoneChanged } from './phone.js';
import { checkDay } from './time.js';

// A change that has left the disk was discarded or confirmed in another tab, which then stored its records too.
async function reread(disk, { ownerId, outbox: known, drafts }) {
    const outbox = await disk.readOutbox(ownerId);
    const stored = new Set(outbox.map(({ id }) => id));
    if (known.every(({ id }) => stored.has(id))) return outboxReplaced(outbox);
    return replicaOpened({ ...(await disk.readReplica(ownerId)), drafts });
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
                const { session, ...stored } = await disk.readPhone();
                const ownerId = session?.ownerId ?? null;
                // A keychain that cannot be read costs a sign-in, not the records.
                const kept = ownerId && (await vault.read().catch(() => null));
                let action = replicaClosed();
                if (ownerId === getState().replica.ownerId && ownerId) action = await reread(disk, getState().replica);
                else if (ownerId) action = replicaOpened(await disk.readReplica(ownerId));

                const token = kept?.ownerId === ownerId ? kept.token : null;
                const stillExpired = getState().phone.expired && token === credentials.token;
                const expired = ownerId !== null && (!token || stillExpired);
                credentials.token = token;
                dispatch(action);
                dispatch(
                    phoneChanged({
                        ...stored,
                        opened: true,
                        email: session?.email ?? null,
                        expired,
                        storageFault: null,
                    }),
                );
                dispatch(checkDay());
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
            }
        });
