// How an English name and a Marathi one, as they were read, correspond word by word.
import { distance } from 'fastest-levenshtein';
import { remembering } from '#domain/values/caches.js';
import { otherName } from '#domain/values/food/otherName.js';
import { entriesOf, wordKey, wordsMeaning } from '#domain/values/food/vocabulary.js';
import { hasDevanagari } from '#domain/values/plainText.js';
import { soundKey } from '#domain/values/soundKey.js';

/** The share of two texts that differs, from 0 to 1. */
export const differenceOf = (one, other) => distance(one, other) / Math.max(one.length, other.length, 1);

/** The ways in which Marathi may write an English word or phrase, the usual one first: बटाटा and पोटॅटो for potato. */
export const marathiFor = remembering((english) => {
    const entries = entriesOf(english);
    const listed = [...entries.flatMap(({ mr }) => mr), ...entries.flatMap(wordsMeaning).filter(hasDevanagari)];
    return [...new Set([otherName(english === '&' ? 'and' : english), ...listed])];
});

const wordsOf = (text) => text.match(/[\p{L}\p{M}]+/gu) ?? [];
const keysFor = remembering((word) => marathiFor(word).map(wordKey));
const keysIn = remembering((marathi) => wordsOf(marathi).map(wordKey));
const soundOf = remembering(soundKey);

/** From 0 to 1: by their sounds, or by the Marathi words that the English ones suggest. */
export function likenessOf(english, marathi) {
    const read = keysIn(marathi);
    const nearest = (keys) => keys.find((key) => read.includes(key)) ?? keys[0];
    const expected = wordsOf(english).map((word) => nearest(keysFor(word)));
    const inAnyOrder = expected.filter((key) => read.includes(key)).length / Math.max(expected.length, read.length, 1);
    return Math.max(
        1 - differenceOf(soundOf(english), soundOf(marathi)),
        1 - differenceOf(expected.join(''), read.join('')),
        inAnyOrder * 0.9,
    );
}
