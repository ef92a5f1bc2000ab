import { LIMITS } from '../values/limits.js';

/** What the changes of one push may weigh, leaving room for the body around them. */
export const PUSH_BYTES = LIMITS.requestBytes - 1024;

/** The size of a value as UTF-8 JSON, or a little more: no UTF-16 unit takes over three bytes. */
export function jsonBytes(value) {
    const text = JSON.stringify(value);
    return text.length + 2 * text.replace(/[ -~]+/g, '').length;
}
