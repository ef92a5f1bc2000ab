import { LIMITS } from '#domain/values/limits.js';
import ApiError from './ApiError.js';

export function readEmail(typed) {
    const email = typed.trim().toLowerCase();
    return email.length <= 254 && /^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@\p{C}]+$/u.test(email) ? email : undefined;
}

export function checkCredentials({ email, password }) {
    if (!readEmail(email)) throw new ApiError('invalid_email', 'email');
    if (password.length < LIMITS.passwordMin) throw new ApiError('password_too_short', 'password');
    if (password.length > LIMITS.passwordMax) throw new ApiError('password_too_long', 'password');
}
