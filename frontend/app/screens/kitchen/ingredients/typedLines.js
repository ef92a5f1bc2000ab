import { readForm, typedFrom } from '@catering/domain/records/readForm.js';
import { TABLES } from '@catering/domain/records/tables.js';

// A recipe's line in the form is `{ ingredient_id, qty_per_100, fresh?, suggested? }`, with the quantity as typed.

const FIELDS = { qty_per_100: TABLES.recipe_line.fields.qty_per_100 };

export const typedLine = ({ ingredient_id, fresh, suggested, ...line }) => ({
    ingredient_id,
    fresh,
    suggested,
    ...typedFrom(FIELDS, line),
});

/** The line with its quantity as a number, or with an `error`. */
export function readLine(line) {
    const { values, errors } = readForm(FIELDS, line);
    return { ...line, ...values, error: values.qty_per_100 === 0 ? { code: 'quantity_needed' } : errors.qty_per_100 };
}
