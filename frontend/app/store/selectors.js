import { currentSettings } from '@catering/domain/rules/settings.js';
import { isWaiting } from './replica.js';

const DEFAULT_PREFERENCES = { language: 'en', theme: 'saffron', digits: 'latin', currency_symbol: '₹' };
export const PREFERENCE_NAMES = Object.keys(DEFAULT_PREFERENCES);

export const selectRecords = (state) => state.replica.records;
export const selectToday = (state) => state.phone.today;
export const selectOutbox = (state) => state.replica.outbox;
export const selectDraft = (state, key) => state.replica.drafts[key];

export function selectSignIn({ phone: { opened, email, expired, recoveryCode }, replica: { ownerId } }) {
    const status = ownerId ? 'signedIn' : 'signedOut';
    return { status: opened ? status : 'loading', ownerId, email, expired, recoveryCode };
}

/** The account's choice, else this phone's, else the default. */
export function selectPreferences({ phone, replica }) {
    const settings = currentSettings(replica.records);
    const onPhone = { ...DEFAULT_PREFERENCES, language: phone.defaultLanguage, ...phone.preferences };
    return Object.fromEntries(PREFERENCE_NAMES.map((name) => [name, settings[name] ?? onPhone[name]]));
}

export function selectSyncStatus({ phone: { online, syncing, storageFault }, replica: { outbox, cursor } }) {
    const waiting = outbox.filter(isWaiting).length;
    return {
        waiting,
        refused: outbox.length - waiting,
        online,
        syncing,
        lastSyncedAt: cursor?.syncedAt ?? null,
        firstSyncDone: cursor !== null,
        inFirstSync: syncing && cursor === null,
        storageFault,
    };
}
