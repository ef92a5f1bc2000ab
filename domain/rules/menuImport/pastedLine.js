// One line or cell of a pasted list, as names and a price. What is in doubt comes back as `{ reason }`.
import { latinDigits } from '../../values/digits.js';
import { LIMITS } from '../../values/limits.js';
import { readNumber } from '../../values/typedNumber.js';
import { takesNumber } from './menuWords.js';
import { namesIn } from './names.js';

// Patterns run on a copy with Latin digits, which has the same length, so that a name keeps its own digits.
const RUPEES = String.raw`(?:₹|(?<![\p{L}\p{M}])(?:rupees|rs|inr|रुपये|रु|रू)(?![\p{L}\p{M}])\.?)`;
const AMOUNT = String.raw`\d(?:[\d,.]*\d)?`;
const per = (units) => String.raw`(?:\/|per|a|प्रति|प्रती)? ?(?:${units})\.?`;
const PER_PLATE = per('plate|person|head|pax|pc|piece|each|glass|cup|only|प्लेट|ताट|माणशी|व्यक्ती|नग|फक्त');
const PER_WEIGHT = per('kgs?|kilo|litre|liter|ltr|dozen|किलो|लिटर|डझन');
const AFTER_AMOUNT = String.raw`(?: ?(?:\/ ?[-=]?|${RUPEES}))*`;
const PRICE = String.raw`(?<before>${RUPEES}[ :]*)?(?<amount>${AMOUNT})(?<after>${AFTER_AMOUNT})`;
const LAST_PRICE = new RegExp(
    String.raw`(?<![\d,])${PRICE} ?(?:(?<plate>${PER_PLATE})|(?<weight>${PER_WEIGHT}))?\.?$`,
    'iu',
);
const FIRST_PRICE = new RegExp(String.raw`^${PRICE}[ :-]+(?=\p{L})`, 'iu');
const MARKED_PRICE = new RegExp(String.raw`${RUPEES} ?\d|\d ?(?:\/[-=]|${RUPEES})`, 'iu');
const PRICE_WORD = /[ ,(-]*(?<![\p{L}\p{M}])(?:price|rate|दर|किंमत)$/iu;
const SEPARATOR = /(?:[\s:=@|,;>~_*·•…→-]|\.{2,}|\.(?=[ .]))+\.?$/u;
// A number in a name is a count or a size only where it says of what.
const LOOSE_NUMBER = /(?:^|[ (/:-])\d{2,}(?: ?[/,]| (?:half|full|हाफ|फुल)|$)|(?:half|full|हाफ|फुल)\W+\d/i;

const INNER_PRICE =
    /\p{L}\p{M}* (?!65|555)\d{2,} (?!ml|gm?s?\b|gram|pc|piece|inch|in\b|plate|ग्रॅम|मिली|नग|पीस|प्लेट)\p{L}/iu;

const bare = (name) => name.replace(SEPARATOR, '').replace(PRICE_WORD, '').replace(SEPARATOR, '').trim();

function endsInOwnNumber(name) {
    const [, words] = /^(.*?)[ -]?(?:65|555)$/.exec(latinDigits(name)) ?? [];
    return words !== undefined && takesNumber(words);
}

function named(name, price) {
    if (!name) return { price };
    if (name.length > 2 * LIMITS.name || Object.values(namesIn(name)).some(({ length }) => length > LIMITS.name))
        return { reason: 'too_long' };
    return /\p{L}/u.test(name) ? { ...namesIn(name), price } : { reason: 'no_name' };
}

/** A cell that can only be a name, whatever numbers it holds. */
export const readName = (text) => named(text);

function priced(name, amount) {
    const { value, error } = readNumber(amount, 'money');
    return error || value > LIMITS.amount ? { reason: 'unclear_price' } : named(name, value);
}

/** `{ name_en?, name_mr?, price? }` or `{ reason }`, for text whose bullet and numbering are gone. */
export function readEntry(typed) {
    if (typed.length > 3 * LIMITS.name) return { reason: 'too_long' };
    const text = typed.replace(/\( ?([^()]*[\d०-९][^()]*)\)$/, (whole, inside) =>
        MARKED_PRICE.test(latinDigits(inside)) || /^[\d०-९ ]+$/.test(inside) ? ` - ${inside.trim()}` : whole,
    );
    const plain = latinDigits(text);
    const first = FIRST_PRICE.exec(plain);
    if (first?.groups.before || first?.groups.after) {
        const name = text.slice(first[0].length);
        return MARKED_PRICE.test(latinDigits(name)) ? { reason: 'several_prices' } : priced(name, first.groups.amount);
    }

    const last = LAST_PRICE.exec(plain);
    if (!last) {
        const hidesPrice =
            MARKED_PRICE.test(plain) || / [-:=] ?\d+(?! ?(?:\d|pc|piece|plate|ml|g|नग|पीस|प्लेट))/i.test(plain);
        return hidesPrice ? { reason: 'unclear_price' } : named(bare(text));
    }
    const { before, amount, after, plate, weight } = last.groups;
    const lead = text.slice(0, last.index);
    const name = bare(lead);
    const between = lead.slice(name.length);
    const isMarked = Boolean(before || after);
    const isApart = isMarked || /\S/.test(between) || !name;
    const isRate = isMarked || /\/|per|प्रत/i.test(plate ?? weight ?? '');
    if (weight && isRate) return { reason: 'not_per_plate' };
    const isCount = weight || (plate ? !isRate && Number(amount) < 10 : !isApart && /^[0-4]$/.test(amount));
    if (isCount || (!isMarked && between.length <= 1 && endsInOwnNumber(text))) return named(text);
    if (/(?:^|[-:=] +)-$/.test(lead)) return { reason: 'unclear_price' };

    const plainName = latinDigits(name);
    const ownNumberless = endsInOwnNumber(name) ? plainName.replace(/\d+$/, '') : plainName;
    // 'Thali 12 - 250' is a numbered thali, but 'Pulao 70 120' and 'Pulao 70-120' are two prices.
    const isNumbered = /\p{L}[\p{M}.]* \d+$/u.test(ownNumberless) && (Boolean(before) || /^ \S|\S $/.test(between));
    const rest = isNumbered ? ownNumberless.replaceAll(/ \d+$/.exec(ownNumberless)[0], '') : ownNumberless;
    if (
        MARKED_PRICE.test(rest) ||
        INNER_PRICE.test(rest) ||
        LOOSE_NUMBER.test(rest.replace(/(?:65|555)(?= ?[/(])/, ''))
    )
        return { reason: 'several_prices' };
    return priced(name, amount);
}
