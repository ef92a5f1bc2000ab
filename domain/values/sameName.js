import { remembering } from './caches.js';
import { oneSpelling, plainWords } from './plainText.js';
import { soundKey } from './soundKey.js';

/** Every name of a record, or of `{ name_en?, name_mr?, other_names? }`. */
export const namesOf = ({ name, name_en, name_mr, other_names = [] }) =>
    [name, name_en, name_mr, ...other_names].filter(Boolean);

/**
 * Equal only for the same name, whatever its capitals, spaces, signs, digits or encoding: 'Puran Poli' and 'puranpoli',
 * तूप and तुप, but never भजी and भाजी, nor 'Pack 1.5' and 'Pack 15'.
 */
export const nameKey = remembering(
    (text) =>
        oneSpelling(plainWords(text).join(' '))
            .replace(/(\d) (?=\d)/g, '$1.')
            .replace(/ /g, '') || text.trim(),
);

export const isSameName = (one, other) => nameKey(one) === nameKey(other);

function finderBy(keyOf, list) {
    const index = new Map();
    for (const thing of list) {
        for (const key of namesOf(thing).map(keyOf)) if (key && !index.has(key)) index.set(key, thing);
    }
    return (wanted) =>
        namesOf(wanted)
            .map((name) => index.get(keyOf(name)))
            .find(Boolean);
}

/** `wanted => thing`: the first in `list` that has one of the same names. Only this may merge, reuse or drop. */
export const nameFinder = (list) => finderBy(nameKey, list);

// Short sounds fit too many words: tel is oil, and til is sesame.
const longSound = (text) => (soundKey(text).length >= 4 ? soundKey(text) : '');

/** `wanted => thing` whose name sounds alike in either script. It may be another thing, so it is only to suggest. */
export const alikeFinder = (list) => finderBy(longSound, list);
