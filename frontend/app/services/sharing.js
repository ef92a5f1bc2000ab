import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { safeFileName } from './safeFileName.js';

export { callPhone, copyText, openChat } from './copyAndCall.js';

const SHEET_OPENS_MS = 1000;

/** Resolves to 'shared' once the sheet is up, whatever the owner then does; on the web also 'dismissed' or 'copied'. */
export async function shareText(text) {
    // On iOS the share never settles if the owner picks an app and then backs out of it.
    await Promise.race([Share.share({ message: text }), new Promise((resolve) => setTimeout(resolve, SHEET_OPENS_MS))]);
    return 'shared';
}

/** `name` has its extension; `content` is text, or a file in base64. Resolves to 'shared'; on the web also 'dismissed' or 'downloaded'. */
export async function shareFile({ name, mimeType, content, encoding = 'utf8' }) {
    const file = new File(Paths.cache, 'shared', safeFileName(name));
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
    return 'shared';
}
