// Corrects a misread name from the dish's other name and from the food vocabulary. What was read surely stays as printed.
import { latinDigits } from '#domain/values/digits.js';
import { otherName } from '#domain/values/food/otherName.js';
import { entriesOf, isFoodWord, wordKey } from '#domain/values/food/vocabulary.js';
import { hasDevanagari, plainLetters } from '#domain/values/plainText.js';
import { fitOf, spellingsOfWord } from '#domain/values/spelling/fitOf.js';
import { lowest } from '../numbers.js';
import { mendedAlone, nearestFood } from './likelyWords.js';
import { differenceOf, likenessOf, marathiFor } from './nameLikeness.js';

// How many English and Marathi words may stand for each other.
const STEPS = [
    [1, 1],
    [2, 1],
    [1, 2],
    [3, 1],
    [1, 0],
    [0, 1],
];
const UNMATCHED = 0.55;
const LONGEST_NAME = 12;

const spells = (marathi, english) => fitOf(spellingsOfWord(plainLetters(marathi)), plainLetters(english), 1).whole <= 1;

function matchOf(english, marathi) {
    const read = wordKey(marathi.join(''));
    const ways = english.reduce(
        (starts, word) => starts.flatMap((start) => marathiFor(word).map((way) => `${start} ${way}`.trim())),
        [''],
    );
    const whole = english.length > 1 ? entriesOf(english.join('')).flatMap(({ mr }) => mr) : [];
    const best = lowest([...whole, ...ways], (way) => differenceOf(wordKey(way), read));
    return { best, difference: differenceOf(wordKey(best), read) };
}

/** The two names' words in step, as `{ english, marathi, best, difference }`, where `best` is the Marathi to expect. */
function inStep(english, marathi) {
    const routes = new Map();
    function from(en, mr) {
        if (en === english.length && mr === marathi.length) return { cost: 0, steps: [] };
        if (routes.has(`${en} ${mr}`)) return routes.get(`${en} ${mr}`);
        const ways = STEPS.filter(([ens, mrs]) => en + ens <= english.length && mr + mrs <= marathi.length).map(
            ([ens, mrs]) => {
                const step = { english: english.slice(en, en + ens), marathi: marathi.slice(mr, mr + mrs) };
                const match = ens && mrs ? matchOf(step.english, step.marathi) : { difference: 1 };
                const cost = ens && mrs ? (match.difference * (ens + mrs)) / 2 + (ens + mrs - 2) * 0.1 : UNMATCHED;
                const rest = from(en + ens, mr + mrs);
                return { cost: cost + rest.cost, steps: [{ ...step, ...match }, ...rest.steps] };
            },
        );
        routes.set(
            `${en} ${mr}`,
            lowest(ways, ({ cost }) => cost),
        );
        return routes.get(`${en} ${mr}`);
    }
    return from(0, 0).steps;
}

function marathiOf({ english, marathi, best, difference }, isDoubtful, isShaky) {
    const read = marathi.join(' ');
    const isDoubted = marathi.some(isDoubtful);
    if (!read) return isShaky || english[0] === '&' ? marathiFor(english[0])[0] : '';
    // A doubtful word with nothing like it in English or in the vocabulary is a picture beside the name.
    if (!best && isDoubted && !(isFoodWord(read) && read.length > 2))
        return nearestFood(read) === read ? '' : nearestFood(read);
    if (!best) return read;
    if (difference === 0)
        return marathi.length === english.length || (isFoodWord(read) && marathi.length === 1) ? read : best;
    if (!isDoubted && (marathi.every(isFoodWord) || spells(read, english.join('')))) return read;
    if (marathi.every(isFoodWord)) return difference <= 0.34 && !spells(read, english.join('')) ? best : read;
    if (!english.every(isFoodWord) && spells(read, english.join(''))) return read;
    if (difference <= 0.5) return best;
    if (!isDoubted) return read;
    // It may be a translation, with a slip of its own.
    return read.length > 5 && nearestFood(read) !== read ? nearestFood(read) : best;
}

