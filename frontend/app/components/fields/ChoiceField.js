import ChipRow from '../ChipRow.js';
import FieldFrame from './FieldFrame.js';

export default function ChoiceField({
    label,
    options, // [{ value, title, icon? }]
    value,
    onChange,
    error = null,
    hint = null,
}) {
    return (
        <FieldFrame label={label} error={error} hint={hint}>
            <ChipRow label={label} options={options} value={value} onChange={onChange} />
        </FieldFrame>
    );
}
