import { cached, remembering } from './caches.js';
import {
    entriesUnder,
    LONGEST_PHRASE,
    nounUnder,
    partsUnder,
    spellingsIn,
    wordKey,
    wordsMeaning,
} from './food/vocabulary.js';
import { hasDevanagari, oneSpelling, plainWords } from './plainText.js';
import { spellingsOfWord } from './spelling/fitOf.js';
import { latinOf } from './spelling/inLatin.js';

const OTHER_INITIAL = 26;

/** One bit for each of some letters. Where two words' initials share none, they cannot match: that rules out most. */
export const initialsOf = (letters) =>
    [...letters].reduce(
        (bits, letter) => bits | (1 << (/[a-z]/.test(letter) ? parseInt(letter, 36) - 10 : OTHER_INITIAL)),
        0,
    );

const initialsIn = (list) => list.reduce((bits, { initials }) => bits | initials, 0);

/** One of `plainWords`, ready to be compared. A search keeps its last verdict on the word in `verdicts`. */
export const wordOf = remembering((plain) => {
    const letters = oneSpelling(plain);
    const spellings = spellingsOfWord(letters);
    const initials = initialsOf(spellings.firstLetters);
    return { letters, isDevanagari: hasDevanagari(plain), spellings, initials, verdicts: [] };
});

const wordsOf = (text) => plainWords(text).map(wordOf);

// Of an ingredient only its usual names count, since Rai is a surname before it is mustard.
function ingredientNamesUnder(key) {
    const usualNames = entriesUnder(key, 'ingredient').map(({ en, mr }) => [en[0], mr[0]]);
    return usualNames.find((names) => names.map(wordKey).includes(key)) ?? [];
}

const aliasesUnder = remembering((key) => {
    const inside = [...partsUnder(key), nounUnder(key)].flatMap((part) => entriesUnder(part).slice(0, 1));
    const foods = [...entriesUnder(key), ...inside].flatMap(wordsMeaning);
    const people = entriesUnder(key, 'people').flatMap(spellingsIn);
    return [...new Set([...foods, ...people, ...ingredientNamesUnder(key)])].flatMap(wordsOf);
});

/** What the vocabulary also calls each word and phrase of a text, the halves of मसालेभात and the बटाटा of बटाट्याची. */
function aliasesOf(words) {
    return words.flatMap((_, from) => {
        let key = '';
        return words.slice(from, from + LONGEST_PHRASE).flatMap(({ letters }) => aliasesUnder((key += letters)));
    });
}

/** `{ digits }` for a number, and for any other text `{ words, aliases, latin }`. */
const keysOf = remembering((text) => {
    if (/^\d+$/.test(text))
        return { digits: text, words: [], aliases: [], latin: '', initials: initialsOf('0'), verdicts: [] };
    const words = wordsOf(text);
    const aliases = [...new Set(aliasesOf(words))];
    const latin = words.map(({ letters }) => latinOf(letters)).join(' ');
    return { digits: '', words, aliases, latin, initials: initialsIn([...words, ...aliases]), verdicts: [] };
});

/** `item => { texts, initials }`, with the keys of each text. It is remembered, so it can be asked for ahead of a search. */
export const keyReaderFor = cached((textsOf) =>
    remembering((item) => {
        const texts = [textsOf(item)].flat().filter(Boolean).map(keysOf);
        return { texts, initials: initialsIn(texts) };
    }),
);
