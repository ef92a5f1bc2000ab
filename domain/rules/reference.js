import { remembering } from '../values/caches.js';

// No vowels, so that it never spells a word, and few letters that sound alike on a phone line.
const LETTERS = 'BCFHJKLMQRTWXYZ';

// The largest prime below 15³ × 10,000, the number of references that there are.
const MODULUS = 33_749_987;

/** A short name for a booking, occasion or payment, like 'KTM-4827'. Every phone makes the same one from the id. */
export const referenceOf = remembering((id) => {
    const signs = id.toLowerCase();
    let number = 0;
    for (let at = 0; at < signs.length; at++) number = (number * 65_599 + signs.charCodeAt(at)) % MODULUS;
    const letter = (place) => LETTERS[Math.floor(number / 10_000 / LETTERS.length ** place) % LETTERS.length];
    return `${letter(2)}${letter(1)}${letter(0)}-${String(number % 10_000).padStart(4, '0')}`;
});
