import { Fragment, useState } from 'react';
import ButtonRow from '../../../components/ButtonRow.js';
import PillButton from '../../../components/PillButton.js';
import FormField from '../../../forms/FormField.js';

/** Fields that most bookings leave blank. Each is a small button until it is asked for or holds something. */
export default function OptionalFields({
    form,
    draft,
    inputs, // FormField props; `after` is an element that shows below the field
}) {
    const [asked, setAsked] = useState([]);
    const keepOpen = (name) => setAsked((names) => (names.includes(name) ? names : [...names, name]));
    const isOpen = ({ name }) => asked.includes(name) || draft[name] !== '';
    const shut = inputs.filter((input) => !isOpen(input));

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
