import { createSlice } from '@reduxjs/toolkit';

/** What is true of this phone, apart from the owner's records. */
export const phoneSlice = createSlice({
    name: 'phone',
    initialState: {
        opened: false, // its storage has been read
        email: null,
        expired: false,
        recoveryCode: null,
        preferences: {}, // only what was chosen on this phone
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
