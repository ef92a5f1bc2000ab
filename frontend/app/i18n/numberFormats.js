import { devanagariDigits } from '@catering/domain/values/digits.js';
import { asSpoken } from '@catering/domain/values/units.js';

const MINUS = '−';
const LEAST_PLACES = { kg: 1, L: 1 };

const DIGIT_WRITERS = {
    latin: (text) => String(text),
    devanagari: (text) => devanagariDigits(String(text)),
};

const groupInLakhs = (whole) => whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ',');

/** Amounts, counts, quantities and phones, the Indian way on every platform. */
export function numberFormats({ t, spellNumber, digits: digitKind, currencySymbol }) {
    const digits = DIGIT_WRITERS[digitKind];
    const currency = (sign) => (sign === 'Rs.' ? t('format.rupeeLetters') : sign);
    const symbol = () => currency(currencySymbol) + (currencySymbol === 'Rs.' ? '\u00a0' : '');

    function decimal(value, { most, least = 0, prefix = '' }) {
        const [whole, fraction = ''] = Math.abs(value).toFixed(most).split('.');
        const places = fraction.replace(/0+$/, '').padEnd(least, '0');
        const sign = value < 0 && /[1-9]/.test(whole + fraction) ? MINUS : '';
        return sign + prefix + digits(groupInLakhs(whole) + (places && `.${places}`));
    }

    function money(amount) {
        const hasPaise = !amount.toFixed(2).endsWith('.00');
        return decimal(amount, { most: 2, least: hasPaise ? 2 : 0, prefix: symbol() });
    }

    function moneyInWords(amount) {
        const [rupees, paise] = Math.abs(amount).toFixed(2).split('.').map(Number);
        const spell = (key, count) => t(key, { count, words: spellNumber(count) });
        const words = list([
            (rupees > 0 || paise === 0) && spell('format.rupeesInWords', rupees),
            paise > 0 && spell('format.paiseInWords', paise),
        ]);
        return t(amount < 0 ? 'format.minusAmountInWords' : 'format.amountInWords', { words });
    }

    function list(texts) {
        const present = texts.filter(Boolean);
        if (present.length < 2) return present.join('');
        return t('format.list', { others: present.slice(0, -1).join(', '), last: present[present.length - 1] });
    }

    const unit = (name) => t(`unit.${name}`);

    function quantity(value, kept) {
        const [spoken, name] = asSpoken(value, kept);
        return `${decimal(spoken, { most: 3, least: LEAST_PLACES[name] })} ${unit(name)}`;
    }

    return {
        digits,
        currency,
        money,
        moneyInWords,
        list,
        unit,
        number: (value) => decimal(value, { most: 3 }),
        quantity,
        phone: (number) => digits(number.replace(/^(\d{5})(\d{5})$/, '$1 $2')),
    };
}
