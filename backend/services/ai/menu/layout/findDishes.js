// Tells dishes from headings, descriptions and stray words, by how each line reads and how it is printed.
import { lowest, mean, median, sum } from '../numbers.js';
import {
    areAligned,
    capitalsOver,
    colourDifference,
    inOneRow,
    lookAlike,
    neighbourOf,
    sameScript,
    weightOver,
} from './look.js';
import { letterCount, mentionsSection, namesFood, namesOnlySection, proseScore } from './words.js';

const OPEN_END = /(?:[+&]|\b(?:with|and|in|of|or)|\([^)]*)$/i;
const OPEN_START = /^(?:[+&]|(?:with|and|in|of)\b)/i;

function linkNeighbours(lines) {
    for (const line of lines) {
        line.above = neighbourOf(line, lines, -1);
        line.below = neighbourOf(line, lines, 1);
    }
}

const gapAbove = (line) => (line.above ? line.y - line.above.y : Infinity);
const gapBelow = (line) => (line.below ? line.below.y - line.y : Infinity);
const hangsUnder = (line) => gapAbove(line) < line.above?.size * 3 && areAligned(line, line.above);
const kinOf = (line, lines) => lines.filter((other) => sameScript(line, other) && lookAlike(line, other));

/** A line is judged with all those printed like it, so that a short description goes with the long ones. */
function isDescription(line, lines) {
    const prose = proseScore(line.text);
    const kin = kinOf(line, lines);
    const isSlighter = (other) =>
        hangsUnder(other) &&
        sameScript(other, other.above) &&
        (weightOver(other.above, other) > 0.55 || capitalsOver(other.above, other) > 0);
    if (line.price)
        return prose >= 0.7 && hangsUnder(line) && !line.above.price && (isSlighter(line) || line.above.description);
    if (prose >= 1) return true;
    if (!hangsUnder(line)) return false;
    if (line.above.description && lookAlike(line, line.above) && prose >= 0.4) return true;
    if (mean(kin, (other) => Number(Boolean(other.price))) > 0.5) return line.above.price && prose >= 0.5;
    const kinProse = mean(kin, (other) => Math.min(1, proseScore(other.text)));
    if (
        isSlighter(line) &&
        line.above.price &&
        (kinProse > 0.15 || mean(kin, (other) => Number(isSlighter(other))) > 0.5)
    )
        return true;
    return (isSlighter(line) || line.above.description) && kinProse >= 0.45;
}

/** Gives a description's price to the dish above it. */
function withoutDescriptions(lines) {
    linkNeighbours(lines);
    for (const line of lines) line.description = isDescription(line, lines);
    for (const line of lines.filter(({ description, price }) => description && price)) {
        let owner = line.above;
        while (owner?.description) owner = owner.above;
        if (owner) owner.price ??= line.price;
    }
    return lines.filter(({ description }) => !description);
}

/** A line that is printed the way most dishes are. */
function usualLook(lines) {
    const worth = (line) => 1 + (line.price ? 2 : 0) + (namesFood(line.text) ? 1 : 0);
    const kin = lowest(
        lines.map((line) => kinOf(line, lines)),
        (group) => -sum(group, worth),
    );
    const middle = (key) => median(kin.map((line) => line[key]));
    const middleColour = (key) => [0, 1, 2].map((plane) => median(kin.map((line) => line[key][plane])));
    const [colour, ground] = [middleColour('colour'), middleColour('ground')];
    return { text: kin[0].text, size: middle('size'), stroke: middle('stroke'), colour, ground };
}

const prominence = (line, other) =>
    Math.max(-0.5, weightOver(line, other)) +
    Math.max(0, colourDifference(line, other) - 0.35) * 1.3 +
    capitalsOver(line, other) * 0.7;

