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

// Where the picker, the compressor and the printer leave their copies, and sharing.js its papers and exports.
const LEFTOVERS = ['ImagePicker', 'ImageManipulator', 'Print', 'shared'];

export async function forgetFiles() {
    for (const kept of [folder(), ...LEFTOVERS.map((name) => new Directory(Paths.cache, name))]) {
        if (kept.exists) kept.delete();
    }
}
