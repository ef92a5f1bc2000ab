import { fork } from 'node:child_process';
import JobFailure from './JobFailure.js';

const CHILD = new URL('./child.js', import.meta.url);

/** Runs an engine in a process of its own, and settles once that process is gone and its memory is free. */
export function runInChild(engine, input, { signal, onProgress }) {
    return new Promise((resolve, reject) => {
        signal.throwIfAborted();
        const child = fork(CHILD, [String(process.pid)], {
            execArgv: [],
            serialization: 'advanced',
            stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        });
        const stop = () => child.kill('SIGKILL');
        let outcome;
        signal.addEventListener('abort', stop);
        child.on('error', reject);
        child.on('message', (message) => {
            if ('progress' in message) return onProgress(message.progress);
            outcome = message;
            stop();
        });
        child.on('close', (status, killedBy) => {
            if (signal.aborted) reject(signal.reason);
            else if (!outcome) reject(new Error(`A job's process ended with ${killedBy ?? status}`));
            else if (outcome.code) reject(new JobFailure(outcome.code));
            else if (outcome.stack) reject(Object.assign(new Error(), { stack: outcome.stack }));
            else resolve(outcome.result);
        });
        // A process that dies before it reads its input is reported on `close`.
        child.send({ engine: String(engine), input }, () => {});
    });
}
