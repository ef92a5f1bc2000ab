// Separates a box's letters from their ground and measures them.
import { clamp, lowest, mean, median, quantile, runsOf, sum } from '../numbers.js';
import { blobsOf, cutOut } from './picture.js';

const HEIGHT = 56;

// Colour is blurred more than brightness in a JPEG, so the planes count as they do towards brightness.
const BRIGHTNESS = [0.3, 0.55, 0.15];

const middleColour = (data, cells) => [0, 1, 2].map((plane) => median(cells.map((cell) => data[cell * 3 + plane])));

function toneOf(data, cell, weights) {
    return data[cell * 3] * weights[0] + data[cell * 3 + 1] * weights[1] + data[cell * 3 + 2] * weights[2];
}

/** The direction in which the colours of some cells vary most. */
function contrastWeights(data, cells) {
    const planes = [0, 1, 2].map((plane) => {
        const values = cells.map((cell) => data[cell * 3 + plane]);
        const centre = mean(values);
        return values.map((value) => value - centre);
    });
    const lead = lowest(planes, (values) => -sum(values, Math.abs));
    return planes.map((values, plane) => BRIGHTNESS[plane] * sum(values.map((value, at) => value * lead[at])));
}

/** Of a box's two tones, the ground is the one that runs unbroken along the rows nearest to the letters. */
function coloursOf({ data, width }) {
    const everyOther = (row) => Array.from({ length: width / 2 }, (_, at) => row * width + at * 2);
    const rows = Array.from({ length: HEIGHT }, (_, row) => everyOther(row));
    const middle = rows.slice(HEIGHT * 0.25, HEIGHT * 0.75).flat();
    const weights = contrastWeights(data, middle);
    const tone = (cell) => toneOf(data, cell, weights);
    const [dark, light] = [0.06, 0.94].map((share) => quantile(middle.map(tone), share));
    const isLight = (cell) => tone(cell) > (dark + light) / 2;
    const votes = rows.map((cells, row) => {
        const lean = mean(cells, (cell) => (isLight(cell) ? 1 : -1));
        return lean ** 5 * (1.25 - Math.abs((2 * row + 1) / HEIGHT - 1));
    });
    const onLight = sum(votes) > 0;
    const ground = middle.filter((cell) => isLight(cell) === onLight);
    const inked = middle.filter((cell) => (onLight ? tone(cell) <= dark : tone(cell) >= light));
    return { ground: middleColour(data, ground), colour: middleColour(data, inked) };
}

/** How much ink each pixel holds, from 0 to 1. */
function coverOf({ data, width, height }, { ground, colour }) {
    const weights = BRIGHTNESS.map((share, plane) => share * (colour[plane] - ground[plane]));
    const [none, full] = [toneOf(ground, 0, weights), toneOf(colour, 0, weights)];
    const cover = new Float32Array(width * height);
    for (let cell = 0; cell < cover.length; cell += 1) {
        cover[cell] = clamp((toneOf(data, cell, weights) - none) / (full - none || 1), 0, 1);
    }
    return cover;
}

/** Wipes what reaches in from the lines above and below, and the edges of banners. */
function wipeIntruders(cover, width) {
    const mask = cover.map((value) => value > 0.4);
    for (const blob of blobsOf(mask, width)) {
        let [top, bottom] = [HEIGHT, 0];
        for (const cell of blob) {
            top = Math.min(top, Math.floor(cell / width));
            bottom = Math.max(bottom, Math.floor(cell / width));
        }
        if (!((top === 0 && bottom < HEIGHT * 0.2) || (bottom === HEIGHT - 1 && top > HEIGHT * 0.75))) continue;
        for (const cell of blob) for (const near of [0, -1, 1, -width, width]) cover[cell + near] = 0;
    }
}

function profilesOf(cover, width) {
    const rows = new Array(HEIGHT).fill(0);
    const columns = new Array(width).fill(0);
    let edges = 0;
    for (let cell = 0; cell < cover.length - width; cell += 1) {
        if (cover[cell] <= 0.5) continue;
        rows[Math.floor(cell / width)] += 1;
        columns[cell % width] += 1;
        for (const near of [-1, 1, -width, width]) edges += cover[cell + near] > 0.5 ? 0 : 1;
    }
    return { rows, columns, stroke: (2 * sum(rows)) / (edges || 1) };
}

