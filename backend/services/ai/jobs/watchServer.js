// Ends a job's process when its server has died. It is a thread, because an engine may block the main one.
import { workerData as serverPid } from 'node:worker_threads';

setInterval(() => {
    if (process.ppid !== serverPid) process.kill(process.pid, 'SIGKILL');
}, 250);
