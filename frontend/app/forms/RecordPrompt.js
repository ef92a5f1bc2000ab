import FormField from './FormField.js';
import FormPrompt from './FormPrompt.js';
import useRecordForm from './useRecordForm.js';

/** Adds or edits one small record without leaving the screen. Further props are useRecordForm's. */
export default function RecordPrompt({
    title,
    text = null,
    inputs, // FormField props, in order
    onSaved = null, // given the record's id
    onClose,
    ...formOptions
}) {
    const form = useRecordForm({
        inputs,
        ...formOptions,
        onSaved(id) {
            onClose();
            onSaved?.(id);
        },
    });

    return (
        <FormPrompt form={form} title={title} text={text} onClose={onClose}>
            {inputs.map((input) => (
                <FormField key={input.name} form={form} {...input} />
            ))}
        </FormPrompt>
    );
}
