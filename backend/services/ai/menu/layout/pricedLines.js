// Turns pieces into lines of words, and gives each price to the line that it stands beside.
import { isCharge, isColumnLabel, isNote, mentionsSection } from '#domain/rules/menuImport/menuWords.js';
import { hasDevanagari, letterCount } from '#domain/rules/menuImport/names.js';
import { lowest, mean, median } from '../numbers.js';
import { areSideBySide, findTwins } from './bothScripts.js';
import { areAligned, centreOf, inOneRow, lookAlike, overlapOf, sameScript } from './look.js';
import { ownersByColumn } from './priceColumns.js';
import { partsOf } from './readText.js';

const SURE_PRICE = 0.92;

function isLegible({ text, confidence }) {
    if (hasDevanagari(text)) return confidence > (letterCount(text) > 4 ? 0.25 : 0.6);
    return confidence > (letterCount(text) > 3 || /[\d०-९][\d०-९Oo]/.test(text) ? 0.65 : 0.85);
}

/** 'Snacks (Time 9 am to 5 pm)' is a heading, and the hours would make it a note. */
const withoutHours = (piece) => ({
    ...piece,
    text: piece.text.replace(/(?<=[a-z]{3}) \(?(?:tim(?:e|ings?)\W+)?\d[\d:.]* ?[ap]\.?m\b.*/i, (hours, at) =>
        mentionsSection(piece.text.slice(0, at)) ? '' : hours,
    ),
});

function takeApart(piece) {
    const parts = partsOf(piece.text);
    const isPriceRow = parts.length === 1 && parts[0].price && /[ /]/.test(piece.text) && !/\d{5}/.test(piece.text);
    const endsInPrices =
        parts.length === 2 && parts[1].price && !isNote(parts[0].text ?? '') && !/[\d०-९]{5}/.test(piece.text);
    if (isNote(piece.text) && !isPriceRow && !endsInPrices) return [{ ...piece, note: true }];
    const at = (share) => piece.left + share * (piece.right - piece.left);
    const placed = ({ from, to, ...part }) => ({
        ...piece,
        source: piece.text,
        text: '',
        ...part,
        left: at(from),
        right: at(to),
    });
    return parts.map(placed).map((part) => (isCharge(part.text) ? { ...part, note: true } : part));
}

/** A narrow 1 can be found apart from the rest of its price, which would make 10 of 110. */
function withWholeNumbers(pieces) {
    const whole = [];
    for (const piece of [...pieces].sort((one, other) => one.left - other.left)) {
        const leads = (one) =>
            /^1+$/.test(one.text) && inOneRow(one, piece) && piece.left - one.right < piece.size * 0.7;
        const at = /^\d{1,2}(?!\d)\P{L}*$/u.test(piece.text) ? whole.findIndex(leads) : -1;
        if (at < 0) whole.push(piece);
        else whole[at] = { ...piece, left: whole[at].left, text: whole[at].text + piece.text };
    }
    return whole;
}

/** A stroke of a name that was found a second time, and read as a digit. */
const liesInName = (number, lines) =>
    lines.some((line) => inOneRow(line, number, 0.4) && overlapOf(line, number) > (number.right - number.left) * 0.7);

/** Numbers that count up a column, just before names. */
function isSerial(number, numbers, lines) {
    const next = lines.some(
        (line) => inOneRow(line, number) && line.left > number.left && line.left - number.right < number.size * 6,
    );
    const follows = (other) =>
        Math.abs(centreOf(other) - centreOf(number)) < number.size &&
        Math.abs(other.y - number.y) < number.size * 9 &&
        [1, 2].includes((other.price - number.price) * Math.sign(other.y - number.y));
    return next && (number.price < 5 || numbers.some(follows));
}

/** The detector sometimes breaks a name at a space. A break that a neighbouring row shares is a column's edge. */
function rejoined(lines, numbers) {
    const whole = [];
    const startsColumn = (line, gap) => {
        const near = lines.filter((other) => !inOneRow(other, line) && Math.abs(other.y - line.y) < line.size * 5);
        const starts = near.filter((other) => Math.abs(other.left - line.left) < line.size * 0.4);
        const crosses = near.filter((other) => other.left < line.left - line.size * 2 && other.right > line.left);
        return starts.length > Math.max(crosses.length / 2, gap < line.size * 0.7 ? 1 : 0);
    };
    for (const line of [...lines].sort((one, other) => one.left - other.left)) {
        const isStart = (other) =>
            inOneRow(other, line, 0.4) &&
            Math.abs(line.left - other.right) < line.size * 1.1 &&
            sameScript(other, line) &&
            lookAlike(other, line) &&
            !numbers.some((number) => inOneRow(number, line) && number.left > other.left && number.left < line.left);
        const start = whole.find((other) => isStart(other) && !startsColumn(line, line.left - other.right));
        if (start)
            Object.assign(start, {
                text: `${start.text} ${line.text}`,
                right: line.right,
                note: start.note || line.note,
                doubtful: [start, line].flatMap(({ doubtful = [] }) => doubtful),
            });
        else whole.push(line);
    }
    return whole;
}

function lineBeside(number, lines, drift = 0) {
    const level = { ...number, y: number.y - drift };
    const before = lines.filter((line) => inOneRow(line, level, 0.9) && line.right < centreOf(number));
    const nearest = lowest(before, (line) => number.left - line.right);
    const inColumn = before.filter((line) => overlapOf(line, nearest) > 0);
    return lowest(inColumn, (line) => Math.abs(line.y - level.y));
}

function lineAbove(number, lines) {
    const above = lines.filter((line) => line.y < number.y && number.y - line.y < number.size * 3.5);
    const over = above.filter((line) => overlapOf(line, number) > 0);
    return lowest(over, (line) => number.y - line.y);
}

/** On a curved page a column of prices sits a little above or below its names, by about as much as its neighbours do. */
function driftAround(number, numbers) {
    const near = numbers.filter(
        (other) => other.beside && overlapOf(other, number) > 0 && Math.abs(other.y - number.y) < number.size * 8,
    );
    return median(near.map((other) => other.y - other.beside.y));
}

const amongNumbers = (number, numbers) =>
    numbers.some(
        (other) => other !== number && overlapOf(other, number) > 0 && Math.abs(other.y - number.y) < number.size * 3.2,
    );

/** A smudge in a column of prices still shows that its row is a dish. */
function markUnreadPrices(pieces, numbers, lines) {
    for (const piece of pieces.filter((one) => !isLegible(one) && amongNumbers(one, numbers))) {
        const line = lineBeside(piece, lines);
        if (line) line.priceLeft ??= piece.left;
    }
}

/** The 65 of 'Paneer 65', when it was read apart from its name. A price in a column further on shows that it is none. */
function giveOwnNumbers(numbers, lines) {
    const mayBeOwn = ({ price }) => price === 65 || price === 555;
    const others = numbers.filter((number) => !mayBeOwn(number) && number.price >= 10);
    return numbers.filter((number) => {
        const isBefore = (line) => inOneRow(line, number) && Math.abs(number.left - line.right) < line.size * 1.5;
        const line = mayBeOwn(number) && lines.find(isBefore);
        const isFollowed = numbers.some((other) => inOneRow(other, number, 1.5) && other.left > number.right);
        const isOwn = line && isFollowed && !amongNumbers(number, others);
        if (isOwn) Object.assign(line, { text: `${line.text} ${number.price}`, right: number.right });
        return !isOwn;
    });
}

function ownerOf(number, numbers, lines) {
    const beside = lineBeside(number, lines, driftAround(number, numbers));
    const above = lineAbove(number, lines);
    const inOwnColumn = above && beside && overlapOf(above, beside) < 0;
    const closesEntry = inOwnColumn && (beside.price || (areAligned(number, above) && !amongNumbers(number, numbers)));
    return !beside || closesEntry ? { line: above } : { line: beside, priceLeft: number.left };
}

/** Where each of a dish's names has a price, the English one's is by far the surer, and Devanagari digits the least. */
function doubtOf(number, lines) {
    if (mean(lines, ({ twin }) => Boolean(twin)) < 0.3) return 0;
    return hasDevanagari(lineBeside(number, lines)?.text ?? '') + 2 * /[०-९]/.test(number.source);
}

/** Where prices stand in columns, a number that clings to a name or was hard to read is a picture or part of the name. */
function givePrices(numbers, lines) {
    const owners = ownersByColumn(numbers, lines);
    for (const number of numbers) number.beside = owners.get(number) ?? lineBeside(number, lines);
    const isSmudge = ({ beside, confidence }) =>
        beside?.twin && owners.size > numbers.length * 0.6 && confidence < SURE_PRICE;
    const clings = (number) => !owners.has(number) && number.left - number.beside?.right < number.size * 1.5;
    const doubts = new Map(numbers.map((number) => [number, doubtOf(number, lines)]));
    const inTurn = numbers
        .filter((number) => owners.has(number) || !isSmudge(number))
        .sort(
            (one, other) => clings(one) - clings(other) || doubts.get(one) - doubts.get(other) || one.left - other.left,
        );
    for (const number of inTurn) {
        const { line, priceLeft } = owners.has(number)
            ? { line: owners.get(number), priceLeft: number.left }
            : ownerOf(number, numbers, lines);
        const isTaken = line?.price || (line?.twin?.price && (!owners.has(number) || areSideBySide(line, line.twin)));
        if (line && !isTaken) Object.assign(line, { price: number.price, priceLeft });
    }
}

/** No price is better than ₹1 for ₹110: a lone digit among real prices has lost the rest. */
function dropBrokenPrices(lines) {
    const usual = median(lines.map(({ price }) => price).filter(Boolean));
    for (const line of lines) if (line.price < Math.min(10, usual / 15) && line.price % 5 !== 0) line.price = undefined;
}

/**
 * Lines are pieces with a tidy `text`, and with `price`, `priceLeft` (where it starts), `twin` or `note` where those
 * apply.
 */
export function pricedLines(pieces) {
    const parts = withWholeNumbers(pieces.filter(isLegible)).map(withoutHours).flatMap(takeApart);
    const allNumbers = parts.filter((part) => part.price > 0);
    const lines = rejoined(
        parts.filter(({ text }) => text && !isColumnLabel(text)),
        allNumbers,
    );
    const numbers = giveOwnNumbers(
        allNumbers.filter((number) => !isSerial(number, allNumbers, lines) && !liesInName(number, lines)),
        lines,
    );
    findTwins(lines);
    givePrices(numbers, lines);
    dropBrokenPrices(lines);
    markUnreadPrices(pieces, numbers, lines);
    return lines.sort((one, other) => one.y - other.y);
}
