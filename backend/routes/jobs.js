import * as v from 'valibot';
import { UNITS } from '#domain/records/choices.js';
import { isUuid, name, quantity, uuidSchema, whole } from '#domain/records/fields.js';
import { startJobService } from '../services/ai/jobs/jobService.js';
import ApiError from '../services/ApiError.js';
import { readInput } from '../services/readInput.js';

const MOST_DISHES = 500;
const MOST_LINES = 2000;
const MOST_PLATES = 10_000_000;
// The longest kirana list, with names of a usual length in both scripts.
const MOST_BYTES = 512 * 1024;

const listOf = (entry, most) => v.optional(v.pipe(v.custom(Array.isArray), v.maxLength(most), v.array(entry)), []);

const hasName = ({ name_en, name_mr }) => Boolean(name_en?.trim() || name_mr?.trim());

const named = (shape) =>
    v.pipe(
        v.object({ name_en: v.nullish(name().schema), name_mr: v.nullish(name().schema), ...shape }),
        v.forward(v.check(hasName), ['name_en']),
    );

const dish = { veg: v.nullish(v.boolean()) };
const missingDish = named({ ...dish, id: name().schema, plates: whole(0, MOST_PLATES).schema });
const kiranaLine = named({
    id: name().schema,
    unit: v.picklist(UNITS),
    qty: quantity().schema,
    spare: v.optional(quantity().schema),
});

const jobBody = v.variant('kind', [
    v.object({ kind: v.literal('menu_upload'), input_key: uuidSchema }),
    v.object({ kind: v.literal('ingredients'), input_key: v.nullish(uuidSchema), payload: named(dish) }),
    v.object({
        kind: v.literal('kirana'),
        input_key: v.nullish(uuidSchema),
        payload: v.object({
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
        if (!isUuid(id)) throw new ApiError('not_found');
        return jobs.read(ownerId, id);
    });
}
