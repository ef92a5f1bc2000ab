import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { engineFrom } from '../../../../tests/support/engines.js';

// Its connection lasts exactly as long as its process.
const blockingEngine = engineFrom(async (port) => {
    const socket = (await import('node:net')).connect(port, '127.0.0.1');
    await new Promise((resolve) => socket.on('connect', resolve));
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60_000);
});

test('blocked work stops when its server is killed', { timeout: 30_000 }, async (t) => {
    const listener = createServer().listen(0, '127.0.0.1');
    t.after(() => listener.close());
    await once(listener, 'listening');
    const script = `
        import { runInChild } from '${new URL('./runInChild.js', import.meta.url)}';
        await runInChild(${JSON.stringify(blockingEngine)}, ${listener.address().port}, new AbortController());`;
    const server = spawn(process.execPath, ['--input-type=module', '--eval', script]);
    t.after(() => server.kill('SIGKILL'));

    const [connection] = await once(listener, 'connection');
    const closed = new Promise((resolve) =>
        connection
            .on('error', () => {})
            .on('close', resolve)
            .resume(),
    );
    server.kill('SIGKILL');
    await closed;
    assert.ok(connection.destroyed);
});
