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
import { spellingsOfStart } from './spelling/fitOf.js';
import { otherNamesOfLetter } from './spelling/letterNames.js';

const OTHER_INITIAL = 26;
const NO_ALIASES = [];

const bitOf = (letter) => 1 << (letter >= 'a' && letter <= 'z' ? parseInt(letter, 36) - 10 : OTHER_INITIAL);

const initialsOfStart = remembering((start) =>
    [...spellingsOfStart(start).firstLetters].reduce((bits, letter) => bits | bitOf(letter), 0),
);

/** One bit for each Latin letter that may begin a word. Two words that share none cannot match: that rules out most. */
export const initialsOf = (letters) => initialsOfStart(letters.slice(0, 2));

/** One of `plainWords`, ready to be compared. */
export const wordOf = remembering((plain) => {
    const letters = oneSpelling(plain);
    return { letters, isDevanagari: hasDevanagari(plain), initials: initialsOf(letters) };
});

// Few names are new, so a text is read a piece at a time.
const wordsOfPiece = remembering((piece) => plainWords(piece).map(wordOf));

// Of an ingredient only its usual names count, since Rai is a surname before it is mustard.
function ingredientNamesUnder(key) {
    const usualNames = entriesUnder(key, 'ingredient').map(({ en, mr }) => [en[0], mr[0]]);
    return usualNames.find((names) => names.map(wordKey).includes(key)) ?? [];
}

const lettersIn = (names) => [...new Set(names)].flatMap(plainWords).map(oneSpelling);

const isListed = (key) =>
    entriesUnder(key).length + entriesUnder(key, 'people').length + entriesUnder(key, 'ingredient').length > 0;

const listedAliases = remembering((key) =>
    lettersIn([
        ...entriesUnder(key).flatMap(wordsMeaning),
        ...entriesUnder(key, 'people').flatMap(spellingsIn),
        ...ingredientNamesUnder(key),
    ]),
);

// The halves of मसालेभात, the बटाटा of बटाट्याची, and the R of आर.
const aliasesWithin = remembering((key) => {
    const noun = nounUnder(key);
    const parts = noun ? [...partsUnder(key), noun] : partsUnder(key);
    if (parts.length === 0) return otherNamesOfLetter(key) ?? NO_ALIASES;
    return lettersIn(parts.flatMap((part) => wordsMeaning(entriesUnder(part)[0])));
});

/** What the vocabulary also calls each word and phrase of a text. */
function aliasesOf(words) {
    const aliases = [];
    for (let from = 0; from < words.length; from++) {
        aliases.push(...aliasesWithin(words[from].letters));
        for (let to = from, key = ''; to < words.length && to < from + LONGEST_PHRASE; to++) {
            key += words[to].letters;
            if (isListed(key)) aliases.push(...listedAliases(key));
        }
    }
    return aliases;
}

const wordKeysOf = remembering((text) => {
    const words = text.split(' ').flatMap(wordsOfPiece);
    return { words, aliases: aliasesOf(words) };
});

const NUMBER = /^\d+$/;

/**
 * `item => keys`, one for each of its texts: a number as it is, and otherwise `{ words, aliases }`. It is remembered, so
 * it can be asked for ahead of a search.
 */
export const keyReaderFor = cached((textsOf) =>
    remembering((item) => {
        const texts = [].concat(textsOf(item));
        const keys = [];
        for (let at = 0; at < texts.length; at++) {
            if (texts[at]) keys.push(NUMBER.test(texts[at]) ? texts[at] : wordKeysOf(texts[at]));
        }
        return keys;
    }),
);
