import { withFonts } from './paperFonts.js';
import { picturePdf } from './picturePdf.js';
import { safeFileName } from './safeFileName.js';
import { hasShareSheetFor, shareFile } from './sharing.web.js';

const FRAME_ID = 'paper-to-print';
const PDF = 'application/pdf';

async function layOut(html) {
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
    return frame;
}

async function print({ name, html }) {
    const frame = await layOut(html);
    // A browser names the saved PDF after the outer page.
    const { title } = document;
    document.title = safeFileName(name);
    frame.contentWindow.print();
    document.title = title;
    return 'printed';
}

let lastMade = null;

async function share({ name, html }) {
    if (lastMade?.html !== html) {
        const frame = await layOut(html);
        lastMade = { html, content: await picturePdf(frame.contentDocument) };
        frame.remove();
        // A browser opens its share sheet only for a few seconds after a tap, which a long paper can outlast.
        if (navigator.userActivation?.isActive === false) return 'ready';
    }
    return shareFile({ name: `${name}.pdf`, mimeType: PDF, content: lastMade.content });
}

/** A phone shares the PDF; a computer prints it, which also saves one. 'ready' asks for another tap. */
export const sharePdf = (paper) => (hasShareSheetFor(new File([], 'paper.pdf', { type: PDF })) ? share : print)(paper);
