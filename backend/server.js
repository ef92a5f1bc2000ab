#!/usr/bin/env node
import { existsSync } from 'node:fs';
import closeWithGrace from 'close-with-grace';
import { runOperatorCommand } from './operatorCommands.js';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

async function serve(settings) {
    const server = await startServer(settings);
    closeWithGrace(async ({ err: fault }) => {
        if (fault) console.error(fault.stack);
        await server.close();
    });
    return `Catering Business Manager is running at ${server.url}`;
}

const words = process.argv.slice(2);
try {
    if (existsSync('.env')) process.loadEnvFile();
    const settings = readSettings(process.env);
    console.log(await (words.length > 0 ? runOperatorCommand(words, settings) : serve(settings)));
} catch (fault) {
    console.error(`${words.length > 0 ? '' : 'The server could not start: '}${fault.message || fault.code}`);
    process.exitCode = 1;
}
