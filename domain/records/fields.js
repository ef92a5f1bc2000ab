import * as v from 'valibot';
import { FSSAI, GSTIN, hasCheckCharacter, tidyFssai, tidyGstin, tidyUpiId, UPI_ID } from '../values/businessCodes.js';
import { LIMITS } from '../values/limits.js';

// A field is { kind, schema, required?, fallback?, ... }. `schema` checks a stored value on the phone and the
// server alike; each message is an error code. `kind` tells a form how to read what was typed.

const INVALID = 'invalid_value';

const hasPlaces = (places) => (value) => Number(value.toFixed(places)) === value;

// PostgreSQL stores neither NUL nor half a surrogate pair.
const isStorable = (text) => !/[\0\p{Surrogate}]/u.test(text);

const text = (max) => v.pipe(v.string(INVALID), v.maxLength(max, 'too_long'), v.check(isStorable, INVALID));

const matching = (pattern, error, ...further) => v.pipe(v.string(INVALID), v.regex(pattern, error), ...further);

const bounded = (min, max, further) =>
    v.pipe(v.number(INVALID), v.minValue(min, 'too_small'), v.maxValue(max, 'too_large'), further);

// The patterns let any month have 31 days.
const isOnCalendar = (text) => text.slice(8, 10) <= '28' || new Date(text.slice(0, 10)).getUTCDate() > 28;

function decimal(kind, places, max, signed) {
    const min = signed ? -max : 0;
    return { kind, min, max, schema: bounded(min, max, v.check(hasPlaces(places), 'too_many_decimals')) };
}

// Of any version, as other clients may make them.
export const uuidSchema = matching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, INVALID);
export const isUuid = (value) => v.is(uuidSchema, value);

// UTC only, in either of its spellings.
const UTC_TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?(Z|\+00:00)$/;
export const timestampSchema = matching(UTC_TIME, INVALID, v.check(isOnCalendar, INVALID));

export const name = () => ({ kind: 'text', max: LIMITS.name, schema: text(LIMITS.name) });
export const note = () => ({ kind: 'text', max: LIMITS.note, schema: text(LIMITS.note) });
export const phone = () => ({ kind: 'phone', schema: matching(/^[0-9]{10}$/, 'invalid_phone') });
export const money = ({ signed = false } = {}) => decimal('money', 2, LIMITS.amount, signed);
export const quantity = ({ signed = false } = {}) => decimal('quantity', 3, LIMITS.quantity, signed);
export const percent = () => decimal('money', 2, 100, false);
export const whole = (min, max) => ({ kind: 'whole', min, max, schema: bounded(min, max, v.integer('not_whole')) });
export const day = () => ({
    kind: 'day',
    schema: v.message(v.pipe(v.string(), v.isoDate(), v.check(isOnCalendar)), 'invalid_date'),
});
export const time = () => ({ kind: 'time', schema: v.message(v.pipe(v.string(), v.isoTime()), 'invalid_time') });
export const timestamp = () => ({ kind: 'timestamp', schema: timestampSchema });
export const uuid = () => ({ kind: 'uuid', schema: uuidSchema });
export const flag = (fallback) => ({ kind: 'flag', fallback, schema: v.boolean(INVALID) });
export const choice = (options) => ({ kind: 'choice', options, schema: v.picklist(options, INVALID) });
export const scalar = () => ({
    kind: 'scalar',
    schema: v.union([v.pipe(v.number(), v.finite(INVALID)), text(LIMITS.note)], INVALID),
});

// A code is typed as text, and `tidy` gives its stored spelling.
const code = (tidy, pattern, error) => ({ kind: 'text', tidy, schema: matching(pattern, error) });

export const upiId = () => code(tidyUpiId, UPI_ID, 'invalid_upi_id');
export const fssai = () => code(tidyFssai, FSSAI, 'invalid_fssai');
export function gstin() {
    const field = code(tidyGstin, GSTIN, 'invalid_gstin');
    return { ...field, schema: v.pipe(field.schema, v.check(hasCheckCharacter, 'mistyped_gstin')) };
}

const PICTURE = /^data:image\/(webp|png|jpeg);base64,[A-Za-z0-9+/=]+$/;
const PICTURE_LENGTH = 100_000;

/** A small picture as a data URL. It travels in its record, so every phone has it offline. */
export const picture = () => ({
    kind: 'picture',
    schema: v.pipe(v.string(INVALID), v.maxLength(PICTURE_LENGTH, 'photo_too_large'), v.regex(PICTURE, 'not_a_photo')),
});

/** A weak link neither blocks a delete nor brings its target back. */
export const link = (table, { weak = false } = {}) => ({ kind: 'link', table, weak, schema: uuidSchema });

export const required = (field) => ({ ...field, required: true });

/** An app of an earlier format would show a wrong figure once this field holds anything but its default. */
export const inFormat = (format, field) => ({ ...field, format });

export const defaulted = (field, fallback) => ({ ...field, fallback });
