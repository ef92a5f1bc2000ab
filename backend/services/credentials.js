import { checkValue } from '#domain/records/checkWrite.js';
import { EMAIL, NEW_PASSWORD } from '#domain/records/credentials.js';
import ApiError from './ApiError.js';

export function readEmail(typed) {
    const email = typed.trim().toLowerCase();
    return checkValue(EMAIL, email) ? undefined : email;
}

export function checkNewPassword(password, field) {
    const fault = NEW_PASSWORD.schema.safeParse(password).error?.issues[0].message;
    if (fault) throw new ApiError(fault, field);
}

export function checkCredentials({ email, password }) {
    if (!readEmail(email)) throw new ApiError('invalid_email', 'email');
    checkNewPassword(password, 'password');
}
