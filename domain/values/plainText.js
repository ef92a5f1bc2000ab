import { latinDigits, visibleText } from './digits.js';
import { standardText } from './standardText.js';

// Accents, apostrophes and the nukta, which also makes the eyelash ra (ऱ्) a plain one.
const UNHEARD = /[\u0300-\u036f\u093c'’]/g;

const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N}]+/u;

export const hasDevanagari = (text) => /[\u0900-\u0963\u0972]/.test(text);

/** Lower-case words with Latin digits, the same however a keyboard encoded them. Vowel signs stay: काळे is not काळा. */
export const plainWords = (text) =>
    latinDigits(standardText(visibleText(text)).normalize('NFKD').toLowerCase().replace(UNHEARD, ''))
        .split(BETWEEN_WORDS)
        .filter(Boolean);

/** The same, written as one word. */
export const plainLetters = (text) => plainWords(text).join('');

// Marathi speech has one i and one u, so people write either length; and a nasal is written as a dot or as a half letter.
const FREE_SPELLINGS = { 'ी': 'ि', 'ू': 'ु', ई: 'इ', ऊ: 'उ' };
const FREELY_SPELT = /[ीूईऊ]|ङ्(?=[क-घ])|ञ्(?=[च-झ])|ण्(?=[ट-ढ])|न्(?=[ट-ढत-ध])|म्(?=[प-भ])/g;

/** One of `plainWords` without the differences that never make another word: तूप is तुप, and कान्दा is कांदा. */
export const oneSpelling = (word) => word.replace(FREELY_SPELT, (found) => FREE_SPELLINGS[found] ?? 'ं');
