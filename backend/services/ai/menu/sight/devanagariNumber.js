// Neither model reads Devanagari digits surely, but they go wrong in different ways.
import { lowest } from '../numbers.js';

// The model writes these two in either script, as they look alike in both.
const digitsIn = (word) => /[\d०-९]+/.exec(word)?.[0].replace(/^2/, '२').replace(/^3/, '३') ?? '';

/** The English model reads १२७ as 926, but it sees how many digits there are, and tells २ from ९ and ३ from २. */
function checkedBy(latin, number) {
    if (!latin) return number;
    if (number.length !== latin.length) return '';
    return [...number].map((digit, at) => ({ '2९': '२', '3२': '३' })[latin[at] + digit] ?? digit).join('');
}

/** The number that at least two of Tesseract's `readings` of one price agree on, in Devanagari digits, if any. */
export function agreedNumber(readings, latin) {
    const sureLatin = latin.confidence > 0.9 ? /\d{2,}/.exec(latin.text)?.[0] : undefined;
    const numbers = readings
        .map((word) => checkedBy(sureLatin, digitsIn(word)))
        .filter((one) => /^[०-९]{2,}$/.test(one));
    const votes = (number) => numbers.filter((other) => other === number).length;
    const leader = lowest(numbers, (number) => -votes(number));
    const isTied = numbers.some((number) => number !== leader && votes(number) === votes(leader));
    return votes(leader) >= 2 && !isTied ? leader : undefined;
}
