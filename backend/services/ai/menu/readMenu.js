import { menuFrom } from './layout/menuFrom.js';
import { openPicture } from './sight/picture.js';
import { seePage } from './sight/seePage.js';

const unreadable = (cause) =>
    Object.assign(new Error('The photo holds no menu that can be read.', { cause }), { code: 'could_not_read_menu' });

/**
 * Reads a photo of a printed menu into `{ categories: [{ name, items: [{ name_en?, name_mr?, price_per_plate?, veg }] }] }`.
 * It keeps the calling thread busy for seconds. `onProgress` gets a share from 0 to 1.
 */
export async function readMenu(file, { onProgress = () => {} } = {}) {
    onProgress(0);
    const photo = await openPicture(file).catch((cause) => Promise.reject(unreadable(cause)));
    const categories = menuFrom(await seePage(photo, onProgress));
    if (!categories.length) throw unreadable();
    onProgress(1);
    return { categories };
}
