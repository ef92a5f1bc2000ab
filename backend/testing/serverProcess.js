import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ENTRY = fileURLToPath(new URL('../server.js', import.meta.url));

// Away from the checkout, whose .env could name a real database.
const cwd = tmpdir();

/** The real command in a process of its own: `{ url, child, output(), stop(signal) }`. */
export async function spawnServer(test, env) {
    const child = spawn(process.execPath, [ENTRY], { cwd, env: { PORT: '0', ...env } });
    test.after(() => child.kill('SIGKILL'));
    const exited = once(child, 'exit');
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    await Promise.race([once(child.stdout, 'data'), exited]);
    const url = /https?:\/\/\S+/.exec(output)?.[0];
    if (!url) throw new Error(output);
    const stop = async (signal) => child.kill(signal) && (await exited)[0];
    return { url, child, output: () => output, stop };
}

/** Runs an operator's command, and resolves to what it printed. */
export const operate = async (env, ...words) =>
    (await promisify(execFile)(process.execPath, [ENTRY, ...words], { cwd, env })).stdout;
