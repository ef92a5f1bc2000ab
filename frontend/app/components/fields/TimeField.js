import { useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage.js';
import Prompt from '../Prompt.js';
import OpenerField from './OpenerField.js';
import TimeWheels from './TimeWheels';

const LUNCH = '12:00';

export default function TimeField({
    label,
    value, // HH:mm, or nothing
    onChange,
    error = null,
    hint = null,
}) {
    const { format } = useLanguage();
    return (
        <OpenerField
            label={label}
            icon="clock"
            text={value && format.time(value)}
            onClear={() => onChange(null)}
            error={error}
            hint={hint}
            renderChooser={(close) => (
                <TimePrompt title={label} value={value || LUNCH} onChoose={onChange} onClose={close} />
            )}
        />
    );
}

function TimePrompt({ title, value, onChoose, onClose }) {
    const { t } = useLanguage();
    const [time, setTime] = useState(value);

    function choose() {
        onClose();
        onChoose(time);
    }

    return (
        <Prompt title={title} onClose={onClose} actions={[{ title: t('common.done'), onPress: choose }]}>
            <TimeWheels value={time} onChange={setTime} />
        </Prompt>
    );
}
