import { readForm } from '@catering/domain/records/readForm.js';
import { useWatch } from 'react-hook-form';

/** A useTypedForm's values as they stand, for a figure that follows the typing. One that cannot be read is undefined. */
export default function useReadValues({ control, fields }) {
    const typed = useWatch({ control });
    const { values } = readForm(fields, typed);
    return { ...typed, ...Object.fromEntries(Object.keys(fields).map((name) => [name, values[name]])) };
}
