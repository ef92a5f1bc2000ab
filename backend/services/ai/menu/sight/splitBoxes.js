// The detector runs close columns together, and joins names to prices along dotted leaders. This parts them again.
import { gapsOf, inkOf } from './ink.js';
import { partOf } from './picture.js';

function measured(picture, box) {
    const ink = inkOf(picture, box);
    const pageX = (column) => box.x + (column / ink.width - 0.5) * box.width;
    const start = ink.columns.findIndex(Boolean);
    return { box, ink, pageX, left: pageX(start), right: pageX(ink.columns.findLastIndex(Boolean) + 1) };
}

/** Whether the lines above and below start a column at `x`, and leave the space before it clear. */
function startsColumn(line, x, lines) {
    const { height, y } = line.box;
    const near = lines.filter((other) => other !== line && Math.abs(other.box.y - y) < height * 3.6);
    const startsHere = (other) => Math.abs(other.left - x) < height * 0.2;
    const breaksHere = (other) => other.breaks.some((gap) => Math.abs(other.pageX(gap.to) - x) < height * 0.2);
    const adjacent = near.filter((other) => Math.abs(other.box.y - y) < height * 1.5);
    const crossed = adjacent.some((other) => other.left < x - height && other.right > x && !breaksHere(other));
    const starts = near.filter(startsHere).length;
    return starts >= (crossed ? 3 : 1) && starts + near.filter(breaksHere).length >= 2;
}

function cutsOf(line, lines) {
    const { ink } = line;
    const leaders = gapsOf(ink, Math.max(ink.stroke * 1.8, ink.tall * 0.22)).filter(
        ({ from, to }) => to - from > ink.tall * 2.2,
    );
    const gutters = line.breaks.filter(
        ({ from, to }) => to - from > ink.tall * 1.3 || startsColumn(line, line.pageX(to), lines),
    );
    const inLeader = (gap) => leaders.some(({ from, to }) => gap.from >= from && gap.to <= to);
    return [...leaders, ...gutters.filter((gap) => !inLeader(gap))].sort((one, other) => one.from - other.from);
}

/** Lines `{ box, ink, left, right }`, each holding text of one column only. */
export function splitBoxes(picture, boxes) {
    const lines = boxes.map((box) => measured(picture, box));
    for (const line of lines) line.breaks = gapsOf(line.ink).filter(({ from, to }) => to - from > line.ink.tall * 0.4);
    return lines.flatMap((line) => {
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
}
