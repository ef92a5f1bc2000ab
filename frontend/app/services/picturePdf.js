import { domToBlob } from 'modern-screenshot';
import { pdf } from 'tinypdf';

// No PDF library for the browser joins Devanagari's letters as the browser itself does, so each page is a picture.

const SCALE = 2; // 192 dots an inch, which prints well and keeps a page near 250 KB
const POINTS_PER_PIXEL = 72 / 96;

const PAGE_STYLE = `
html { text-size-adjust: none; -webkit-text-size-adjust: none; }
body, .page { width: 210mm; }
.page { position: relative; display: flow-root; min-height: 297mm; padding: 14mm 15mm 16mm; }
.foot { position: absolute; inset: auto 15mm 6mm; display: flex; justify-content: space-between; }`;

/** Deals the paper's unbreakable boxes onto A4 pages, as printing would. */
function paginate(paper) {
    const { body } = paper;
    const add = (parent, tag, properties) => parent.appendChild(Object.assign(paper.createElement(tag), properties));
    const boxes = [...body.children];
    add(paper.head, 'style', { textContent: PAGE_STYLE });
    const pages = [add(body, 'div', { className: 'page' })];
    const fullHeight = pages[0].offsetHeight;
    body.replaceChildren(pages[0]);
    for (const box of boxes) {
        const page = pages.at(-1);
        page.append(box);
        if (page.offsetHeight <= fullHeight || page.children.length === 1) continue;
        pages.push(add(body, 'div', { className: 'page' }));
        pages.at(-1).append(box);
    }
    pages.forEach((page, at) => {
        const number = `${at + 1} / ${pages.length}`.replace(/\d/g, (digit) => body.dataset.digits[digit]);
        const foot = add(page, 'div', { className: 'foot quiet' });
        for (const textContent of [body.dataset.reference, number]) add(foot, 'span', { textContent });
    });
    return pages;
}

/** The bytes of a PDF of a paper that is laid out in this document. */
export async function picturePdf(paper) {
    const file = pdf();
    for (const page of paginate(paper)) {
        const picture = await domToBlob(page, {
            type: 'image/jpeg',
            quality: 0.8,
            scale: SCALE,
            backgroundColor: '#fff',
        });
        const bytes = new Uint8Array(await picture.arrayBuffer());
        const [width, height] = [page.offsetWidth, page.offsetHeight].map((pixels) => pixels * POINTS_PER_PIXEL);
        file.page(width, height, (sheet) => sheet.image(bytes, 0, 0, width, height));
    }
    return file.build();
}
