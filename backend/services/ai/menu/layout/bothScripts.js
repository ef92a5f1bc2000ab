// Menus in two languages print a dish twice: on one line, side by side, or one under the other. Columns that were set
// apart drift out of line, so a name finds its twin by how the two sound, and by the order of their neighbours.
import { isCharge } from '#domain/rules/menuImport/menuWords.js';
import { hasDevanagari, namesIn } from '#domain/rules/menuImport/names.js';
import { lowest, mean } from '../numbers.js';
import { areAligned, lookAlike, overlapOf, sameScript } from './look.js';
import { likenessOf } from './nameLikeness.js';
import { tidyName } from './readText.js';

// In heights of the letters.
const MOST_DRIFT = 12;
const MOST_UNDER = 3;
const MOST_PITCH = 7;

const unwrapped = (text) => tidyName(text.replace(/^\((.*?)\)?$|\($/, '$1'));

export const areSideBySide = (one, other) => overlapOf(one, other) <= 0;

/** Each line's neighbour in its own column and script, above (-1) or below (1). */
function neighboursIn(lines, direction) {
    const neighbourOf = (line) => {
        const away = (other) => ((other.y - line.y) * direction) / line.size;
        const isNear = (other) => away(other) > 0.7 && away(other) < MOST_PITCH && overlapOf(line, other) > 0;
        const column = lines.filter((other) => isNear(other) && sameScript(line, other) && areAligned(line, other));
        return lowest(column, away);
    };
    return new Map(lines.map((line) => [line, neighbourOf(line)]));
}

/** How far a line stands from its possible twin, in heights of the letters, or nothing where it cannot be one. */
function strainOf(english, marathi, lines) {
    const size = Math.max(english.size, marathi.size);
    const apart = Math.abs(english.y - marathi.y) / size;
    if (!areSideBySide(english, marathi)) return apart < MOST_UNDER ? apart : undefined;
    if (apart > MOST_DRIFT) return undefined;
    const [left, right] = [english, marathi].sort((one, other) => one.left - other.left);
    const isBetween = (line) => line.left > left.right && line.right < right.left && Math.abs(line.y - left.y) < size;
    return apart + lines.filter((line) => isBetween(line) && line.text.length > 5).length * 2;
}

function candidatesIn(lines) {
    const [marathiLines, englishLines] = [true, false].map((wanted) =>
        lines.filter(({ text }) => hasDevanagari(text) === wanted),
    );
    return englishLines.flatMap((english) =>
        marathiLines
            .map((marathi) => ({ english, marathi, strain: strainOf(english, marathi, lines) }))
            .filter(({ strain }) => strain !== undefined)
            .map((pair) => ({ ...pair, alike: likenessOf(english.text, pair.marathi.text) })),
    );
}

/** Gives each of two lines that name one dish the other as its `twin`. */
export function findTwins(allLines) {
    const lines = allLines.filter(({ text }) => Object.keys(namesIn(text)).length === 1);
    const sides = [-1, 1].map((direction) => neighboursIn(lines, direction));
    const candidates = candidatesIn(lines);
    const pairOf = (english, marathi) =>
        candidates.find((pair) => pair.english === english && pair.marathi === marathi);
    const offsetOf = ({ english, marathi }) => (english.y - marathi.y) / Math.max(english.size, marathi.size);
    // The pairs just above and below a pair, where both columns take a like step.
    const nextTo = (pair) =>
        sides
            .map((side) => pairOf(side.get(pair.english), side.get(pair.marathi)))
            .filter((next) => next && Math.abs(offsetOf(next) - offsetOf(pair)) < 0.9);

    const taken = [];
    function take(pair) {
        if (pair.english.twin || pair.marathi.twin) return;
        [pair.english.twin, pair.marathi.twin] = [pair.marathi, pair.english];
        taken.push(pair);
    }

    // 'Paneer Masala' sounds like half of its column, so a pair is judged together with its neighbours.
    const worthOf = (pair) => pair.alike + mean(nextTo(pair), ({ alike }) => alike) * 0.7 - pair.strain * 0.04;
    const likely = candidates.filter(({ alike }) => alike > 0.55).map((pair) => ({ pair, worth: worthOf(pair) }));
    const isAstray = (pair) =>
        taken.some(
            (other) =>
                Math.abs(other.english.y - pair.english.y) < pair.english.size * MOST_PITCH &&
                areAligned(other.english, pair.english) &&
                areAligned(other.marathi, pair.marathi) &&
                Math.abs(offsetOf(other) - offsetOf(pair)) > 1.3 &&
                sides.some((side) => side.get(pair.english) === other.english),
        );
    for (const { pair, worth } of likely.sort((one, other) => other.worth - one.worth)) {
        const isClose = pair.strain < (areSideBySide(pair.english, pair.marathi) ? 1 : MOST_UNDER);
        if (pair.alike > 0.9 || ((isClose || worth > 0.9) && !isAstray(pair))) take(pair);
    }
    // A translation, or a name that was misread, stands where its neighbours say that it should.
    const isBilingual = taken.length >= 2;
    for (const pair of isBilingual ? taken : []) {
        // A dish's name is no twin of the small print under another.
        const keepsLook = (other) => lookAlike(other.english, pair.english) === lookAlike(other.marathi, pair.marathi);
        nextTo(pair).filter(keepsLook).forEach(take);
        const isLike = (other) =>
            areAligned(other.english, pair.english) &&
            areAligned(other.marathi, pair.marathi) &&
            Math.abs(other.english.y - pair.english.y) < pair.english.size * MOST_PITCH * 1.5 &&
            Math.abs(offsetOf(other) - offsetOf(pair)) < 0.5;
        candidates.filter(isLike).filter(keepsLook).forEach(take);
    }
}

/** The second line of a name that ran over, in the column of twins. */
function overflowOf({ twin, text }, lines) {
    const isUnder = (line) => line.y > twin.y && line.y - twin.y < twin.size * 2.6 && areAligned(line, twin);
    const rest = lines.find((line) => !line.twin && !line.price && sameScript(line, twin) && isUnder(line));
    const fitOf = (other) => (hasDevanagari(text) ? likenessOf(other, text) : likenessOf(text, other));
    return rest && fitOf(`${twin.text} ${rest.text}`) > fitOf(twin.text) + 0.1 ? rest : undefined;
}

// One misread word must not lose a priced dish: रोल may be read as रोड.
const isRemark = (...pair) =>
    pair.some(({ price }) => price)
        ? pair.every(({ note }) => note) || pair.some(({ text }) => isCharge(text))
        : pair.some(({ note }) => note);

/** Makes one line of each pair: the left or upper one, with the other's words as `twinText`. */
export function joinTwins(lines) {
    const comesFirst = (line) => (areSideBySide(line, line.twin) ? line.left < line.twin.left : line.y < line.twin.y);
    const gone = new Set();
    for (const line of lines.filter((one) => one.twin && comesFirst(one))) {
        const { twin } = line;
        if (line.price && twin.price && line.price !== twin.price && !areSideBySide(line, twin)) continue;
        const rest = overflowOf(line, lines);
        gone.add(twin).add(rest);
        Object.assign(line, {
            twinText: unwrapped(rest ? `${twin.text} ${rest.text}` : twin.text),
            doubtful: [line, twin].flatMap(({ doubtful = [] }) => doubtful),
            note: isRemark(line, twin),
            price: line.price ?? twin.price,
            priceLeft: line.priceLeft ?? twin.priceLeft,
            mark: line.mark ?? twin.mark,
            ...(areSideBySide(line, twin) && { right: twin.right }),
        });
    }
    return lines.filter((line) => !gone.has(line));
}
