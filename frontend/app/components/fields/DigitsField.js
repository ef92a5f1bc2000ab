import { latinDigits } from '@catering/domain/values/digits.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import TextField from './TextField.js';

/** Shows the digits of the language, whichever kind the keypad types. The form always holds 0-9. */
export default function DigitsField({ value, onChange, placeholder = '', ...fieldProps }) {
    const { format } = useLanguage();
    return (
        <TextField
            autoComplete="off"
            value={format.digits(latinDigits(value ?? ''))}
            onChange={(text) => onChange(latinDigits(text))}
            placeholder={format.digits(placeholder)}
            {...fieldProps}
        />
    );
}
