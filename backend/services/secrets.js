import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { devanagariDigits, latinDigits } from '#domain/values/digits.js';

// One of OWASP's equal-strength settings. Its 32 MB go back to the system; a smaller block would stay with each thread.
const PASSWORD_COST = { N: 2 ** 15, r: 8, p: 3 };
const MOST_BYTES = 64 * 1024 * 1024;
const KEY_BYTES = 32;
const twoAtATime = pLimit(2);

// Crockford's base 32, which has no letter that reads as a digit.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 20;

// Two keyboards can encode the same Marathi word differently.
const deriveKey = (password, salt, cost) =>
    twoAtATime(promisify(scrypt), password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: MOST_BYTES });

// Under this scheme a password's digits are made Latin first. Under plain `scrypt` they were hashed as typed.
const SCHEME = 'scrypt-latin';

/** A hash that carries its own salt and cost, so that the cost can rise later. */
export async function hashPassword(password, cost = PASSWORD_COST) {
    const salt = randomBytes(16).toString('base64url');
    const key = await deriveKey(latinDigits(password), salt, cost);
    return [SCHEME, cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
}

export async function matchesPassword(password, hash) {
    const [scheme, N, r, p, salt, key] = hash.split('$');
    const latin = latinDigits(password);
    for (const spelling of new Set(scheme === SCHEME ? [latin] : [password, latin, devanagariDigits(password)])) {
        const derived = await deriveKey(spelling, salt, { N: Number(N), r: Number(r), p: Number(p) });
        if (timingSafeEqual(derived, Buffer.from(key, 'base64url'))) return true;
    }
    return false;
}

export const newToken = () => randomBytes(32).toString('base64url');

/** Tokens and recovery codes are too random to guess, so a fast hash protects them. */
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** 100 random bits, as `7KQ2-M9XD-…`. */
export function newRecoveryCode() {
    const letters = Array.from(randomBytes(CODE_LENGTH), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]);
    return letters.join('').match(/.{4}/g).join('-');
}

/** The same hash however the code was copied from paper: any case, any separators, O for 0, I or L for 1. */
export function hashRecoveryCode(typed) {
    const letters = latinDigits(typed)
        .toUpperCase()
        .replace(/[^0-9A-Z]/g, '');
    return hashToken(letters.replaceAll('O', '0').replace(/[IL]/g, '1'));
}
