import Refusal from '@catering/domain/records/Refusal.js';
import { accountClosed, accountOpened, outboxReplaced } from './account.js';
import { phoneChanged } from './phone.js';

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
                let action = accountClosed();
                if (ownerId === getState().account.ownerId && ownerId)
                    action = outboxReplaced(await disk.readOutbox(ownerId));
                else if (ownerId) action = accountOpened(await disk.readAccount(ownerId));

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
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
            }
        });
