import { jsonBytes } from '@catering/domain/records/changeSize.js';
import { LIMITS } from '@catering/domain/values/limits.js';

// Far below the server's limit, so that a batch gets through a weak network before the request times out.
const BATCH_BYTES = 256 * 1024;

/** The first changes, as the server takes them, that fit one push. A larger change goes alone. */
export function firstBatch(changes) {
    const batch = [];
    let room = BATCH_BYTES;
    for (const { id, updated_at, writes, sent_back } of changes.slice(0, LIMITS.changesPerPush)) {
        const change = { id, updated_at, writes, sent_back };
        room -= jsonBytes(change) + 1;
        if (room < 0 && batch.length > 0) break;
        batch.push(change);
    }
    return batch;
}
