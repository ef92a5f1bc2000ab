import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readServerOrigin } from './serverOrigin.js';

test('an address is read as people type or paste it', () => {
    for (const typed of [
        'books12.example.in',
        ' Books१२. Example. in ',
        'HTTPS://books12.example.in/',
        'https//books12.example.in',
        'https:/books12.example.in:443',
        '\u200ehttps://books12.example.in./sign-in?from=chat',
    ])
        assert.deepEqual(readServerOrigin(typed), { origin: 'https://books12.example.in' }, typed);
    assert.deepEqual(readServerOrigin('192.0.2.7:8443'), { origin: 'https://192.0.2.7:8443' });
});

test('plain HTTP and what is no address are refused', () => {
    assert.deepEqual(readServerOrigin('http://example.in'), { error: 'insecure_server' });
    for (const typed of ['', 'books', 'asha@example.in', 'https://a.in@b.in', 'ftp://example.in', 'example.in:99999'])
        assert.deepEqual(readServerOrigin(typed), { error: 'invalid_server' }, typed);
});
