import { createSlice } from '@reduxjs/toolkit';

export const NO_SESSION = {
    email: null,
    isNew: false, // the account was made here, so there is nothing to wait for from its first sync
    recoveryCode: null,
    needsReview: false, // nothing is sent until the owner has looked at the waiting changes
    tooOldAt: null, // the format that this app had when the server asked for a later one
    fetched: null, // `{ count, total }` of a first sync
    syncFault: null, // why the last round failed
    isGiftPutOff: false,
};

/** What is true of this phone, apart from the owner's records. */
export const phoneSlice = createSlice({
    name: 'phone',
    initialState: {
        opened: false, // its storage has been read
        ...NO_SESSION,
        server: null, // the origin that was typed at the last sign-in, or null for the build's own
        kept: {}, // see leaving.js
        wasDeleted: false, // the last account was deleted from another phone
        preferences: {}, // this phone's language, once it has one
        defaultLanguage: 'en',
        clockOffset: 0, // the server's time less the phone's, in milliseconds
        today: null,
        online: true,
        syncing: false,
        storageFault: null,
    },
    reducers: {
        phoneChanged: (phone, { payload }) => Object.assign(phone, payload),
    },
});

export const { phoneChanged } = phoneSlice.actions;
