// A column of prices can drift a whole row from its names, on a curled page or a carelessly set one. Both keep their
// order, so they are matched as sequences.
import { namesOnlySection } from '#domain/rules/menuImport/menuWords.js';
import { lowest, median } from '../numbers.js';
import { centreOf, inOneRow, overlapOf } from './look.js';

const LEAST_PRICES = 3;
const MOST_GAP = 12;
// Costs, with distances in rows: of a price with no name, of drift, of a change in drift, and of pricing a heading.
const [UNUSED, DRIFT, JUMP, HEADING] = [2, 0.08, 2.5, 1.5];
const MOST_DRIFT = 2;
const MOST_SKIPPED = 3;

function columnsOf(numbers) {
    const columns = [];
    for (const number of [...numbers].sort((one, other) => one.y - other.y)) {
        const isOver = (last) => overlapOf(last, number) > 0 && number.y - last.y < number.size * MOST_GAP;
        const column = columns.find((one) => isOver(one.at(-1)));
        if (column) column.push(number);
        else columns.push([number]);
    }
    return columns.filter(({ length }) => length >= LEAST_PRICES);
}

/** The cheapest way to give prices to names with both in order: `{ cost, matches }`. */
function aligned(prices, names) {
    const pitch = median(prices.slice(1).map(({ y }, at) => y - prices[at].y));
    const size = median(names.map((name) => name.size));
    const isHeading = (name) => name.size > size * 1.2 || namesOnlySection(name.text);
    const ends = [];
    for (const [at, price] of prices.entries()) {
        const earlier = ends.filter((end) => at - end.at <= MOST_SKIPPED);
        for (const name of names) {
            const drift = (price.y - name.y) / Math.min(pitch, size * 4);
            if (Math.abs(drift) > MOST_DRIFT) continue;
            const costAfter = (end) =>
                end
                    ? end.cost + (at - end.at - 1) * UNUSED + Math.min(1, Math.abs(drift - end.drift)) * JUMP
                    : at * UNUSED;
            const before = lowest([undefined, ...earlier.filter((end) => end.name.y < name.y)], costAfter);
            const cost = costAfter(before) + Math.abs(drift) * DRIFT + (isHeading(name) ? HEADING : 0);
            ends.push({ at, price, name, drift, before, cost });
        }
    }
    const totalOf = (end) => (end ? end.cost + (prices.length - 1 - end.at) * UNUSED : prices.length * UNUSED);
    const last = lowest([undefined, ...ends], totalOf);
    const matches = [];
    for (let end = last; end; end = end.before) matches.push(end);
    return { cost: totalOf(last), matches };
}

/** The lines of the column that some of them stand in, top to bottom, with one line of each stacked pair. */
function columnAround(some, lines, prices) {
    const isLowerTwin = (line) => line.twin && overlapOf(line, line.twin) > 0 && line.twin.y < line.y;
    const standsIn = (line) => {
        const near = [...some].sort((one, other) => Math.abs(one.y - line.y) - Math.abs(other.y - line.y)).slice(0, 3);
        const price = lowest(prices, ({ y }) => Math.abs(y - line.y));
        return (
            line.right < centreOf(price) && near.filter((other) => overlapOf(other, line) > 0).length > near.length / 2
        );
    };
    return lines.filter((line) => !isLowerTwin(line) && standsIn(line)).sort((one, other) => one.y - other.y);
}

/** `Map(price => line)` for the prices that stand in columns to the right of their names. */
export function ownersByColumn(numbers, lines) {
    const owners = new Map();
    for (const prices of columnsOf(numbers)) {
        const crosses = (line) =>
            line.y > prices[0].y &&
            line.y < prices.at(-1).y &&
            overlapOf(
                line,
                lowest(prices, ({ y }) => Math.abs(y - line.y)),
            ) > 0;
        if (lines.filter(crosses).length > prices.length * 0.4) continue;
        const nearestTo = (price) => {
            const before = lines.filter((line) => inOneRow(line, price, 1.5) && line.right < centreOf(price));
            return lowest(before, (line) => price.left - line.right);
        };
        // A price with no name of its own finds one in a column further off.
        const found = prices.map(nearestTo).filter(Boolean);
        const edge = median(found.map(({ left }) => left));
        const nearest = found.filter(({ right }) => right > edge);
        if (nearest.length < prices.length / 2) continue;
        // Of a dish's two columns of names, the one that was read more fully fits better.
        const twins = nearest.map(({ twin }) => twin).filter(Boolean);
        const ways = [nearest, twins].map((some) => aligned(prices, columnAround(some, lines, prices)));
        for (const { price, name } of lowest(ways, ({ cost }) => cost).matches) owners.set(price, name);
    }
    return owners;
}
