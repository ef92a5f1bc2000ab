import { visibleText } from '../values/digits.js';
import { readPhone } from '../values/phone.js';
import { standardText } from '../values/standardText.js';
import { readNumber } from '../values/typedNumber.js';
import { checkValue } from './checkWrite.js';

function readPhoneField(text) {
    const value = readPhone(text);
    return value ? { value } : { error: 'invalid_phone' };
}

// The kinds that are typed as text. The others come from pickers and switches, as they are stored.
const READERS = {
    text: (text) => ({ value: standardText(text.trim()) }),
    phone: readPhoneField,
    money: readNumber,
    quantity: readNumber,
    whole: readNumber,
};

function readField(field, typed) {
    const isBlank = visibleText(String(typed ?? '')).trim() === '';
    const read = isBlank ? { value: null } : (READERS[field.kind]?.(String(typed), field.kind) ?? { value: typed });
    if (read.error) return read;
    const value = (read.value && field.tidy ? field.tidy(read.value) : read.value) ?? field.fallback ?? null;
    const error = checkValue(field, value);
    if (error === 'too_long') return { error, values: { max: field.max } };
    if (error === 'too_small' || error === 'too_large') return { error, values: { min: field.min, max: field.max } };
    return error ? { error } : { value };
}

/**
 * Turns what a form holds into stored values. A blank becomes the field's fallback, else null.
 * Returns `{ values, errors }`; a field that cannot be read is in `errors` as `{ code, values }` and not in `values`.
 */
export function readForm(fields, typed) {
    const form = { values: {}, errors: {} };
    for (const [name, field] of Object.entries(fields)) {
        const { value, error, values } = readField(field, typed[name]);
        if (error) form.errors[name] = { code: error, values };
        else form.values[name] = value;
    }
    return form;
}

function typedValue(field, stored) {
    const value = stored ?? field.fallback ?? null;
    if (value === null || (value === 0 && field.fallback === 0)) return '';
    if (field.kind === 'money' && !Number.isInteger(value)) return value.toFixed(2);
    return READERS[field.kind] ? String(value) : value;
}

/** What a form starts with for a record, or for a new one. `readForm` reads it back unchanged. */
export const typedFrom = (fields, record) =>
    Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, typedValue(field, record?.[name])]));
