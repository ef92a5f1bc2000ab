/** An expected end of a job. Its code becomes the job's `error`; any other fault is logged and called `job_failed`. */
export default class JobFailure extends Error {
    constructor(code) {
        super(code);
        this.code = code;
    }
}
