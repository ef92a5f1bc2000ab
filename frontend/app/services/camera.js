import Refusal from '@catering/domain/records/Refusal.js';
import { LIMITS } from '@catering/domain/values/limits.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { whileAway } from './interruptedPhoto';
import { readBytes } from './photoFiles';

const QUALITIES = [0.8, 0.5, 0.25];

// Drawing it afresh turns it upright and leaves its location and other metadata behind.
async function compress(uri) {
    const drawing = ImageManipulator.manipulate(uri);
    let image = await drawing.renderAsync();
    const longSide = image.width > image.height ? 'width' : 'height';
    if (image[longSide] > LIMITS.photoPixels)
        image = await drawing.resize({ [longSide]: LIMITS.photoPixels }).renderAsync();
    for (const quality of QUALITIES) {
        const bytes = await readBytes((await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri);
        if (bytes.length <= LIMITS.photoBytes) return bytes;
    }
    throw new Refusal('photo_too_large');
}

function asRefusal(fault) {
    throw fault instanceof Refusal ? fault : new Refusal('not_a_photo');
}

/** A JPEG's bytes from a picture's address. */
export const readPhoto = (uri) => compress(uri).catch(asRefusal);

/**
 * A JPEG's bytes from 'camera' or 'gallery', or null if the owner backs out. `screen` is the route that asks.
 * The system's gallery needs no permission.
 */
export async function choosePhoto(source, screen) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw new Refusal('camera_denied');
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await whileAway(screen, () => launch({ mediaTypes: ['images'] })).catch(asRefusal);
    return assets && readPhoto(assets[0].uri);
}
