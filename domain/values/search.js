import { plainTyping } from './digits.js';
import { nounUnder } from './food/vocabulary.js';
import { LIMITS } from './limits.js';
import { readPhone } from './phone.js';
import { oneSpelling, plainWords } from './plainText.js';
import { keyReaderFor } from './searchKeys.js';
import { DOUBTFUL, initialsOfTyped, LOOSE, NONE, STARTS, termScorer, WHOLE } from './searchTerm.js';

const MOST_COST = 3;
const ANY_INITIAL = -1;

// The longer a word, the more of it may be spelt oddly and still mean one name.
const costAllowedIn = (word) => Math.min(MOST_COST, Math.floor((word.length - 1) / 2));

/** `keys => score` for a phone number, or its start, typed after +91, 0091, "91 " or 0. */
function phoneScorer(query) {
    const whole = readPhone(query);
    const [, rest] = /^\(?(?:\+ ?91|0091|91(?=[ -]|\d{10})|0)([\d ().-]*)$/.exec(plainTyping(query)) ?? [];
    const start = whole ?? rest?.replace(/\D/g, '');
    // 09822 may be the last digits of one number, rather than a 0 before many.
    const score = whole ? WHOLE : plainTyping(query).startsWith('0') ? DOUBTFUL : STARTS;
    return start ? (keys) => (keys.digits?.startsWith(start) ? score : NONE) : null;
}

function bestScore(scoreOf, allKeys) {
    let best = NONE;
    for (let at = 0; at < allKeys.length; at++) best = Math.min(best, scoreOf(allKeys[at]));
    return best;
}

/** Scores all the texts of one item: the query as a whole in one text, or each of its words in any of them. */
function itemScorer(query, words, isLoose) {
    const joined = words.join('');
    const byWord = words.length > 1 && /\D/.test(joined);
    const scorerOf = (word, at, most) => (isLoose ? termScorer(word, most, 2 * at + 1) : termScorer(word, 0, 2 * at));
    const whole = scorerOf(joined, 0, byWord ? 0 : costAllowedIn(joined));
    const each = byWord ? words.map((word, at) => scorerOf(word, at + 1, costAllowedIn(word))) : [];
    const phone = phoneScorer(query);

    // Costs add up, and the rank is that of the worst word.
    function wordByWord(allKeys) {
        let [cost, rank] = [0, WHOLE];
        for (let at = 0; at < each.length; at++) {
            const score = bestScore(each[at], allKeys);
            if (score === NONE) return NONE;
            cost += score - (score % LOOSE);
            rank = Math.max(rank, score % LOOSE);
        }
        return cost + rank;
    }

    // A phone number may follow other words, and one loose word may stand inside another.
    // Otherwise some word must start as the query does.
    const initials = phone || (isLoose && !byWord) ? ANY_INITIAL : initialsOfTyped(words[0]);

    return ({ texts, initials: own }) => {
        if (!(own & initials)) return NONE;
        return Math.min(
            bestScore(whole, texts),
            byWord ? wordByWord(texts) : NONE,
            phone ? bestScore(phone, texts) : NONE,
        );
    };
}

/** The items of the lowest cost, by rank. A doubtful beginning gives way to a whole word: Sane is not half of Saneeka. */
function cheapest(list, keys, scoreOf) {
    const byScore = [];
    for (let at = 0; at < list.length; at++) {
        const score = scoreOf(keys[at]);
        if (score !== NONE) (byScore[score] ??= []).push(list[at]);
    }
    const best = byScore.findIndex(Boolean);
    if (best < 0) return [];
    const rank = best % LOOSE;
    return [].concat(...byScore.slice(best, best - rank + (rank < STARTS ? DOUBTFUL : LOOSE)).filter(Boolean));
}

/**
 * The items that match, in either script and any usual spelling: whole words, then beginnings, each in the list's own
 * order. Only when there are none does it give the nearest loose matches. `textsOf(item)` gives a text or a list of
 * texts, with blanks allowed, and the same ones each time. A query with no letter or digit keeps all.
 */
export function searchIn(list, query, textsOf) {
    const typed = (query ?? '').slice(0, LIMITS.name);
    const words = plainWords(typed);
    if (words.length === 0 || /^\s*\+\s*(91?)?\s*$/.test(plainTyping(typed))) return list;

    const keys = list.map(keyReaderFor(textsOf));
    const matching = (terms, isLoose) => cheapest(list, keys, itemScorer(typed, terms, isLoose));

    let found = matching(words, false);
    // बटाट्याची भाजी is Batata Bhaji.
    const nouns = words.map((word) => nounUnder(oneSpelling(word)) ?? word);
    if (found.length === 0 && nouns.join() !== words.join()) found = matching(nouns, false);
    return found.length > 0 || !/\D{3}/.test(words.join('')) ? found : matching(words, true);
}
