import Refusal from '../../records/Refusal.js';
import { latinDigits } from '../../values/digits.js';
import { LIMITS } from '../../values/limits.js';
import { namesOf } from '../../values/sameName.js';
import { mentionsSection, namesFood } from './menuWords.js';
import { hasDevanagari } from './names.js';
import { readRow } from './pastedCells.js';
import { endsInYear, headingTest, isBare, isLong, isRemark, nameOf, namesSection, shareOf } from './pastedHeadings.js';
import { readEntry } from './pastedLine.js';
import { rowsIn } from './pastedRows.js';
import { vegSaidBy, withVegMarks } from './vegMarks.js';

/** One change saves them all, and holds 2,000 writes: these dishes and their categories. */
export const MOST_DISHES = 1500;
export const MOST_CHARACTERS = 300_000;

const tooLong = () => new Refusal('list_too_long', { values: { max: MOST_DISHES } });

/** 'Sweets: Jalebi, Basundi' is a heading and two dishes. */
function oneEach(row) {
    const [text, ...others] = row.cells.filter(Boolean);
    if (others.length > 0 || row.jobs.length > 0 || text.length > 20 * LIMITS.name) return [row];
    const [, heading, rest] = /^([^:]+:)[-*_ ]*(.+)$/.exec(text) ?? [];
    const isHeaded =
        Boolean(heading) && mentionsSection(heading) && namesOf(readEntry(rest)).length + /,\D/.test(rest) > 0;
    const parts = (isHeaded ? rest : text)
        .split(/,(?![\d०-९]|[^(]*\))/)
        .map((part) => part.trim())
        .filter(Boolean);
    const read = parts.map(readEntry);
    const isList =
        read.every((part) => namesOf(part).length && !part.price === !read[0].price) &&
        parts.every((part) => hasDevanagari(part) === hasDevanagari(parts[0]) && part.split(' ').length <= 6) &&
        (isHeaded || read[0].price || shareOf(parts, namesFood) >= 0.5);
    if (!isList) return [row];
    return [...(isHeaded ? [heading] : []), ...parts].map((cell) => ({ ...row, cells: [cell] }));
}

function readRows(text) {
    const all = rowsIn(text);
    const isBlank = (row) => !row?.cells.some((cell) => /[\p{L}\p{N}]/u.test(cell));
    const rows = all.flatMap((row, at) => (isBlank(row) ? [] : { ...row, opensBlock: isBlank(all[at - 1]) }));
    if (rows.length > 2 * MOST_DISHES) throw tooLong();
    const numbers = rows.map(({ cells }) => Number(/^\d+(?= \D)/.exec(latinDigits(cells.join(' ').trim()))?.[0]));
    const countsUp = (at) => [-2, -1, 1, 2].some((step) => numbers[at + step] === numbers[at] + Math.sign(step));
    return rows.flatMap((row, at) =>
        oneEach(row).map((part, nth) => ({ ...readRow(part, countsUp(at)), opensBlock: row.opensBlock && nth === 0 })),
    );
}

/**
 * A list from a chat or a spreadsheet, as `{ categories, unread }`. The categories are shaped as a photo's are, and
 * dishes under no heading go in `otherName`. Each of `unread` is `{ line, text, reason, category }`.
 */
export function readPastedList(text, otherName) {
    if (text.length > MOST_CHARACTERS) throw tooLong();
    const rows = readRows(text);
    const isHeading = headingTest(rows);
    const sections = [{ name: otherName, items: [] }];
    const unread = [];
    let section = sections[0];
    let hasBegun = false;

    function leave({ line, text: typed }, reason) {
        unread.push({ line, text: typed.slice(0, LIMITS.name), reason, category: section.name });
    }

    // A heading with nothing under it may have been a dish.
    function close() {
        if (section.row && section.items.length === 0 && unread.at(-1)?.category !== section.name)
            leave(section.row, 'no_dishes');
    }

    function open(name, row) {
        // 'Non-veg' straight above 'Starters' speaks for every section that follows.
        const isWider = section.row && section.items.length === 0 && vegSaidBy(section.name) !== null;
        if (hasBegun && !isWider) close();
        section = { name: name.slice(0, LIMITS.name), row, under: isWider ? section.name : section.under, items: [] };
        sections.push(section);
    }

    function add({ name_en, name_mr, price, mark }) {
        hasBegun = true;
        section.items.push({
            ...(name_en && { name_en }),
            ...(name_mr && { name_mr }),
            ...(price && { price_per_plate: price }),
            mark,
        });
    }

    for (const [at, row] of rows.entries()) {
        const { price, category, reason } = row;
        const isTitle =
            !hasBegun &&
            !isLong(row) &&
            !namesSection(row) &&
            (endsInYear(row) || (price === undefined && (row.isAboveHeader || isRemark(row))));
        if (isTitle) continue;
        if (category && category !== section.name) open(category);
        const pricesLast = price && row.isAlone && section.items.length > 0 && isBare(rows[at - 1]);
        if (isRemark(row)) leave(row, 'not_a_dish');
        else if (reason) leave(row, reason);
        else if (nameOf(row) && isHeading(row, rows[at + 1])) open(nameOf(row), row);
        else if (nameOf(row)) add(row);
        else if (pricesLast) section.items.at(-1).price_per_plate ??= price;
        else if (!category || price) leave(row, 'no_name');
    }
    close();

    const categories = withVegMarks(sections.filter(({ items }) => items.length > 0));
    if (categories.flatMap(({ items }) => items).length + unread.length > MOST_DISHES) throw tooLong();
    if (categories.length + unread.length === 0) throw new Refusal('no_dishes_in_list');
    return { categories, unread };
}
