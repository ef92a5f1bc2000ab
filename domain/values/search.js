import { cached, remembering } from './caches.js';
import { plainTyping } from './digits.js';
import { LIMITS } from './limits.js';
import { readPhone } from './phone.js';
import { plainWords } from './plainText.js';
import { joinSounds, wordOutline, wordSound } from './soundKey.js';

// Best first.
const [EXACT, STARTS, WORD_STARTS, SAME_SOUND, SOUND_STARTS, CONTAINS, SOUND_INSIDE, SAME_OUTLINE, NONE] = [
    0, 1, 2, 3, 4, 5, 6, 7, 8,
];

const LONGEST_RUN = 4;
const DEVANAGARI = /[\u0900-\u097f]/;

const padded = (parts) => ` ${parts.join(' ')} `;

// Each word with those after it, written as one, so that 'puranpoli' is found in 'Special Puran Poli'.
const runsOf = (parts, join) => padded(parts.map((_, at) => join(parts.slice(at, at + LONGEST_RUN))));

const keysOf = remembering((text) => {
    if (/^\d+$/.test(text)) return { letters: text, isNumber: true };
    const words = plainWords(text);
    const sounds = words.map(wordSound);
    const outlines = words.map(wordOutline);
    return {
        letters: words.join(''),
        letterRuns: runsOf(words, (run) => run.join('')),
        sounds: padded(sounds),
        soundRuns: runsOf(sounds, joinSounds),
        outlines: padded(outlines.flatMap(({ outline }, at) => [outline, outline + (outlines[at + 1]?.outline ?? '')])),
        tellingOutlines: padded(outlines.filter(({ telling }) => telling).map(({ outline }) => outline)),
        latin: /[a-z]/i.test(text),
        devanagari: DEVANAGARI.test(text),
    };
});

/** Ranks a text's keys against some words, read as one. */
function termRanker(words) {
    const letters = words.join('');
    const sound = joinSounds(words.map(wordSound));
    const outline = words.map((word) => wordOutline(word).outline).join('');
    const { telling } = wordOutline(letters);
    const otherScript = DEVANAGARI.test(letters) ? 'latin' : 'devanagari';
    const isNumber = /^\d+$/.test(letters);
    const [wordStart, soundStart, wholeSound] = [` ${letters}`, ` ${sound}`, ` ${sound} `];
    const wholeOutline = ` ${outline} `;
    // A short sound counts inside a word only as its ending: the bhat of मसालेभात.
    const inside = sound.length >= 4 ? sound : `${sound} `;
    const mayBeInside = sound.length >= 3 || (sound.length === 2 && letters.length >= 4);

    return (keys) => {
        const at = keys.letters.indexOf(letters);
        if (at === 0) return keys.letters.length === letters.length ? EXACT : STARTS;
        if (keys.isNumber) return at > 0 ? CONTAINS : NONE;
        if (at > 0 && keys.letterRuns.includes(wordStart)) return WORD_STARTS;
        const bySound = !isNumber && sound !== '' && (sound.length >= 3 || keys[otherScript]);
        if (!isNumber && sound.length > 1 && keys.sounds.includes(wholeSound)) return SAME_SOUND;
        if (bySound && keys.soundRuns.includes(soundStart)) {
            return keys.soundRuns.includes(wholeSound) ? SAME_SOUND : SOUND_STARTS;
        }
        if (at > 0 && (isNumber || letters.length >= 3)) return CONTAINS;
        if (bySound && mayBeInside && keys.sounds.includes(inside)) return SOUND_INSIDE;
        const outlines = telling ? keys.outlines : keys.tellingOutlines;
        return keys[otherScript] && outlines.includes(wholeOutline) ? SAME_OUTLINE : NONE;
    };
}

// What is left of a phone number, or of its start, after +91, 0091, "91 " or 0.
function phoneAfterPrefix(query) {
    const [, rest] = /^\(?(?:\+ ?91|0091|91(?=[ -]|\d{10})|0)([\d ().-]*)$/.exec(plainTyping(query)) ?? [];
    return readPhone(query) ?? rest?.replace(/\D/g, '');
}

function bestRank(rank, allKeys) {
    let best = NONE;
    for (let at = 0; at < allKeys.length; at++) best = Math.min(best, rank(allKeys[at]));
    return best;
}

/** Ranks all the texts of one item: the query as a whole in one text, or each of its words in any of them. */
function itemRanker(words, phone) {
    const whole = termRanker(words);
    const each =
        words.length > 1 && words.some((word) => /\D/.test(word)) ? words.map((word) => termRanker([word])) : [];

    function wordByWord(allKeys) {
        let worst = WORD_STARTS;
        for (let at = 0; at < each.length && worst < NONE; at++) worst = Math.max(worst, bestRank(each[at], allKeys));
        return worst;
    }

    return (allKeys) => {
        if (phone && allKeys.some((keys) => keys.letters.startsWith(phone))) return STARTS;
        return Math.min(bestRank(whole, allKeys), each.length ? wordByWord(allKeys) : NONE);
    };
}

/** `item => keys`: how its texts are spelt and sound. It is remembered, so it can be asked for ahead of a search. */
export const keyReaderFor = cached((textsOf) =>
    remembering((item) => [textsOf(item)].flat().filter(Boolean).map(keysOf)),
);

/**
 * The items that match, in either script: exact matches, then beginnings, then likeness, each in the list's own order.
 * `textsOf(item)` gives a text or a list of texts, with blanks allowed, and the same ones each time.
 * A query with no letter or digit keeps all.
 */
export function searchIn(list, query, textsOf) {
    const typed = (query ?? '').slice(0, LIMITS.name);
    const words = plainWords(typed);
    if (words.length === 0 || /^\s*\+\s*(91?)?\s*$/.test(plainTyping(typed))) return list;

    const rank = itemRanker(words, phoneAfterPrefix(typed));
    const keysOfItem = keyReaderFor(textsOf);
    const byRank = Array.from({ length: NONE }, () => []);
    for (const item of list) byRank[rank(keysOfItem(item))]?.push(item);
    return [].concat(...byRank);
}