function englishOf({ english, marathi }) {
    const read = english.join(' ');
    if (!marathi.length || english.every(isFoodWord) || !/^[a-z ]+$/i.test(read)) return read;
    const [whole, twin] = [english.join(''), marathi.join('')];
    const asPrinted = (word) =>
        read === read.toUpperCase() ? word.toUpperCase() : read[0] + word.slice(1).toLowerCase();
    if (english.length > 1) return isFoodWord(whole) || (/ [a-z]/.test(read) && spells(twin, whole)) ? whole : read;
    if (spells(twin, read)) return read;
    const near = entriesOf(twin).flatMap(({ en }) => en);
    const slip = near.find(
        (word) => word[0] === read[0].toLowerCase() && differenceOf(word, read.toLowerCase()) <= 0.26,
    );
    return slip ? asPrinted(slip) : read;
}

/** A pair of plain names, mended word by word. */
function mendedPair(english, marathi, { isDoubtful, isShaky }) {
    const [, dish, number = ''] = /^(.*?)( (?:65|555))?$/.exec(english);
    const words = marathi.split(' ').filter((word) => hasDevanagari(word) || word.includes('&'));
    const letters = words.map((word) => word.replace(/[^\u0900-\u0963\u0972]/g, '') || 'अँड');
    const isDoubted = (word) => word !== words[letters.indexOf(word)] || isDoubtful(word);
    const steps = inStep(dish.split(' '), letters);
    const ownNumber = marathi.split(' ').find((word) => latinDigits(word) === number.trim()) ?? number;
    const phrase = (parts) => parts.join(' ').replace(/ +/g, ' ').trim();
    return [
        phrase([...steps.map(englishOf), number]),
        phrase([...steps.map((step) => marathiOf(step, isDoubted, isShaky)), ownNumber]) || marathi,
    ];
}

/** Names with brackets or slashes are mended part by part, where both have the same ones. */
function mendedParts(name_en, name_mr, doubts) {
    const cleaned = /[(/]/.test(name_en)
        ? name_mr
        : name_mr.replace(/[(/)](?![^\u0904-\u0939]*[\u0904-\u0939]{2}.*\))/g, '');
    const [english, marathi] = [name_en, cleaned].map((name) => name.split(/( ?[(/)] ?)/));
    const isPlain = (part) => /^[a-z][a-z&'’ ]*(?: 65| 555)?$/i.test(part) && part.split(' ').length <= LONGEST_NAME;
    const signsIn = (name) => name.replace(/[^(/)]/g, '');
    if (signsIn(name_en) !== signsIn(cleaned) || name_mr.split(' ').length > 2 * LONGEST_NAME) {
        return { name_en, name_mr: mendedAlone(name_mr, doubts.isDoubtful) };
    }
    const parts = english.map((part, at) =>
        isPlain(part) ? mendedPair(part, marathi[at], doubts) : [part, marathi[at]],
    );
    return { name_en: parts.map(([part]) => part).join(''), name_mr: parts.map(([, part]) => part).join('') };
}

/** `{ name_en?, name_mr? }` as they most likely stand on the page. With `hasBoth`, every dish there has both names. */
export function mendNames({ name_en, name_mr }, doubtful = [], hasBoth = false) {
    const isDoubtful = (word) => doubtful.some((other) => other.includes(word));
    if (!name_en) {
        // A Marathi word that was read as Latin letters hides that the line holds two names.
        const [, english, marathi] = /^([a-z][a-z &]{2,}?) ?[(/] ?([\u0904-\u0939].*?)\)?$/i.exec(name_mr) ?? [];
        if (hasBoth && english) return mendedParts(english, marathi, { isDoubtful, isShaky: true });
        return { name_mr: mendedAlone(name_mr, isDoubtful) };
    }
    if (!name_mr) return { name_en, ...(hasBoth && { name_mr: otherName(name_en) }) };
    const isGarbled = (word) => isDoubtful(word) && !isFoodWord(word);
    const isLost = name_mr.split(' ').every(isGarbled) && likenessOf(name_en, name_mr) < 0.3;
    if (isLost) return { name_en, name_mr: otherName(name_en) };
    const isShaky = doubtful.some(isGarbled) || name_mr.split(' ').some((word) => !hasDevanagari(word));
    // The first sign after a bracket can be read as a Latin letter.
    return mendedParts(name_en.replace(/ \([^)]{1,2}$/, ''), name_mr, { isDoubtful, isShaky });
}
