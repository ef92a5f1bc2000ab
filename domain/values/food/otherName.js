import { remembering } from '../caches.js';
import { latinDigits, visibleText } from '../digits.js';
import { hasDevanagari, plainLetters } from '../plainText.js';
import { fitOf, spellingsOfWord } from '../spelling/fitOf.js';
import { inDevanagari } from '../spelling/inDevanagari.js';
import { inLatin, latinOf } from '../spelling/inLatin.js';
import { standardText } from '../standardText.js';
import { entriesOf, entriesUnder, foodWords, LONGEST_PHRASE, nounUnder, partsUnder, wordKey } from './vocabulary.js';

const LETTER_NAMES = 'ए बी सी डी ई एफ जी एच आय जे के एल एम एन ओ पी क्यू आर एस टी यू व्ही डब्ल्यू एक्स वाय झेड'.split(' ');
const ABBREVIATION = /^([a-z]|[b-df-hj-np-tv-xz]+|vip|vvip|ac)$/;

const languageOf = (word) => (hasDevanagari(word) ? 'mr' : 'en');
const otherThan = (language) => (language === 'mr' ? 'en' : 'mr');

const usualUnder = (key, list) => entriesUnder(key, list)[0]?.[otherThan(languageOf(key))][0];

const bySound = (word) => (hasDevanagari(word) ? inLatin(word) : inDevanagari(word));

// Churi is not chura, nor badshah badshahi.
const lastVowelOf = (word) => /[aiou]?$/.exec(latinOf(word).replace(/y$/, 'i'))[0];

const plainFoodWords = remembering((language) => foodWords(language).map(plainLetters));

/** The food word that an unlisted spelling stands for, if it costs no more than `most` to read it so. */
function misspelt(word, most) {
    const isMarathi = hasDevanagari(word);
    let best;
    let least = most + 1;
    for (const known of isMarathi ? plainFoodWords('en') : [...plainFoodWords('en'), ...plainFoodWords('mr')]) {
        const { whole } = isMarathi
            ? fitOf(spellingsOfWord(word), known, most)
            : fitOf(spellingsOfWord(known), word, most);
        if (whole < least && lastVowelOf(known) === lastVowelOf(word)) [best, least] = [known, whole];
    }
    return best && entriesOf(best)[0][isMarathi ? 'en' : 'mr'][0];
}

function withEnding(key) {
    // English names leave out the Marathi "of", and Marathi ones keep it.
    if (hasDevanagari(key) && nounUnder(key)) return usualUnder(nounUnder(key));
    const [, noun, ending] = /^(.{3,})(ch(?:ya|[aie]))$/.exec(key) ?? [];
    if (noun && usualUnder(noun)) return usualUnder(noun) + inDevanagari(ending);
    const singular = usualUnder(key.replace(/s$|्स$/, '')) ?? usualUnder(key.replace(/es$/, ''));
    return singular && singular + (hasDevanagari(key) ? 's' : '');
}

const guessed = remembering((word) => {
    const key = wordKey(word);
    if (ABBREVIATION.test(word)) return [...word].map((letter) => LETTER_NAMES[parseInt(letter, 36) - 10]).join('');
    const parts = partsUnder(key).map((part) => usualUnder(part));
    return (
        usualUnder(key, 'people') ||
        misspelt(word, 0) ||
        withEnding(key) ||
        parts.join(' ') ||
        (word.length >= 7 && misspelt(word, 1)) ||
        bySound(word)
    );
});

/** Words that stand side by side, the longest known phrase first. */
function phraseByPhrase(words, lists) {
    if (words.length === 0) return [];
    for (let count = Math.min(LONGEST_PHRASE, words.length); count > 0; count--) {
        const key = wordKey(words.slice(0, count).join(''));
        const known = lists.map((list) => usualUnder(key, list)).find(Boolean);
        if (known) return [known, ...phraseByPhrase(words.slice(count), lists)];
    }
    return [guessed(plainLetters(words[0])), ...phraseByPhrase(words.slice(1), lists)];
}

// Words of one script with only spaces, dots or hyphens between them.
const RUNS = {
    en: /[a-zà-ÿ]+(?:(?:[ '’-]|\. ?)[a-zà-ÿ]+)*\.?/gi,
    mr: /[\u0900-\u0963\u0972]+(?:(?:[ -]|\. ?)[\u0900-\u0963\u0972]+)*\.?/g,
};

const capitalised = (text) => text.replace(/\b(?!(?:and|with|of|in|or)\b)[a-z]/g, (letter) => letter.toUpperCase());

/**
 * A name as the other language writes it: 'Shev Bhaji' gives शेव भाजी, and back. It is a guess, to be offered.
 * `table` is what it names: an 'ingredient' or a 'category' is translated where a dish is only spelt.
 */
export function otherName(text, table = 'menu_item') {
    const name = latinDigits(visibleText(standardText(text)))
        .replace(/\s+/g, ' ')
        .trim();
    const language = languageOf(name);
    const translated = table === 'category' && usualUnder(wordKey(name), table);
    const lists = table === 'ingredient' ? [table, 'food'] : ['food'];
    const other =
        translated ||
        name
            .replace(/ & /g, language === 'en' ? ' and ' : ' & ')
            .replace(RUNS[language], (run) => phraseByPhrase(run.split(/[ .-]+/).filter(Boolean), lists).join(' '));
    return language === 'mr' ? capitalised(other) : other;
}
