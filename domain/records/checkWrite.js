import { safeParse } from 'valibot';
import { TABLES } from './tables.js';

const isBlank = (value) => value === null || value === undefined || (typeof value === 'string' && !value.trim());

const FIRST_FAULT_ONLY = { abortEarly: true };

export const faultIn = (schema, value) => safeParse(schema, value, FIRST_FAULT_ONLY).issues?.[0];

/** The error code for one field's stored value, or null when it is good. */
export function checkValue(field, value) {
    if (field.required && isBlank(value)) return 'required';
    if (value === null) return null;
    return faultIn(field.schema, value)?.message ?? null;
}

/** Checks one write's table, fields, types and ranges. Returns `{ error, field? }`, or null when it is good. */
export function checkWrite(table, fields, { isNew }) {
    if (!Object.hasOwn(TABLES, table)) return { error: 'unknown_table' };
    const definition = TABLES[table];
    for (const key in fields) {
        const error = Object.hasOwn(definition.fields, key)
            ? checkValue(definition.fields[key], fields[key])
            : 'unknown_field';
        if (error) return { error, field: key };
    }
    return isNew ? checkNewRecord(table, fields) : null;
}

/** Checks that a write holds all that a new record needs. Returns `{ error, field }`, or null when it does. */
export function checkNewRecord(table, fields) {
    const definition = TABLES[table];
    for (const key in definition.fields) {
        if (definition.fields[key].required && fields[key] === undefined) return { error: 'required', field: key };
    }
    if (definition.names?.every((key) => isBlank(fields[key])))
        return { error: 'required', field: definition.names[0] };
    return null;
}
