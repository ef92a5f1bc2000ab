import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { change, create } from '../testing/changes.js';
import { spawnServer } from '../testing/serverProcess.js';
import { emptyDatabase, newOwner } from '../testing/testServer.js';

const listOf = (count, entry) => `[${Array(count).fill(entry).join()}]`;
const withWrites = (writes) => `{"id":"${randomUUID()}","updated_at":"2027-01-01T00:00:00Z","writes":${writes}}`;
const manyKeys = Array.from({ length: 450_000 }, (_, at) => `"${at.toString(36)}":0`).join();

const CROWDED = [
    ['/sync', `{"changes":${listOf(1_600_000, '{}')}}`, 'too_many_changes'],
    ['/sync', `{"changes":${listOf(2_400_000, '0')}}`, 'too_many_changes'],
    ['/sync', `{"changes":[${withWrites(listOf(1_600_000, '{}'))}]}`, 'request_too_large'],
    ['/sync', `{"changes":[${withWrites(listOf(2_400_000, '0'))}]}`, 'request_too_large'],
    ['/sync', `{"changes":${listOf(190, withWrites(listOf(2000, '0')))}}`, 'bad_request'],
    [
        '/sync',
        `{"changes":[${withWrites(`[{"table":"vendor","id":"${randomUUID()}","fields":{${manyKeys}}}]`)}]}`,
        'request_too_large',
    ],
    ['/sync', '['.repeat(2_400_000) + ']'.repeat(2_400_000), 'bad_request'],
    ...['/auth/login', '/auth/signup', '/auth/recover', '/auth/standing', '/account/password'].flatMap((route) => [
        [route, '['.repeat(20_000), 'request_too_large'],
        [route, '['.repeat(4000) + ']'.repeat(4000), 'bad_request'],
    ]),
];

it('refuses crowded and deep bodies within a small heap', { timeout: 120_000 }, async (test) => {
    const env = { ...(await emptyDatabase(test)), NODE_OPTIONS: '--max-old-space-size=160' };
    const server = await spawnServer(test, env);
    const owner = await newOwner(server);
    for (const [route, text, error] of CROWDED) {
        const { body } = await owner.send('POST', route, text);
        assert.equal(body.error ?? body.results[0].error, error, `${route} ${text.slice(0, 120)}`);
    }
    const brackets = create('vendor', { name: '\\"[{,'.repeat(40), supplies: '[,'.repeat(1000) });
    assert.deepEqual(await owner.outcomes(change(1, brackets)), [200]);
    await server.stop('SIGTERM');
});
