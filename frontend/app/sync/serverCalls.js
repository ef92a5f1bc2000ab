import Refusal from '@catering/domain/records/Refusal.js';
import { KEYS } from '../store/diskFormat.js';
import { leave } from '../store/leaving.js';
import { phoneChanged } from '../store/phone.js';
import { checkDay } from '../store/time.js';
import { errorIn, isSuccess } from './replies.js';

// A Date header has whole seconds and arrives late, so a smaller difference says nothing about the clock.
const CLOCK_TOLERANCE_MS = 2000;

/**
 * `api.get(url, options?)`, `.post(url, data?, options?)` and `.delete(url, data?)` call the server as the signed-in
 * owner; `.open(request)` calls the `server` given, with the `token` given or none. Each resolves with the body or rejects with a
 * Refusal. A new route needs its line in replies.js.
 */
export function createApi(send, { dispatch, getState }, { clock, credentials, disk, inTurn }) {
    // The server read its clock somewhere between the request and the reply's end, which on a slow link is long.
    function noteServerTime(date, askedAt) {
        const [least, most] = [date + 500 - clock.now(), date + 500 - askedAt];
        const fits = (offset) => offset >= least - CLOCK_TOLERANCE_MS && offset <= most + CLOCK_TOLERANCE_MS;
        const { opened, clockOffset: known } = getState().phone;
        if (!opened || !date || fits(known)) return;
        const clockOffset = fits(0) ? 0 : Math.round((least + most) / 2);
        dispatch(phoneChanged({ clockOffset }));
        dispatch(checkDay());
        return disk.write([[KEYS.clockOffset, clockOffset]]).catch(() => {});
    }

    async function open(request) {
        const askedAt = clock.now();
        const reply = await send(request).catch((error) => {
            dispatch(phoneChanged({ online: false }));
            throw error;
        });
        dispatch(phoneChanged({ online: true }));
        if (!isSuccess(request, reply)) {
            const { error = 'server_error', field } = errorIn(reply) ?? {};
            throw Object.assign(new Refusal(error, { field }), { status: reply.status });
        }
        await noteServerTime(reply.date, askedAt);
        return reply.data;
    }

    async function authorised(request) {
        const { token } = credentials;
        return open({ ...request, token, server: getState().phone.server }).catch(async (error) => {
            if (error.code !== 'unauthorized') throw error;
            await inTurn(() => token === credentials.token && dispatch(leave('refused'))).catch(() => {});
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
