import * as v from 'valibot';
import { LIMITS } from '../values/limits.js';
import { required } from './fields.js';

const EMAIL_SHAPE = /^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@\p{C}]+$/u;

export const EMAIL = required({
    kind: 'text',
    schema: v.message(v.pipe(v.string(), v.maxLength(254), v.regex(EMAIL_SHAPE)), 'invalid_email'),
});

export const PASSWORD = required({ kind: 'password', schema: v.string() });

export const NEW_PASSWORD = {
    ...PASSWORD,
    schema: v.pipe(
        v.string(),
        v.minLength(LIMITS.passwordMin, 'password_too_short'),
        v.maxLength(LIMITS.passwordMax, 'password_too_long'),
    ),
};
