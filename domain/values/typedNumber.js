import { plainTyping } from './digits.js';

const PLACES = { whole: 0, money: 2, quantity: 3 };

const RUPEES = '(?:₹|(?:rupees|rs|inr|रुपये|रु|रू)\\.?)';
const RUPEES_BEFORE = new RegExp(`^([+-]?) ?${RUPEES} ?`, 'i');
const RUPEES_AFTER = new RegExp(` ?(?:/[-=]?)? ?${RUPEES}?$`, 'i');

const NUMBER = /^(?:([+-]) ?)?([\d, ]*)(?:\.(\d*))?$/;

// Ungrouped, or grouped as 1,25,000 or as 125,000. A comma anywhere else may be meant as a decimal point.
const WELL_GROUPED = /^(?:\d*|[1-9]\d?(?:[, ]\d\d)*[, ]\d{3}|[1-9]\d{0,2}(?:[, ]\d{3})+)$/;

/**
 * Reads a number as people type or paste it; `kind` is 'money', 'quantity' or 'whole'.
 * Returns `{ value }`, with null for a blank, or `{ error }` with a code. It never guesses.
 */
export function readNumber(text, kind) {
    const typed = plainTyping(text);
    if (!typed) return { value: null };
    const bare = kind === 'money' ? typed.replace(RUPEES_BEFORE, '$1').replace(RUPEES_AFTER, '') : typed;
    const [, sign, whole, fraction = ''] = NUMBER.exec(bare) ?? [];
    if (whole === undefined || !/\d/.test(bare)) return { error: 'not_a_number' };
    if (!WELL_GROUPED.test(whole)) return { error: 'unclear_grouping' };
    if (fraction.length > PLACES[kind]) {
        if (kind !== 'whole') return { error: 'too_many_decimals' };
        // 350.0 is 350, but 1.000 may be meant as a thousand.
        if (!/^00?$/.test(fraction)) return { error: 'not_whole' };
    }
    // Hundreds of digits read as Infinity, which a range check would not call too large.
    const size = Math.min(Number(`0${whole.replace(/\D/g, '')}.${fraction}`), Number.MAX_SAFE_INTEGER);
    return { value: sign === '-' ? 0 - size : size };
}
