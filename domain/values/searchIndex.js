import { cached, remembering } from './caches.js';
import { keyReaderFor } from './searchKeys.js';

function addTo(lists, key, value) {
    const list = lists.get(key);
    if (list) list.push(value);
    else lists.set(key, [value]);
}

function buildIndex(list, readKeys) {
    const [numbers, placesByText] = [[], new Map()];
    for (let place = 0; place < list.length; place++) {
        const keys = readKeys(list[place]);
        for (let at = 0; at < keys.length; at++) {
            if (typeof keys[at] === 'string') numbers.push({ digits: keys[at], place });
            else addTo(placesByText, keys[at], place);
        }
    }
    const [byWord, byAlias] = [new Map(), new Map()];
    placesByText.forEach((places, { words, aliases }) => {
        for (let at = 0; at < words.length; at++) addTo(byWord, words[at], { words, at, places });
        for (let at = 0; at < aliases.length; at++) addTo(byAlias, aliases[at], places);
    });
    const words = [...byWord.keys()];
    const wordsWith = remembering((initials) => words.filter((word) => word.initials & initials));
    return { numbers, words, wordsWith, byWord, aliases: [...byAlias.keys()], byAlias, scores: new Map() };
}

const indexesFor = cached((textsOf) => cached((list) => buildIndex(list, keyReaderFor(textsOf))));

/**
 * Where each word of a list stands, so that a key press judges a word once, however many items have it. A place is an
 * item's index in the list.
 *   numbers            `{ digits, place }`
 *   words, byWord      each word's uses, as `{ words, at, places }`: a text, where the word is in it, and who has the text
 *   wordsWith          the words that have one of some initials
 *   aliases, byAlias   each alias's lists of places
 *   scores             of the terms that were last sought
 */
export const searchIndexOf = (list, textsOf) => indexesFor(textsOf)(list);
