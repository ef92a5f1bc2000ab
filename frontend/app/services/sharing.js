import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { safeFileName } from './safeFileName.js';

export { callPhone, copyText } from './copyAndCall.js';

/** Resolves to 'shared' or 'dismissed'; on the web also 'copied'. Android never tells of a dismissal. */
export async function shareText(text) {
    const { action } = await Share.share({ message: text });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

/** `name` has its extension; `content` is text or bytes. Resolves to 'shared'; on the web, 'downloaded'. */
export async function shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, 'shared', safeFileName(name));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
    return 'shared';
}
