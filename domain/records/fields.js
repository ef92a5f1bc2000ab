import { z } from 'zod';
import { FSSAI, GSTIN, hasCheckCharacter, tidyFssai, tidyGstin, tidyUpiId, UPI_ID } from '../values/businessCodes.js';
import { LIMITS } from '../values/limits.js';

// A field is { kind, schema, required?, fallback?, ... }. `schema` checks a stored value on the phone and the
// server alike; each message is an error code. `kind` tells a form how to read what was typed.

const INVALID = { error: 'invalid_value' };

const hasPlaces = (places) => (value) => Number(value.toFixed(places)) === value;

// PostgreSQL stores neither NUL nor half a surrogate pair.
const isStorable = (text) => !/[\0\p{Surrogate}]/u.test(text);

const text = (max) => z.string(INVALID).max(max, 'too_long').refine(isStorable, 'invalid_value');

const bounded = (min, max) => z.number(INVALID).min(min, 'too_small').max(max, 'too_large');

function decimal(kind, places, max, signed) {
    const min = signed ? -max : 0;
    return { kind, min, max, schema: bounded(min, max).refine(hasPlaces(places), 'too_many_decimals') };
}

export const uuidSchema = z.guid(INVALID);
// UTC only, in either of its spellings.
export const timestampSchema = z.iso.datetime({ ...INVALID, offset: true }).regex(/(Z|\+00:00)$/, INVALID);

export const name = () => ({ kind: 'text', max: LIMITS.name, schema: text(LIMITS.name) });
export const note = () => ({ kind: 'text', max: LIMITS.note, schema: text(LIMITS.note) });
export const phone = () => ({ kind: 'phone', schema: z.string(INVALID).regex(/^[0-9]{10}$/, 'invalid_phone') });
export const money = ({ signed = false } = {}) => decimal('money', 2, LIMITS.amount, signed);
export const quantity = ({ signed = false } = {}) => decimal('quantity', 3, LIMITS.quantity, signed);
export const percent = () => decimal('money', 2, 100, false);
export const whole = (min, max) => ({ kind: 'whole', min, max, schema: bounded(min, max).int('not_whole') });
export const day = () => ({ kind: 'day', schema: z.iso.date({ error: 'invalid_date' }) });
export const time = () => ({ kind: 'time', schema: z.iso.time({ precision: -1, error: 'invalid_time' }) });
export const timestamp = () => ({ kind: 'timestamp', schema: timestampSchema });
export const uuid = () => ({ kind: 'uuid', schema: uuidSchema });
export const flag = (fallback) => ({ kind: 'flag', fallback, schema: z.boolean(INVALID) });
export const choice = (options) => ({ kind: 'choice', options, schema: z.enum(options, INVALID) });
export const scalar = () => ({ kind: 'scalar', schema: z.union([z.number(), text(LIMITS.note)], INVALID) });

// A code is typed as text, and `tidy` gives its stored spelling.
const code = (tidy, pattern, error) => ({ kind: 'text', tidy, schema: z.string(INVALID).regex(pattern, error) });

export const upiId = () => code(tidyUpiId, UPI_ID, 'invalid_upi_id');
export const fssai = () => code(tidyFssai, FSSAI, 'invalid_fssai');
export function gstin() {
    const field = code(tidyGstin, GSTIN, 'invalid_gstin');
    return { ...field, schema: field.schema.refine(hasCheckCharacter, 'mistyped_gstin') };
}

const PICTURE = /^data:image\/(webp|png|jpeg);base64,[A-Za-z0-9+/=]+$/;
const PICTURE_LENGTH = 100_000;

/** A small picture as a data URL. It travels in its record, so every phone has it offline. */
export const picture = () => ({
    kind: 'picture',
    schema: z.string(INVALID).max(PICTURE_LENGTH, 'photo_too_large').regex(PICTURE, 'not_a_photo'),
});

/** A weak link neither blocks a delete nor brings its target back. */
export const link = (table, { weak = false } = {}) => ({ kind: 'link', table, weak, schema: uuidSchema });

export const required = (field) => ({ ...field, required: true });

/** An app of an earlier format would show a wrong figure once this field holds anything but its default. */
export const inFormat = (format, field) => ({ ...field, format });

export const defaulted = (field, fallback) => ({ ...field, fallback });
