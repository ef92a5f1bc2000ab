import { checkValue, faultIn } from '#domain/records/checkWrite.js';
import { EMAIL, NEW_PASSWORD } from '#domain/records/credentials.js';
import { latinDigits } from '#domain/values/digits.js';
import ApiError from './ApiError.js';

const asTyped = (typed) => typed.trim().toLowerCase();

export function readEmail(typed) {
    const email = latinDigits(asTyped(typed));
    return checkValue(EMAIL, email) ? undefined : email;
}

/** What an email may be stored as. Two old accounts can differ only in the script of their digits. */
export const spellingsOf = (typed) => (readEmail(typed) ? new Set([asTyped(typed), readEmail(typed)]) : []);

/** Release 1.1.0 hashed digits as typed. Both pure forms of a password are tried, but a mix such as १2 cannot be guessed. */
export const opensOnlyAsTyped = (password, hash) =>
    hash.startsWith('scrypt$') && /[0-9]/.test(password) && latinDigits(password) !== password;

export function checkNewPassword(password, field) {
    const fault = faultIn(NEW_PASSWORD.schema, password)?.message;
    if (fault) throw new ApiError(fault, field);
}

export function checkCredentials({ email, password }) {
    if (!readEmail(email)) throw new ApiError('invalid_email', 'email');
    checkNewPassword(password, 'password');
}
