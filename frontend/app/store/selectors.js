import { FORMAT } from '@catering/domain/records/format.js';
import { currentSettings } from '@catering/domain/rules/settings.js';
import { isWaiting } from './replica.js';

const DEFAULT_PREFERENCES = { theme: 'saffron', digits: 'latin', currency_symbol: '₹' };

export const selectRecords = (state) => state.replica.records;
export const selectToday = (state) => state.phone.today;
export const selectOutbox = (state) => state.replica.outbox;
export const selectDraft = (state, key) => state.replica.drafts[key];

const keptAs = ({ kept, server }, ...standings) =>
    Object.keys(kept).find((id) => kept[id].server === server && standings.includes(kept[id].standing));

/** `expired` is true while a phone that the server has refused waits for its owner to sign in again. */
export function selectSignIn({ phone, replica: { ownerId } }) {
    const { opened, email, recoveryCode } = phone;
    const status = ownerId ? 'signedIn' : 'signedOut';
    const expired = !ownerId && !!keptAs(phone, 'refused', 'lockedOut', 'lost');
    return { status: opened ? status : 'loading', ownerId, email, expired, recoveryCode };
}

/** The owner of a kept copy whose account the server has lost. */
export const selectLostOwner = ({ phone }) => keptAs(phone, 'lost');

/** What must be shown in place of every screen of the account, if anything. */
export function selectGate({ phone, replica }) {
    if (!replica.ownerId) return null;
    if (phone.tooOldAt >= FORMAT) return 'update';
    if (!replica.cursor && !phone.isNew) return 'firstSync';
    if (phone.needsReview) return 'review';
    return selectLostOwner({ phone }) && !phone.isGiftPutOff ? 'gift' : null;
}

/** The language is this phone's own, once it has one. The rest are the account's. */
export function selectPreferences({ phone, replica }) {
    const settings = currentSettings(replica.records);
    return {
        language: phone.preferences.language ?? settings.language ?? phone.defaultLanguage,
        ...Object.fromEntries(
            Object.entries(DEFAULT_PREFERENCES).map(([name, value]) => [name, settings[name] ?? value]),
        ),
    };
}

export function selectSyncStatus({ phone, replica: { outbox, cursor } }) {
    const { online, syncing, syncFault, fetched, storageFault } = phone;
    const waiting = outbox.filter(isWaiting).length;
    return {
        waiting,
        refused: outbox.length - waiting,
        online,
        syncing,
        syncFault,
        fetched,
        lastSyncedAt: cursor?.syncedAt ?? null,
        storageFault,
    };
}
