import { latinDigits } from '../../values/digits.js';
import { namesOf } from '../../values/sameName.js';
import { readEntry, readName } from './pastedLine.js';
import { markIn } from './pastedRows.js';

const PICTURES = /\d\u20e3|[\p{Extended_Pictographic}\u{1f3fb}-\u{1f3ff}]/gu;
const BULLET = /^[^\p{L}\p{N}(₹"'“‘]+/u;
// A capital and a dot is an abbreviation: 'V. Manchurian'.
const SERIAL =
    /^(?:\(?(?:\d{1,4}|[a-zA-Z]|[ivxIVX]{2,4}|[अबकड]) ?[)\]]\.?|\d{1,4} ?[.:-](?! ?\d+\W*$)(?!\d)|\d{1,4}\. |(?:[a-z]|[ivx]{2,4})\. ) */;
const DRESSED = /^(?:#+ .*|([*_=~-]+)[^*_=~]+\1:?|\[.*\]|.*: ?-?)$/;

/** A cell without its pictures, emphasis, bullet and numbering. */
function undressed(cell, countsUp) {
    const text = cell.replace(PICTURES, ' ').replace(BULLET, '');
    const plain = latinDigits(text);
    const [numbering = ''] = SERIAL.exec(plain) ?? (countsUp ? /^\d+(?: |$)/.exec(plain) : null) ?? [];
    return text
        .slice(numbering.length)
        .replace(BULLET, '')
        .replace(/[*_~`]+(?=\W|$)|[\]#=]+$/g, '')
        .replace(/[,;]$/, '')
        .replace(/ +/g, ' ')
        .trim();
}

function joined(parts) {
    const [english, marathi, prices] = ['name_en', 'name_mr', 'price'].map((key) =>
        parts.map((part) => part[key]).filter((value) => value !== undefined),
    );
    const unread = parts.find(({ reason }) => reason);
    if (unread) return unread;
    if (prices.length > 1) return { reason: 'several_prices' };
    if (english.length > 1 || marathi.length > 1) return { reason: 'several_names' };
    return { name_en: english[0], name_mr: marathi[0], price: prices[0] };
}

function priceIn(cell) {
    const read = readEntry(cell);
    return read.reason || namesOf(read).length
        ? { reason: read.reason === 'not_per_plate' ? read.reason : 'unclear_price' }
        : read;
}

/**
 * What one row holds: `{ name_en?, name_mr?, price?, mark?, category? }` or `{ reason }`, and how it is dressed, from
 * which its neighbours tell whether a name with no price is a heading. With `countsUp`, a leading number is numbering.
 */
export function readRow({ line, cells, jobs, asksVeg, isAboveHeader }, countsUp) {
    const text = cells.filter(Boolean).join('  ');
    const firstAt = cells.findIndex(Boolean);
    const row = { line, text, isAboveHeader, isDressed: DRESSED.test(text.replace(PICTURES, '').trim()) };
    if (/🟢|🟩/u.test(text) !== /🔴|🟥|🔺/u.test(text)) row.mark = /🟢|🟩/u.test(text);
    const isAlone = cells.filter(Boolean).length === 1;
    const parts = [];
    for (const [at, cell] of cells.entries()) {
        const job = isAlone && jobs[at] !== 'name' && /\p{L}/u.test(cell) ? 'heading' : jobs[at];
        const mark = isAlone ? undefined : markIn(cell, { isAsked: asksVeg && job === 'veg' });
        if (!/[\p{L}\p{N}]/u.test(cell) || job === 'other') continue;
        if (mark !== undefined) row.mark = mark;
        else if (job === 'category') row.category = undressed(cell, false);
        else if (job === 'price') parts.push(priceIn(cell));
        else if (job !== 'veg') {
            if (job === 'heading' && jobs[at]) row.isDressed = true;
            row.words = at === firstAt ? undressed(cell, countsUp || (!isAlone && /^[\d०-९]+$/.test(cell))) : cell;
            row.isListed ||= row.words !== cell && !row.isDressed;
            if (row.words)
                parts.push(
                    job === 'name' && jobs.includes('price') && !isAlone ? readName(row.words) : readEntry(row.words),
                );
        }
    }
    return { ...row, ...joined(parts), isAlone };
}
