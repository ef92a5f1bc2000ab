const STATUS_OF = {
    unauthorized: 401,
    wrong_credentials: 401,
    wrong_recovery_code: 401,
    wrong_password: 403,
    https_required: 403,
    not_found: 404,
    unknown_link: 404,
    email_taken: 409,
    still_linked: 409,
    append_only: 409,
    epoch_changed: 409,
    request_too_large: 413,
    too_many_changes: 413,
    too_many_writes: 413,
    account_full: 413,
    photo_too_large: 413,
    photo_space_full: 413,
    unsupported_type: 415,
    not_a_photo: 415,
    update_required: 426,
    too_many_attempts: 429,
    ai_limit_reached: 429,
    server_error: 500,
};

/** A refusal of a request or of one change. Its code is all that the client learns; most codes mean status 400. */
export default class ApiError extends Error {
    constructor(code, field) {
        super(code);
        this.status = STATUS_OF[code] ?? 400;
        this.body = { error: code, field };
    }
}
