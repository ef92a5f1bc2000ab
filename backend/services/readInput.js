import { safeParse } from 'valibot';
import ApiError from './ApiError.js';

/** What a schema makes of a client's input; input of another shape is refused, naming the first field at fault. */
export function readInput(schema, input) {
    const { output, issues } = safeParse(schema, input, { abortEarly: true });
    if (!issues) return output;
    throw new ApiError('bad_request', issues[0].path?.findLast(({ key }) => typeof key === 'string')?.key);
}
