import { plainTyping } from './digits.js';
import { nounUnder } from './food/vocabulary.js';
import { LIMITS } from './limits.js';
import { readPhone } from './phone.js';
import { oneSpelling, plainWords } from './plainText.js';
import { searchIndexOf } from './searchIndex.js';
import { DOUBTFUL, keepBest, LOOSE, NONE, STARTS, termScores, WHOLE } from './searchTerm.js';

const MOST_COST = 3;

// How oddly each word of a query may be spelt. The longer it is, the more of it may be, and still mean one name.
const USUAL = () => ({ most: 0 });
const NEAREST = (word) => ({ most: Math.min(MOST_COST, Math.floor((word.length - 1) / 2)), isInside: word.length > 2 });
// This one does not depend on how much has been typed, so what fits a finished word fits each of its beginnings. The
// first word is paced, since no earlier one has narrowed the list.
const SIMILAR = (_, at) => ({ most: MOST_COST, isPaced: at === 0 });

/** The scores for a phone number, or its start, typed after +91, 0091, "91 " or 0. */
function phoneScores({ numbers }, query) {
    const whole = readPhone(query);
    const [, rest] = /^\(?(?:\+ ?91|0091|91(?=[ -]|\d{10})|0)([\d ().-]*)$/.exec(plainTyping(query)) ?? [];
    const start = whole ?? rest?.replace(/\D/g, '');
    // 09822 may be the last digits of one number, rather than a 0 before many.
    const score = whole ? WHOLE : plainTyping(query).startsWith('0') ? DOUBTFUL : STARTS;
    const matching = start ? numbers.filter(({ digits }) => digits.startsWith(start)) : [];
    return new Map(matching.map(({ place }) => [place, score]));
}

// Costs add up, and the rank is that of the worse word. A word with another after it is likely whole: Veer Singh is
// hardly Virendra Singh.
function ofBoth(earlier, later) {
    const both = new Map();
    earlier.forEach((score, place) => {
        const next = later.get(place);
        if (next === undefined) return;
        const rank = Math.max(score % LOOSE < STARTS ? score % LOOSE : DOUBTFUL, next % LOOSE);
        both.set(place, score - (score % LOOSE) + next - (next % LOOSE) + rank);
    });
    return both;
}

function ofEither(scores, others) {
    if (others.size === 0) return scores;
    const either = new Map(scores);
    others.forEach((score, place) => keepBest(either, place, score));
    return either;
}

/** The query as a whole in one text of an item, or each of its words in any of them. */
function queryScores(index, query, words, leewayOf) {
    const joined = words.join('');
    const isByWord = words.length > 1 && /\D/.test(joined);
    const asOne = termScores(index, joined, isByWord ? USUAL() : leewayOf(joined, 0));
    const byWord = isByWord && words.map((word, at) => termScores(index, word, leewayOf(word, at))).reduce(ofBoth);
    return ofEither(byWord ? ofEither(byWord, asOne) : asOne, phoneScores(index, query));
}

/** The items whose score is under a limit: the best first, then in the list's order. */
function ranked(list, scores, limit) {
    const order = [];
    scores.forEach((score, place) => score < limit && order.push(score * list.length + place));
    const sorted = new Uint32Array(order).sort();
    for (let at = 0; at < sorted.length; at++) order[at] = list[sorted[at] % list.length];
    return order;
}

/** The items of the lowest cost. A doubtful beginning gives way to a whole word: Sane is not half of Saneeka. */
function cheapest(list, scores) {
    let best = NONE;
    scores.forEach((score) => score < best && (best = score));
    const rank = best % LOOSE;
    return ranked(list, scores, best - rank + (rank < STARTS ? DOUBTFUL : LOOSE));
}

function readQuery(query) {
    const typed = (query ?? '').slice(0, LIMITS.name);
    return { typed, words: /^\s*\+\s*(91?)?\s*$/.test(plainTyping(typed)) ? [] : plainWords(typed) };
}

/**
 * The items that match, in either script and any usual spelling: whole words, then beginnings, each in the list's own
 * order. Only when there are none does it give the nearest loose matches. `textsOf(item)` gives a text or a list of
 * texts, with blanks allowed. A query with no letter or digit keeps all. Keep the identity of `list` and `textsOf`
 * from key to key, since an index is made for each pair.
 */
export function searchIn(list, query, textsOf) {
    const { typed, words } = readQuery(query);
    if (words.length === 0) return list;
    const index = searchIndexOf(list, textsOf);
    const matching = (terms, leewayOf) => cheapest(list, queryScores(index, typed, terms, leewayOf));

    let found = matching(words, USUAL);
    if (found.length > 0) return found;
    // बटाट्याची भाजी is Batata Bhaji.
    const nouns = words.map((word) => nounUnder(oneSpelling(word)) ?? word);
    if (nouns.join() !== words.join()) found = matching(nouns, USUAL);
    return found.length > 0 || !/\D{3}/.test(words.join('')) ? found : matching(words, NEAREST);
}

/**
 * The loose matches that `searchIn` leaves out, nearest first, to be shown apart. A half-typed word may truly match
 * one name on its way to an oddly spelt other: "Si" is Siddharth, and "Sivakumar" will be शिवकुमार. That one waits here.
 */
export function similarIn(list, query, textsOf) {
    const { typed, words } = readQuery(query);
    if (!/\D/.test(words.join(''))) return [];
    const found = new Set(searchIn(list, query, textsOf));
    const scores = queryScores(searchIndexOf(list, textsOf), typed, words, SIMILAR);
    return ranked(list, scores, NONE).filter((item) => !found.has(item));
}
