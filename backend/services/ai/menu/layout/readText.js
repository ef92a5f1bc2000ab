// Takes one line's text apart into names and prices.
import { takesNumber } from '#domain/rules/menuImport/menuWords.js';
import { letterCount } from '#domain/rules/menuImport/names.js';
import { latinDigits } from '#domain/values/digits.js';

const DIGIT = '[0-9०-९]';
const CURRENCY = String.raw`(?:₹|[$£¥?*@]|(?<![\p{L}\p{M}])(?:rs|inr|रु|रू|रुपये)\.?)`;
const AMOUNT = String.raw`(?:${DIGIT}{1,2},${DIGIT}{3}|${DIGIT}{1,5})(?:\.${DIGIT}{1,2})?`;
const PRICE = String.raw`(?:${CURRENCY} ?)?(?:${AMOUNT})(?!${DIGIT})(?: ?(?:\/ ?[-=]|\/$|-$|${CURRENCY}(?!\p{L}| ?${DIGIT})))?`;
const PER = String.raw`(?: ?(?:\/|per|प्रति) ?(?:plate|person|head|pc|piece|kg|प्लेट|ताट|किलो|नग)| each)?`;
const PRICES = new RegExp(String.raw`${PRICE}${PER}(?:[ /|,-]+${PRICE}${PER})*`, 'giu');
const UNIT = /^ ?(?:pcs?|pieces?|nos?|ml|ltrs?|l|gms?|g|grams?|kg|inch|in|%|"|नग|पीस|ग्रॅम|किलो|मिली)(?![\p{L}\p{M}])/iu;
const SERIAL = /^(?:[0-9०-९]{1,3} ?[.)\]]+(?![0-9०-९])|\([0-9०-९]{1,3}\)|[IVX]{1,4}\.|[a-z]\)) */;

/** A name without bullets, numbering and leaders. */
export function tidyName(text) {
    const name = text
        .replace(/^[^\p{L}\p{N}(]+/u, '')
        .replace(SERIAL, '')
        .replace(/^[^\p{L}\p{N}(]+|^[oe०0] (?=[A-Z\u0904-\u0939])/u, '')
        .replace(/[^\p{L}\p{M}\p{N})+&,.]+$|(?:[ .]*\.){2,}\W*$| [.,]$/u, '')
        .replace(/ ?([+&]) ?/g, ' $1 ')
        .replace(/ ?\( ?/g, ' (')
        .replace(/ ([),])/g, '$1')
        .replace(/(?<=[A-Z]{2})0|0(?=[A-Z]{2})(?<!\d0)/g, 'O')
        .replace(/(?<=[a-z])0(?=[a-z])/g, 'o');
    return name.replace(/\s+/g, ' ').trim();
}

const amountOf = (prices) => Number(latinDigits(prices.match(new RegExp(AMOUNT))[0]).replace(',', ''));

function isPrice(prices, before, after) {
    if (UNIT.test(after) || /^[\p{L})]/u.test(after) || /\([^)]*$/.test(before)) return false;
    const marked = /[^0-9०-९ .]/.test(prices);
    if (letterCount(after) > 2) return letterCount(before) > 2 && (marked || amountOf(prices) >= 10);
    return marked || letterCount(before) < 3 || amountOf(prices) >= 5;
}

/** A 1 is so narrow that it is read as a letter, or with a space beside it: '1 10', 'I10' and '11O' are all 110. */
const withMendedDigits = (line) =>
    line
        .replace(/(?<![\p{L}\p{M}\d])[\dIlOo]{2,4}(?![\p{L}\d])/gu, (word) =>
            /\d/.test(word) ? word.replace(/[Il]/g, '1') : word,
        )
        .replace(/(?<=\d)[Oo]+(?![A-Za-z])/g, (letters) => '0'.repeat(letters.length))
        .replace(
            /(?<![0-9०-९])(?:[1१] ){1,2}[0-9०-९]{1,2}(?=\P{L}*$)(?![0-9०-९])|(?<![0-9०-९])[1१]{2} [05०५](?![0-9०-९])/gu,
            (digits) => digits.replaceAll(' ', ''),
        )
        .replace(/(?<=\d[05])[17](?=-$)/, '/');

/** The length of the 65 that opens a row of numbers, where it ends the dish's name and is no price. */
function ownNumberIn(numbers, before, after) {
    const [own = ''] = /^(?:65|६५|555)(?![0-9०-९]|\/[-=0-9०-९]) ?/.exec(numbers) ?? [];
    const rest = numbers.slice(own.length) + after;
    const precedesPrice = /\p{L}\p{M}* $/u.test(before) && /^\.{2}|^[ .]*(?:₹|rs|[0-9०-९]+ ?\/ ?[-=])/i.test(rest);
    return (takesNumber(before) && rest !== '/') || precedesPrice ? own.length : 0;
}

/**
 * The parts of a line, left to right: `{ text }` or `{ price }`, each with the share of the line that it lies in
 * (`from`, `to`). Of several prices in a row, the first counts.
 */
export function partsOf(line) {
    const text = withMendedDigits(line);
    const parts = [];
    const add = (part, from, to) => parts.push({ ...part, from: from / text.length, to: to / text.length });
    let start = 0;
    const addName = (end) => {
        const name = tidyName(text.slice(start, end));
        if (/\p{L}.*\p{L}/u.test(name)) add({ text: name }, start, end);
    };
    for (const match of text.matchAll(PRICES)) {
        const before = text.slice(start, match.index);
        const own = ownNumberIn(match[0], before, text.slice(match.index + match[0].length));
        const [prices, end] = [match[0].slice(own), match.index + match[0].length];
        if (!/[0-9०-९]/.test(prices) || !isPrice(prices, before, text.slice(end))) continue;
        addName(match.index + own);
        add({ price: amountOf(prices) }, match.index + own, end);
        start = end;
    }
    addName(text.length);
    return parts;
}

/** 'Puri, Chapati, Bhakri' is three dishes. Any other text comes back as one. */
export function dishesListedIn(text) {
    const names = text
        .split(/,(?![^(]*\))/)
        .map(tidyName)
        .filter(Boolean);
    const isName = (name) => /^[A-Z\u0904-\u0939]/.test(name) && name.split(' ').length <= 4;
    return names.length > 1 && names.every(isName) ? names : [text];
}
