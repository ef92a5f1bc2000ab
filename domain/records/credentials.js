import { z } from 'zod';
import { LIMITS } from '../values/limits.js';
import { required } from './fields.js';

const EMAIL_SHAPE = /^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@\p{C}]+$/u;

export const EMAIL = required({
    kind: 'text',
    schema: z.string().max(254, 'invalid_email').regex(EMAIL_SHAPE, 'invalid_email'),
});

export const PASSWORD = required({ kind: 'password', schema: z.string() });

export const NEW_PASSWORD = {
    ...PASSWORD,
    schema: z.string().min(LIMITS.passwordMin, 'password_too_short').max(LIMITS.passwordMax, 'password_too_long'),
};
