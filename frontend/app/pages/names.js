import { TABLES } from '@catering/domain/records/tables.js';

/** Every name that a record can be searched by. */
export const nameTexts = (record) => [record.name, record.name_en, record.name_mr].filter(Boolean);

/** The two inputs of a record that is named in either language or both. */
export function nameInputs(table, t) {
    const [english, marathi] = TABLES[table].names;
    return [
        { name: english, label: t('common.englishName'), autoCapitalize: 'words' },
        { name: marathi, label: t('common.marathiName'), hint: t('common.eitherName') },
    ];
}

/** A form's `check` that a record with two names has one of them. */
export function missingName(table, values) {
    const { names } = TABLES[table];
    return names?.every((name) => values[name] === null) ? { [names[0]]: { code: 'needs_a_name' } } : {};
}
