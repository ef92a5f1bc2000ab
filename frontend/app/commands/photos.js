import { keepPhoto, keptPhoto } from '../services/photoFiles';

/** Sends a JPEG's bytes, and resolves to its key. */
export const uploadPhoto =
    (bytes) =>
    async (dispatch, getState, { api }) =>
        (await api.post('/media', bytes.slice().buffer, { headers: { 'Content-Type': 'image/jpeg' } })).key;

/** Resolves to a photo's address on this phone, fetching it the first time. */
export const openPhoto =
    (key) =>
    async (dispatch, getState, { api }) => {
        if (!(await keptPhoto(key))) {
            const bytes = await api.get(`/media/${encodeURIComponent(key)}`, { responseType: 'arraybuffer' });
            await keepPhoto(key, new Uint8Array(bytes));
        }
        return keptPhoto(key);
    };
