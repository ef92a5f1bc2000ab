// The food word that a badly read Marathi word most likely is, where no English name says.
import { distance } from 'fastest-levenshtein';
import { remembering } from '#domain/values/caches.js';
import { nearestWords } from '#domain/values/food/nearestWords.js';
import { entriesOf, isFoodWord, partsUnder, wordKey } from '#domain/values/food/vocabulary.js';
import { DISHES } from '../../recipes/recipeBase.js';
import { lowest } from '../numbers.js';

const isSound = (word) => isFoodWord(word) || partsUnder(wordKey(word)).length > 0;
const entryOf = (word) => entriesOf(word)[0];

/** The nearest of some `{ word, slips }`, in the spelling most like the one read, unless a different word is as near. */
function onlyNearest(near, read) {
    const nearest = near.filter(({ slips }) => slips === near[0].slips);
    const words = nearest.map(({ word }) => word);
    return new Set(words.map(entryOf)).size === 1 ? lowest(words, (word) => distance(word, read)) : undefined;
}

/** A word that is a slip or two from exactly one food word is that word. */
export const nearestFood = (word) =>
    (!isSound(word) && word.length > 3 && onlyNearest(nearestWords(word, word.length > 6 ? 2 : 1), word)) || word;

const knownDishes = remembering(() =>
    DISHES.flatMap(({ name_en, name_mr, other_names }) => [name_en, name_mr, ...other_names]).map((name) =>
        name.split(' ').map(entryOf).filter(Boolean),
    ),
);

/** More slips are forgiven in a word that completes a known dish: बटर नात is बटर नान, though भात is as near. */
function completing(word, others) {
    const dishes = knownDishes().filter((dish) => dish.some((entry) => others.includes(entry)));
    const company = new Set(dishes.flat().filter((entry) => !others.includes(entry)));
    const near = nearestWords(word, Math.floor(word.length * 0.45));
    return onlyNearest(
        near.filter((one) => company.has(entryOf(one.word)) && one.slips <= near[0].slips + 1),
        word,
    );
}

export function mendedAlone(name, isDoubtful) {
    const isMisread = (word) => isDoubtful(word) && /^[\p{L}\p{M}]+$/u.test(word) && !isSound(word);
    const others = name.split(' ').map(nearestFood).map(entryOf).filter(Boolean);
    const mended = (word) => (nearestFood(word) === word && completing(word, others)) || nearestFood(word);
    return name.replace(/\S+/g, (word) => (isMisread(word) ? mended(word) : word));
}
