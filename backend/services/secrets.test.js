import assert from 'node:assert/strict';
import { it } from 'node:test';
import { hashPassword, matchesPassword } from './secrets.js';

it('checks a password at the cost that its hash was made with', async () => {
    const hashes = [await hashPassword('puran-poli'), await hashPassword('puran-poli', { N: 2 ** 14, r: 8, p: 5 })];
    assert.match(hashes[0], /^scrypt-latin\$32768\$8\$3\$/);
    const guesses = hashes.flatMap((hash) => ['puran-poli', 'puran-polo'].map((guess) => matchesPassword(guess, hash)));
    assert.deepEqual(await Promise.all(guesses), [true, false, true, false]);
});
