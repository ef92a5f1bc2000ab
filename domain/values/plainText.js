import { latinDigits } from './digits.js';

// Accents, the nukta and invisible joiners. Without them the eyelash ra's two encodings (ऱ्, and र् + ZWJ) are one.
const UNHEARD = /[\u0300-\u036f\u093c\u200b-\u200f\u2060'’]/g;

const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N}]+/u;

/** Lower-case words with Latin digits, the same however a keyboard encoded them. Vowel signs stay: काळे is not काळा. */
export const plainWords = (text) =>
    latinDigits(text.normalize('NFKD').toLowerCase().replace(UNHEARD, ''))
        .replace(/अॅ|ॲ/g, 'ऍ')
        .replace(/अॉ|आॅ/g, 'ऑ')
        .replace(/ाॅ/g, 'ॉ')
        .split(BETWEEN_WORDS)
        .filter(Boolean);

/** The same, written as one word. */
export const plainLetters = (text) => plainWords(text).join('');
