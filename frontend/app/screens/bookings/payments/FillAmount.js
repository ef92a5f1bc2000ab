import PillButton from '../../../components/PillButton.js';

/** A shortcut that fills in a form's amount. */
export default function FillAmount({ form, amount, title }) {
    return (
        <PillButton
            compact
            variant="outlined"
            className="self-start"
            title={title}
            onPress={() => form.setValue('amount', String(amount), { shouldValidate: true })}
        />
    );
}
