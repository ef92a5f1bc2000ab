import pLimit from 'p-limit';
import * as v from 'valibot';
import { timestampSchema, uuidSchema } from '#domain/records/fields.js';
import { LIMITS } from '#domain/values/limits.js';
import { readInput } from '../services/readInput.js';
import { pullPage } from '../services/sync/pull.js';
import { pushChanges } from '../services/sync/push.js';

const countUpTo = (most) => v.pipe(v.string(), v.toNumber(), v.integer(), v.minValue(1), v.maxValue(most));

const heard = v.object({ epoch: v.optional(uuidSchema), seen: v.optional(timestampSchema) });
// Only the id is needed to answer for a change. Any other fault refuses that change alone, so it cannot jam a queue.
const pushBody = v.object({ ...heard.entries, changes: v.array(v.looseObject({ id: uuidSchema })) });
const pullQuery = v.object({
    ...heard.entries,
    since: v.optional(timestampSchema),
    limit: v.optional(countUpTo(LIMITS.recordsPerPage)),
    format: v.optional(countUpTo(Infinity)),
});

const PUSH_LIMITS = {
    bodyLimit: LIMITS.requestBytes,
    config: { longestList: { most: LIMITS.changesPerPush, error: 'too_many_changes' } },
};

// A crowd waits here, where a request holds little memory, rather than halfway through its queries.
const SYNCS_AT_ONCE = 10;

export default async function syncRoutes(app, { database, settings }) {
    const inTurn = pLimit(SYNCS_AT_ONCE);

    app.post('/sync', PUSH_LIMITS, async (request) => {
        const push = readInput(pushBody, request.body);
        return inTurn(pushChanges, database.sql, request.ownerId, push, settings);
    });

    app.get('/sync', async (request, reply) => {
        const query = readInput(pullQuery, request.query);
        const page = await inTurn(pullPage, database.sql, request.ownerId, query);
        return reply.type('application/json; charset=utf-8').send(page);
    });
}
