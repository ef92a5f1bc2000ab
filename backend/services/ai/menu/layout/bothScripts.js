// Menus in two languages print a dish twice: on one line, side by side, or one under the other.
import { hasDevanagari, namesIn } from '#domain/rules/menuImport/names.js';
import { distance } from 'fastest-levenshtein';
import { soundKey } from '#domain/values/soundKey.js';
import { lowest } from '../numbers.js';
import { inOneRow, overlapOf, sameScript } from './look.js';
import { tidyName } from './readText.js';

const unwrapped = (text) => tidyName(text.replace(/^\((.*?)\)?$|\($/, '$1'));

function soundDifference(one, other) {
    const [first, second] = [soundKey(one.text), soundKey(other.text)];
    return distance(first, second) / Math.max(first.length, second.length, 1);
}

/** The lines of the other script to the right of and below a line, by side. */
function twinsOf(line, lines) {
    const right = lines.filter((other) => inOneRow(line, other) && other.left > line.left);
    const below = lines.filter(
        (other) => other.y - line.y > line.size * 0.7 && other.y - line.y < line.size * 3 && overlapOf(line, other) > 0,
    );
    const sides = { right: lowest(right, ({ left }) => left), below: lowest(below, ({ y }) => y) };
    return Object.entries(sides)
        .filter(
            ([, twin]) => twin && !sameScript(line, twin) && !(line.price && twin.price && line.price !== twin.price),
        )
        .map(([side, twin]) => ({
            line,
            twin,
            way: side + hasDevanagari(line.text),
            alike: soundDifference(line, twin) < 0.45,
        }));
}

/** Joins a name with its twin: those that sound alike, and translations placed the way that most such pairs are. */
export function pairScripts(lines) {
    const single = lines.filter(({ text, note }) => !note && Object.keys(namesIn(text)).length === 1);
    const pairs = single.flatMap((line) => twinsOf(line, single));
    const isHabit = ({ way }) => {
        const placed = pairs.filter((pair) => pair.way === way);
        return placed.filter(({ alike }) => alike).length >= Math.max(2, placed.length * 0.4);
    };
    const [paired, twins] = [new Set(), new Set()];
    for (const { line, twin } of [...pairs.filter(({ alike }) => alike), ...pairs.filter(isHabit)]) {
        if (paired.has(line) || paired.has(twin)) continue;
        paired.add(line).add(twin);
        twins.add(twin);
        line.twinText = unwrapped(twin.text);
        line.price ??= twin.price;
    }
    return lines.filter((line) => !twins.has(line));
}
