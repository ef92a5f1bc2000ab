import { storeSecrets } from '../store/leaving.js';
import { phoneChanged } from '../store/phone.js';

// These need the server, so they are never queued.

/** Whether the server may have done what was asked, and only its reply have been lost. */
export const mayHaveWorked = ({ code }) => code === 'needs_internet' || code === 'server_error';

const showCode =
    (recoveryCode) =>
    (dispatch, getState, { credentials, inTurn }) =>
        inTurn(() => {
            if (!credentials.token) return;
            dispatch(phoneChanged({ recoveryCode }));
            return dispatch(storeSecrets());
        });

export const forgetRecoveryCode = () => showCode(null);

/** The recovery code goes too, since whoever knew the password could have made one. */
export const changePassword =
    ({ password, new_password }) =>
    async (dispatch, getState, { api, credentials }) => {
        const change = (current) =>
            api.post('/account/password', { password: current, new_password, new_recovery_code: true });
        const { recovery_code } = await change(password).catch((refusal) => {
            if (mayHaveWorked(refusal)) credentials.hasUnansweredChange = true;
            if (refusal.code !== 'wrong_password' || !credentials.hasUnansweredChange) throw refusal;
            return change(new_password);
        });
        credentials.hasUnansweredChange = false;
        await dispatch(showCode(recovery_code));
    };

export const signOutOtherPhones =
    () =>
    (dispatch, getState, { api }) =>
        api.post('/auth/logout-others', {});

export const renewRecoveryCode =
    ({ password }) =>
    async (dispatch, getState, { api }) => {
        const { recovery_code } = await api.post('/account/recovery-code', { password });
        await dispatch(showCode(recovery_code));
    };
