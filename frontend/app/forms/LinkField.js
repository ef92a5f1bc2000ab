import { useState } from 'react';
import PickField from '../components/fields/PickField.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { nameTexts } from '../pages/names.js';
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
    const options = useByName(definition.table)
        .filter(isOffered)
        .map((row) => ({ value: row.id, title: format.name(row), texts: nameTexts(row) }));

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
