import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when space runs low: a receipt should open offline.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (key) => new File(folder(), `${encodeURIComponent(key)}.jpg`);

export const readBytes = (uri) => new File(uri).bytes();

/** The address of a photo that this phone has, or null. */
export const keptPhoto = async (key) => (fileOf(key).exists ? fileOf(key).uri : null);

export async function keepPhoto(key, bytes) {
    const file = fileOf(key);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
}

export async function forgetPhotos() {
    if (folder().exists) folder().delete();
}