/** The unbroken band of rows, around the middle, that hold at least `least` pixels of ink. */
function bandOf(rows, least) {
    const bands = runsOf(HEIGHT, (row) => rows[row] > least);
    const weight = ({ from, to }) => to - from - Math.abs((from + to - HEIGHT) / 2);
    return bands.sort((one, other) => weight(other) - weight(one))[0] ?? { from: 0, to: HEIGHT };
}

/** A filled dot or square, lower than a capital, that stands apart from what follows. */
function isBullet(columns, { from, to }, next, tall) {
    const middle = columns[(from + to) >> 1];
    const isSolid = middle >= Math.max(...columns.slice(from, to)) * 0.9 && Math.abs(middle / (to - from) - 1) < 0.25;
    return isSolid && middle < tall * 0.85 && next?.from - to > tall * 0.2;
}

/** The columns that hold letters, without a bullet or the dots of a leader, which both models take for letters. */
function letterSpan(columns, { faint, tall }) {
    const marks = runsOf(columns.length, (column) => columns[column] > 0);
    const isLetter = ({ from, to }) => columns.slice(from, to).some((count) => count > faint);
    const letters = marks.filter((mark, at) => isLetter(mark) && (at || !isBullet(columns, mark, marks[1], tall)));
    const [first, last] = [letters[0], letters.at(-1)];
    if (!first) return { from: 0, to: columns.length };
    return {
        from: first.from - marks[0].from > tall * 0.2 ? first.from - 1 : 0,
        to: marks.at(-1).to - last.to > tall * 0.45 ? last.to + 1 : columns.length,
    };
}

/** The length of the bars that Devanagari words hang from, in pixels. */
function headlineOf(cover, width, core, tall) {
    const size = core.to - core.from;
    let longest = 0;
    // Beside English words, the bar lies above the band of their small letters.
    for (let row = Math.max(1, Math.min(core.from - 2, core.to - tall)); row < core.from + size * 0.4; row += 1) {
        const inked = (column) => cover[row * width + column] + cover[(row + 1) * width + column] > 0.9;
        const bars = runsOf(width, inked).map(({ from, to }) => to - from);
        const least = size * (row < core.from - 2 ? 2 : 1.3);
        longest = Math.max(longest, sum(bars.filter((bar) => bar > least)));
    }
    return longest;
}

/**
 * `cover` is the level, cleaned line and `columns` the ink in each of its columns. `core` is the band of small letters
 * and `tall` the height of capitals, all in its own pixels, each of which is `scale` pixels of the page. A column with
 * at most `faint` ink holds no more than a dot or a dash.
 */
export function inkOf(picture, box) {
    const strip = cutOut(picture, box, HEIGHT);
    const { width } = strip;
    const colours = coloursOf(strip);
    const cover = coverOf(strip, colours);
    wipeIntruders(cover, width);
    const { rows, columns, stroke } = profilesOf(cover, width);
    const usual = quantile(rows.slice(HEIGHT * 0.3, HEIGHT * 0.7), 0.5);
    const core = bandOf(rows, usual * 0.5);
    const tall = Math.max(8, core.to - Math.min(core.from, bandOf(rows, usual * 0.06).from));
    const hangs = headlineOf(cover, width, core, tall) > width * 0.1;
    const faint = Math.max(stroke * 1.8, tall * 0.25);
    const span = letterSpan(columns, { faint, tall });
    for (let row = 0; row < cover.length; row += width)
        cover.fill(0, row, row + span.from).fill(0, row + span.to, row + width);
    const measures = { stroke, faint, core, tall, span, hangs, scale: box.height / HEIGHT };
    return { ...colours, ...measures, cover, width, height: HEIGHT, columns };
}

/** The empty stretches between a line's first and last ink. */
export const gapsOf = ({ columns, width }) =>
    runsOf(width, (column) => !columns[column]).filter(({ from, to }) => from > 0 && to < width);
