import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { change, vendor } from './testing/changes.js';
import { call, newOwner, scratchFolder, startTestServer } from './testing/testServer.js';

it('serves the web app on every app link, and JSON errors on the API', async (test) => {
    const webDir = scratchFolder(test);
    const bundle = `index-${'a1'.repeat(16)}.js`;
    writeFileSync(path.join(webDir, 'index.html'), '<p>app</p>');
    writeFileSync(path.join(webDir, bundle), '// code\n'.repeat(500));
    writeFileSync(path.join(webDir, `${bundle}.br`), brotliCompressSync('// packed'));
    const server = await startTestServer({ webDir });
    test.after(server.close);

    for (const link of ['/', '/bookings/new', '/kirana?from=1.5']) {
        const page = await fetch(server.url + link);
        assert.deepEqual([await page.text(), page.headers.get('cache-control')], ['<p>app</p>', 'no-cache']);
        assert.match(page.headers.get('content-security-policy'), /default-src 'self'/);
        assert.equal(page.headers.get('access-control-allow-origin'), null);
    }
    for (const [encoding, text] of Object.entries({ br: '// packed', gzip: '// code\n'.repeat(500) })) {
        const script = await fetch(`${server.url}/${bundle}`, { headers: { 'accept-encoding': encoding } });
        assert.deepEqual([script.headers.get('content-encoding'), await script.text()], [encoding, text]);
        assert.match(script.headers.get('cache-control'), /immutable/);
        assert.match(script.headers.get('content-type'), /javascript/);
    }
    for (const missing of ['/auth/nothing', '/sync/x', '/old.js']) {
        assert.deepEqual(await call(server, 'GET', missing), { status: 404, body: { error: 'not_found' } });
    }
    assert.deepEqual(await call(server, 'GET', '/%zz'), { status: 400, body: { error: 'bad_request' } });
    assert.ok(Date.parse((await fetch(`${server.url}/health`)).headers.get('date')));
});

it('has a stand-in that fails or delays until it is healed', async (test) => {
    const server = await startTestServer();
    test.after(server.close);
    const owner = await newOwner(server);
    server.fail(503);
    assert.equal((await owner.send('POST', '/sync', { changes: [change(1, vendor())] })).status, 503);
    server.fail('dropRequest');
    await assert.rejects(owner.push(change(1, vendor())));
    server.heal();
    server.delay(60_000);
    await assert.rejects(fetch(`${server.url}/health`, { signal: AbortSignal.timeout(50) }), { name: 'TimeoutError' });
    server.heal();
    assert.deepEqual((await owner.pull()).records, {});
});
