// Runs the server on the settings in `workerData`. It says its address, and closes when it is sent any message.
import { once } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { startServer } from './startServer.js';

const server = await startServer(workerData);
parentPort.postMessage(server.url);
await once(parentPort, 'message');
await server.close();
// In a worker this ends only the thread, and passes on what it has still to print.
process.exit();
