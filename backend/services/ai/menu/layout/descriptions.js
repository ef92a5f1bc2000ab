import { namesOnlySection, proseScore } from '#domain/rules/menuImport/menuWords.js';
import { mean } from '../numbers.js';
import {
    capitalsOver,
    colourDifference,
    gapAbove,
    hangsUnder,
    isPriced,
    kinOf,
    linkNeighbours,
    lookAlike,
    sameScript,
    weightOver,
} from './look.js';
import { dishesListedIn } from './readText.js';

const isSlighter = (line) =>
    hangsUnder(line) &&
    sameScript(line, line.above) &&
    (weightOver(line.above, line) > 0.55 || capitalsOver(line.above, line) > 0);

/** Dishes run on with commas under a section's name. Under a dish's name, the same would be its ingredients. */
const listsDishes = ({ text, price, above }) =>
    !price &&
    dishesListedIn(text).length > 1 &&
    above &&
    (above.listsDishes || (!above.price && namesOnlySection(above.text)));

/** A line is judged with all those printed like it, so that a short description goes with the long ones. */
function isDescription(line, lines) {
    const prose = proseScore(line.text);
    if (prose >= 1 && !line.price) return true;
    if (!hangsUnder(line)) return false;
    const { above } = line;
    if (line.price && above.price) return false;
    if (above.description && prose >= 0.4 && weightOver(line, above) < 0.7) return true;

    const kin = kinOf(line, lines);
    const kinProse = mean(kin, (other) => Math.min(1, proseScore(other.text)));
    const isSecondLine = (other) =>
        isSlighter(other) || (hangsUnder(other) && isSlighter(other.above) && proseScore(other.text) >= 0.4);
    const secondLines = kin.length > 2 && mean(kin, isSecondLine) > 0.6;
    const isUnder = isSlighter(line) || (above.description && lookAlike(line, above));
    if (secondLines && (kinProse > 0.15 || above.price)) return isUnder;
    if (line.price) return prose >= 0.55 && isUnder;
    if (mean(kin, isPriced) > 0.5) return isPriced(above) && !isPriced(line) && prose >= 0.5;
    if (isSlighter(line) && above.price) return kinProse > 0.15 || prose > 0.15;
    return isUnder && kinProse >= 0.45;
}

/** Where dishes have prices, a list without one is what a thali holds, down to its last short line. */
function isContents(line) {
    if (isPriced(line) || line.listsDishes) return false;
    const { above } = line;
    const runsOn = above?.contents && gapAbove(line) < Math.max(line.size, above.size) * 2.2;
    return line.text.includes(',') || (runsOn && colourDifference(line, above) < 1 && weightOver(line, above) < 1);
}

/** The lines that describe no dish. A description's price goes to the dish above it. */
export function withoutDescriptions(lines) {
    linkNeighbours(lines);
    const names = lines.filter(({ text }) => !text.includes(','));
    const hasPrices = mean(names, isPriced) > 0.3;
    for (const line of lines) {
        line.listsDishes = listsDishes(line);
        line.contents = hasPrices && isContents(line);
        line.description = line.contents || (!line.listsDishes && isDescription(line, lines));
    }
    for (const line of lines.filter(({ description, price }) => description && price)) {
        let owner = line.above;
        while (owner?.description) owner = owner.above;
        if (owner) owner.price ??= line.price;
    }
    return lines.filter(({ description }) => !description);
}
