import { jsonBytes } from '@catering/domain/records/changeSize.js';
import { LIMITS } from '@catering/domain/values/limits.js';

// Far below the server's limit, so that a batch gets through a weak network before the request times out.
const BATCH_BYTES = 256 * 1024;

/** The changes as the server takes them, in order, in lists that fit one push. A larger change goes alone. */
export function inBatches(changes) {
    const batches = [];
    let room = 0;
    for (const { id, updated_at, writes, sent_back } of changes) {
        const change = { id, updated_at, writes, sent_back };
        const bytes = jsonBytes(change) + 1;
        if (bytes > room || batches[batches.length - 1].length === LIMITS.changesPerPush) {
            batches.push([]);
            room = BATCH_BYTES;
        }
        batches[batches.length - 1].push(change);
        room -= bytes;
    }
    return batches;
}
