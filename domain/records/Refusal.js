/** A rule said no. The app shows `errors.<code>`, filled from `values`, beside `field` when there is one. */
export default class Refusal extends Error {
    constructor(code, { field, values } = {}) {
        super(code);
        this.code = code;
        this.field = field;
        this.values = values;
    }
}
