/** `{{name}}` or `{{name, format}}`. */
export const PLACEHOLDER = /\{\{\s*(\w+)\s*(?:,\s*(\w+)\s*)?\}\}/g;

const PLACEHOLDER_OR_DIGITS = new RegExp(`${PLACEHOLDER.source}|[0-9]+`, 'g');

/**
 * Fills a sentence in one pass, and writes its own numbers in the chosen digits. i18next's interpolator searches the
 * text that it has already filled, so a customer named `{{amount, money}}` would swallow the amount.
 */
export function fillPlaceholders(sentence, values, format) {
    return sentence.replace(PLACEHOLDER_OR_DIGITS, (found, name, formatName) => {
        if (!name) return format.digits(found);
        const value = values[name] ?? '';
        if (formatName) return format[formatName](value);
        return typeof value === 'number' ? format.digits(value) : value;
    });
}
