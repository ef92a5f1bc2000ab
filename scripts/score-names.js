// Scores the offered names, or search across scripts, on files of "Latin<TAB>Devanagari" lines.
//     npm run score:names -- dishes|people [--misses] FILE...
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { otherName } from '#domain/values/food/otherName.js';
import { entriesOf } from '#domain/values/food/vocabulary.js';
import { hasDevanagari, oneSpelling, plainLetters, plainWords } from '#domain/values/plainText.js';
import { searchIn, similarIn } from '#domain/values/search.js';

const SHORT_VOWELS = { aa: 'a', ee: 'i', oo: 'u' };

// Vowel length, spaces and signs aside.
const lettersOf = (text) => oneSpelling(plainLetters(text)).replace(/aa|ee|oo/g, (long) => SHORT_VOWELS[long]);

// Cards differ among themselves: दाल and डाळ, Chilli and Chilly.
function listedSpellingsOf(name) {
    const language = hasDevanagari(name) ? 'mr' : 'en';
    const spellingsOf = (word) => [word, ...(entriesOf(word)[0]?.[language] ?? [])].map(lettersOf);
    const byWord = plainWords(name).reduce(
        (starts, word) => starts.flatMap((start) => [...new Set(spellingsOf(word))].map((end) => start + end)),
        [''],
    );
    return [...spellingsOf(name), ...byWord];
}

/** Each check is `(from, to, everyTo, everyPair) => what went wrong, or nothing`. */
const CHECKS = {
    dishes: {
        'offered as the card spells it': (from, to) => lettersOf(otherName(from)) !== lettersOf(to) && otherName(from),
        'or in a listed spelling of its words': (from, to) =>
            !listedSpellingsOf(otherName(from)).includes(lettersOf(to)) && otherName(from),
        'found by the other name': (from, to, all) => !searchIn(all, from, String).includes(to) && 'not found',
    },
    people: {
        'found first': (from, to, all) =>
            searchIn(all, from, String)[0] !== to && `[${searchIn(all, from, String)[0]}]`,
        'no stranger beside it': (from, to, all, cases) => {
            // A longer name that begins with the typed one is no stranger, since it may be half typed.
            const kin = cases.filter(([other]) => lettersOf(other).startsWith(lettersOf(from))).map(([, name]) => name);
            return searchIn(all, from, String)
                .filter((name) => !kin.includes(name))
                .join();
        },
        'nothing under "Similar names"': (from, to, all) => similarIn(all, from, String).join(),
        'listed at every key': (from, to, all) =>
            [...from]
                .map((_, at) => from.slice(0, at + 1))
                .find((start) => ![searchIn, similarIn].some((find) => find(all, start, String).includes(to))),
    },
};

const { values, positionals } = parseArgs({ allowPositionals: true, options: { misses: { type: 'boolean' } } });
const [kind, ...files] = positionals;
const pairs = files.flatMap((file) => readFileSync(file, 'utf8').trim().split('\n')).map((line) => line.split('\t'));
const DIRECTIONS = { 'From Latin': pairs, 'From Devanagari': pairs.map(([latin, devanagari]) => [devanagari, latin]) };

for (const [direction, cases] of Object.entries(DIRECTIONS)) {
    const all = [...new Set(cases.map(([, to]) => to))];
    for (const [name, check] of Object.entries(CHECKS[kind])) {
        const misses = cases
            .map(([from, to]) => [from, to, check(from, to, all, cases)])
            .filter(([, , fault]) => fault);
        const right = cases.length - misses.length;
        console.log(
            `${direction}, ${name}: ${right} of ${cases.length} (${((100 * right) / cases.length).toFixed(1)}%)`,
        );
        if (values.misses) for (const miss of misses) console.log(`    ${miss.join(' | ')}`);
    }
}
