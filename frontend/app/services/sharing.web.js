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

/** True on a phone or tablet that can hand this file to a chat. On a computer, a download or a printer serves better. */
export const hasShareSheetFor = (file) =>
    matchMedia('(pointer: coarse)').matches && !!navigator.canShare?.({ files: [file] });

function download(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
    return 'downloaded';
}

export async function shareFile({ name, mimeType, content }) {
    const file = new File([content], safeFileName(name), { type: mimeType });
    if (!hasShareSheetFor(file)) return download(file);
    try {
        await navigator.share({ files: [file] });
        return 'shared';
    } catch (error) {
        // Chrome refuses some kinds of file, JSON among them, only when it is asked to share one.
        return error.name === 'AbortError' ? 'dismissed' : download(file);
    }
}
