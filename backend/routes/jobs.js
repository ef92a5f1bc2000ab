import { z } from 'zod';
import { UNITS } from '#domain/records/choices.js';
import { name, quantity, uuidSchema } from '#domain/records/fields.js';
import { startJobService } from '../services/ai/jobs/jobService.js';
import ApiError from '../services/ApiError.js';
import { readInput } from '../services/readInput.js';

const MOST_DISHES = 500;
const MOST_LINES = 2000;
const MOST_PLATES = 10_000_000;
// The longest kirana list, with names of a usual length in both scripts.
const MOST_BYTES = 512 * 1024;

const listOf = (entry, most) => z.array(z.unknown()).max(most).pipe(z.array(entry)).default([]);

const named = (shape) =>
    z
        .object({ name_en: name().schema.nullish(), name_mr: name().schema.nullish(), ...shape })
        .refine(({ name_en, name_mr }) => name_en?.trim() || name_mr?.trim(), { path: ['name_en'] });

const dish = { veg: z.boolean().nullish() };
const missingDish = named({ ...dish, id: name().schema, plates: z.int().min(0).max(MOST_PLATES) });
const kiranaLine = named({
    id: name().schema,
    unit: z.enum(UNITS),
    qty: quantity().schema,
    spare: quantity().schema.optional(),
});

const jobBody = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('menu_upload'), input_key: uuidSchema }),
    z.object({ kind: z.literal('ingredients'), input_key: uuidSchema.nullish(), payload: named(dish) }),
    z.object({
        kind: z.literal('kirana'),
        input_key: uuidSchema.nullish(),
        payload: z.object({
            missing: listOf(missingDish, MOST_DISHES),
            lines: listOf(kiranaLine, MOST_LINES),
        }),
    }),
]);

export default async function jobRoutes(app, { database, settings }) {
    const jobs = await startJobService(database.sql, settings, (fault) =>
        app.log.error({ stack: fault.stack }, 'background work failed'),
    );
    app.addHook('onClose', () => jobs.close());

    app.post('/ai/jobs', { bodyLimit: MOST_BYTES }, async (request, reply) => {
        const job = await jobs.submit(request.ownerId, readInput(jobBody, request.body));
        return reply.code(202).send(job);
    });

    app.get('/ai/jobs/:id', async ({ ownerId, params: { id } }) => {
        if (!uuidSchema.safeParse(id).success) throw new ApiError('not_found');
        return jobs.read(ownerId, id);
    });
}
