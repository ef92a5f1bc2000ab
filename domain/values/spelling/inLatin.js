import { remembering } from '../caches.js';
import { hasDevanagari } from '../plainText.js';
import { soundPattern, soundsOf } from './sounds.js';

const LETTERS = Object.fromEntries(
    `अa आa इi ईi उu ऊu ऋru ॲa एe ऐai ऑo ओo औau ंn ःh कk खkh गg घgh ङn चch छchh जj झz ञn टt ठth डd ढdh णn तt थth दd धdh नn
    पp फph बb भbh मm यy रr लl ळl वv शsh षsh सs हh`
        .split(/\s+/)
        .map((pair) => [pair[0], pair.slice(1)]),
);

// In this order. The unwritten a is not spoken at the end, nor between two other syllables: शेगडी is shegdi.
const AS_SPOKEN = [
    ['(?<=V.*C)(?<!C[यरव])अ$', ''],
    ['(?<=Vं?C)अ(?=CV(?!ं)C?$)', ''],
    ['(?<=Vं?C)अ(?=CV)', ''],
    ['जञ', 'dny'],
    ['चछ', 'cch'],
    ['^वह', 'v'],
    ['अं$', 'a'],
    ['ं(?=[प-म])', 'm'],
    ['(?<=C)व|(?<=ं)व', 'w'],
    ['(?<=आ)य(?=C)', 'i'],
].map(([source, letters]) => [soundPattern(source, 'g'), letters]);

/** One of `plainWords`, from Devanagari into Latin letters by its sound alone. */
export const inLatin = remembering((word) =>
    AS_SPOKEN.reduce((sounds, [pattern, letters]) => sounds.replace(pattern, letters), soundsOf(word)).replace(
        /[^a-z\d]/g,
        (sound) => LETTERS[sound] ?? '',
    ),
);

/** The same for a word in either script. */
export const latinOf = (word) => (hasDevanagari(word) ? inLatin(word) : word);
