// Chooses between the two recognisers, word by word where a line mixes the scripts.
import { runsOf, sum } from '../numbers.js';
import { agreedNumber } from './devanagariNumber.js';
import { inkOf } from './ink.js';
import { partOf } from './picture.js';
import { readLatin } from './readLatin.js';

const SURE_LATIN = 0.9;
const CERTAIN_LATIN = 0.97;
const SURE_DEVANAGARI = 0.8;
const CERTAIN_DEVANAGARI = 0.9;
// The longest that a price can be, in heights of its letters.
const PRICE_LENGTH = 7;

export const hasDevanagariLetter = ({ text }) => /[\u0904-\u0939]/.test(text);
const isWord = (word) => hasDevanagariLetter(word) && !/[\d०-९]/.test(word.text);
const isSureWord = (word) => isWord(word) && word.confidence > SURE_DEVANAGARI;
const isLikelyWord = (word) => isWord(word) && word.confidence > 0.6;
const hasEnglishWords = (text) => /[a-z]{4}|[a-z]{3} [a-z]{3}/i.test(text);
const isEnglish = ({ text, confidence }) => hasEnglishWords(text) && confidence > SURE_LATIN;

function joined(words) {
    const length = sum(words, ({ text }) => text.length) || 1;
    return {
        text: words.map(({ text }) => text).join(' '),
        confidence: sum(words, ({ text, confidence }) => text.length * confidence) / length,
        doubtful: words.filter(({ confidence }) => confidence < CERTAIN_DEVANAGARI).map(({ text }) => text),
    };
}

/** The Latin model takes १२० for 920 with some confidence, so that stays only as `rival`, for the column to settle. */
async function asNumber(ink, latin, devanagari) {
    if (ink.width > ink.tall * PRICE_LENGTH || isEnglish(latin)) return undefined;
    const number = { text: agreedNumber(await devanagari.readNumber(ink), latin), confidence: SURE_LATIN };
    if (!number.text) return undefined;
    if (!/\d\d/.test(latin.text) || latin.confidence < 0.8) return number;
    return { ...number, rival: latin.text };
}

function better(marathi, latin) {
    if (/[०-९]{2}/.test(marathi.text) && marathi.confidence > 0.85 && latin.confidence < CERTAIN_LATIN) return marathi;
    if (latin.confidence > SURE_LATIN && latin.text.length >= marathi.text.length * 0.4) return latin;
    return hasDevanagariLetter(marathi) && marathi.confidence > latin.confidence - 0.35 ? marathi : latin;
}

/** Reads each stretch of doubtful words again on its own, as English or as a number. */
async function mended(picture, line, words, devanagari) {
    const result = [...words];
    const margin = (line.ink.tall * 0.3) / line.ink.width;
    const isKept = (word) => isLikelyWord(word) || /^र[ुू]\.?$/.test(word.text);
    for (const { from, to } of runsOf(words.length, (at) => !isKept(words[at])).reverse()) {
        const doubtful = joined(words.slice(from, to));
        if (!/[\p{L}\p{N}]/u.test(doubtful.text)) continue;
        const start = from ? Math.max(words[from - 1].to, words[from].from - margin) : 0;
        const end = to < words.length ? Math.min(words[to].from, words[to - 1].to + margin) : 1;
        if (end <= start) continue;
        const box = partOf(line.box, start, end);
        const ink = inkOf(picture, box);
        const latin = await readLatin(picture, { box, ink });
        const endsInNumber = to === words.length && doubtful.text.match(/\p{N}+/gu)?.length === 1;
        const choice = (endsInNumber && (await asNumber(ink, latin, devanagari))) || better(doubtful, latin);
        if (choice.confidence >= (/\d.*\d/.test(doubtful.text) ? 0.7 : SURE_LATIN))
            result.splice(from, to - from, choice);
    }
    const { rival } = result.at(-1);
    return { ...joined(result), rival: rival && joined([...result.slice(0, -1), { text: rival }]).text };
}

/** A line's `{ text, confidence, rival? }`. On a `marathiPage`, numbers are tried in both kinds of digit. */
export async function readLine(picture, line, devanagari, marathiPage) {
    let latin;
    if (!line.ink.hangs) {
        latin = await readLatin(picture, line);
        const hasWords = hasEnglishWords(latin.text);
        const enough = marathiPage ? (hasWords ? CERTAIN_LATIN : 1) : hasWords ? 0.75 : SURE_LATIN;
        if (latin.confidence > enough) return latin;
        const isNumber = latin.confidence > CERTAIN_LATIN && /^\P{L}+$/u.test(latin.text);
        if (isNumber) return (await asNumber(line.ink, latin, devanagari)) ?? latin;
    }
    const words = await devanagari.read(line.ink);
    if (!latin && !words.some(isSureWord)) {
        // Blurred English letters can run together like a Devanagari bar.
        latin = await readLatin(picture, line);
        if (isEnglish(latin) && latin.text.length >= joined(words).text.length * 0.8) return latin;
    }
    const mayMix = (line.ink.hangs || marathiPage) && words.length > 1 && words.some(isLikelyWord);
    if (mayMix || words.some(isSureWord)) return mended(picture, line, words, devanagari);
    return (marathiPage && (await asNumber(line.ink, latin, devanagari))) || better(joined(words), latin);
}
