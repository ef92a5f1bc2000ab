// Tells dishes from headings, descriptions and stray words, by how each line reads and how it is printed.
import { mentionsSection, namesBusiness, namesFood, namesOnlySection } from '#domain/rules/menuImport/menuWords.js';
import { letterCount } from '#domain/rules/menuImport/names.js';
import { lowest, mean, median, sum } from '../numbers.js';
import { withoutDescriptions } from './descriptions.js';
import {
    areAligned,
    capitalsOver,
    colourDifference,
    gapAbove,
    gapBelow,
    inOneRow,
    isPriced,
    kinOf,
    linkNeighbours,
    lookAlike,
    weightOver,
} from './look.js';
import { dishesListedIn } from './readText.js';
import { joinWrapped } from './wrappedNames.js';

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

/** Words from logos, slogans and pictures: unpriced, no food, and in no list. */
function isStray(line, dishes, usual) {
    if (letterCount(line.text) < 3 && !namesFood(line.text)) return true;
    if (isPriced(line)) return false;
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

/** The business's name and slogan: a few unpriced lines above the first heading or price, in no list of dishes. */
function mastheadOf(lines, headings, usual) {
    const opens = (line) => isPriced(line) || (headings.includes(line) && namesOnlySection(line.text));
    const top = Math.min(...lines.filter(opens).map(({ y }) => y));
    const above = lines.filter((line) => line.y < top - line.size);
    const headsList = (line) =>
        gapBelow(line) < line.size * 4 && areAligned(line, line.below) && lookAlike(line, line.below);
    const isFew = above.length <= 4;
    const isTitle = (line) =>
        namesBusiness(line.text)
            ? (isFew || line.y < above[0].y + line.size * 6) && !(headsList(line) && lookAlike(line, usual))
            : isFew &&
              !headings.includes(line) &&
              !headsList(line) &&
              !(namesFood(line.text) && lookAlike(line, usual));
    // 'Chaat Corner', straight above its dishes, is a heading.
    const headsDishes = (line) =>
        headings.includes(line) && line.below && isPriced(line.below) && line.size < usual.size * 1.7;
    return above.filter((line) => isTitle(line) && !headsDishes(line));
}

/** Sorts a page's lines into `{ dishes, headings }` and drops the rest. */
export function findDishes(allLines) {
    const lines = withoutDescriptions(allLines.filter(({ note }) => !note));
    if (!lines.length) return { dishes: [], headings: [] };
    const usual = usualLook(lines);
    const pricedShare = mean(kinOf(usual, lines), isPriced);
    linkNeighbours(lines);
    const prominent = lines.filter((line) => isHeading(line, usual, pricedShare));
    const masthead = mastheadOf(lines, prominent, usual);
    // A picture's caption has no price, and repeats a dish or lacks the second name that every dish has.
    const hasPairs = mean(lines, (line) => Boolean(line.twinText) && isPriced(line)) > 0.6;
    const pricedNames = new Set(lines.filter(isPriced).map(({ text }) => text.toLowerCase()));
    const isCaption = (line) =>
        ((hasPairs && !line.twinText) || pricedNames.has(line.text.toLowerCase())) &&
        !isPriced(line) &&
        !(line.above && areAligned(line, line.above) && isPriced(line.above));
    const headings = prominent.filter((line) => !masthead.includes(line));
    const named = joinWrapped(
        lines.filter((line) => !prominent.includes(line) && !masthead.includes(line) && !isCaption(line)),
    );
    const sure = named.filter((line) => isPriced(line) || namesFood(line.text)).map(({ y }) => y);
    const [top, bottom] = [Math.min(...sure), Math.max(...sure)];
    const inList = (line) => pricedShare <= 0.6 && lookAlike(line, usual);
    const isMargin = (line) => (line.y < top - line.size || line.y > bottom + line.size) && !inList(line);
    const dishes = named.filter((line) => !isMargin(line) && !isStray(line, named, usual));
    const oneEach = (line) =>
        line.price
            ? [line]
            : dishesListedIn(line.text).map((text, at) => (at ? { ...line, text } : Object.assign(line, { text })));
    return { dishes: dishes.flatMap(oneEach), headings };
}
