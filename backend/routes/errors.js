import ApiError from '../services/ApiError.js';

const CODE_OF_STATUS = { 404: 'not_found', 413: 'request_too_large', 415: 'unsupported_type' };

function asApiError(fault, request) {
    if (fault instanceof ApiError) return fault;
    if (fault.statusCode >= 400 && fault.statusCode < 500) {
        return new ApiError(CODE_OF_STATUS[fault.statusCode] ?? 'bad_request');
    }
    // Only the stack: a database error's other properties can quote the row.
    request.log.error({ route: request.routeOptions.url, stack: fault.stack }, 'request failed');
    return new ApiError('server_error');
}

/** Answers any fault as `{ error, field? }`. */
export function replyWithError(fault, request, reply) {
    const { status, body } = asApiError(fault, request);
    return reply.code(status).send(body);
}
