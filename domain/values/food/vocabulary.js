import { hasDevanagari, oneSpelling, plainLetters } from '../plainText.js';
import WORDS from './words.js';

const keyOf = (word) => oneSpelling(plainLetters(word));

let index;

// The list stays one text until a word is first asked for.
function entriesByKey() {
    if (index) return index;
    index = new Map();
    for (const line of WORDS.trim().split(/\s*[|\n]\s*/)) {
        const spellings = line.split(' ').map((word) => word.replace(/-/g, ' '));
        const entry = { en: spellings.filter((word) => !hasDevanagari(word)), mr: spellings.filter(hasDevanagari) };
        for (const key of new Set(spellings.map(keyOf))) index.set(key, [...(index.get(key) ?? []), entry]);
    }
    return index;
}

/** The food words that are spelt so, likeliest first, each as `{ en, mr }`: its spellings, the usual one first. */
export const entriesOf = (word) => entriesByKey().get(keyOf(word)) ?? [];

export const isFoodWord = (word) => entriesOf(word).length > 0;

/** Every spelling that the vocabulary has in one language, 'en' or 'mr'. */
export const foodWords = (language) => [
    ...new Set([...entriesByKey().values()].flat().flatMap((entry) => entry[language])),
];
