import { checkValue } from '#domain/records/checkWrite.js';
import { EMAIL, NEW_PASSWORD } from '#domain/records/credentials.js';
import ApiError from './ApiError.js';

const storedForm = (email) => email.trim().toLowerCase();

/** An email as it is stored, or undefined when no account could have it. */
export const readEmail = (typed) => (checkValue(EMAIL, storedForm(typed)) ? undefined : storedForm(typed));

export function checkCredentials({ email, password }) {
    if (!readEmail(email)) throw new ApiError('invalid_email', 'email');
    const fault = checkValue(NEW_PASSWORD, password);
    if (fault) throw new ApiError(fault, 'password');
}
