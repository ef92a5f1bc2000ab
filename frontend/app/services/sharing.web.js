import { copyText } from './copyAndCall.js';
import { safeFileName } from './safeFileName.js';

export { callPhone, copyText, openChat } from './copyAndCall.js';

const DOWNLOAD_START_MS = 60_000;

export async function shareText(text) {
    if (!navigator.share) return copyText(text);
    try {
        await navigator.share({ text });
        return 'shared';
    } catch (error) {
        return error.name === 'AbortError' ? 'dismissed' : copyText(text);
    }
}

export async function shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = safeFileName(name);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
    return 'downloaded';
}
