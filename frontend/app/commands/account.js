import { phoneChanged } from '../store/phone.js';

// These need the server, so they are never queued.

export const changePassword =
    ({ password, new_password }) =>
    (dispatch, getState, { api }) =>
        api.post('/account/password', { password, new_password });

export const signOutOtherPhones =
    () =>
    (dispatch, getState, { api }) =>
        api.post('/auth/logout-others', {});

export const renewRecoveryCode =
    ({ password }) =>
    async (dispatch, getState, { api }) => {
        const { recovery_code } = await api.post('/account/recovery-code', { password });
        dispatch(phoneChanged({ recoveryCode: recovery_code }));
    };
