import { remembering } from './caches.js';
import { plainWords } from './plainText.js';

const lettersOf = (table) => Object.fromEntries(table.split(' ').map((pair) => [pair[0], pair.slice(1)]));

const CONSONANTS = lettersOf(
    'कk खkh गg घgh ङn चch छchh जj झjh ञn टt ठth डd ढdh णn तt थth दd धdh नn ' +
        'पp फph बb भbh मm यy रr लl ळl वv शsh षsh सs हh',
);
const OTHER_LETTERS = lettersOf(
    'अa आa इi ईi उu ऊu ऋru ॲa एe ऐai ऑo ओo औau ॐom ाa िi ीi ुu ूu ृru ॅa ेe ैai ॉo ोo ौau ंn ँn ः ्',
);

const romanise = (word) =>
    word
        .replace(/ज्ञ/g, 'द्न्य')
        .replace(/ँ/g, (_, at, text) => (/[ाआ]/.test(text[at - 1]) ? 'ं' : 'ॅं'))
        .replace(/ं(?=[पबभम])/g, 'म्')
        .replace(/ं$/, '')
        .replace(/[क-ह](?![ा-्])/g, '$&a')
        .replace(/[\u0900-\u097f]/g, (letter) => CONSONANTS[letter] ?? OTHER_LETTERS[letter] ?? '');

// Each rule joins spellings that people use for one sound. They run in this order.
const SAME_SOUNDS = [
    [/x/g, 'ks'],
    [/ph/g, 'f'],
    [/c(?=[eiy])/g, 's'],
    [/c(?![ch])|q/g, 'k'],
    [/z/g, 'j'],
    [/^(gy|jny?|dy)/, 'dny'],
    [/^h?ru|^hri/, 'ri'],
    [/([b-df-hj-np-tv-z])h+/g, '$1'],
    [/([bdgkmpstv])ru/g, '$1ri'],
    [/ee/g, 'i'],
    [/oo|ou|ow(?![aeiou])/g, 'u'],
    [/aon?(?![aeiou])|au$/g, 'av'],
    [/ey$/, 'e'],
    [/w/g, 'v'],
    [/([a-z])\1+/g, '$1'],
    // Devanagari leaves a short a unwritten and often unspoken, and Latin spellings do not mark a long one.
    [/(?!^)a/g, ''],
    [/[iy]+/g, 'i'],
];

const applying = (rules, text) => rules.reduce((result, [pattern, sound]) => result.replace(pattern, sound), text);

/** The sound of one of `plainWords`. */
export const wordSound = remembering((word) => applying(SAME_SOUNDS, romanise(word)));

/** Word sounds as if the words were written as one. */
export const joinSounds = (sounds) => sounds.map((sound, at) => (at ? sound.replace(/^a/, '') : sound)).join('');

/** Equal for texts that sound alike in either script: 'Puran Poli', 'puranpoli' and 'पुरणपोळी'. */
export const soundKey = (text) => joinSounds(plainWords(text).map(wordSound));

const UNSPOKEN_IN_ENGLISH = [
    [/aw(?![aeiou])/g, 'o'],
    [/igh/g, 'i'],
    [/tion/g, 'shan'],
    [/ture/g, 'char'],
    [/que/g, 'kve'],
    [/dge/g, 'j'],
    [/tch/g, 'ch'],
];

const ENGLISH_SPELLING = /[ॅॉँॲऑ]|^व्ह|c(?!h)|ll$|ea|oa|o[iu]|igh|aw(?![aeiou])/;

/**
 * A word's consonants, for English words whose vowels Marathi writes as they are heard: hall is हॉल, rice is राईस.
 * `telling` is false where so few consonants would fit many unrelated Marathi words (काळे, कोळी, केळी).
 */
export const wordOutline = remembering((word) => {
    const outline = wordSound(applying(UNSPOKEN_IN_ENGLISH, word))
        .replace(/^[aeiou]/, '_')
        .replace(/[eiou]/g, '')
        .replace(/(?!^)j/g, 'g');
    return { outline, telling: outline.length >= (ENGLISH_SPELLING.test(word) ? 2 : 3) };
});
