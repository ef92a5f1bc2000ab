import { plainLetters } from './plainText.js';
import { soundKey } from './soundKey.js';

export const namesOf = ({ name_en, name_mr, other_names = [] }) => [name_en, name_mr, ...other_names].filter(Boolean);

// Short sounds fit too many words: tel is oil, and til is sesame.
const longSound = (text) => (soundKey(text).length >= 4 ? soundKey(text) : '');

/**
 * Gives a function that finds the one thing in `list` with a name like one of its argument's: by its letters, else by
 * its sound in either script. Things are `{ name_en?, name_mr?, other_names? }`. A sound that two share finds neither.
 */
export function nameFinder(list) {
    const indexes = [plainLetters, longSound].map((keyOf) => {
        const index = new Map();
        for (const thing of list) {
            for (const key of new Set(namesOf(thing).map(keyOf))) {
                if (key) index.set(key, keyOf === longSound && index.has(key) ? null : (index.get(key) ?? thing));
            }
        }
        return (name) => index.get(keyOf(name));
    });
    return (wanted) => indexes.flatMap((lookUp) => namesOf(wanted).map(lookUp)).find(Boolean);
}
