import { remembering } from '../caches.js';
import { hasDevanagari } from '../plainText.js';
import { soundPattern, soundsOf } from './sounds.js';

const LETTERS = Object.fromEntries(
    `अa आa इi ईi उu ऊu ऋru ॲa एe ऐai ऑo ओo औau ंn ःh कk खkh गg घgh ङn चch छchh जj झz ञn टt ठth डd ढdh णn तt थth दd धdh नn
    पp फph बb भbh मm यy रr लl ळl वv शsh षsh सs हh`
        .split(/\s+/)
        .map((pair) => [pair[0], pair.slice(1)]),
);

const LAST_A = soundPattern('(?<=V.*C)(?<!C[यरव])अ$');
const MIDDLE_A = soundPattern('^(.*Vं?C)अ(?=(?!ह)CV)');

// The unwritten a is not spoken at a word's end, nor, going back from there, between two syllables: शेगडी is shegdi.
const withoutMiddleA = (sounds) => (MIDDLE_A.test(sounds) ? withoutMiddleA(sounds.replace(MIDDLE_A, '$1')) : sounds);
const spokenSounds = (word) => withoutMiddleA(soundsOf(word).replace(LAST_A, ''));

const SPELT_TOGETHER = [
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
    SPELT_TOGETHER.reduce((sounds, [pattern, letters]) => sounds.replace(pattern, letters), spokenSounds(word)).replace(
        /[^a-z\d]/g,
        (sound) => LETTERS[sound] ?? '',
    ),
);

/** The same for a word in either script. */
export const latinOf = (word) => (hasDevanagari(word) ? inLatin(word) : word);
