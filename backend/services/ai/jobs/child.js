// One job's process. It gets an engine and its input, and answers with progress and then one outcome.
import { constants, getPriority, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';

const EXPECTED = ['could_not_read_menu', 'unknown_dish', 'marked_veg'];

process.once('message', async ({ engine, input }) => {
    // Sync comes first when they share a core.
    setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
    new Worker(new URL('./watchServer.js', import.meta.url), { workerData: Number(process.argv[2]) });
    try {
        const { default: run } = await import(engine);
        process.send({ result: await run(input, { onProgress: (progress) => process.send({ progress }) }) });
    } catch (fault) {
        process.send(EXPECTED.includes(fault.code) ? { code: fault.code } : { stack: fault.stack ?? String(fault) });
    }
});
