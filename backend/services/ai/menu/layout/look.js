// Where pieces of text lie in relation to each other, and how alike they are printed.
import { isCapitals } from '#domain/rules/menuImport/menuWords.js';
import { hasDevanagari } from '#domain/rules/menuImport/names.js';
import { lowest, sum } from '../numbers.js';

export const centreOf = ({ left, right }) => (left + right) / 2;

export const overlapOf = (one, other) => Math.min(one.right, other.right) - Math.max(one.left, other.left);

export const inOneRow = (one, other, slack = 0.7) => Math.abs(one.y - other.y) < Math.max(one.size, other.size) * slack;

export function areAligned(one, other) {
    const edges = [one.left - other.left, centreOf(one) - centreOf(other), one.right - other.right];
    return edges.some((shift, at) => Math.abs(shift) < Math.min(one.size, other.size) * [1.2, 0.8, 0.3][at]);
}

/** The nearest line straight above (`direction` -1) or below (1). */
function neighbourOf(line, lines, direction) {
    const distance = (other) => (other.y - line.y) * direction;
    const beyond = lines.filter((other) => distance(other) > line.size * 0.7 && overlapOf(line, other) > 0);
    return lowest(beyond, (other) => distance(other) + Math.abs(other.left - line.left) * 0.02);
}

const brightness = ([red, green, blue]) => red * 0.3 + green * 0.59 + blue * 0.11;

/** Shadows change brightness across a photo, so hue tells more. */
function hueDistance(one, other) {
    const hue = (colour) => colour.map((value) => (value - brightness(colour)) / (Math.max(...colour) + 120));
    const otherHue = hue(other);
    return sum(hue(one).map((value, plane) => Math.abs(value - otherHue[plane])));
}

const contrastOf = ({ colour, ground }) =>
    (brightness(ground) - brightness(colour)) / (Math.max(brightness(ground), brightness(colour)) + 1);

export const sameScript = (one, other) => hasDevanagari(one.text) === hasDevanagari(other.text);

/** How differently two lines are coloured; 1 is a difference that anyone would see. */
export const colourDifference = (one, other) =>
    Math.max(
        hueDistance(one.colour, other.colour) / 0.22,
        hueDistance(one.ground, other.ground) / 0.25,
        Math.abs(contrastOf(one) - contrastOf(other)) / 0.45,
    );

/** How much larger and heavier a line is than another; 1 is plainly so, and below 0 it is the slighter. */
export function weightOver(line, other) {
    const weight = Math.log(line.size / other.size) / 0.36 + Math.log(line.stroke / other.stroke) / 0.5;
    return sameScript(line, other) ? weight : weight / 2;
}

export const capitalsOver = (line, other) =>
    sameScript(line, other) ? Number(isCapitals(line.text)) - Number(isCapitals(other.text)) : 0;

export const lookAlike = (one, other) =>
    colourDifference(one, other) < 0.8 && Math.abs(weightOver(one, other)) < 0.7 && !capitalsOver(one, other);

/** Gives each line its `above` and `below`. */
export function linkNeighbours(lines) {
    for (const line of lines) {
        line.above = neighbourOf(line, lines, -1);
        line.below = neighbourOf(line, lines, 1);
    }
}

export const gapAbove = (line) => (line.above ? line.y - line.above.y : Infinity);

export const gapBelow = (line) => (line.below ? line.below.y - line.y : Infinity);

export const hangsUnder = (line) => gapAbove(line) < line.above?.size * 3 && areAligned(line, line.above);

/** All the lines printed like this one. */
export const kinOf = (line, lines) => lines.filter((other) => sameScript(line, other) && lookAlike(line, other));

/** Whether a price stands with the line, even one that could not be read. */
export const isPriced = (line) => Boolean(line.price || line.priceLeft);
