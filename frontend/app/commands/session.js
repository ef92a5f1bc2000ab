import Refusal from '@catering/domain/records/Refusal.js';
import { replicaClosed, replicaOpened } from '../store/replica.js';
import { KEYS } from '../store/diskFormat.js';
import { phoneChanged } from '../store/phone.js';
import { saveSettings } from './settings.js';

const leave =
    ({ keepOutbox }) =>
    async (dispatch, getState, { credentials, disk, vault }) => {
        const { ownerId } = getState().replica;
        if (!ownerId) return;
        await disk.remove([KEYS.session]);
        credentials.token = null;
        dispatch(replicaClosed());
        dispatch(phoneChanged({ email: null, expired: false, recoveryCode: null }));
        await Promise.all([disk.eraseReplica(ownerId, { keepOutbox }), vault.clear()]);
    };

/** Starts a session from a reply with `token`, `owner_id` and perhaps `recovery_code`. The same owner keeps the cache. */
const enter =
    (url, { email: typed, ...secrets }) =>
    async (dispatch, getState, { api, credentials, disk, inTurn, sync, vault }) => {
        if (!getState().phone.opened) throw new Refusal('storage_unreadable');
        const email = typed.trim().toLowerCase();
        const {
            token,
            owner_id: ownerId,
            recovery_code,
        } = await api.open({ method: 'post', url, data: { email, ...secrets } });
        if (!token) throw new Refusal('server_error');
        await inTurn(async () => {
            const isNewOwner = getState().replica.ownerId !== ownerId;
            if (isNewOwner) await dispatch(leave({ keepOutbox: true }));
            const replica = isNewOwner && (await disk.readReplica(ownerId));
            await vault.write({ ownerId, token }).catch(() => {
                throw new Refusal('storage_full');
            });
            await disk.write([[KEYS.session, { ownerId, email }]]);
            credentials.token = token;
            dispatch(phoneChanged({ email, expired: false, recoveryCode: recovery_code ?? null }));
            if (replica) dispatch(replicaOpened(replica));
        });
        sync.wake();
    };

export const signIn = ({ email, password }) => enter('/auth/login', { email, password });

export const recoverAccount = ({ email, recovery_code, password }) =>
    enter('/auth/recover', { email, recovery_code, password });

export const signUp =
    ({ email, password }) =>
    async (dispatch, getState) => {
        const { language } = getState().phone.preferences;
        await dispatch(enter('/auth/signup', { email, password }));
        if (language) await dispatch(saveSettings({ language }));
    };

export const forgetRecoveryCode = () => phoneChanged({ recoveryCode: null });

/** Works offline. Queued changes stay on the phone, unseen, until their owner signs in again. */
export const signOut =
    () =>
    (dispatch, getState, { api, credentials, inTurn }) =>
        inTurn(async () => {
            const { token } = credentials;
            await dispatch(leave({ keepOutbox: true }));
            if (token) api.open({ method: 'post', url: '/auth/logout', data: {}, token }).catch(() => {});
        });

export const deleteAccount =
    ({ password }) =>
    async (dispatch, getState, { api, inTurn }) => {
        await api.delete('/account', { password });
        await inTurn(() => dispatch(leave({ keepOutbox: false })));
    };
