import { namesFood, proseScore } from '#domain/rules/menuImport/menuWords.js';
import { hasDevanagari, letterCount, namesIn } from '#domain/rules/menuImport/names.js';
import { withVegMarks } from '#domain/rules/menuImport/vegMarks.js';
import { LIMITS } from '#domain/values/limits.js';
import { lowest, mean } from '../numbers.js';
import { joinTwins } from './bothScripts.js';
import { findDishes } from './findDishes.js';
import { centreOf, inOneRow, overlapOf } from './look.js';
import { mendNames } from './mendNames.js';
import { placeMarks } from './placeMarks.js';
import { pricedLines } from './pricedLines.js';

const finished = (name) =>
    name
        .replace(/[ ,+&]+$|(?<=[\p{L}\p{M}]{3})\.$/u, '')
        .slice(0, LIMITS.name)
        .trim();

/** The nearest heading above that no other column's heading or dishes come between. */
function headingOf(dish, headings, dishes) {
    const above = headings.filter((heading) => heading.y < dish.y - dish.size * 0.5);
    const reaches = (heading) => {
        if (overlapOf(heading, dish) > 0) return true;
        const midList = dishes.some((other) => inOneRow(other, heading, 1) && overlapOf(other, dish) > 0);
        return !midList;
    };
    const sideways = (heading) => Math.max(0, -overlapOf(heading, dish)) * (heading.left > centreOf(dish) ? 3 : 1);
    const nearest = lowest(above.filter(reaches), (heading) => dish.y - heading.y);
    const rivals = above.filter(
        (heading) =>
            reaches(heading) &&
            nearest.y - heading.y < nearest.size * 2.5 &&
            (heading === nearest || overlapOf(heading, nearest) < 0),
    );
    const own = lowest(
        above.filter((heading) => overlapOf(heading, dish) > 0),
        (heading) => dish.y - heading.y,
    );
    // In a column that runs on past another column's heading, the dish stays with the one above it.
    const previous = dish.above;
    const runsOn = dishes.includes(previous) && dish.y - previous.y < dish.size * 3.2 && !(own?.y > previous.y);
    return runsOn ? previous.heading : lowest(rivals, sideways);
}

/** Column by column, as a person would read them. */
function inReadingOrder(lines) {
    const starts = [];
    const columnOf = new Map();
    for (const line of [...lines].sort((one, other) => one.left - other.left)) {
        if (!starts.length || overlapOf(starts.at(-1), line) < 0) starts.push(line);
        columnOf.set(line, starts.length);
    }
    return [...lines].sort((one, other) => columnOf.get(one) - columnOf.get(other) || one.y - other.y);
}

const namesOf = ({ text, twinText }) => ({ ...namesIn(finished(text)), ...(twinText && namesIn(finished(twinText))) });

function titleOf(heading) {
    const names = namesOf(heading);
    const mended = mendNames(names, heading.doubtful);
    return finished(
        Object.keys(names)
            .map((key) => mended[key])
            .join(' / '),
    );
}

function itemOf(dish, hasBoth) {
    const { price, mark, doubtful } = dish;
    const names = Object.entries(mendNames(namesOf(dish), doubtful, hasBoth));
    return {
        ...Object.fromEntries(names.map(([key, name]) => [key, finished(name)])),
        ...(price && { price_per_plate: price }),
        mark,
    };
}

/** A menu is mostly short lines, and a fair share of them name food. Prices alone would let in any bill. */
function isMenu(dishes, lines) {
    const foods = dishes.filter(({ text, twinText }) => namesFood(`${text} ${twinText ?? ''}`)).length;
    const priced = dishes.filter(({ price }) => price).length;
    const sentences = lines.filter(({ text }) => proseScore(text) >= 0.6 && letterCount(text) > 25).length;
    if (sentences > dishes.length * 4) return false;
    return foods >= (priced ? 1 : 2) && foods >= dishes.length * (priced > dishes.length / 2 ? 0.08 : 0.15);
}

/** The categories and dishes among what was seen on a page; none if the page is no menu. */
export function menuFrom({ pieces, marks }) {
    const single = pricedLines(pieces);
    placeMarks(marks, single);
    const lines = joinTwins(single);
    const { dishes, headings } = findDishes(lines);
    if (!isMenu(dishes, lines)) return [];
    for (const dish of dishes) dish.heading = headingOf(dish, headings, dishes);

    const marathi = dishes.filter(({ text }) => hasDevanagari(text)).length > dishes.length / 2;
    const hasBoth = mean(dishes, (dish) => Object.keys(namesOf(dish)).length === 2) >= 0.7;
    const categories = new Map();
    for (const heading of [undefined, ...headings]) {
        const name = heading ? titleOf(heading) : marathi ? 'इतर' : 'Other';
        const own = inReadingOrder(dishes.filter((dish) => dish.heading === heading));
        const items = own.map((dish) => itemOf(dish, hasBoth));
        if (items.length) categories.set(name, [...(categories.get(name) ?? []), ...items]);
    }
    return withVegMarks([...categories].map(([name, items]) => ({ name, items })));
}
