import { TABLES } from '@catering/domain/records/tables.js';
import { namesOf } from '@catering/domain/values/sameName.js';
import { useDispatch } from 'react-redux';
import { saveRecord } from '../commands/records.js';
import { missingName } from '../pages/names.js';
import { NAMESAKE_SCREENS } from './namesakeScreens.js';
import useNamesakeOffer from './useNamesakeOffer.js';
import useTypedForm from './useTypedForm.js';

/**
 * A useTypedForm over some fields of one record.
 *   inputs   FormField props, of which only `name` is read here
 *   record   the record to edit; without one a new record starts from `initial`
 *   save     a command in place of saveRecord, given `{ table, id, fields, ...extras }`
 *   onSaved  (id, { another, values, existing }); `existing` is the record of that name that the owner took instead
 */
export default function useRecordForm({
    table,
    inputs,
    record,
    initial,
    extras = {},
    draftKey,
    check,
    save = saveRecord,
    onSaved,
}) {
    const dispatch = useDispatch();
    const offerNamesake = useNamesakeOffer();
    const definitions = TABLES[table].fields;
    const fields = Object.fromEntries(
        inputs.filter(({ name }) => name in definitions).map(({ name }) => [name, definitions[name]]),
    );
    const only = (values, wanted) => Object.fromEntries(Object.entries(values).filter(([name]) => name in wanted));

    return useTypedForm({
        fields,
        record: record ?? initial,
        extras,
        creates: record ? null : table,
        draftKey,
        check: (values) => ({
            ...missingName(table, values),
            ...check?.(values),
        }),
        async onSave(values, changed, typed, { another }) {
            const written = record ? only(changed, fields) : { ...initial, ...only(values, fields) };
            const isNamed = table in NAMESAKE_SCREENS && namesOf(written).length > 0;
            const existing = isNamed && (await offerNamesake(table, written, record?.id));
            if (existing) return onSaved(existing.id, { another, values, existing });
            const input = { table, id: record?.id ?? values.id, fields: written, ...only(values, extras) };
            return onSaved(await dispatch(save(input)), { another, values });
        },
    });
}
