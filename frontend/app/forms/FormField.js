import { useController, useWatch } from 'react-hook-form';
import { Box } from '../components/elements';
import ChoiceField from '../components/fields/ChoiceField.js';
import DayField from '../components/fields/DayField.js';
import NumberField from '../components/fields/NumberField.js';
import PasswordField from '../components/fields/PasswordField.js';
import PhoneField from '../components/fields/PhoneField.js';
import TextField from '../components/fields/TextField.js';
import TickField from '../components/fields/TickField.js';
import TimeField from '../components/fields/TimeField.js';
import { useLanguage } from '../i18n/useLanguage.js';
import { usePreferences, useToday } from '../store/hooks.js';

function MoneyInput({ definition, ...props }) {
    return <NumberField prefix={usePreferences().currency_symbol} {...props} />;
}

function DayInput({ definition, ...props }) {
    return <DayField today={useToday()} optional={!definition.required} {...props} />;
}

function ChoiceInput({ definition, titleOf, ...props }) {
    return (
        <ChoiceField
            options={titleOf && definition.options.map((value) => ({ value, title: titleOf(value) }))}
            {...props}
        />
    );
}

const INPUTS = {
    text: ({ definition, ...props }) => <TextField {...props} />,
    password: ({ definition, ...props }) => <PasswordField {...props} />,
    phone: ({ definition, ...props }) => <PhoneField {...props} />,
    whole: ({ definition, ...props }) => <NumberField whole {...props} />,
    quantity: ({ definition, ...props }) => <NumberField {...props} />,
    money: MoneyInput,
    day: DayInput,
    time: TimeField,
    flag: TickField,
    choice: ChoiceInput,
};

/** One field of a useTypedForm. Its definition picks the input; further props go to that input. */
export default function FormField({
    form,
    name,
    as = null, // another input, which is given `value`, `onChange`, `error`, `definition` and `ref`
    watches = null, // another field's name, whose value the input is given as `watched`
    className = '', // layout only
    ...inputProps // a choice takes `titleOf(value)` or `options`
}) {
    const { errorText } = useLanguage();
    const { field, fieldState } = useController({ control: form.control, name });
    const watched = useWatch({ control: form.control, name: watches ?? name, disabled: !watches });
    const definition = form.fields[name];
    const Input = as ?? INPUTS[definition.kind];

    return (
        <Box ref={form.finder.keepFrame(name)} collapsable={false} className={className}>
            <Input
                ref={form.finder.keepInput(name)}
                definition={definition}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error && errorText(fieldState.error)}
                {...(watches && { watched })}
                {...inputProps}
            />
        </Box>
    );
}
