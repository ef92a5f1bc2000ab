import { checkValue } from '@catering/domain/records/checkWrite.js';
import Refusal from '@catering/domain/records/Refusal.js';
import { TABLES } from '@catering/domain/records/tables.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// About 300 dots an inch at the size that a letterhead prints it.
const MOST = { width: 400, height: 240 };

// Safari writes no WebP, a photograph is too large as a PNG, and a JPEG turns a clear background black.
const FORMATS = [SaveFormat.WEBP, SaveFormat.PNG, SaveFormat.JPEG];

async function shrink(uri) {
    const drawing = ImageManipulator.manipulate(uri);
    const { width, height } = await drawing.renderAsync();
    const scale = Math.min(1, MOST.width / width, MOST.height / height);
    const image = await drawing.resize({ width: Math.max(1, Math.round(width * scale)) }).renderAsync();
    for (const format of FORMATS) {
        const saved = await image.saveAsync({ format, compress: 0.8, base64: true }).catch(() => null);
        const logo = saved && `data:image/${format};base64,${saved.base64}`;
        if (logo && !checkValue(TABLES.settings.fields.logo, logo)) return logo;
    }
    throw new Error('No format fits');
}

/** A picture from the gallery as a small data URL, or null if the owner backs out. */
export async function chooseLogo() {
    try {
        const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
        return assets && (await shrink(assets[0].uri));
    } catch {
        throw new Refusal('not_a_photo');
    }
}
