// The detector runs close columns together, and joins names to prices along dotted leaders. This parts them again.
import { median, runsOf } from '../numbers.js';
import { isLong } from './findBoxes.js';
import { gapsOf, inkOf } from './ink.js';
import { partOf } from './picture.js';

function measured(picture, box) {
    const ink = inkOf(picture, box);
    const pageX = (column) => box.x + (column / ink.width - 0.5) * box.width;
    const start = Math.max(ink.span.from, ink.columns.findIndex(Boolean));
    return { box, ink, pageX, left: pageX(start), right: pageX(ink.columns.findLastIndex(Boolean) + 1) };
}

/** Whether the lines above and below start a column where a gap ends, and leave the gap clear. */
function startsColumn(line, { from, to }, lines) {
    const x = line.pageX(to);
    const { height, y } = line.box;
    const near = lines.filter((other) => other !== line && Math.abs(other.box.y - y) < height * 3.6);
    const startsHere = (other) => Math.abs(other.left - x) < height * 0.2;
    const breaksHere = (other) => other.breaks.some((gap) => Math.abs(other.pageX(gap.to) - x) < height * 0.2);
    const adjacent = near.filter((other) => Math.abs(other.box.y - y) < height * 1.5);
    const crossed = adjacent.some((other) => other.left < x - height && other.right > x && !breaksHere(other));
    const starts = near.filter(startsHere).length;
    const witnesses = to - from > line.ink.tall * 0.65 ? 1 : 2;
    return starts >= (crossed ? 3 : 1) && starts + near.filter(breaksHere).length >= witnesses;
}

function cutsOf(line, lines) {
    const { columns, width, faint, tall } = line.ink;
    // A headline is as thin as a leader, but never runs alone for long.
    const isLeader = ({ from, to }) => to - from > tall * (from === 0 || to === width ? 1.5 : 2.2);
    const leaders = runsOf(width, (column) => columns[column] <= faint).filter(isLeader);
    const gutters = line.breaks.filter((gap) => gap.to - gap.from > tall * 1.3 || startsColumn(line, gap, lines));
    const inLeader = (gap) => leaders.some(({ from, to }) => gap.from >= from && gap.to <= to);
    return [...leaders, ...gutters.filter((gap) => !inLeader(gap))].sort((one, other) => one.from - other.from);
}

/** Bullets and the loose dots of leaders can be half of a page's boxes, and take longest to read. */
function withoutDots(lines) {
    const heightOf = ({ ink }) => ink.tall * ink.scale;
    const usual = median(lines.filter(({ box }) => isLong(box)).map(heightOf));
    const isDot = (line) => line.right - line.left < usual && line.ink.stroke > line.ink.tall * 0.3;
    return lines.filter((line) => heightOf(line) > usual * 0.3 && !isDot(line));
}

/** Lines `{ box, ink, left, right }`, each holding text of one column only. */
export function splitBoxes(picture, boxes) {
    const lines = boxes.map((box) => measured(picture, box));
    for (const line of lines) line.breaks = gapsOf(line.ink).filter(({ from, to }) => to - from > line.ink.tall * 0.4);
    const parts = lines.flatMap((line) => {
        const cuts = cutsOf(line, lines);
        if (!cuts.length) return [line];
        const { width, tall } = line.ink;
        const margin = ({ from, to }) => Math.min(tall * 0.35, (to - from) * 0.7);
        const starts = [0, ...cuts.map((cut) => cut.to - margin(cut))];
        const ends = [...cuts.map((cut) => cut.from + margin(cut)), width];
        return starts
            .map((start, at) => partOf(line.box, start / width, ends[at] / width))
            .filter((box) => box.width > box.height * 0.45)
            .map((box) => measured(picture, box));
    });
    return withoutDots(parts);
}
