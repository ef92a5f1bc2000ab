import { useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage.js';
import TextField from './TextField.js';

/** A FormField input for a text that the app may have offered. Until it is changed, it shows in the language on show. */
export default function OfferedField({ definition, value, onChange, ...fieldProps }) {
    const { format } = useLanguage();
    const [isTyped, setTyped] = useState(false);

    function type(text) {
        setTyped(true);
        onChange(text);
    }

    return <TextField value={isTyped ? value : format.offered(value)} onChange={type} {...fieldProps} />;
}
