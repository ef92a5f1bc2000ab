#!/usr/bin/env node
import closeWithGrace from 'close-with-grace';
import { readSettings } from './settings.js';
import { startServer } from './startServer.js';

try {
    const server = await startServer(readSettings(process.env));
    closeWithGrace(async ({ err: fault }) => {
        if (fault) console.error(fault.stack);
        await server.close();
    });
    console.log(`Catering Business Manager is running at ${server.url}`);
} catch (fault) {
    console.error(`The server could not start: ${fault.message || fault.code}`);
    process.exitCode = 1;
}
