import Refusal from '@catering/domain/records/Refusal.js';
import axios from 'axios';

const TIMEOUT_MS = 60_000;

/**
 * `send({ method, url, data?, token?, ... })` resolves with the server's `{ status, data, date }` whatever the status,
 * and rejects with `needs_internet` when there is no answer. `address()` gives the server's origin.
 */
export function createSender(address) {
    return async ({ token, headers, ...request }) => {
        const baseURL = address();
        const reply = await axios({
            baseURL,
            allowAbsoluteUrls: false,
            timeout: TIMEOUT_MS,
            validateStatus: null,
            headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
            ...request,
        }).catch(() => {
            throw new Refusal('needs_internet');
        });
        return { status: reply.status, data: reply.data, date: Date.parse(reply.headers.date) };
    };
}
