import { closest, distance } from 'fastest-levenshtein';
import { remembering } from '#domain/values/caches.js';
import { entriesOf, isFoodWord, wordsMeaning } from '#domain/values/food/vocabulary.js';
import { plainWords } from '#domain/values/plainText.js';
import { wordOutline, wordSound } from '#domain/values/soundKey.js';
import { FILLERS, GRAVY_STYLES, MAIN_INGREDIENTS, SAME_WORDS } from './data/words.js';
import { namesOf } from '#domain/values/sameName.js';
import { groupsIn } from './readData.js';
import { DISHES } from './recipeBase.js';

const firstWords = (text) => new Set(groupsIn(text).map(([first]) => first));

export const FRUITS = firstWords(MAIN_INGREDIENTS.fruit);
export const MAINS = new Set([...firstWords(MAIN_INGREDIENTS.savoury), ...FRUITS]);
export const STYLES = firstWords(GRAVY_STYLES);

const IGNORED = new Set(plainWords(FILLERS));
const isDevanagari = (word) => /[\u0900-\u097f]/.test(word);

const byWord = new Map();
const bySound = new Map();

function learn(word, meaning) {
    if (byWord.has(word)) return;
    byWord.set(word, meaning);
    bySound.set(wordSound(word), [...(bySound.get(wordSound(word)) ?? []), word]);
}

// A short sound proves little within one script, or of a word that is a food itself: pizza is not pyaz.
function bySameSound(word) {
    const sound = wordSound(word);
    const isLikely = (known) =>
        sound.length > 3 ||
        entriesOf(known).includes(entriesOf(word)[0]) ||
        (!isFoodWord(word) && (isDevanagari(known) !== isDevanagari(word) || distance(word, known) <= 2));
    const likely = (bySound.get(sound) ?? []).filter(isLikely);
    return likely.length ? byWord.get(closest(word, likely)) : undefined;
}

// The Marathi "of": मटकीची is मटकी, and साबुदाण्याची is साबुदाणा.
function byStem(word) {
    const [, stem] = /^(.{3,}?)(?:(?:्या|ा|ी)?(?:ची|चा|चे|चं)|a?ch[iae])$/.exec(word) ?? [];
    return stem && (bySameSound(stem) ?? bySameSound(`${stem}ी`));
}

const knownMeaning = (word) => byWord.get(word) ?? bySameSound(word) ?? byStem(word);

/** The one meaning of the known words that fit, or nothing when they disagree. */
function soleMeaning(fits) {
    const meanings = new Set([...byWord].filter(([known]) => fits(known)).map(([, meaning]) => meaning));
    return meanings.size === 1 ? [...meanings][0] : undefined;
}

const swapsNeighbours = (a, b) =>
    a.length === b.length && [...a].some((_, at) => a.slice(0, at) + a[at + 1] + a[at] + a.slice(at + 2) === b);

function guessedMeaning(word) {
    const sound = wordSound(word);
    const { outline, telling } = wordOutline(word);
    const isSlip = (known) =>
        word.length >= 5 &&
        known.length >= 5 &&
        (distance(word, known) <= (word.length >= 9 ? 2 : 1) || swapsNeighbours(word, known));
    return (
        soleMeaning((known) => known[0] === word[0] && isSlip(known)) ??
        soleMeaning(
            (known) => telling && isDevanagari(known) !== isDevanagari(word) && wordOutline(known).outline === outline,
        ) ??
        soleMeaning(
            (known) => sound.length >= 5 && sound[0] === wordSound(known)[0] && distance(sound, wordSound(known)) === 1,
        )
    );
}

// Two known words written as one: मसालेभात, dalfry.
function splitMeanings(word) {
    for (let at = 3; at <= word.length - 3; at++) {
        const halves = [word.slice(0, at), word.slice(at)].map((half) => byWord.get(half));
        if (halves.every(Boolean)) return halves;
    }
}

/** A name's words without fillers and counts. The 65 of Chicken 65 is part of its name. */
export const tellingWords = (name) =>
    plainWords(name)
        .join(' ')
        .replace(/baby corn|बेबी कॉर्न/g, 'babycorn')
        .replace(/\bdo (?=p[iy])|दो (?=प्या)/, (start) => start.trim())
        .replace(/(\p{L})65\b/u, '$1 65')
        .split(' ')
        .filter((word) => word && !IGNORED.has(word) && (word === '65' || !/^\d/.test(word)));

export const isKnownWord = (word) => byWord.has(word);

const meaningOf = remembering((word) => knownMeaning(word) ?? splitMeanings(word) ?? guessedMeaning(word) ?? word);

/** What each word of a name means, whatever its script or spelling. An unknown word stands for itself. */
export const meaningsOf = (name) => [...new Set(tellingWords(name).flatMap(meaningOf))];

for (const group of [MAIN_INGREDIENTS.savoury, MAIN_INGREDIENTS.fruit, SAME_WORDS, GRAVY_STYLES].flatMap(groupsIn)) {
    const synonyms = group.flatMap((word) => entriesOf(word).slice(0, 1).flatMap(wordsMeaning));
    for (const word of [...group, ...synonyms]) learn(plainWords(word).join(''), group[0]);
}
for (const word of DISHES.flatMap(namesOf).flatMap(tellingWords)) learn(word, knownMeaning(word) ?? word);
