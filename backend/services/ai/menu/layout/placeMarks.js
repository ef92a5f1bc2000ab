import { namesMeat } from '#domain/rules/diet.js';
import { lowest } from '../numbers.js';
import { inOneRow } from './look.js';

// In heights of the letters. A mark that stands before a name is that name's, sooner than its left neighbour's.
const [MOST_BEFORE, MOST_AFTER] = [4, 3];

function lineOf(mark, lines) {
    const row = lines.filter((line) => inOneRow(line, mark, 0.9));
    const gapTo = (line) => Math.max(line.left - mark.right, mark.left - line.right, 0) / line.size;
    const near = row.filter((line) => gapTo(line) < (line.left > mark.left ? MOST_BEFORE : MOST_AFTER));
    const beforePrice = row.find((line) => line.right < mark.left && line.priceLeft > mark.left);
    return lowest(near, (line) => gapTo(line) + Math.abs(line.y - mark.y) / line.size) ?? beforePrice;
}

/** Gives each line that has a green or red mark beside it `mark`: true for green. Coloured bullets are not marks. */
export function placeMarks(marks, lines) {
    for (const shape of ['square', 'dot']) {
        const placed = marks
            .filter((mark) => mark.shape === shape)
            .map((mark) => ({ veg: mark.veg, line: lineOf(mark, lines) }))
            .filter(({ line }) => line);
        const [green, red] = [true, false].map((wanted) => placed.filter(({ veg }) => veg === wanted));
        const hasBoth = green.length > 0 && red.length > 0;
        const isBelied = green.filter(({ line }) => namesMeat(line.text)).length > green.length * 0.1;
        const redMeansMeat = hasBoth || red.some(({ line }) => namesMeat(line.text));
        if (isBelied || (shape === 'dot' && !hasBoth)) continue;
        for (const { veg, line } of redMeansMeat ? placed : green) line.mark ??= veg;
    }
}
