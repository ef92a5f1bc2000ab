// An entry of the lists in words/ is one word in its usual spellings, and ends at a bar or the line's end. The first
// spelling in each script is the one that is offered, and a hyphen stands for a space. Where entries share a spelling,
// the earlier one is likelier.
import { remembering } from '../caches.js';
import { hasDevanagari, oneSpelling, plainLetters } from '../plainText.js';
import INGREDIENTS from './ingredients.js';
import PANTRY from './pantry.js';
import PLACES from './places.js';
import ENGLISH from './words/english.js';
import HEADINGS from './words/headings.js';
import INDIAN from './words/indian.js';
import MARATHI from './words/marathi.js';
import MEANINGS from './words/meanings.js';
import PEOPLE from './words/people.js';

/** In words. */
export const LONGEST_PHRASE = 3;

const entriesIn = (text) =>
    text
        .trim()
        .split(/\s*[|\n]\s*/)
        .map((entry) => entry.split(' ').map((spelling) => spelling.replace(/-/g, ' ')));

const ingredientNames = () =>
    INGREDIENTS.split('\n')
        .map((row) => row.split('|').slice(1, 4).join().split(','))
        .map((names) => names.map((name) => name.trim()).filter(Boolean));

const LISTS = {
    food: () => entriesIn(MARATHI + INDIAN + ENGLISH),
    people: () => entriesIn(PEOPLE + PLACES),
    category: () => entriesIn(HEADINGS),
    ingredient: () => [...ingredientNames(), ...entriesIn(PANTRY)],
};

/** What a word or a phrase is looked up by. */
export const wordKey = (text) => oneSpelling(plainLetters(text));

// The same, sooner, for the lists' own clean spellings.
const listedKey = (spelling) => oneSpelling(spelling.toLowerCase().replace(/[ -]/g, '').replace('ऱ', 'र'));

// A list stays one text until a word is first asked of it.
const indexOf = remembering((list) => {
    const index = new Map();
    for (const spellings of LISTS[list]()) {
        const entry = { en: spellings.filter((word) => !hasDevanagari(word)), mr: spellings.filter(hasDevanagari) };
        for (const key of spellings.map(listedKey)) {
            if (!index.has(key)) index.set(key, [entry]);
            else if (!index.get(key).includes(entry)) index.get(key).push(entry);
        }
    }
    return index;
});

/** The entries of a list under a `wordKey`, likeliest first, each as `{ en, mr }`: its spellings, the usual one first. */
export const entriesUnder = (key, list = 'food') => indexOf(list).get(key) ?? [];

/** The food words that are spelt so. */
export const entriesOf = (word) => entriesUnder(wordKey(word));

export const isFoodWord = (word) => entriesOf(word).length > 0;

/** Every spelling of a food word in one language, 'en' or 'mr'. */
export const foodWords = remembering((language) => [
    ...new Set([...indexOf('food').values()].flat().flatMap((entry) => entry[language])),
]);

export const spellingsIn = (entry) => [...entry.en, ...entry.mr];

const kinOf = remembering(() => {
    const groups = entriesIn(MEANINGS).map((words) => words.map((word) => entriesOf(word)[0]));
    return new Map(groups.flatMap((group) => group.map((entry) => [entry, group])));
});

/** Every word for the food that an entry names, in every spelling: potato, aloo, बटाटा. */
export const wordsMeaning = (entry) => (kinOf().get(entry) ?? [entry]).flatMap(spellingsIn);

// The Marathi "of", with the form that a noun takes before it, and the endings that the noun has without it.
const OF = /^(.{2,}?)(?:्?या|[ाे])?ं?च(?:्या|[ािें])$|^(.{3,}?)(?:yan?|[ae])?ch(?:ya|[aie])$/;
const ENDINGS = { mr: ['', 'ा', 'ि', 'े'], en: ['', 'a', 'i', 'e'] };

/** The key of the food word that a key is the "of" of, if it is: बटाट्याची is of बटाटा, and matkichi of matki. */
export function nounUnder(key) {
    const [, marathi, latin] = OF.exec(key) ?? [];
    const nouns = marathi ? ENDINGS.mr.map((end) => marathi + end) : latin ? ENDINGS.en.map((end) => latin + end) : [];
    return nouns.find((noun) => indexOf('food').has(noun));
}

const SHORTEST_PART = 3;

/** The keys of the two food words that one key is made of, if it is: मसालेभात, dalfry. */
export function partsUnder(key) {
    for (let at = key.length - SHORTEST_PART; at >= SHORTEST_PART; at--) {
        const parts = [key.slice(0, at), key.slice(at)];
        if (parts.every((part) => indexOf('food').has(part))) return parts;
    }
    return [];
}
