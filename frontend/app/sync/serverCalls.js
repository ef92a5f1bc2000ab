import Refusal from '@catering/domain/records/Refusal.js';
import { KEYS } from '../store/diskFormat.js';
import { phoneChanged } from '../store/phone.js';
import { checkDay } from '../store/time.js';

// A Date header has whole seconds and arrives late, so a smaller difference says nothing about the clock.
const CLOCK_TOLERANCE_MS = 2000;

function refusalOf({ status, data }) {
    const refusal = new Refusal(data?.error ?? 'server_error', { field: data?.field });
    return Object.assign(refusal, { status });
}

/**
 * `api.get(url, options?)`, `.post(url, data?, options?)` and `.delete(url, data?)` call the server as the signed-in
 * owner; `.open(request)` calls it with no token, or the one given. Each resolves with the body or rejects with a Refusal.
 */
export function createApi(send, { dispatch, getState }, { clock, credentials, disk }) {
    function noteServerTime(date) {
        const measured = date + 500 - clock.now();
        const { opened, clockOffset: known } = getState().phone;
        if (!opened || !(Math.abs(measured - known) > CLOCK_TOLERANCE_MS)) return;
        const clockOffset = Math.abs(measured) > CLOCK_TOLERANCE_MS ? measured : 0;
        dispatch(phoneChanged({ clockOffset }));
        dispatch(checkDay());
        return disk.write([[KEYS.clockOffset, clockOffset]]).catch(() => {});
    }

    async function open(request) {
        const reply = await send(request).catch((error) => {
            dispatch(phoneChanged({ online: false }));
            throw error;
        });
        dispatch(phoneChanged({ online: true }));
        await noteServerTime(reply.date);
        if (reply.status >= 300) throw refusalOf(reply);
        return reply.data;
    }

    async function authorised(request) {
        const { token } = credentials;
        return open({ ...request, token }).catch((error) => {
            if (error.status !== 401) throw error;
            if (token === credentials.token && getState().replica.ownerId) dispatch(phoneChanged({ expired: true }));
            throw new Refusal('session_expired');
        });
    }

    return {
        open,
        get: (url, options) => authorised({ method: 'get', url, ...options }),
        post: (url, data, options) => authorised({ method: 'post', url, data, ...options }),
        delete: (url, data) => authorised({ method: 'delete', url, data }),
    };
}
