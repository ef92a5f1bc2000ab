import ApiError from './ApiError.js';

/** What a zod schema makes of a client's input; input of another shape is refused, naming the field at fault. */
export function readInput(schema, input) {
    const { data, error } = schema.safeParse(input);
    if (!error) return data;
    const field = error.issues[0].path.findLast((step) => typeof step === 'string');
    throw new ApiError('bad_request', field);
}
