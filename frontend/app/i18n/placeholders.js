import { latinDigits } from '@catering/domain/values/digits.js';

/** `{{name}}` or `{{name, format}}`. */
export const PLACEHOLDER = /\{\{\s*(\w+)\s*(?:,\s*(\w+)\s*)?\}\}/g;

/**
 * Fills a sentence in one pass. i18next's own interpolator searches the text that it has already filled, so a
 * customer named `{{amount, money}}` would swallow the amount.
 */
export function fillPlaceholders(sentence, values, format) {
    return format.digits(sentence).replace(PLACEHOLDER, (_, writtenName, formatName) => {
        const value = values[latinDigits(writtenName)] ?? '';
        if (value === '') return '';
        if (formatName) return format[formatName](value);
        return typeof value === 'number' ? format.digits(value) : value;
    });
}
