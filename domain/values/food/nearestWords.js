import { distance } from 'fastest-levenshtein';
import { remembering } from '../caches.js';
import { hasDevanagari, oneSpelling, plainLetters } from '../plainText.js';
import { foodWords } from './vocabulary.js';

const lettersOf = (word) => oneSpelling(plainLetters(word));

const wordsIn = remembering((language) => foodWords(language).map((word) => ({ word, letters: lettersOf(word) })));

/** `[{ word, slips }]`: the food words of the same script within `mostSlips` wrong letters of a word, nearest first. */
export function nearestWords(word, mostSlips = 2) {
    const asked = lettersOf(word);
    return wordsIn(hasDevanagari(word) ? 'mr' : 'en')
        .filter(({ letters }) => Math.abs(letters.length - asked.length) <= mostSlips)
        .map((known) => ({ word: known.word, slips: distance(asked, known.letters) }))
        .filter(({ slips }) => slips <= mostSlips)
        .sort((a, b) => a.slips - b.slips);
}
