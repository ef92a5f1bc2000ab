import { writeHeartbeat } from '../database/installation.js';

// Anyone may ask, and each write waits for the disk.
const TRUSTED_MS = 1000;

/** Gives a function that rejects while the database cannot be written. */
export function healthCheck(sql) {
    let last = null;
    return () => {
        if (!last || performance.now() - last.at > TRUSTED_MS)
            last = { at: performance.now(), written: writeHeartbeat(sql, Date.now()) };
        return last.written;
    };
}
