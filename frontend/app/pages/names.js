import { TABLES } from '@catering/domain/records/tables.js';
import { ascending } from '@catering/domain/rules/sorting.js';
import { groupBy } from '@catering/domain/values/collections.js';
import { nameKey } from '@catering/domain/values/sameName.js';

/** Every name that a record can be searched by. */
export const nameTexts = (record) => [record.name, record.name_en, record.name_mr].filter(Boolean);

/** A form's `check` that a record with two names has one of them. */
export function missingName(table, values) {
    const { names } = TABLES[table];
    return names?.every((name) => values[name] === null) ? { [names[0]]: { code: 'needs_a_name' } } : {};
}

const FACTS = {
    menu_item: (row, format, records) => [
        format.name(records.stored('category', row.category_id)),
        format.money(row.price_per_plate),
    ],
    package: (row, format) => [format.money(row.price_per_plate)],
    ingredient: (row, format) => [format.unit(row.unit)],
    vendor: (row, format) => [row.supplies, format.phone(row.phone)],
    staff: (row, format) => [format.offered(row.role), format.phone(row.phone)],
};

/** What tells a record from another of its name, as one text; it may be empty. */
export const factsOf = (records, table, row, format) =>
    (FACTS[table]?.(row, format, records) ?? []).filter(Boolean).join(' · ');

const oldestFirst = ascending(
    (row) => row.created_at,
    (row) => row.id,
);

/** OptionList's options for a table's rows. Namesakes get their facts, and a number if those are the same too. */
export function optionsOf(records, table, rows, format) {
    const byName = groupBy(rows, (row) => nameKey(format.name(row)));
    const facts = (row) => factsOf(records, table, row, format);

    function titleOf(row) {
        const name = format.name(row);
        const namesakes = byName.get(nameKey(name));
        if (namesakes.length === 1) return name;
        const alike = namesakes.filter((other) => facts(other) === facts(row)).sort(oldestFirst);
        const marks = [facts(row), alike.length > 1 && format.digits(alike.indexOf(row) + 1)].filter(Boolean);
        return marks.length > 0 ? `${name} (${marks.join(' · ')})` : name;
    }
    return rows.map((row) => ({ value: row.id, title: titleOf(row), texts: nameTexts(row) }));
}
