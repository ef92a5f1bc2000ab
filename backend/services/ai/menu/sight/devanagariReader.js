import marathi from '@tesseract.js-data/mar';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { clamp, mean } from '../numbers.js';

const MARGIN = 10;
const COPIES = 4;

/** Black letters on white with a margin, as a PGM file. */
function plainPicture({ cover, width, height }) {
    const [fullWidth, fullHeight] = [width + 2 * MARGIN, height + 2 * MARGIN];
    const pixels = Buffer.alloc(fullWidth * fullHeight, 255);
    cover.forEach((ink, cell) => {
        const firm = clamp((ink - 0.15) / 0.8, 0, 1);
        pixels[(Math.floor(cell / width) + MARGIN) * fullWidth + (cell % width) + MARGIN] = 255 * (1 - firm);
    });
    return Buffer.concat([Buffer.from(`P5\n${fullWidth} ${fullHeight}\n255\n`), pixels]);
}

function repeated({ cover, width, height }) {
    const row = new Float32Array(cover.length * COPIES);
    for (let at = 0; at < height * COPIES; at += 1) {
        const start = Math.floor(at / COPIES) * width;
        row.set(cover.subarray(start, start + width), at * width);
    }
    return { cover: row, width: width * COPIES, height };
}

function widened({ cover, width, height }, stretch) {
    const wider = Math.round(width * stretch);
    const inkAt = (_, cell) => {
        const column = Math.min((cell % wider) / stretch, width - 1.001);
        const at = Math.floor(cell / wider) * width + Math.floor(column);
        return cover[at] * (1 - (column % 1)) + cover[at + 1] * (column % 1);
    };
    return { cover: Float32Array.from({ length: wider * height }, inkAt), width: wider, height };
}

// Marathi puts no dot under फ, so one that was read there is the stroke of फ्र.
const tidied = (word) =>
    word
        .replace(/[\u200c\u200d]/g, '')
        .replace(/(\p{M})\1+/gu, '$1')
        .replace(/फ\u093c|\u095e/g, 'फ्र');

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

/** Tesseract's Marathi model, started on first use. It gives words, placed from 0 to 1 along the line. */
export function devanagariReader() {
    let starting;

    async function wordsIn(ink, settings) {
        const worker = await (starting ??= startWorker());
        const { data } = await worker.recognize(plainPicture(ink), settings, { text: false, blocks: true });
        return (data.blocks ?? [])
            .flatMap((block) => block.paragraphs)
            .flatMap((paragraph) => paragraph.lines)
            .flatMap((line) => line.words)
            .map(({ text, confidence, bbox }) => ({
                text: tidied(text),
                confidence: confidence / 100,
                from: (bbox.x0 - MARGIN) / ink.width,
                to: (bbox.x1 - MARGIN) / ink.width,
            }));
    }

    return {
        async read(ink) {
            const sureness = (words) => mean(words, ({ confidence }) => confidence);
            const first = await wordsIn(ink, {});
            if (sureness(first) > 0.8) return first;
            // Menus are often set in narrow letters, which the model reads better when they are widened.
            const wide = await wordsIn(widened(ink, 1.25), {});
            const better = sureness(wide) > sureness(first) + 0.05 ? wide : first;
            if (sureness(better) > 0.75) return better;
            // Tesseract's own search for the line can drop vowel signs, or the whole line.
            const raw = await wordsIn(ink, { tessedit_pageseg_mode: PSM.RAW_LINE });
            return sureness(raw) > sureness(better) ? raw : better;
        },
        /** The model misreads a number that stands alone, so it is shown a row of copies too. Gives every reading. */
        async readNumber(ink) {
            const words = [...(await wordsIn(ink, {})), ...(await wordsIn(repeated(ink), {}))];
            return words.map(({ text }) => text);
        },
        close: async () => (await starting)?.terminate(),
    };
}
