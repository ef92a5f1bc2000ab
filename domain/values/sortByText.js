import { remembering } from './caches.js';
import { plainWords } from './plainText.js';

const NUMBER_WIDTH = 12;

// Unicode's order is the Marathi alphabet's, except that ॲ is a vowel, and ळ, क्ष and ज्ञ come last, after ह (U+0939).
const MOVED_LETTERS = { ॲ: 'ऍ', ळ: '\u093a1', क्ष: '\u093a2', ज्ञ: '\u093a3' };

const sortKey = remembering((text) =>
    plainWords(text)
        .join(' ')
        .replace(/\d+/g, (number) => number.padStart(NUMBER_WIDTH, '0'))
        .replace(/ॲ|ळ|क्ष|ज्ञ/g, (letter) => MOVED_LETTERS[letter]),
);

/** A sorted copy, the same on every phone: numbers by value, then Latin letters in any case, then Devanagari. */
export function sortByText(list, textOf) {
    return list
        .map((item, at) => ({ item, at, key: sortKey(textOf(item) ?? '') }))
        .sort((a, b) => (a.key === b.key ? a.at - b.at : a.key < b.key ? -1 : 1))
        .map(({ item }) => item);
}
