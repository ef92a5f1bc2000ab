import { remembering } from './caches.js';
import { hasDevanagari, oneSpelling } from './plainText.js';
import { initialsOf, wordOf } from './searchKeys.js';
import { fitOf, NO_FIT, spellingsOfStart } from './spelling/fitOf.js';
import { latinOf } from './spelling/inLatin.js';

// A score, best first, is how a word matches, plus where it stands, plus LOOSE for each unusual spelling.
export const [WHOLE, WHOLE_SOUND, STARTS, STARTS_SOUND, DOUBTFUL, LOOSE] = [0, 3, 6, 9, 12, 15];
const [WHOLE_TEXT, FIRST_WORD, LATER_WORD] = [0, 1, 2];
export const NONE = Infinity;

const termOf = remembering(Symbol);

const SHORTEST_INSIDE = 3;
const SHORTEST_ENDING = 4;

export const initialsOfTyped = (typed) =>
    initialsOf(hasDevanagari(typed) ? spellingsOfStart(typed).firstLetters : typed[0]);

/** `word => fit` (see fitOf) of what was typed, as a spelling of a saved word. */
function fitter(typed, most) {
    if (!hasDevanagari(typed)) return ({ spellings }) => fitOf(spellings, typed, most);
    const spellings = spellingsOfStart(typed);
    return ({ letters, isDevanagari }) => {
        if (isDevanagari && most === 0) return NO_FIT;
        // Here the saved word is what is read, so a beginning and an overrun change places.
        const { whole, start, past } = fitOf(spellings, latinOf(letters), most);
        const least = isDevanagari ? 1 : 0;
        return { whole: Math.max(least, whole), start: Math.max(least, past), halfVowel: NONE, past: start };
    };
}

/** The score of a number for the digits typed: its last ones mean it, its first ones begin it. */
function digitsScore(digits, typed) {
    const at = digits.indexOf(typed);
    if (at < 0) return NONE;
    return typed.length >= SHORTEST_ENDING && digits.endsWith(typed) ? WHOLE : at === 0 ? STARTS : DOUBTFUL;
}

/**
 * `keys => score` of a text for one typed word, allowing spellings that cost up to `most`. Names repeat across a list,
 * and words across key presses, so each word and text keeps its score in `verdicts[slot]` until another term needs it.
 */
export function termScorer(plain, most, slot) {
    const typed = oneSpelling(plain);
    const isNumber = /^\d+$/.test(typed);
    const fitTo = isNumber ? () => NO_FIT : fitter(typed, most);
    const initials = initialsOfTyped(typed);
    const inside = most > 0 && typed.length >= SHORTEST_INSIDE && latinOf(typed);
    const term = termOf(`${typed} ${most}`);

    function judge(word) {
        const { letters } = word;
        if (letters.startsWith(typed)) return { term, score: letters === typed ? WHOLE : STARTS, goesOn: false };
        const { whole, start, halfVowel, past } = fitTo(word);
        const score = Math.min(whole * LOOSE + WHOLE_SOUND, start * LOOSE + STARTS_SOUND, halfVowel * LOOSE + DOUBTFUL);
        return { term, score, goesOn: past <= Math.min(most, 1) || typed.startsWith(letters) };
    }

    function verdictOn(word) {
        if (word.verdicts[slot]?.term !== term) word.verdicts[slot] = judge(word);
        return word.verdicts[slot];
    }

    // What was typed may run on into the next words: puranpoli is Puran Poli.
    function runScore(words, from) {
        let best = NONE;
        for (let to = from, run = words[from]; ; run = wordOf(run.letters + words[++to].letters)) {
            const { score, goesOn } = verdictOn(run);
            const isLast = to === words.length - 1;
            const place = from > 0 ? LATER_WORD : isLast && score % LOOSE < STARTS ? WHOLE_TEXT : FIRST_WORD;
            best = Math.min(best, score + place);
            if (isLast || !goesOn) return best;
        }
    }

    function textScore({ words, aliases }) {
        let best = NONE;
        for (let at = 0; at < words.length; at++) {
            if (words[at].initials & initials) best = Math.min(best, runScore(words, at));
        }
        for (const { letters } of aliases) {
            if (letters.startsWith(typed))
                best = Math.min(best, (letters === typed ? WHOLE_SOUND : STARTS_SOUND) + LATER_WORD);
        }
        return best;
    }

    return (keys) => {
        if (keys.digits) return isNumber ? digitsScore(keys.digits, typed) : NONE;
        const asInside = inside && keys.latin.includes(inside) ? LOOSE + DOUBTFUL : NONE;
        if (!(keys.initials & initials)) return asInside;
        if (keys.verdicts[slot]?.term !== term) keys.verdicts[slot] = { term, score: textScore(keys) };
        return Math.min(asInside, keys.verdicts[slot].score);
    };
}
