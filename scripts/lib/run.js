import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FRONTEND = path.join(ROOT, 'frontend');

/** Runs Node on `args` with this terminal, and ends this process too if that fails. */
export async function runNode(args, { cwd = ROOT, env = {} } = {}) {
    const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
    // When one of two steps fails, the other must not go on writing over its message.
    process.once('exit', () => child.kill());
    const [status] = await once(child, 'exit');
    if (status !== 0) process.exit(status ?? 1);
}

/** npm's own entry point. Windows cannot start `npm` by name without a shell. */
export function runNpm(args, options) {
    if (!process.env.npm_execpath) throw new Error('Run this through npm, as in "npm start".');
    return runNode([process.env.npm_execpath, ...args], options);
}

export const installedFile = (request) => createRequire(path.join(FRONTEND, 'package.json')).resolve(request);
