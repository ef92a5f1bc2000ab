import Refusal from '@catering/domain/records/Refusal.js';
import { KEYS } from '../store/diskFormat.js';
import { eraseCopy, leave, setStanding } from '../store/leaving.js';
import { NO_SESSION, phoneChanged } from '../store/phone.js';
import { isUnreviewed, replicaOpened } from '../store/replica.js';
import { changePassword, mayHaveWorked, renewRecoveryCode } from './account.js';
import { saveSettings } from './settings.js';

/** Opens the session of a reply with `token`, `owner_id` and perhaps `recovery_code`, on the owner's kept copy if any. */
const open =
    ({ token, owner_id: ownerId, recovery_code: recoveryCode = null }, { email, server, isNew }) =>
    async (dispatch, getState, { credentials, disk, vault }) => {
        const { replica: current, phone } = getState();
        const isOpen = current.ownerId === ownerId && phone.server === server;
        if (isOpen) credentials.ending.push({ ownerId, server, token: credentials.token });
        else await dispatch(leave('leaving'));
        const replica = !isOpen && (await disk.readReplica(ownerId));
        // Whoever held the phone while the server would not hear it may have made these changes.
        if (replica && phone.kept[ownerId] && replica.outbox.some(isUnreviewed))
            await disk.write([[KEYS.review(ownerId), true]]);
        const needsReview = await disk.needsReview(ownerId);
        if (phone.server !== server) await disk.write([[KEYS.server, server]]);
        dispatch(phoneChanged({ server }));
        await vault.write({ ownerId, token, recoveryCode, ending: credentials.ending }).catch(() => {
            throw new Refusal('storage_full');
        });
        await disk.write([[KEYS.session, { ownerId, email, isNew }]]);
        credentials.token = token;
        dispatch(phoneChanged({ ...NO_SESSION, email, isNew, needsReview, recoveryCode, wasDeleted: false }));
        if (replica) dispatch(replicaOpened(replica));
        await dispatch(setStanding(ownerId, null));
        if (phone.wasDeleted) await disk.remove([KEYS.wasDeleted]);
    };

const enter =
    (url, { email: typed, server = null, ...secrets }) =>
    async (dispatch, getState, { api, inTurn, sync }) => {
        if (!getState().phone.opened) throw new Refusal('storage_unreadable');
        const email = typed.trim().toLowerCase();
        const reply = await api.open({ method: 'post', url, server, data: { email, ...secrets } });
        // An earlier sign-out is finished first, which shows whether the phone was locked out since.
        if (server === getState().phone.server) await sync.tidyUp().catch(() => {});
        await inTurn(() => dispatch(open(reply, { email, server, isNew: url === '/auth/signup' })));
        sync.wake();
    };

export const signIn = ({ email, password, server }) => enter('/auth/login', { email, password, server });

/** After a call that may have worked though its reply never came: signs in, and gets a code in place of the lost one. */
const catchUp =
    ({ email, password, server }, refusal, getCode) =>
    async (dispatch) => {
        await dispatch(signIn({ email, password, server })).catch(() => Promise.reject(refusal));
        await dispatch(getCode({ password, new_password: password }));
    };

export const recoverAccount =
    ({ email, recovery_code, password, server }) =>
    (dispatch) =>
        dispatch(enter('/auth/recover', { email, recovery_code, password, server })).catch((refusal) => {
            if (!mayHaveWorked(refusal) && refusal.code !== 'wrong_recovery_code') throw refusal;
            return dispatch(catchUp({ email, password, server }, refusal, changePassword));
        });

export const signUp =
    ({ email, password, server }) =>
    async (dispatch, getState, { credentials }) => {
        const { language } = getState().phone.preferences;
        await dispatch(enter('/auth/signup', { email, password, server })).catch((refusal) => {
            if (mayHaveWorked(refusal)) credentials.unansweredSignUp = email;
            if (refusal.code !== 'email_taken' || credentials.unansweredSignUp !== email) throw refusal;
            return dispatch(catchUp({ email, password, server }, refusal, renewRecoveryCode));
        });
        credentials.unansweredSignUp = null;
        if (language) await dispatch(saveSettings({ language }));
    };

/**
 * Works offline. The token is ended, and the records erased, once the server has confirmed that it holds them.
 * Waiting changes and drafts stay on the phone, unseen, until their owner signs in again.
 */
export const signOut =
    () =>
    async (dispatch, getState, { inTurn, sync }) => {
        await inTurn(() => dispatch(leave('leaving')));
        sync.wake();
    };

export const deleteAccount =
    ({ password }) =>
    async (dispatch, getState, { api, inTurn }) => {
        const { ownerId } = getState().replica;
        await api.delete('/account', { password });
        await inTurn(async () => {
            await dispatch(leave('deleted'));
            await dispatch(eraseCopy(ownerId, { wholly: true }));
        });
    };
