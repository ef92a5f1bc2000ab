import { hasDevanagari } from '../plainText.js';
import { entriesOf } from './vocabulary.js';

const capitalised = (word) => word.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());

/**
 * A name as the other language writes it: 'Shev Bhaji' gives शेव भाजी, and back. It is a guess, to be offered.
 * `table` is what it names: an 'ingredient' or a 'category' is translated where a dish is only spelt.
 */
export function otherName(text, table = 'menu_item') {
    const language = hasDevanagari(text) ? 'en' : 'mr';
    return text.trim().replace(/[\p{L}\p{M}]+/gu, (word) => capitalised(entriesOf(word)[0]?.[language][0] ?? word));
}
