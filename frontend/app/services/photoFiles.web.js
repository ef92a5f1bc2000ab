import { clear, createStore, get, set } from 'idb-keyval';

const photos = createStore('catering-business-manager-photos', 'photos');
const addresses = new Map();

export const readBytes = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export async function keptPhoto(key) {
    const bytes = !addresses.has(key) && (await get(key, photos));
    // Another call may have made the address meanwhile.
    if (bytes && !addresses.has(key))
        addresses.set(key, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
    return addresses.get(key) ?? null;
}

export const keepPhoto = (key, bytes) => set(key, bytes, photos);

export function forgetFiles() {
    for (const address of addresses.values()) URL.revokeObjectURL(address);
    addresses.clear();
    return clear(photos);
}
