import { remembering } from '../caches.js';
import { hasDevanagari } from '../plainText.js';
import { soundPattern, soundsOf } from './sounds.js';
import { DEVANAGARI_IN_CONTEXT, DEVANAGARI_LETTERS, LATIN_IN_CONTEXT } from './spellings.js';

const STILL_TYPING = '…';
const LONGEST_WORD = 48;
const SLIP = 2;
const SURE_LETTERS = 3;
const NO_STEPS = [];

function readRule(line) {
    const [sounds, ...spellings] = line.split(' ');
    const slash = spellings.includes('/') ? spellings.indexOf('/') : spellings.length;
    const ways = spellings.map((letters, at) => ({ letters: letters.replace('-', ''), cost: at < slash ? 0 : 1 }));
    return { sounds, ways: ways.filter(({ letters }) => letters !== '/') };
}

const inContext = (lines) => lines.map(readRule).map(({ sounds, ways }) => ({ at: soundPattern(sounds, 'y'), ways }));

const LETTERS = new Map(
    DEVANAGARI_LETTERS.trim()
        .split(/\s*[|\n]\s*/)
        .map(readRule)
        .map(({ sounds, ways }) => [sounds, ways]),
);
const CONTEXTS = { devanagari: inContext(DEVANAGARI_IN_CONTEXT), latin: inContext(LATIN_IN_CONTEXT) };

/** Every way to spell a word in Latin letters. `stepsFrom(at)` gives the ways on from a sound, as `{ letters, cost, to }`. */
function spellingsOf(word, ending = '') {
    const script = hasDevanagari(word) ? 'devanagari' : 'latin';
    const sounds = soundsOf(word).slice(0, LONGEST_WORD);
    const text = sounds + ending;
    const steps = [];

    function readSteps(from) {
        const own = LETTERS.get(text[from]) ?? [{ letters: text[from], cost: 0 }];
        const found = own.map(({ letters, cost }) => ({ letters, cost, to: from + 1 }));
        for (const { at, ways } of CONTEXTS[script]) {
            at.lastIndex = from;
            if (!at.test(text)) continue;
            for (const { letters, cost } of ways)
                found.push({ letters, cost, to: Math.min(at.lastIndex, sounds.length) });
        }
        return found;
    }

    const stepsFrom = (from) => (steps[from] ??= readSteps(from));
    return {
        sounds,
        stepsFrom,
        firstLetters: stepsFrom(0)
            .map(({ letters }) => letters.charAt(0))
            .join(''),
    };
}

/** The spellings of one of `plainWords`. */
export const spellingsOfWord = remembering((word) => spellingsOf(word));

/** The same for a word that may be only half typed: ज may become ज्ञ. */
export const spellingsOfStart = (word) => spellingsOf(word, STILL_TYPING);

const isVowel = (letter) => (letter >= 'अ' && letter <= 'औ') || 'aeiouॲ'.includes(letter);

export const NO_FIT = Object.freeze({ whole: Infinity, start: Infinity, halfVowel: Infinity, past: Infinity });

// The least cost at which the walk has stood at each sound and letter. One table serves every walk, to spare the collector.
const leastCosts = new Uint8Array((LONGEST_WORD + 1) ** 2);

function walk(trial, from, read, cost) {
    const { spellings, latin, most, pacedBy, fit } = trial;
    const { sounds } = spellings;
    const place = read * (sounds.length + 1) + from;
    if (leastCosts[place] <= cost) return;
    if (pacedBy && cost > 1 && 2 * cost > (pacedBy === 'sounds' ? from : read)) return;
    leastCosts[place] = cost;
    const isSpelt = from === sounds.length;
    const isRead = read === latin.length;
    if (isSpelt && isRead) fit.whole = Math.min(fit.whole, cost);
    else if (isRead) fit.start = Math.min(fit.start, cost);
    else if (isSpelt) fit.past = Math.min(fit.past, cost);

    const letter = isRead ? '' : latin[read];
    const steps = isSpelt ? NO_STEPS : spellings.stepsFrom(from);
    for (let at = 0; at < steps.length; at++) {
        const { letters, to, cost: more } = steps[at];
        if (cost + more > most || (letters ? letters[0] !== letter : read === 0)) continue;
        if (latin.startsWith(letters, read)) walk(trial, to, read + letters.length, cost + more);
        else if (letters.length > latin.length - read && letters.startsWith(latin.slice(read))) {
            const kind = letters === 'ee' || letters === 'oo' ? 'halfVowel' : 'start';
            fit[kind] = Math.min(fit[kind], cost + more);
        }
    }
    if (read === 0) return;
    if (letter === latin[read - 1] && !isVowel(letter)) walk(trial, from, read + 1, cost);
    if (cost === most) return;
    const slip = read < (pacedBy ? SURE_LETTERS + 1 : SURE_LETTERS) ? Infinity : SLIP;
    if (!isRead) walk(trial, from, read + 1, cost + (letter === 'a' || letter === 'h' ? 1 : slip));
    if (!isSpelt) walk(trial, from + 1, read, cost + slip);
    if (!isRead && !isSpelt)
        walk(trial, from + 1, read + 1, cost + (isVowel(letter) && isVowel(sounds[from]) ? 1 : slip));
}

/**
 * What it costs to read Latin letters as a spelling of a word: 0 for a usual spelling, 1 for each unusual one, 2 for a
 * slip of the finger, and Infinity beyond `most`. The first few letters are never a slip. With `pacedBy`, which is
 * 'letters' or 'sounds', the cost may at no point pass 1 for every two of those read so far.
 *   whole       they spell all of it
 *   start       they spell its beginning
 *   halfVowel   they do, but only if their last letter is half of an ee or oo
 *   past        they spell all of it, and go on
 */
export function fitOf(spellings, latin, most = 0, pacedBy = null) {
    if (latin.length > LONGEST_WORD || !spellings.firstLetters.includes(latin[0])) return NO_FIT;
    const fit = { whole: Infinity, start: Infinity, halfVowel: Infinity, past: Infinity };
    leastCosts.fill(most + 1, 0, (latin.length + 1) * (spellings.sounds.length + 1));
    walk({ spellings, latin, most, pacedBy, fit }, 0, 0, 0);
    return fit;
}
