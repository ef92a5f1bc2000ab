import { ToWords } from 'to-words';
import en from './en/index.js';
import mr from './mr/index.js';

const oneOrOther = (count) => (count === 1 ? 'one' : 'other');

/** What each language brings. Plural rules are ours because Hermes has no Intl.PluralRules. */
export const LANGUAGE_PACKS = {
    en: { strings: en, pluralForm: oneOrOther, speller: new ToWords({ localeCode: 'en-IN' }) },
    mr: { strings: mr, pluralForm: oneOrOther, speller: new ToWords({ localeCode: 'mr-IN' }) },
};
