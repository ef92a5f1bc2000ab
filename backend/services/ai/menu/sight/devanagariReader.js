import marathi from '@tesseract.js-data/mar';
import { createWorker, OEM, PSM } from 'tesseract.js';

const MARGIN = 10;

/** Black letters on white with a margin, as a PGM file. */
function plainPicture({ cover, width, height }) {
    const [fullWidth, fullHeight] = [width + 2 * MARGIN, height + 2 * MARGIN];
    const pixels = Buffer.alloc(fullWidth * fullHeight, 255);
    cover.forEach((ink, cell) => {
        const firm = Math.min(1, Math.max(0, ink - 0.15) / 0.8);
        pixels[(Math.floor(cell / width) + MARGIN) * fullWidth + (cell % width) + MARGIN] = 255 * (1 - firm);
    });
    return Buffer.concat([Buffer.from(`P5\n${fullWidth} ${fullHeight}\n255\n`), pixels]);
}

async function startWorker() {
    const worker = await createWorker(marathi.code, OEM.LSTM_ONLY, { langPath: marathi.langPath, cacheMethod: 'none' });
    await worker.setParameters({
        tessedit_pageseg_mode: PSM.SINGLE_LINE,
        tessedit_do_invert: '0',
        user_defined_dpi: '300',
        debug_file: '/dev/null',
    });
    return worker;
}

/** Tesseract's Marathi model, started on first use. `read(ink)` gives words, placed from 0 to 1 along the line. */
export function devanagariReader() {
    let starting;
    return {
        async read(ink) {
            const worker = await (starting ??= startWorker());
            const { data } = await worker.recognize(plainPicture(ink), {}, { text: false, blocks: true });
            return (data.blocks ?? [])
                .flatMap((block) => block.paragraphs)
                .flatMap((paragraph) => paragraph.lines)
                .flatMap((line) => line.words)
                .map(({ text, confidence, bbox }) => ({
                    text: text.replace(/[\u200c\u200d]/g, ''),
                    confidence: confidence / 100,
                    from: (bbox.x0 - MARGIN) / ink.width,
                    to: (bbox.x1 - MARGIN) / ink.width,
                }));
        },
        close: async () => (await starting)?.terminate(),
    };
}
