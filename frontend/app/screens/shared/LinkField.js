import { sortByText } from '@catering/domain/values/search.js';
import { useMemo, useState } from 'react';
import PickField from '../../components/fields/PickField.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useRecords } from '../../store/hooks.js';
import { nameTexts } from './names.js';
import RecordPrompt from './RecordPrompt.js';

/** A FormField input (`as={LinkField}`) that picks a named record, or makes one on the spot. */
export default function LinkField({
    definition, // the link, which names the table
    create = null, // RecordPrompt props: { title, inputs, ... }
    onChange,
    ...pickProps
}) {
    const { format } = useLanguage();
    const [isCreating, setCreating] = useState(false);
    const rows = useRecords().all(definition.table);
    const options = useMemo(
        () =>
            sortByText(rows, format.name).map((row) => ({
                value: row.id,
                title: format.name(row),
                texts: nameTexts(row),
            })),
        [rows, format],
    );

    return (
        <>
            <PickField
                options={options}
                optional={!definition.required}
                add={create && { title: create.title, onPress: () => setCreating(true) }}
                onChange={onChange}
                {...pickProps}
            />
            {isCreating && (
                <RecordPrompt
                    table={definition.table}
                    {...create}
                    onSaved={onChange}
                    onClose={() => setCreating(false)}
                />
            )}
        </>
    );
}
