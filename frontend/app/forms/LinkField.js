import { useState } from 'react';
import PickField from '../components/fields/PickField.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { optionsOf } from '../pages/names.js';
import { useRecords } from '../store/hooks.js';
import RecordPrompt from './RecordPrompt.js';
import useByName from '../pages/useByName.js';

/** A FormField input (`as={LinkField}`) that picks a named record, or makes one on the spot. */
export default function LinkField({
    definition, // the link, which names the table
    create = null, // RecordPrompt props: { title, inputs, ... }
    isOffered = () => true,
    onChange,
    ...pickProps
}) {
    const { format } = useLanguage();
    const [isCreating, setCreating] = useState(false);
    const records = useRecords();
    const { table } = definition;
    const options = optionsOf(records, table, useByName(table), format).filter(
        ({ value }) => value === pickProps.value || isOffered(records.get(table, value)),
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
                <RecordPrompt table={table} {...create} onSaved={onChange} onClose={() => setCreating(false)} />
            )}
        </>
    );
}
