import Refusal from '../../records/Refusal.js';
import { latinDigits } from '../../values/digits.js';
import { LIMITS } from '../../values/limits.js';
import { plainWords } from '../../values/plainText.js';
import { namesOf } from '../../values/sameName.js';
import { nameTest } from '../diet.js';
import {
    isCapitals,
    isCharge,
    isColumnLabel,
    isNote,
    mentionsSection,
    namesFood,
    namesOnlySection,
} from './menuWords.js';
import { hasDevanagari } from './names.js';
import { readRow } from './pastedCells.js';
import { readEntry } from './pastedLine.js';
import { rowsIn } from './pastedRows.js';
import { vegSaidBy, withVegMarks } from './vegMarks.js';

/** One change saves them all, and holds 2,000 writes: these dishes and their categories. */
export const MOST_DISHES = 1500;
export const MOST_CHARACTERS = 300_000;
const MOST_WORDS = 10;

const isKindWord =
    nameTest(`rice dal roti biryani noodle thali sabzi bhaji paneer chicken mutton fish egg dosa pizza sandwich
    veg non jain upvas भात राईस डाळ रोटी पोळी बिर्याणी थाळी भाजी पनीर चिकन मटण मासे गोड शाकाहारी मांसाहारी व्हेज नॉन उपवास*`);

const tooLong = () => new Refusal('list_too_long', { values: { max: MOST_DISHES } });

const nameOf = (row) => namesOf(row).join(' / ');
const namesSection = (row) => namesOf(row).some(namesOnlySection);
const namesKind = (row) =>
    namesOf(row).some((name) => plainWords(name).every((word) => isKindWord(word) || mentionsSection(word)));
const isBare = (row) => row.isAlone && !row.reason && row.price === undefined;
const shareOf = (rows, holds) => rows.filter(holds).length / (rows.length || 1);

/** 'Sweets: Jalebi, Basundi' is a heading and two dishes. */
function oneEach(row) {
    if (row.cells.length > 1 || row.cells[0].length > 20 * LIMITS.name) return [row];
    const [, heading, rest] = /^([^:]+:)[-*_ ]*(.+)$/.exec(row.cells[0]) ?? [];
    const isHeaded =
        Boolean(heading) && mentionsSection(heading) && namesOf(readEntry(rest)).length + /,\D/.test(rest) > 0;
    const parts = (isHeaded ? rest : row.cells[0])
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

/** Tells a heading from a dish with no price, by its words and by how the rest of the list is written. */
function headingTest(rows) {
    const plain = rows.filter((row) => !row.isDressed && !namesSection(row));
    const mostlyPriced = shareOf(plain, (row) => !isBare(row)) > 0.5;
    const dressesDishes = shareOf(rows, (row) => row.isDressed) > 0.6 && rows.length > 2;
    return (row, next) => {
        if (!isBare(row)) return false;
        if (row.isDressed && !dressesDishes) return true;
        if (namesSection(row)) return !row.isListed || Boolean(next && !isBare(next)) || row.opensBlock;
        if (!next || row.isListed) return false;
        if (next.isListed || (isCapitals(nameOf(row)) && /[a-z]/.test(nameOf(next)))) return true;
        if (namesKind(row))
            return mostlyPriced || namesSection(next) || (row.opensBlock && !next.opensBlock && row !== rows[0]);
        return (
            mostlyPriced && !namesFood(nameOf(row)) && (row.opensBlock || mentionsSection(nameOf(row))) && !isBare(next)
        );
    };
}

const isYear = (price) => price >= 2000 && price < 2100;

/** The business's name, a greeting, terms or a total. 'Hotel style sambar 40' is a dish. */
function isRemark(row) {
    if (isCharge(nameOf(row)) || row.text.split(' ').length > MOST_WORDS * (row.price ? 3 : 1) * (row.isAlone ? 1 : 9))
        return true;
    const isPricedFood = row.price !== undefined && !isYear(row.price) && namesFood(row.text);
    const isTitled = isNote(row.text) || /\b(?:rate|price|dish) ?(?:list|card)\b|list of|यादी/i.test(row.text);
    return (
        !isPricedFood &&
        (row.isAlone || row.price === undefined) &&
        (isTitled || (isBare(row) && isColumnLabel(row.text) && !namesFood(row.text)))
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
    const leave = ({ line, text }, reason) =>
        unread.push({ line, text: text.slice(0, LIMITS.name), reason, category: sections.at(-1).name });
    let hasBegun = false;

    function open(name, row) {
        const last = sections.at(-1);
        const isEmpty = last.row && last.items.length === 0;
        // 'Non-veg' straight above 'Starters' speaks for every section that follows.
        const isWider = isEmpty && vegSaidBy(last.name) !== null;
        if (isEmpty && !isWider && hasBegun && unread.at(-1)?.category !== last.name) leave(last.row, 'no_dishes');
        sections.push({ name: name.slice(0, LIMITS.name), row, under: isWider ? last.name : last.under, items: [] });
    }

    for (const [at, row] of rows.entries()) {
        const { name_en, name_mr, price, mark, category, reason } = row;
        const last = sections.at(-1).items.at(-1);
        const isTitle = !hasBegun && (price === undefined || isYear(price));
        if (category && category !== sections.at(-1).name) open(category);
        if (row.isAboveHeader && isTitle && !namesSection(row)) continue;
        if (isRemark(row)) {
            if (!isTitle) leave(row, 'not_a_dish');
        } else if (reason) leave(row, reason);
        else if (isHeading(row, rows[at + 1]) && nameOf(row)) open(nameOf(row), row);
        else if (name_en || name_mr) {
            hasBegun = true;
            const item = { name_en, name_mr, price_per_plate: price || undefined, mark };
            sections
                .at(-1)
                .items.push(Object.fromEntries(Object.entries(item).filter(([, value]) => value !== undefined)));
        } else if (price && row.isAlone && last && isBare(rows[at - 1]) && !last.price_per_plate)
            last.price_per_plate = price;
        else if (!category || price) leave(row, 'no_name');
    }
    const lastSection = sections.at(-1);
    if (lastSection.row && lastSection.items.length === 0 && unread.at(-1)?.category !== lastSection.name)
        leave(lastSection.row, 'no_dishes');

    const categories = withVegMarks(sections.filter(({ items }) => items.length > 0));
    if (categories.flatMap(({ items }) => items).length + unread.length > MOST_DISHES) throw tooLong();
    if (categories.length + unread.length === 0) throw new Refusal('no_dishes_in_list');
    return { categories, unread };
}
