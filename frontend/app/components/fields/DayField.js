import { useLanguage } from '../../i18n/useLanguage.js';
import DaySheet from './DaySheet.js';
import OpenerField from './OpenerField.js';

export default function DayField({
    label,
    value, // YYYY-MM-DD, or nothing
    today,
    onChange,
    optional = false,
    statusesOn = undefined, // day => the statuses of its bookings
    opensAt = null, // a day whose month shows first, while there is no value
    error = null,
    hint = null,
}) {
    const { format } = useLanguage();
    return (
        <OpenerField
            label={label}
            icon="calendar"
            text={value && format.fullDay(value)}
            onClear={optional ? () => onChange(null) : null}
            error={error}
            hint={hint}
            renderChooser={(close) => (
                <DaySheet
                    title={label}
                    value={value}
                    today={today}
                    opensAt={opensAt}
                    statusesOn={statusesOn}
                    onClose={close}
                    onChoose={(day) => {
                        close();
                        onChange(day);
                    }}
                />
            )}
        />
    );
}