function isHeading(line, usual, pricedShare) {
    if (line.price) return false;
    const { above, below } = line;
    const listed = (other) =>
        other && lookAlike(line, other) && areAligned(line, other) && Math.abs(other.y - line.y) < line.size * 3;
    const opensList = !listed(above) || gapAbove(line) > gapBelow(line) * 1.35;
    if (namesOnlySection(line.text) && (opensList || below?.price || /s$| /i.test(line.text))) return true;
    // What stands in a list of its like is a dish, even where that list differs from the rest of the page.
    const standsOut = Math.min(prominence(line, usual), below ? prominence(line, below) + 0.4 : Infinity);
    const signs = [
        [opensList && pricedShare > 0.6, 0.45],
        [opensList && mentionsSection(line.text), 0.25],
        [above && gapAbove(line) > gapBelow(line) * 1.35, 0.25],
        [!opensList, -0.6],
    ];
    return standsOut + sum(signs, ([seen, weight]) => (seen ? weight : 0)) >= 1;
}

/** Whether a line is the rest of the name above it. `pitch` is the usual distance from one dish to the next. */
function continuesName(line, dishes, pitch) {
    const { above } = line;
    if (!dishes.includes(above) || !hangsUnder(line) || !sameScript(line, above) || (line.price && above.price))
        return false;
    if (OPEN_END.test(above.text) || OPEN_START.test(line.text)) return true;
    if (!lookAlike(line, above)) return false;
    const column = dishes.filter((other) => areAligned(other, above) && Math.abs(other.y - line.y) < pitch * 7);
    const widthOf = (other) => other.right - other.left;
    const firstWord = (widthOf(line) * line.text.split(' ')[0].length) / line.text.length;
    const ranOut = widthOf(above) + firstWord + line.size > Math.max(...column.map(widthOf)) * 0.95;
    const others = column.filter((other) => other !== line && other !== above);
    const priced = (line.price || above.price) && mean(others, (other) => Number(Boolean(other.price))) > 0.5;
    return (
        ranOut &&
        (gapAbove(line) < pitch * 0.8 ||
            (priced && gapAbove(line) <= gapBelow(line) * 1.1 && gapAbove(line) < pitch * 1.1))
    );
}

function joinWrapped(dishes) {
    const stacked = dishes.filter((line) => dishes.includes(line.above) && areAligned(line, line.above));
    const pitchNear = (line) => median(stacked.filter((other) => areAligned(other, line)).map(gapAbove));
    const rests = new Set();
    for (const line of [...dishes].reverse()) {
        if (!continuesName(line, dishes, pitchNear(line))) continue;
        line.above.text += ` ${line.text}`;
        line.above.price ??= line.price;
        rests.add(line);
    }
    return dishes.filter((line) => !rests.has(line));
}

/** Words from logos, slogans and pictures: unpriced, no food, and in no list. */
function isStray(line, dishes, usual) {
    if (letterCount(line.text) < 3 && !namesFood(line.text)) return true;
    if (line.price) return false;
    const isNear = (other) =>
        other !== line &&
        colourDifference(line, other) < 1 &&
        Math.abs(weightOver(line, other)) < 1.2 &&
        ((areAligned(line, other) && Math.abs(other.y - line.y) < line.size * 5) || inOneRow(line, other));
    const company = dishes.filter(isNear);
    const amongFood = company.some((other) => other.price || namesFood(other.text));
    if (namesFood(line.text)) return !company.length && !lookAlike(line, usual);
    return !amongFood && !(company.length && lookAlike(line, usual));
}

/** Sorts a page's lines into `{ dishes, headings }` and drops the rest. */
export function findDishes(allLines) {
    const lines = withoutDescriptions(allLines.filter(({ note }) => !note));
    if (!lines.length) return { dishes: [], headings: [] };
    const usual = usualLook(lines);
    const pricedShare = mean(kinOf(usual, lines), (line) => Number(Boolean(line.price)));
    linkNeighbours(lines);
    const headings = lines.filter((line) => isHeading(line, usual, pricedShare));
    const named = joinWrapped(lines.filter((line) => !headings.includes(line)));
    const top = Math.min(...named.filter((line) => line.price || namesFood(line.text)).map(({ y }) => y));
    const isMasthead = (line) => line.y < top - line.size && (pricedShare > 0.6 || !lookAlike(line, usual));
    return { dishes: named.filter((line) => !isMasthead(line) && !isStray(line, named, usual)), headings };
}
