import Refusal from '@catering/domain/records/Refusal.js';
import axios from 'axios';

const SILENCE_MS = 60_000;

/**
 * `send({ method, url, data?, token?, ... })` resolves with the server's `{ status, data, date }` whatever the status.
 * It rejects with `needs_internet` when there is no answer, marked `wentSilent` if no byte moved for a minute: a slow
 * reply may take as long as it needs. It goes to the request's `server`, else to `address()`.
 */
export function createSender(address, silenceMs = SILENCE_MS) {
    return async ({ server, token, headers, ...request }) => {
        const baseURL = server ?? address();
        if (!baseURL) throw new Refusal('invalid_server');
        const silence = new AbortController();
        let timer;
        function listenAgain() {
            clearTimeout(timer);
            if (timer !== null) timer = setTimeout(() => silence.abort(), silenceMs);
        }
        listenAgain();
        try {
            const reply = await axios({
                baseURL,
                allowAbsoluteUrls: false,
                signal: silence.signal,
                onUploadProgress: listenAgain,
                onDownloadProgress: listenAgain,
                validateStatus: null,
                headers: token ? { ...headers, Authorization: `Bearer ${token}` } : headers,
                ...request,
            });
            return { status: reply.status, data: reply.data, date: Date.parse(reply.headers.date) };
        } catch {
            throw Object.assign(new Refusal('needs_internet'), { wentSilent: silence.signal.aborted });
        } finally {
            clearTimeout(timer);
            // Axios can report progress after the reply.
            timer = null;
        }
    };
}
