// From a picture to pieces of text, each with its place and its look, on a page turned upright.
import { lowest, median, sum } from '../numbers.js';
import { devanagariReader } from './devanagariReader.js';
import { commonAngle, findBoxes, isLong } from './findBoxes.js';
import { findFoodMarks, paintOver } from './foodMarks.js';
import { inkOf } from './ink.js';
import { turned } from './picture.js';
import { hasDevanagariLetter, readLine } from './readLine.js';
import { splitBoxes } from './splitBoxes.js';

const GLANCE_PIXELS = 0.4e6;
const MOST_PIXELS = 2e6;
// The detector does best on lines about this many pixels high.
const BEST_LINE_HEIGHT = 30;
const MOST_LINES = 600;
const SAMPLE_LINES = 5;
const SLIGHT_TILT = 0.02;

/** Reads a few lines, and if they make little sense, reads them the other way up too. */
async function isUpsideDown(picture, boxes, angle, devanagari) {
    const along = boxes.filter((box) => isLong(box) && Math.abs(Math.sin(box.angle - angle)) < 0.2);
    const oddness = (box) => Math.abs(box.width / box.height - 6);
    const sample = along.sort((one, other) => oddness(one) - oddness(other)).slice(0, SAMPLE_LINES);
    const senseAt = async (turn) => {
        let sense = 0;
        for (const found of sample) {
            const box = { ...found, angle: found.angle + (Math.cos(found.angle - turn) < 0 ? Math.PI : 0) };
            const { text, confidence } = await readLine(picture, { box, ink: inkOf(picture, box) }, devanagari, false);
            if (/[\p{L}\p{M}]{3}/u.test(text)) sense += confidence ** 4 / sample.length;
        }
        return sense;
    };
    const upright = await senseAt(angle);
    return upright < 0.75 && (await senseAt(angle + Math.PI)) > upright + (Math.abs(angle) < 1 ? 0.08 : 0);
}

/** A photo taken at a slant makes lines fan out. Gives how steep they run at each height of the page. */
function slopeField(boxes) {
    const long = boxes.filter((box) => box.width > box.height * 4).sort((one, other) => one.y - other.y);
    if (long.length < 6) return () => 0;
    const [top, bottom] = [long.slice(0, long.length / 2), long.slice(long.length / 2)].map((half) => ({
        y: median(half.map((box) => box.y)),
        slope: Math.tan(median(half.map((box) => box.angle))),
    }));
    return (y) => top.slope + ((bottom.slope - top.slope) * (y - top.y)) / Math.max(200, bottom.y - top.y);
}

function pieceOf({ box, ink, left, right }, reading, drop) {
    const size = hasDevanagariLetter(reading) ? ink.core.to - ink.core.from : ink.tall;
    const y = box.y + (ink.core.to - size / 2 - ink.height / 2) * ink.scale - drop;
    const { colour, ground } = ink;
    return { ...reading, left, right, y, size: size * ink.scale, stroke: ink.stroke * ink.scale, colour, ground };
}

/** A column keeps to one kind of digit, and a short one to the page's. Numbers that could be either follow it. */
function withAgreedDigits(pieces) {
    const isDevanagari = (text) => /[०-९]/.test(text);
    const numbers = pieces.filter(({ text }) => /[\d०-९]{2}\P{L}*$/u.test(text));
    return pieces.map(({ rival, ...piece }) => {
        const column = numbers.filter(({ right }) => Math.abs(right - piece.right) < piece.size * 3);
        const inDevanagari = sum(column.length > 3 ? column : numbers, ({ text }) => (isDevanagari(text) ? 1 : -1)) > 0;
        if (rival && isDevanagari(rival) === inDevanagari) return { ...piece, text: rival };
        // No price is better than a wrong one.
        const isMisread = inDevanagari && /^[\d/-]+$/.test(piece.text) && piece.confidence < 0.995;
        return isMisread ? { ...piece, confidence: 0 } : piece;
    });
}

async function readPage(photo, devanagari, onProgress) {
    const glance = await findBoxes(photo, GLANCE_PIXELS);
    onProgress(0.1);
    const angle = commonAngle(glance);
    const turn = angle + ((await isUpsideDown(photo, glance, angle, devanagari)) ? Math.PI : 0);
    const picture = Math.abs(turn) < SLIGHT_TILT ? photo : await turned(photo, -turn);
    onProgress(0.2);

    const heights = glance.filter(isLong).map((box) => box.height);
    const zoom = heights.length ? BEST_LINE_HEIGHT / median(heights) : 1;
    const pixels = Math.min(MOST_PIXELS, Math.max(GLANCE_PIXELS, picture.width * picture.height * zoom ** 2));
    const marks = await findFoodMarks(picture, BEST_LINE_HEIGHT / zoom);
    for (const mark of marks) if (mark.shape === 'square') paintOver(picture, mark);
    const boxes = (await findBoxes(picture, pixels)).filter((box) => box.width > box.height * 0.5);
    const lines = splitBoxes(picture, boxes.slice(0, MOST_LINES));
    onProgress(0.35);

    const slopeAt = slopeField(boxes);
    const dropAt = ({ x, y }) => slopeAt(y) * (x - picture.width / 2);
    const pieces = [];
    // Lines that look like Devanagari go first, to learn whether the page is Marathi before its numbers are read.
    for (const line of lines.sort((one, other) => other.ink.hangs - one.ink.hangs)) {
        const marathiPage = pieces.filter((piece) => hasDevanagariLetter(piece) && piece.confidence > 0.8).length >= 2;
        const reading = await readLine(picture, line, devanagari, marathiPage);
        pieces.push(pieceOf(line, reading, dropAt(line.box)));
        onProgress(0.35 + (0.6 * pieces.length) / lines.length);
    }
    // A line was levelled by its middle, so a mark is levelled by the middle of the line nearest to it.
    const placed = marks.map(({ x, y, width, height, veg, shape }) => {
        const away = ({ box, left, right }) =>
            Math.max(0, left - x, x - right) / 4 + Math.abs(box.y + Math.tan(box.angle) * (x - box.x) - y);
        const line = lowest(lines, away);
        const isBeside = line && away({ ...line, left: x, right: x }) < line.box.height * 0.6;
        const level = isBeside ? pieces[lines.indexOf(line)].y : y - dropAt({ x, y });
        return { veg, shape, left: x - width / 2, right: x + width / 2, y: level, size: height };
    });
    return { pieces: withAgreedDigits(pieces.filter(({ text }) => text)), marks: placed };
}

/**
 * `{ pieces, marks }`. Pieces are `{ text, confidence, doubtful?, left, right, y, size, stroke, colour, ground }`: `y` is
 * the middle of the letters, `size` their height and `stroke` their thickness, in pixels; the last two are RGB.
 * `doubtful` lists the Marathi words that were hard to read. Marks are `{ veg, shape, left, right, y, size }`.
 */
export async function seePage(photo, onProgress) {
    const devanagari = devanagariReader();
    try {
        return await readPage(photo, devanagari, onProgress);
    } finally {
        await devanagari.close();
    }
}
