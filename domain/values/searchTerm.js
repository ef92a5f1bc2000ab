import { hasDevanagari, oneSpelling } from './plainText.js';
import { initialsOf, wordOf } from './searchKeys.js';
import { fitOf, NO_FIT, spellingsOfStart, spellingsOfWord } from './spelling/fitOf.js';
import { latinOf } from './spelling/inLatin.js';

// A score, best first, is how a word matches, plus where it stands, plus LOOSE for each unusual spelling.
export const [WHOLE, WHOLE_SOUND, STARTS, STARTS_SOUND, DOUBTFUL, LOOSE] = [0, 3, 6, 9, 12, 15];
const [WHOLE_TEXT, FIRST_WORD, LATER_WORD] = [0, 1, 2];
export const NONE = Infinity;

const SHORTEST_ENDING = 4;
const MOST_TERMS_KEPT = 40;

/** Scores are a Map from a place in the list to its best score. */
export function keepBest(scores, place, score) {
    if (score < (scores.get(place) ?? NONE)) scores.set(place, score);
}

function keepBestOfAll(scores, places, score) {
    if (score !== NONE) for (let at = 0; at < places.length; at++) keepBest(scores, places[at], score);
}

/** `word => fit` (see fitOf) of what was typed, as a spelling of a saved word. */
function fitter(typed, { most, isPaced }) {
    if (!hasDevanagari(typed))
        return ({ letters }) => fitOf(spellingsOfWord(letters), typed, most, isPaced && 'letters');
    const spellings = spellingsOfStart(typed);
    return ({ letters, isDevanagari }) => {
        if (isDevanagari && most === 0) return NO_FIT;
        // Here the saved word is what is read, so a beginning and an overrun change places.
        const { whole, start, past } = fitOf(spellings, latinOf(letters), most, isPaced && 'sounds');
        const least = isDevanagari ? 1 : 0;
        return { whole: Math.max(least, whole), start: Math.max(least, past), halfVowel: NONE, past: start };
    };
}

/** `word => { score, goesOn }`. What was typed may go on into the next word: puranpoli is Puran Poli. */
function judgeOf(typed, leeway) {
    const fitTo = /^\d+$/.test(typed) ? () => NO_FIT : fitter(typed, leeway);
    return (word) => {
        const { letters } = word;
        if (letters.startsWith(typed)) return { score: letters === typed ? WHOLE : STARTS, goesOn: false };
        const { whole, start, halfVowel, past } = fitTo(word);
        const score = Math.min(whole * LOOSE + WHOLE_SOUND, start * LOOSE + STARTS_SOUND, halfVowel * LOOSE + DOUBTFUL);
        return { score, goesOn: past <= Math.min(leeway.most, 1) || typed.startsWith(letters) };
    };
}

function scoreWords(scores, { wordsWith, byWord }, typed, leeway) {
    const judge = judgeOf(typed, leeway);
    const candidates = wordsWith(initialsOf(hasDevanagari(typed) ? typed : typed[0]));

    function runScore({ words, at }, first) {
        let best = NONE;
        for (let to = at, run = words[at], verdict = first; ; verdict = judge(run)) {
            const isLast = to === words.length - 1;
            const place = at > 0 ? LATER_WORD : isLast && verdict.score % LOOSE < STARTS ? WHOLE_TEXT : FIRST_WORD;
            best = Math.min(best, verdict.score + place);
            if (isLast || !verdict.goesOn) return best;
            run = wordOf(run.letters + words[++to].letters);
        }
    }

    candidates.forEach((word) => {
        const verdict = judge(word);
        if (verdict.score === NONE && !verdict.goesOn) return;
        byWord.get(word).forEach((use) => keepBestOfAll(scores, use.places, runScore(use, verdict)));
    });
}

function scoreAliases(scores, { aliases, byAlias }, typed) {
    for (let at = 0; at < aliases.length; at++) {
        if (aliases[at][0] !== typed[0] || !aliases[at].startsWith(typed)) continue;
        const score = (aliases[at] === typed ? WHOLE_SOUND : STARTS_SOUND) + LATER_WORD;
        byAlias.get(aliases[at]).forEach((places) => keepBestOfAll(scores, places, score));
    }
}

// The last digits of a number mean it, and its first ones begin it.
function scoreNumbers(scores, { numbers }, typed) {
    for (let at = 0; at < numbers.length; at++) {
        const { digits, place } = numbers[at];
        const from = digits.indexOf(typed);
        if (from < 0) continue;
        const isEnding = typed.length >= SHORTEST_ENDING && digits.endsWith(typed);
        keepBest(scores, place, isEnding ? WHOLE : from === 0 ? STARTS : DOUBTFUL);
    }
}

function scoreInsides(scores, { words, byWord }, typed) {
    const inside = latinOf(typed);
    for (let at = 0; at < words.length; at++) {
        const word = words[at];
        if (!(word.isDevanagari ? latinOf(word.letters) : word.letters).includes(inside)) continue;
        byWord.get(word).forEach(({ places }) => keepBestOfAll(scores, places, LOOSE + DOUBTFUL));
    }
}

/**
 * The scores of one typed word. Its `leeway` is `{ most, isPaced }`, as `fitOf` takes them, and `isInside` if it may
 * stand inside a word. The earlier words of a query come again at each key, so their scores are kept.
 */
export function termScores(index, plain, leeway) {
    const term = [plain, leeway.most, leeway.isPaced, leeway.isInside].join();
    if (index.scores.has(term)) return index.scores.get(term);
    const typed = oneSpelling(plain);
    const scores = new Map();
    scoreWords(scores, index, typed, leeway);
    scoreAliases(scores, index, typed);
    if (/^\d+$/.test(typed)) scoreNumbers(scores, index, typed);
    else if (leeway.isInside) scoreInsides(scores, index, typed);
    if (index.scores.size >= MOST_TERMS_KEPT) index.scores.clear();
    index.scores.set(term, scores);
    return scores;
}
