import { toWords as englishWords } from 'to-words/en-IN';
import { toWords as marathiWords } from 'to-words/mr-IN';
import en from './en/index.js';
import mr from './mr/index.js';

const oneOrOther = (count) => (count === 1 ? 'one' : 'other');

const spellInEnglish = (number) => englishWords(number);

// एकशे is only said before more words (एकशे दहा).
const spellInMarathi = (number) => (number === 100 ? 'शंभर' : marathiWords(number));

/** What each language brings. Plural rules are ours because Hermes has no Intl.PluralRules. */
export const LANGUAGE_PACKS = {
    en: { strings: en, pluralForm: oneOrOther, spellNumber: spellInEnglish, digits: ['latin'] },
    mr: { strings: mr, pluralForm: oneOrOther, spellNumber: spellInMarathi, digits: ['latin', 'devanagari'] },
};
