import { press } from './controls.js';

/** Picks a picture from the "gallery". */
export async function pickPhoto(page, buffer, name = 'photo.jpg') {
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Choose from gallery');
    await (await chooser).setFiles({ name, mimeType: 'image/jpeg', buffer });
}
