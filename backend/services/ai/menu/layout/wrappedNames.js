import { mean, median } from '../numbers.js';
import { areAligned, gapAbove, gapBelow, hangsUnder, isPriced, lookAlike, sameScript } from './look.js';

const OPEN_END = /(?:[+&]|\b(?:with|and|in|of|or)|\([^)]*)$/i;
const OPEN_START = /^(?:[+&]|(?:with|and|in|of)\b)/i;

const widthOf = (line) => line.right - line.left;

/** Whether the line's first word would not have fitted on the line above. */
function ranOutOfRoom(line, column) {
    const firstWord = (widthOf(line) * line.text.split(' ')[0].length) / line.text.length;
    const toPrices = median(column.filter(({ priceLeft }) => priceLeft).map((other) => other.priceLeft - other.left));
    const room = Math.max(...column.map(widthOf), toPrices * 0.75);
    return widthOf(line.above) > line.size * 6 && widthOf(line.above) + firstWord + line.size > room * 0.95;
}

/** Whether a line is the rest of the name above it, which begins on the line `start`. */
function continuesName(line, start, dishes) {
    const { above } = line;
    if (!hangsUnder(line) || !sameScript(line, above) || (isPriced(line) && isPriced(start))) return false;
    if (line.twinText && start.twinText && !OPEN_END.test(above.text)) return false;
    if (OPEN_END.test(above.text) || OPEN_START.test(line.text)) return true;
    if (!lookAlike(line, above)) return false;
    const aligned = dishes.filter((other) => areAligned(other, above));
    const pitch = median(aligned.filter((other) => aligned.includes(other.above)).map(gapAbove));
    const column = aligned.filter((other) => Math.abs(other.y - line.y) < pitch * 7);
    if (!ranOutOfRoom(line, column)) return false;
    if (gapAbove(line) < pitch * 0.8 || above.listsDishes) return true;
    const others = column.filter((other) => other !== line && other !== above);
    const sharesPrice = (isPriced(line) || isPriced(start)) && mean(others, isPriced) > 0.5;
    return sharesPrice && gapAbove(line) <= Math.min(gapBelow(line), pitch) * 1.15;
}

/** The dishes, top to bottom, with each name that runs over several lines made one. */
export function joinWrapped(dishes) {
    const startOf = new Map();
    for (const line of dishes) {
        const start = startOf.get(line.above);
        const continues = start && continuesName(line, start, dishes);
        startOf.set(line, continues ? start : line);
        if (!continues) continue;
        start.text += ` ${line.text}`;
        if (line.twinText) start.twinText = `${start.twinText ?? ''} ${line.twinText}`.trim();
        start.price ??= line.price;
    }
    return dishes.filter((line) => startOf.get(line) === line);
}
