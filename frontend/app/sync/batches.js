import { jsonBytes } from '@catering/domain/records/changeSize.js';
import { LIMITS } from '@catering/domain/values/limits.js';

// Far below the server's limit, so that a batch gets through a weak network before the request times out.
export const BATCH_BYTES = 256 * 1024;
export const FEWEST_BATCH_BYTES = 16 * 1024;

/** The first changes, as the server takes them, that fit one push. A larger change goes alone. */
export function firstBatch(changes, mostBytes) {
    let batch = changes
        .slice(0, LIMITS.changesPerPush)
        .map(({ id, updated_at, writes, sent_back }) => ({ id, updated_at, writes, sent_back }));
    for (let bytes; batch.length > 1 && (bytes = jsonBytes(batch)) > mostBytes;)
        batch = batch.slice(0, Math.max(1, Math.floor((batch.length * mostBytes) / bytes)));
    return batch;
}
