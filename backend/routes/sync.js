import pLimit from 'p-limit';
import { z } from 'zod';
import { timestampSchema, uuidSchema } from '#domain/records/fields.js';
import { LIMITS } from '#domain/values/limits.js';
import { readInput } from '../services/readInput.js';
import { pullPage } from '../services/sync/pull.js';
import { pushChanges } from '../services/sync/push.js';

// Only the id is needed to answer for a change. Any other fault refuses that change alone, so it cannot jam a queue.
const pushBody = z.object({ changes: z.array(z.looseObject({ id: uuidSchema })), epoch: uuidSchema.optional() });
const pullQuery = z.object({ since: timestampSchema.optional() });

// A crowd waits here, where a request holds little memory, rather than halfway through its queries.
const SYNCS_AT_ONCE = 10;

export default async function syncRoutes(app, { database, settings }) {
    const inTurn = pLimit(SYNCS_AT_ONCE);

    app.post('/sync', { bodyLimit: LIMITS.requestBytes }, async (request) => {
        const push = readInput(pushBody, request.body);
        return { results: await inTurn(pushChanges, database.sql, request.ownerId, push, settings) };
    });

    app.get('/sync', async (request, reply) => {
        const { since } = readInput(pullQuery, request.query);
        const page = await inTurn(pullPage, database.sql, request.ownerId, since);
        return reply.type('application/json; charset=utf-8').send(page);
    });
}
