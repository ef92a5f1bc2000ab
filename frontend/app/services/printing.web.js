import { withFonts } from './paperFonts.js';
import { safeFileName } from './safeFileName.js';

const FRAME_ID = 'paper-to-print';

export async function sharePdf({ name, html }) {
    // The last frame stays until now, since some browsers return from print() before they have read it.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.setAttribute('aria-hidden', 'true');
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    frame.srcdoc = await withFonts(html, (asset) => asset.uri);
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    await Promise.allSettled([...frame.contentDocument.fonts].map((font) => font.load()));

    // A browser names the saved PDF after the outer page.
    const { title } = document;
    document.title = safeFileName(name);
    frame.contentWindow.print();
    document.title = title;
    return 'printed';
}
