#!/usr/bin/env node
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import closeWithGrace from 'close-with-grace';
import { readSettings } from './settings.js';

// Node sizes its heap by the machine, and on a large one lets garbage grow to several times the 25 MB that is alive.
// The server runs in a worker since that can be given a small machine's limits.
const resourceLimits = { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 1024 };

async function serve(settings) {
    const thread = new Worker(new URL('./serverThread.js', import.meta.url), { workerData: settings, resourceLimits });
    const ended = new Promise((resolve) => thread.once('exit', resolve));
    const [url] = await once(thread, 'message');
    closeWithGrace(async ({ err: fault }) => {
        if (fault) console.error(fault.stack);
        thread.postMessage('close');
        await ended;
    });
    return `Catering Business Manager is running at ${url}`;
}

async function operate(words, settings) {
    const { runOperatorCommand } = await import('./operatorCommands.js');
    return runOperatorCommand(words, settings);
}

const words = process.argv.slice(2);
try {
    if (existsSync('.env')) process.loadEnvFile();
    const settings = readSettings(process.env);
    console.log(await (words.length > 0 ? operate(words, settings) : serve(settings)));
} catch (fault) {
    console.error(`${words.length > 0 ? '' : 'The server could not start: '}${fault.message || fault.code}`);
    process.exitCode = 1;
}
