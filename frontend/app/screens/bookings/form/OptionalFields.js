import { Fragment, useState } from 'react';
import { useWatch } from 'react-hook-form';
import ButtonRow from '../../../components/ButtonRow.js';
import PillButton from '../../../components/PillButton.js';
import FormField from '../../../forms/FormField.js';

/** Fields that most bookings leave blank. Each is a small button until it is asked for or holds something. */
export default function OptionalFields({
    form,
    inputs, // FormField props; `after` is an element that shows below the field
}) {
    const [asked, setAsked] = useState([]);
    const filled = useWatch({
        control: form.control,
        name: inputs.map(({ name }) => name),
        compute: (values) => values.map((value) => value !== ''),
    });
    const keepOpen = (name) => setAsked((names) => (names.includes(name) ? names : [...names, name]));
    const isOpen = ({ name }, at) => asked.includes(name) || filled[at];
    const shut = inputs.filter((input, at) => !isOpen(input, at));

    return (
        <>
            {inputs.filter(isOpen).map(({ after, ...input }) => (
                <Fragment key={input.name}>
                    <FormField
                        form={form}
                        autoFocus={asked.at(-1) === input.name}
                        onFocus={() => keepOpen(input.name)}
                        onBlur={form.checkOnLeaving(input.name)}
                        {...input}
                    />
                    {after}
                </Fragment>
            ))}
            {shut.length > 0 && (
                <ButtonRow>
                    {shut.map(({ name, label }) => (
                        <PillButton
                            key={name}
                            compact
                            variant="link"
                            icon="plus"
                            title={label}
                            onPress={() => keepOpen(name)}
                        />
                    ))}
                </ButtonRow>
            )}
        </>
    );
}
