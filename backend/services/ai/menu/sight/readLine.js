// Chooses between the two recognisers, word by word where a line mixes the scripts.
import { runsOf, sum } from '../numbers.js';
import { inkOf } from './ink.js';
import { partOf } from './picture.js';
import { readLatin } from './readLatin.js';

const SURE_LATIN = 0.9;
const SURE_DEVANAGARI = 0.8;

const hasDevanagariLetter = ({ text }) => /[\u0904-\u0939]/.test(text);
const isSureWord = (word) =>
    hasDevanagariLetter(word) && !/[\d०-९]/.test(word.text) && word.confidence > SURE_DEVANAGARI;

function joined(words) {
    const length = sum(words, ({ text }) => text.length) || 1;
    return {
        text: words.map(({ text }) => text).join(' '),
        confidence: sum(words, ({ text, confidence }) => text.length * confidence) / length,
    };
}

/** The Latin model takes १२० for 920 with some confidence, so Tesseract wins wherever it is sure of such digits. */
function better(devanagari, latin) {
    if (/[०-९]{2}/.test(devanagari.text) && !/[a-z]{3}/i.test(latin.text)) {
        if (devanagari.confidence > 0.85 || latin.confidence < 0.97) return { ...devanagari, rival: latin.text };
        return { ...latin, rival: devanagari.text };
    }
    const readsMost = latin.text.length >= devanagari.text.length * 0.4;
    if (latin.confidence > SURE_LATIN && readsMost) return latin;
    return hasDevanagariLetter(devanagari) && devanagari.confidence > latin.confidence - 0.35 ? devanagari : latin;
}

/** Gives each stretch of doubtful words to the Latin model for a second opinion. */
async function mended(picture, line, words) {
    const result = [...words];
    const margin = (line.ink.tall * 0.25) / line.ink.width;
    for (const { from, to } of runsOf(words.length, (at) => !isSureWord(words[at])).reverse()) {
        const doubtful = joined(words.slice(from, to));
        if (!/[\p{L}\p{N}]/u.test(doubtful.text)) continue;
        const start = from ? Math.max(words[from - 1].to, words[from].from - margin) : 0;
        const end = to < words.length ? Math.min(words[to].from, words[to - 1].to + margin) : 1;
        if (end <= start) continue;
        const box = partOf(line.box, start, end);
        const latin = await readLatin(picture, { box, ink: inkOf(picture, box) });
        const choice = better(doubtful, latin);
        if (choice.confidence > SURE_LATIN) result.splice(from, to - from, choice);
    }
    return joined(result);
}

/** A line's `{ text, confidence }`. On a `marathiPage`, numbers are tried in both kinds of digit. */
export async function readLine(picture, line, devanagari, marathiPage) {
    let latin;
    if (!line.ink.hangs) {
        latin = await readLatin(picture, line);
        const mayBeMarathi = marathiPage && !/[a-z]{4}/i.test(latin.text);
        if (latin.confidence > SURE_LATIN && !mayBeMarathi) return latin;
    }
    const words = await devanagari.read(line.ink);
    if (words.some(isSureWord)) return mended(picture, line, words);
    return better(joined(words), latin ?? (await readLatin(picture, line)));
}
