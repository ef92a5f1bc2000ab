import pLimit from 'p-limit';
import { keepPhoto, keptPhoto } from '../services/photoFiles';

// A menu's photos must leave a weak network free for sync.
const inTurn = pLimit(1);

/** Sends a JPEG's bytes, and resolves to its key. */
export const uploadPhoto =
    (bytes) =>
    async (dispatch, getState, { api }) =>
        (await api.post('/media', bytes.slice().buffer, { headers: { 'Content-Type': 'image/jpeg' } })).key;

/** Resolves to a photo's address on this phone, fetching it the first time. */
export const openPhoto =
    (key) =>
    async (dispatch, getState, { api }) => {
        async function fetchOnce() {
            if (await keptPhoto(key)) return;
            const bytes = await api.get(`/media/${encodeURIComponent(key)}`, { responseType: 'arraybuffer' });
            await keepPhoto(key, new Uint8Array(bytes));
        }
        if (!(await keptPhoto(key))) await inTurn(fetchOnce);
        return keptPhoto(key);
    };
