import { remembering } from '../caches.js';
import { oneSpelling } from '../plainText.js';

const LETTERS = `a ए|b बी|c सी|d डी|e ई|f एफ एफ्|g जी|h एच एच्|i आय आई|j जे|k के|l एल एल्|m एम एम्|n एन एन्
o ओ|p पी|q क्यू|r आर आर्|s एस एस्|t टी|u यू|v व्ही वी|w डब्ल्यू डब्लू|x एक्स|y वाय वाई|z झेड जेड`;

const byName = remembering(() => {
    const letters = LETTERS.split(/[|\n]/).map((line) => line.split(' ').map(oneSpelling));
    return new Map(letters.flatMap((names) => names.map((name) => [name, names])));
});

/** The ways to write an initial, if a word is one: the R of "R. Patil" is आर. */
export const otherNamesOfLetter = (letters) => byName().get(letters);
