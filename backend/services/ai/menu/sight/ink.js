// Separates a box's letters from their ground and measures them.
import { clamp, median, quantile, runsOf, sum } from '../numbers.js';
import { blobsOf, cutOut } from './picture.js';

const HEIGHT = 56;

const colourAt = (data, cell) => [data[cell * 3], data[cell * 3 + 1], data[cell * 3 + 2]];

const middleColour = (data, cells) => [0, 1, 2].map((plane) => median(cells.map((cell) => data[cell * 3 + plane])));

/** Colour is blurred more than brightness in a JPEG, so brightness counts most. */
function toneOf(data, cell, weights) {
    return data[cell * 3] * weights[0] + data[cell * 3 + 1] * weights[1] + data[cell * 3 + 2] * weights[2];
}

/** The ground is the commonest colour; the ink is what lies furthest from it along the middle of the line. */
function coloursOf({ data, width, height }) {
    const cells = Array.from({ length: Math.floor((width * height) / 3) }, (_, at) => at * 3);
    const band = (from, to) => cells.slice(cells.length * from, cells.length * to);
    // The rims count double, since heavy letters cover most of the middle.
    const ground = middleColour(data, [...cells, ...band(0.04, 0.2), ...band(0.8, 0.96)]);
    const middle = band(0.25, 0.75);
    const distances = middle.map((cell) => sum(colourAt(data, cell).map((value, at) => Math.abs(value - ground[at]))));
    const far = quantile(distances, 0.9);
    const inked = middle.filter((_, at) => distances[at] >= far);
    const colour = middleColour(data, inked);
    return { ground, colour };
}

/** How much ink each pixel holds, from 0 to 1. */
function coverOf({ data, width, height }, { ground, colour }) {
    const weights = [0.3, 0.55, 0.15].map((share, plane) => share * (colour[plane] - ground[plane]));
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

/** The length of the bars that Devanagari words hang from, in pixels. */
function headlineOf(cover, width, core) {
    const size = core.to - core.from;
    let longest = 0;
    for (let row = Math.max(1, core.from - 2); row < core.from + size * 0.4; row += 1) {
        const inked = (column) => cover[row * width + column] + cover[(row + 1) * width + column] > 0.9;
        const bars = runsOf(width, inked).map(({ from, to }) => to - from);
        longest = Math.max(longest, sum(bars.filter((bar) => bar > size * 1.3)));
    }
    return longest;
}

/**
 * `cover` is the level, cleaned line and `columns` the ink in each of its columns. `core` is the band of small letters
 * and `tall` the height of capitals, all in its own pixels, each of which is `scale` pixels of the page.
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
    const hangs = headlineOf(cover, width, core) > width * 0.1;
    return { ...colours, cover, width, height: HEIGHT, columns, stroke, core, tall, hangs, scale: box.height / HEIGHT };
}

/** The empty stretches between a line's first and last ink. With `faint`, dots and dashes count as empty. */
export const gapsOf = ({ columns, width }, faint = 0) =>
    runsOf(width, (column) => columns[column] <= faint).filter(({ from, to }) => from > 0 && to < width);
